import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing, typography } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface ListMarkerProps {
  /** Null in a bullet list. */
  itemNumber: number | null;
  isChecked: boolean | null;
  depth: number;
  isRightToLeft: boolean;
}

const MARKER_WIDTH = 20;
const BULLET_SIZE = 5;
const CHECKBOX_SIZE = 18;

/** Centred on the first line of its item at every text size. */
export const ListMarker = memo(function ListMarker({
  itemNumber,
  isChecked,
  depth,
  isRightToLeft,
}: ListMarkerProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minWidth = MARKER_WIDTH * fontScale;
  const boxStyle = [styles.box, { height: typography.message.lineHeight * fontScale }];

  return (
    <>
      {itemNumber !== null && (
        <Text
          color="textSecondary"
          style={[styles.number, isRightToLeft && styles.rightToLeftNumber, { minWidth }]}
          variant="message"
        >
          {`${itemNumber}.`}
        </Text>
      )}
      {isChecked !== null && (
        <View accessible aria-label={isChecked ? 'Done' : 'Not done'} role="img" style={boxStyle}>
          <Icon
            color={isChecked ? 'accent' : 'textSecondary'}
            icon={isChecked ? SquareCheck : Square}
            size={CHECKBOX_SIZE * fontScale}
          />
        </View>
      )}
      {itemNumber === null && isChecked === null && (
        <View style={boxStyle}>
          <View style={[styles.bullet, depth % 2 === 0 && styles.filledBullet]} />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  box: { alignItems: 'center', justifyContent: 'center', minWidth: spacing.lg },
  bullet: {
    borderColor: colors.textPrimary,
    borderRadius: radii.pill,
    borderWidth: 1,
    height: BULLET_SIZE,
    width: BULLET_SIZE,
  },
  filledBullet: { backgroundColor: colors.textPrimary },
  number: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  rightToLeftNumber: { textAlign: 'left', writingDirection: 'rtl' },
}));
