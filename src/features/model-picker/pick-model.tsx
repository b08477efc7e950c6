import type { ReactNode } from 'react';

import { showSheet } from '@/components/sheet/sheet-queue';
import { LoadingState } from '@/components/ui/loading-state';
import type { ModelChoice } from '@/domain/conversation';
import type { Scope } from '@/domain/scope';
import { playHaptic } from '@/platform/haptics';
import { useIsOnline } from '@/runtime/site-hooks';

import { toModelChoice } from './chat-model';
import { type ModelPickerOptions, ModelPickerView } from './ModelPickerView';
import { openModelLibrary } from './open-model-library';
import { useChatModels } from './use-chat-models';

type PickerResult = ModelChoice | 'getMoreModels';

interface PickModelOptions extends ModelPickerOptions {
  scope: Scope;
}

interface ModelPickerSheetProps extends PickModelOptions {
  onClose: (result: PickerResult) => void;
}

function ModelPickerSheet({ scope, onClose, ...options }: ModelPickerSheetProps): ReactNode {
  const models = useChatModels(scope);
  const isOnline = useIsOnline();
  if (!models) return <LoadingState />;
  return (
    <ModelPickerView
      {...options}
      isOnline={isOnline}
      models={models}
      onGetMoreModels={() => onClose('getMoreModels')}
      onSelect={(model) => {
        playHaptic('selection');
        onClose(toModelChoice(model));
      }}
    />
  );
}

/** Resolves with undefined when the user dismisses the sheet or leaves for the model library. */
export async function pickModel(options: PickModelOptions): Promise<ModelChoice | undefined> {
  const result = await showSheet<PickerResult>((close) => (
    <ModelPickerSheet {...options} onClose={close} />
  ));
  if (result !== 'getMoreModels') return result;
  openModelLibrary();
  return undefined;
}
