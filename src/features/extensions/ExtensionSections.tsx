import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Extension, ExtensionType } from '@/domain/extension';
import { spacing } from '@/theme/tokens';

import { EXTENSION_ICONS } from './extension-types';

const SECTIONS: { type: ExtensionType; title: string }[] = [
  { type: 'knowledgeBase', title: 'Knowledge bases' },
  { type: 'mcpServer', title: 'Tool servers' },
  { type: 'function', title: 'Functions' },
];

function ExtensionRow({ extension }: { extension: Extension }): ReactNode {
  const { name, type, description, unavailableReason } = extension;
  return (
    <View accessible style={styles.row}>
      <Avatar icon={EXTENSION_ICONS[type]} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text numberOfLines={2} style={styles.name} variant="label">
            {name}
          </Text>
          {unavailableReason !== null && <Badge color="warning" label="Unavailable" />}
        </View>
        {description !== '' && (
          <Text color="textSecondary" variant="caption">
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

export function ExtensionSections({ extensions }: { extensions: Extension[] }): ReactNode {
  return SECTIONS.map(({ type, title }) => {
    const members = extensions.filter((extension) => extension.type === type);
    if (members.length === 0) return null;
    const isExclusive =
      members.length > 1 && members.every(({ exclusiveGroup }) => exclusiveGroup !== null);
    return (
      <Section
        footer={isExclusive ? 'A chat uses one of these at a time.' : undefined}
        key={type}
        title={title}
      >
        <Card>
          {members.map((extension) => (
            <ExtensionRow extension={extension} key={extension.id} />
          ))}
        </Card>
      </Section>
    );
  });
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
  name: { flexShrink: 1 },
});
