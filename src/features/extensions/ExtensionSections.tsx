import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { Extension, ExtensionType } from '@/domain/extension';

import { CatalogRow } from './CatalogRow';
import { EXTENSION_ICONS } from './extension-icons';

const SECTIONS: { type: ExtensionType; title: string }[] = [
  { type: 'knowledgeBase', title: 'Knowledge bases' },
  { type: 'mcpServer', title: 'Tool servers' },
  { type: 'function', title: 'Functions' },
];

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
            <CatalogRow
              entry={extension}
              icon={EXTENSION_ICONS[type]}
              key={extension.id}
              nameVariant="label"
            />
          ))}
        </Card>
      </Section>
    );
  });
}
