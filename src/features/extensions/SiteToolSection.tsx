import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeColor } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { SiteTool } from '@/domain/tool-call';
import { spacing } from '@/theme/tokens';

/** A stock site has about 70 tools. */
const COLLAPSED_TOOL_COUNT = 8;

function getBadge(tool: SiteTool): { label: string; color: BadgeColor } {
  if (tool.unavailableReason !== null) return { label: 'Unavailable', color: 'warning' };
  return tool.mutating
    ? { label: 'Asks first', color: 'accent' }
    : { label: 'Read-only', color: 'success' };
}

function SiteToolRow({ tool }: { tool: SiteTool }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.name} variant="code">
          {tool.name}
        </Text>
        <Badge {...getBadge(tool)} />
      </View>
      {tool.description !== '' && (
        <Text color="textSecondary" numberOfLines={3} variant="caption">
          {tool.description}
        </Text>
      )}
      {tool.unavailableReason !== null && (
        <Text color="warning" variant="caption">
          {tool.unavailableReason}
        </Text>
      )}
    </View>
  );
}

export function SiteToolSection({ tools }: { tools: SiteTool[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTools = isExpanded ? tools : tools.slice(0, COLLAPSED_TOOL_COUNT);

  return (
    <Section
      footer="Turn on Site tools in a chat to use these. Anything that changes your site waits for your approval."
      title="Site tools"
    >
      <Card>
        {visibleTools.map((tool) => (
          <SiteToolRow key={tool.name} tool={tool} />
        ))}
        {tools.length > COLLAPSED_TOOL_COUNT && (
          <ListRow
            color="accent"
            onPress={() => setIsExpanded(!isExpanded)}
            title={isExpanded ? 'Show fewer' : `Show all ${tools.length} tools`}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
