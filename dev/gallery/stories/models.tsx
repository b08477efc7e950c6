import type { LocalModel } from '@/domain/local-model';
import type { ModelActions } from '@/features/model-library/model-actions';
import { type LibraryContent, ModelLibraryView } from '@/features/model-library/ModelLibraryView';
import { CATALOG, createCatalogModel } from '@/inference/catalog';
import { describeHttpStatus, STORAGE_FULL } from '@/inference/download-failures';

import { doNothing, type Stories, type Story } from '../story';

const ADDRESS = 'https://harborbakery.example/models';
const DEVICE = { isOnline: true, freeMb: 24_000, reportedRamMb: 7600 };
const READY = { state: 'ready', progress: 1 } as const;

const ACTIONS: ModelActions = {
  onDownload: doNothing,
  onPause: doNothing,
  onCancel: doNothing,
  onOpenModelMenu: doNothing,
  onStartChat: doNothing,
  onOpenAddMenu: doNothing,
  onEditAddress: doNothing,
  onImport: doNothing,
};

function createModels(changesById: Record<string, Partial<LocalModel>> = {}): LocalModel[] {
  return CATALOG.map((entry) => ({ ...createCatalogModel(entry), ...changesById[entry.id] }));
}

function createStory(changes: Partial<LibraryContent> | null, hasFailed = false): Story {
  const content: LibraryContent | null = changes && {
    models: createModels(),
    device: DEVICE,
    downloadAddress: ADDRESS,
    hasConversations: true,
    progress: {},
    importingFileName: null,
    ...changes,
  };
  const render = () => (
    <ModelLibraryView
      actions={ACTIONS}
      content={content}
      hasReadError={hasFailed}
      onReload={doNothing}
    />
  );
  return { frame: 'screen', render };
}

export const stories: Stories = {
  'first-use': createStory({ hasConversations: false }),
  'no-address': createStory({ downloadAddress: null }),
  downloading: createStory({
    models: createModels({ 'qwen3.5-2b': READY, 'lfm2.5-1.2b': { state: 'downloading' } }),
    device: { ...DEVICE, freeMb: 3150 },
    progress: {
      'lfm2.5-1.2b': { receivedByteCount: 453e6, totalByteCount: 731e6, secondsLeft: 62 },
    },
  }),
  'first-model-ready': createStory({
    models: createModels({ 'qwen3.5-0.8b': READY }),
    hasConversations: false,
  }),
  'paused-offline': createStory({
    models: createModels({ 'gemma-3-1b': READY, 'qwen3.5-2b': { state: 'paused', progress: 0.4 } }),
    device: { ...DEVICE, isOnline: false },
  }),
  failed: createStory({
    models: createModels({
      'qwen3.5-0.8b': {
        state: 'failed',
        failure: describeHttpStatus(404, `${ADDRESS}/qwen3.5-0.8b/mmproj-F16.gguf`),
      },
      'gemma-3-1b': { state: 'failed', failure: STORAGE_FULL },
    }),
  }),
  'small-device': createStory({ device: { ...DEVICE, freeMb: 900, reportedRamMb: 2700 } }),
  importing: createStory({
    models: createModels({
      'qwen3.5-2b': {
        ...READY,
        name: 'Qwen2.5 Coder 1.5B Instruct with a long fine-tune name',
        projectorFileName: null,
        license: null,
      },
    }),
    importingFileName: 'gemma-3-4b-it-Q4_K_M.gguf',
  }),
  loading: createStory(null),
  error: createStory(null, true),
};
