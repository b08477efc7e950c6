import type { Extension } from './extension';

export interface ExtensionSelection {
  /** The ids that stay enabled in the conversation. */
  retainedIds: string[];
  /** The retained ids that this request can use. */
  requestIds: string[];
}

/** Checks a conversation's `enabledIds` against the site's catalog. */
export function selectExtensions(
  enabledIds: string[],
  catalogExtensions: Extension[],
  canCallTools: boolean,
): ExtensionSelection {
  const available = enabledIds
    .flatMap((id) => catalogExtensions.find((extension) => extension.id === id) ?? [])
    .filter((extension) => extension.unavailableReason === null);
  const retained = available.filter(
    ({ exclusiveGroup }, index) =>
      exclusiveGroup === null ||
      index === available.findIndex((other) => other.exclusiveGroup === exclusiveGroup),
  );
  const usable = retained.filter(({ type }) => canCallTools || type === 'knowledgeBase');
  return { retainedIds: retained.map(({ id }) => id), requestIds: usable.map(({ id }) => id) };
}
