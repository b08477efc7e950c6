import { LOCAL_MODEL, MANY_MODELS, MODELS, SERVER_MODEL } from '@dev/gallery/chat-fixtures';

import { listRequiredCapabilities, selectInitialModel } from './model-requirements';

const CONTEXT = {
  models: MODELS,
  localModelId: undefined,
  defaultModelRef: undefined,
  isOnline: true,
};

describe('selectInitialModel', () => {
  test('prefers localModelId to the default model', () => {
    const localModelId = LOCAL_MODEL.modelRef.id;
    const defaultModelRef = SERVER_MODEL.modelRef;

    expect(selectInitialModel({ ...CONTEXT, localModelId, defaultModelRef })).toBe(LOCAL_MODEL);
  });

  test('uses the default model', () => {
    const defaultModelRef = { kind: 'server', id: 'GPT-5' } as const;

    expect(selectInitialModel({ ...CONTEXT, defaultModelRef })?.modelName).toBe('GPT-5');
  });

  test('replaces a default model that is gone with the first one that can use tools', () => {
    const defaultModelRef = { kind: 'server', id: 'gone' } as const;

    const model = selectInitialModel({ ...CONTEXT, models: MANY_MODELS, defaultModelRef });

    expect(model?.modelName).toBe('GPT-5 mini');
  });

  test('prefers an on-device model with no connection and no default', () => {
    expect(selectInitialModel({ ...CONTEXT, isOnline: false })).toBe(LOCAL_MODEL);
  });

  test('returns undefined when there is no model', () => {
    expect(selectInitialModel({ ...CONTEXT, models: [] })).toBeUndefined();
  });
});

test.each([
  [{ isImageRequest: false }, []],
  [{ isImageRequest: false, hasPhotos: true }, ['vision']],
  [{ isImageRequest: true, hasPhotos: true }, ['imageGeneration']],
  [{ isImageRequest: false, hasPhotos: true, isLocalOnly: true }, ['onDevice', 'vision']],
])('listRequiredCapabilities(%j) is %j', (turn, expectedCapabilities) => {
  expect(listRequiredCapabilities(turn)).toEqual(expectedCapabilities);
});
