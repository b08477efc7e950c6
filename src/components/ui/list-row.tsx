import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  color?: ColorName;
  hasChevron?: boolean;
  /** When defined, the row is one option of a choice and shows a check mark if true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, value, color, isSelected, isDisabled, onPress } = props;
  const content = (
    <>
      {props.leading}
      {icon && (
        <Icon color={isDisabled ? 'iconDisabled' : (color ?? 'textSecondary')} icon={icon} />
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text color={isDisabled ? 'textSecondary' : color} numberOfLines={2} variant="label">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" variant="caption">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" numberOfLines={1}>
            {value}
          </Text>
        )}
      </View>
      {props.trailing}
      {isSelected && <Icon color="accent" icon={Check} />}
      {props.hasChevron && <Icon color="textSecondary" icon={ChevronRight} size={16} />}
    </>
  );

  // A disabled row keeps its full contrast, because its subtitle says why it is disabled.
  if (!onPress || isDisabled) {
    return (
      <View accessible aria-disabled={isDisabled} role={onPress && 'button'} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-checked={isSelected}
      onPress={() => onPress()}
      role={isSelected === undefined ? 'button' : 'radio'}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // A value that does not fit beside the title moves below it.
  body: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1, gap: spacing.xxs, maxWidth: '100%' },
});
