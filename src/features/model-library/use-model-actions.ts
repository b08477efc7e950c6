import FileInput from 'lucide-react-native/icons/file-input';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { showMenu } from '@/components/sheet/menu-sheet';
import { showFailure, showToast } from '@/components/ui/toast';
import { isBelowMinimumRam, type LocalModel } from '@/domain/local-model';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import { useRuntime } from '@/runtime/runtime-context';

import type { ModelActions } from './model-actions';
import {
  confirmCancellation,
  confirmDeletion,
  confirmLowRam,
  confirmMobileData,
  promptDownloadAddress,
} from './model-prompts';
import { describeRequirements } from './model-text';

export function useModelActions(): ModelActions {
  const { modelLibrary, services } = useRuntime();
  const { openNewChat } = useChatNavigation();

  const hasAddress = (): boolean => modelLibrary.state.getState().downloadAddress !== null;
  const editAddress = (): Promise<boolean> => promptDownloadAddress(modelLibrary);
  const startChat = (model: LocalModel): void => openNewChat({ localModelId: model.id });

  async function downloadModel(model: LocalModel): Promise<void> {
    if (!hasAddress()) await editAddress();
    if (!hasAddress()) return;
    const needsRamWarning =
      model.state === 'notDownloaded' && isBelowMinimumRam(model, modelLibrary.reportedRamMb);
    if (needsRamWarning && !(await confirmLowRam(model))) return;
    if (services.network.getState().isCellular && !(await confirmMobileData(model))) return;
    await modelLibrary.startDownload(model.id);
    // The row moves to the top of the list, which may be out of view.
    if (model.state === 'notDownloaded') showToast('Download started');
  }

  async function cancelDownload(model: LocalModel): Promise<void> {
    const isConfirmed = model.state === 'failed' || (await confirmCancellation(model));
    if (isConfirmed) await modelLibrary.deleteModel(model.id);
  }

  async function deleteModel(model: LocalModel): Promise<void> {
    if (await confirmDeletion(model)) await modelLibrary.deleteModel(model.id);
  }

  async function importModel(): Promise<void> {
    const model = await modelLibrary.importModel();
    if (model) showToast(`Imported ${model.name}`);
  }

  return {
    onDownload: (model) => void downloadModel(model).catch(showFailure),
    onPause: (model) => void modelLibrary.pauseDownload(model.id).catch(showFailure),
    onCancel: (model) => void cancelDownload(model).catch(showFailure),
    onStartChat: startChat,
    onEditAddress: () => void editAddress(),
    onImport: () => void importModel().catch(showFailure),

    onOpenModelMenu: (model) =>
      showMenu({
        title: model.name,
        subtitle: describeRequirements(model),
        items: [
          { title: 'Start a chat', icon: MessageSquare, onSelect: () => startChat(model) },
          { title: 'Delete', icon: Trash2, color: 'danger', onSelect: () => deleteModel(model) },
        ],
      }),

    onOpenAddMenu: () =>
      showMenu({
        title: 'Add a model',
        items: [
          {
            title: 'Import a file',
            subtitle: 'A Qwen, Gemma or LFM model in GGUF format',
            icon: FileInput,
            isDisabled: modelLibrary.state.getState().importingFileName !== null,
            onSelect: importModel,
          },
          {
            title: 'Set the download address',
            subtitle: 'The web folder that models come from',
            icon: Link,
            onSelect: editAddress,
          },
        ],
      }),
  };
}
