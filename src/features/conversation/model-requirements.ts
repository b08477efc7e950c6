import type { ModelRef } from '@/domain/model';
import {
  type ChatModel,
  findChatModel,
  hasCapabilities,
  type ModelCapability,
} from '@/features/model-picker/chat-model';

interface Turn {
  hasPhotos?: boolean;
  isImageRequest: boolean;
  isLocalOnly?: boolean;
}

/** What a model needs in order to answer `turn`. */
export function listRequiredCapabilities(turn: Turn): ModelCapability[] {
  const photoCapabilities: ModelCapability[] = turn.hasPhotos ? ['vision'] : [];
  if (turn.isLocalOnly) return ['onDevice', ...photoCapabilities];
  return turn.isImageRequest ? ['imageGeneration'] : photoCapabilities;
}

/** Tells the user why the picker opened instead of `model` being used. */
export function explainRequirement(
  model: ChatModel | undefined,
  capabilities: ModelCapability[],
): string | undefined {
  if (!model) return undefined;
  const missingCapability = capabilities.find((entry) => !model.capabilities.includes(entry));
  if (!missingCapability) return undefined;
  const explanations: Record<ModelCapability, string> = {
    onDevice: 'This message stays on this device, so only a model here can answer it.',
    vision: `${model.modelName} can’t read photos.`,
    imageGeneration: `${model.modelName} can’t make images.`,
    tools: `${model.modelName} can’t use tools.`,
  };
  return explanations[missingCapability];
}

interface InitialModelContext {
  models: ChatModel[];
  localModelId: string | undefined;
  defaultModelRef: ModelRef | undefined;
  isOnline: boolean;
}

/** The model of a new chat; undefined when there is no model at all. */
export function selectInitialModel(context: InitialModelContext): ChatModel | undefined {
  const { models, localModelId } = context;
  const requestedModelRef: ModelRef | null =
    localModelId === undefined ? null : { kind: 'local', id: localModelId };
  const preferredCapability = context.isOnline ? 'tools' : 'onDevice';
  return (
    findChatModel(models, requestedModelRef) ??
    findChatModel(models, context.defaultModelRef) ??
    models.find((model) => hasCapabilities(model, [preferredCapability])) ??
    models[0]
  );
}
