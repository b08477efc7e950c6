import { Children, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii } from '@/theme/tokens';

interface CardProps {
  /** Each direct child is a row, and a separator divides the rows. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  separator: { borderTopColor: colors.separator, borderTopWidth: 1 },
}));
