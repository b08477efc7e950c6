import type { ComponentProps } from 'react';

import { ModelPickerView } from '@/features/model-picker/ModelPickerView';

import { MANY_MODELS, MODELS, SERVER_MODEL } from '../chat-fixtures';
import { doNothing, type Stories, type Story } from '../story';

function createStory(props: Partial<ComponentProps<typeof ModelPickerView>>): Story {
  return {
    frame: 'sheet',
    render: () => (
      <ModelPickerView
        isOnline
        models={MODELS}
        onGetMoreModels={doNothing}
        onSelect={doNothing}
        selectedModelRef={SERVER_MODEL.modelRef}
        {...props}
      />
    ),
  };
}

export const stories: Stories = {
  'all-models': createStory({}),
  'many-models': createStory({ models: MANY_MODELS }),
  offline: createStory({ isOnline: false }),
  'image-models': createStory({
    requiredCapabilities: ['imageGeneration'],
    subtitle: 'Claude Sonnet can’t make images.',
  }),
  empty: createStory({ models: [] }),
};
