import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { SiteTool } from '@/domain/tool-call';

import { CatalogRow } from './CatalogRow';

/** A stock site has about 70 tools. */
const COLLAPSED_TOOL_COUNT = 8;

function ApprovalBadge({ tool }: { tool: SiteTool }): ReactNode {
  return tool.mutating ? (
    <Badge color="accent" label="Asks first" />
  ) : (
    <Badge color="success" label="Read-only" />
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
          <CatalogRow
            badge={<ApprovalBadge tool={tool} />}
            entry={tool}
            key={tool.name}
            maxDescriptionLineCount={3}
            nameVariant="code"
          />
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
