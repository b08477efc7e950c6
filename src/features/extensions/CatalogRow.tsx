import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

interface CatalogRowProps {
  entry: { name: string; description: string; unavailableReason: string | null };
  nameVariant: 'label' | 'code';
  icon?: LucideIcon;
  /** Shown while `entry` is available. */
  badge?: ReactNode;
  maxDescriptionLineCount?: number;
}

/** An extension or a site tool. */
export function CatalogRow({ entry, icon, badge, ...props }: CatalogRowProps): ReactNode {
  const { name, description, unavailableReason } = entry;
  return (
    <View accessible style={styles.row}>
      {icon && <Avatar icon={icon} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text style={styles.name} variant={props.nameVariant}>
            {name}
          </Text>
          {unavailableReason === null ? badge : <Badge color="warning" label="Unavailable" />}
        </View>
        {description !== '' && (
          <Text
            color="textSecondary"
            numberOfLines={props.maxDescriptionLineCount}
            variant="caption"
          >
            {description}
          </Text>
        )}
        {unavailableReason !== null && (
          <Text color="warning" variant="caption">
            {unavailableReason}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs, justifyContent: 'center' },
  heading: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
