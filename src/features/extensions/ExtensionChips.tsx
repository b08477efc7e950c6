import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import type { Scope } from '@/domain/scope';
import { useCatalog } from '@/runtime/site-hooks';

import { EXTENSION_ICONS } from './extension-icons';
import { toggleExtension } from './toggle-extension';

interface ExtensionChipsProps {
  scope: Scope;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** One switch for each extension that a conversation can use. */
export function ExtensionChips({ scope, selectedIds, onChange }: ExtensionChipsProps): ReactNode {
  const extensions = useCatalog(scope).data?.extensions ?? [];

  return extensions
    .filter((extension) => extension.unavailableReason === null)
    .map((extension) => (
      <Chip
        icon={EXTENSION_ICONS[extension.type]}
        isSelected={selectedIds.includes(extension.id)}
        key={extension.id}
        label={extension.name}
        onPress={() => onChange(toggleExtension(extensions, selectedIds, extension))}
        role="switch"
      />
    ));
}
