import type { Scope } from '@/domain/scope';
import { useReadyLocalModels } from '@/runtime/local-model-hooks';
import { useCatalog } from '@/runtime/site-hooks';

import { type ChatModel, listChatModels } from './chat-model';

/** Every model that a chat in `scope` can use; undefined while they load. */
export function useChatModels(scope: Scope): ChatModel[] | undefined {
  const catalog = useCatalog(scope);
  const localModels = useReadyLocalModels();
  if (catalog.isPending || localModels.isPending) return undefined;
  return listChatModels(catalog.data?.models ?? [], localModels.data ?? []);
}
