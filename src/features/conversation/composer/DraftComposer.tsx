import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { showFailure } from '@/components/ui/toast';
import { DEVICE_SCOPE } from '@/domain/scope';
import { ExtensionChips } from '@/features/extensions/ExtensionChips';
import { toModelChoice } from '@/features/model-picker/chat-model';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { useDraftPhotos } from '@/features/photos/use-draft-photos';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import { listRequiredCapabilities } from '../model-requirements';
import type { ChatSettings } from '../use-chat-settings';
import { ComposerView } from './ComposerView';
import { ModeChips } from './ModeChips';
import { useDraft } from './use-draft';

export interface DraftComposerHandle {
  /** Adds `prompt` after whatever is typed, and focuses the field. */
  insertPrompt: (prompt: string) => void;
}

interface DraftComposerProps {
  conversationId: string;
  draftKey: string;
  chat: ChatSettings;
  onSent: () => void;
  /** Set while a reply is being written. */
  onStop?: () => void;
  ref: Ref<DraftComposerHandle>;
}

/** Owns the typed text, so that a keystroke re-renders nothing outside the composer. */
export function DraftComposer({ ref, ...props }: DraftComposerProps): ReactNode {
  const { conversationId, draftKey, chat } = props;
  const { scope, model, options } = chat;
  const { generation } = useRuntime();
  const inputRef = useRef<TextInput>(null);
  const draft = useDraft(draftKey);
  const { photos, isUpdating, isImporting, addPhotos, removePhoto } = useDraftPhotos(draftKey);
  const [isImageModeRequested, setIsImageModeRequested] = useState(false);
  const isImageMode = isImageModeRequested && !!model?.capabilities.includes('imageGeneration');

  useImperativeHandle(ref, () => ({
    insertPrompt(prompt) {
      draft.setText(draft.text.trim() === '' ? prompt : `${draft.text.trimEnd()}\n${prompt}`);
      inputRef.current?.focus();
    },
  }));

  const storeMessage = async (text: string): Promise<boolean> => {
    const choice = await chat.requireModel(
      listRequiredCapabilities({ hasPhotos: photos.length > 0, isImageRequest: isImageMode }),
    );
    if (!choice) return false;
    playHaptic('impact');
    await generation.sendMessage({
      conversationId,
      scope,
      settings: { ...options, ...toModelChoice(choice) },
      text,
      attachmentIds: photos.map(({ id }) => id),
      isImageRequest: isImageMode,
    });
    Keyboard.dismiss();
    props.onSent();
    return true;
  };

  const toggleImageMode = async (): Promise<void> => {
    playHaptic('selection');
    if (isImageMode) return setIsImageModeRequested(false);
    if (await chat.requireModel(['imageGeneration'])) setIsImageModeRequested(true);
  };

  const attachPhotos = async (): Promise<void> => {
    if (isImageMode || (await chat.requireModel(['vision']))) addPhotos();
  };

  const chips = scope !== DEVICE_SCOPE && (
    <>
      <ModeChips
        areToolsOn={chat.areToolsOn}
        isImageMode={isImageMode}
        onToggleImageMode={() => void toggleImageMode().catch(showFailure)}
        onToggleTools={() => void chat.toggleTools().catch(showFailure)}
      />
      {model?.modelRef.kind === 'server' && (
        <ExtensionChips
          onChange={(extensionIds) => chat.update({ extensionIds })}
          scope={scope}
          selectedIds={options.extensionIds}
        />
      )}
    </>
  );

  return (
    <ComposerView
      chips={chips}
      header={<PhotoStrip isImporting={isImporting} onRemove={removePhoto} photos={photos} />}
      inputRef={inputRef}
      isBusy={isUpdating || draft.isSending}
      onAddPhotos={() => void attachPhotos().catch(showFailure)}
      onChangeText={draft.setText}
      onSend={() => void draft.send(storeMessage).catch(showFailure)}
      onStop={props.onStop}
      photoCount={photos.length}
      placeholder={isImageMode ? 'Describe an image' : 'Ask anything'}
      text={draft.text}
    />
  );
}
