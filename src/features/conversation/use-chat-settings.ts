import { useState } from 'react';
import { useStore } from 'zustand';

import { confirmAction } from '@/components/sheet/confirm-sheet';
import { showFailure } from '@/components/ui/toast';
import type { Conversation, ConversationSettings, ModelChoice } from '@/domain/conversation';
import type { Scope } from '@/domain/scope';
import { getToolsUnavailableReason } from '@/domain/tools/tool-availability';
import {
  type ChatModel,
  findChatModel,
  hasCapabilities,
  type ModelCapability,
  toModelChoice,
} from '@/features/model-picker/chat-model';
import { pickModel } from '@/features/model-picker/pick-model';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';
import { useCatalog, useIsOnline } from '@/runtime/site-hooks';

import { explainRequirement, selectInitialModel } from './model-requirements';
import { updateSettingsOptimistically } from './use-conversation';

export interface NewChatParams {
  folderId?: string;
  localModelId?: string;
}

interface ChatSettingsInput extends NewChatParams {
  /** Null until the first message is stored. */
  conversation: Conversation | null;
  scope: Scope;
  models: ChatModel[];
}

export interface ChatSettings {
  scope: Scope;
  /** Undefined when the chosen model is gone, or there is none to choose. */
  model: ChatModel | undefined;
  /** Also set for a model that is gone. */
  modelName: string | undefined;
  options: Omit<ConversationSettings, keyof ModelChoice>;
  areToolsOn: boolean;
  toolsUnavailableReason: string | null;
  /** Takes effect at once, and shows a failed write. */
  update: (changes: Partial<ConversationSettings>) => void;
  /** Opens the picker, and switches the chat to the chosen model. */
  chooseModel: (capabilities?: ModelCapability[]) => Promise<ModelChoice | undefined>;
  /** The chat's model if it has `capabilities`, and otherwise the result of `chooseModel`. */
  requireModel: (capabilities: ModelCapability[]) => Promise<ModelChoice | undefined>;
  toggleTools: () => Promise<void>;
}

/** A stored chat's settings live in its row, and a new chat's in memory until the first send. */
export function useChatSettings(input: ChatSettingsInput): ChatSettings {
  const { conversation, scope, models, localModelId } = input;
  const runtime = useRuntime();
  const catalog = useCatalog(scope).data;
  const defaultModelRef = useStore(
    runtime.preferences.defaultModels,
    (modelRefs) => modelRefs[scope],
  );
  // Fixed on opening: a change of connection must not redirect text that is already being typed.
  const [isOnline] = useState(useIsOnline());
  const [newChatChanges, setNewChatChanges] = useState<Partial<ConversationSettings>>({});

  const initialModel = selectInitialModel({ models, localModelId, defaultModelRef, isOnline });
  const { modelRef, modelName, folderId, toolsEnabled, extensionIds } = conversation ?? {
    ...(initialModel && toModelChoice(initialModel)),
    folderId: input.folderId ?? null,
    toolsEnabled: false,
    extensionIds: [],
    ...newChatChanges,
  };
  const model = findChatModel(models, modelRef);
  const serverModel = catalog?.models.find(
    ({ id }) => modelRef?.kind === 'server' && id === modelRef.id,
  );
  const toolsUnavailableReason = getToolsUnavailableReason({
    scope,
    model: serverModel ?? null,
    tools: catalog?.tools ?? [],
  });

  const update: ChatSettings['update'] = (changes) => {
    if (conversation)
      updateSettingsOptimistically(runtime, conversation.id, changes).catch(showFailure);
    else setNewChatChanges((previousChanges) => ({ ...previousChanges, ...changes }));
  };

  const chooseModel: ChatSettings['chooseModel'] = async (capabilities = []) => {
    const choice = await pickModel({
      scope,
      selectedModelRef: modelRef,
      requiredCapabilities: capabilities,
      subtitle: explainRequirement(model, capabilities),
    });
    if (choice) update(choice);
    return choice;
  };

  return {
    scope,
    model,
    modelName: model?.modelName ?? modelName,
    options: { folderId, toolsEnabled, extensionIds },
    areToolsOn: toolsEnabled && toolsUnavailableReason === null,
    toolsUnavailableReason,
    update,
    chooseModel,

    async requireModel(capabilities) {
      if (model && hasCapabilities(model, capabilities)) return toModelChoice(model);
      return chooseModel(capabilities);
    },

    async toggleTools() {
      playHaptic('selection');
      if (toolsUnavailableReason === null) return update({ toolsEnabled: !toolsEnabled });
      const canSwitchModel =
        !!catalog?.tools.length && models.some((entry) => hasCapabilities(entry, ['tools']));
      const isConfirmed = await confirmAction({
        title: 'Site tools are unavailable',
        description: toolsUnavailableReason,
        ...(canSwitchModel
          ? { confirmLabel: 'Choose a model' }
          : { confirmLabel: 'OK', cancelLabel: null }),
      });
      if (isConfirmed && canSwitchModel && (await chooseModel(['tools']))) {
        update({ toolsEnabled: true });
      }
    },
  };
}
