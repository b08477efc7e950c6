import type { Failure } from '@/domain/failure';

export const REPLY_IN_PROGRESS: Failure = {
  kind: 'invalidInput',
  title: 'A reply is still being written',
  detail: 'Wait for it or stop it, then try again.',
};

export const EMPTY_REPLY: Failure = {
  kind: 'model',
  title: 'The model gave no answer',
  detail: 'Try again, reword your message or pick another model.',
};

export const APP_CLOSED: Failure = {
  kind: 'interrupted',
  title: 'Reply interrupted',
  detail: 'Quoin closed before this reply was finished. Retry to get a new one.',
};

export const IMAGE_NOT_SAVED: Failure = {
  kind: 'interrupted',
  title: 'Couldn’t save the image',
  detail:
    'It’s only on your site, where it may expire. Check your connection and free storage, then retry for a new one.',
};

export const PHOTO_TOO_LARGE: Failure = {
  kind: 'tooLarge',
  title: 'Photo too large for your site',
  detail:
    'The site refused a smaller copy too. Raise its upload limit, or edit the message to remove the photo.',
};

export const PHOTO_MISSING: Failure = {
  kind: 'storage',
  title: 'A photo is missing',
  detail: 'Its file is no longer on this device. Edit the message to remove it.',
};

export function describeMissingModel(modelName: string, isLocal: boolean): Failure {
  return {
    kind: 'model',
    title: 'Model unavailable',
    detail: isLocal
      ? `${modelName} is no longer on this device. Download it again or pick another model.`
      : `Your site no longer offers ${modelName}. Pick another model, then retry.`,
  };
}

export function describeUnsupportedTask(
  modelName: string,
  task: 'create images' | 'read photos',
): Failure {
  return {
    kind: 'model',
    title: `${modelName} can’t ${task}`,
    detail: 'Pick a model that can, then retry.',
  };
}
