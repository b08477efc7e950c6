import type { Extension } from '@/domain/extension';

/** Returns the new selection. Turning `extension` on turns off the others of its exclusive group. */
export function toggleExtension(
  extensions: Extension[],
  selectedIds: string[],
  extension: Extension,
): string[] {
  if (selectedIds.includes(extension.id)) return selectedIds.filter((id) => id !== extension.id);

  const excludedIds = extensions
    .filter(
      ({ exclusiveGroup }) =>
        exclusiveGroup !== null && exclusiveGroup === extension.exclusiveGroup,
    )
    .map(({ id }) => id);
  return [...selectedIds.filter((id) => !excludedIds.includes(id)), extension.id];
}
