import type { ModelChoice } from '@/domain/conversation';
import type { LocalModel } from '@/domain/local-model';
import { isSameModel, type ModelRef, type ServerModel } from '@/domain/model';

export type ModelCapability = 'imageGeneration' | 'vision' | 'tools' | 'onDevice';

/** A server model or a ready on-device model, in the one shape that the chat needs. */
export interface ChatModel extends ModelChoice {
  /** The heading of the model's group in the picker. */
  provider: string;
  capabilities: ModelCapability[];
}

export interface ModelGroup {
  provider: string;
  models: ChatModel[];
}

function convertServerModel(model: ServerModel): ChatModel {
  const capabilities: ModelCapability[] = [];
  if (model.supportsImages) capabilities.push('imageGeneration');
  if (model.supportsVision) capabilities.push('vision');
  if (model.supportsTools) capabilities.push('tools');
  return {
    modelRef: { kind: 'server', id: model.id },
    modelName: model.name,
    provider: model.provider,
    capabilities,
  };
}

function convertLocalModel(model: LocalModel): ChatModel {
  return {
    modelRef: { kind: 'local', id: model.id },
    modelName: model.name,
    provider: 'Offline',
    capabilities: model.projectorFileName === null ? ['onDevice'] : ['vision', 'onDevice'],
  };
}

export function listChatModels(
  serverModels: ServerModel[],
  localModels: LocalModel[],
): ChatModel[] {
  return [...serverModels.map(convertServerModel), ...localModels.map(convertLocalModel)];
}

export function findChatModel(
  models: ChatModel[],
  modelRef: ModelRef | null | undefined,
): ChatModel | undefined {
  return models.find((model) => isSameModel(model.modelRef, modelRef ?? null));
}

export function hasCapabilities(model: ChatModel, capabilities: ModelCapability[]): boolean {
  return capabilities.every((capability) => model.capabilities.includes(capability));
}

export function isOnDevice(model: ChatModel): boolean {
  return model.modelRef.kind === 'local';
}

export function toModelChoice({ modelRef, modelName }: ModelChoice): ModelChoice {
  return { modelRef, modelName };
}

/** Lets `gpt5` find "GPT-5". */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[\s._-]/g, '');
}

/** Keeps the models whose name or provider contains every word of `query`. */
export function searchModels(models: ChatModel[], query: string): ChatModel[] {
  const terms = query.split(/\s+/).map(normalizeSearchText);
  return models.filter((model) => {
    const searchText = normalizeSearchText(`${model.provider}/${model.modelName}`);
    return terms.every((term) => searchText.includes(term));
  });
}

/** Groups keep the order in which their providers first appear in `models`. */
export function groupByProvider(models: ChatModel[]): ModelGroup[] {
  const providers = [...new Set(models.map((model) => model.provider))];
  return providers.map((provider) => ({
    provider,
    models: models.filter((model) => model.provider === provider),
  }));
}
