import type { Failure } from '@/domain/failure';

export const MODEL_FILE_MISSING: Failure = {
  kind: 'model',
  title: 'The model’s file is missing',
  detail: 'Delete the model in Models and add it again, or pick another one.',
};

export const LOAD_FAILED: Failure = {
  kind: 'model',
  title: 'Couldn’t load the model',
  detail:
    'This device may be low on memory, or the file may be damaged. Close other apps and try again, or pick a smaller model.',
};

export const COMPLETION_FAILED: Failure = {
  kind: 'model',
  title: 'The model stopped unexpectedly',
  detail: 'Try again. If it keeps happening, pick a smaller model.',
};

export const EMPTY_REPLY: Failure = {
  kind: 'model',
  title: 'The model gave no answer',
  detail: 'Try again, or put the question another way.',
};

export const QUESTION_TOO_LONG: Failure = {
  kind: 'tooLarge',
  title: 'This message is too long for the model',
  detail: 'Shorten it or remove a photo, then send it again.',
};

export const REPLY_TOO_LONG: Failure = {
  kind: 'tooLarge',
  title: 'The reply reached the model’s length limit',
  detail: 'Ask for a shorter answer, or ask for one part at a time.',
};

export const MOVED_TO_BACKGROUND: Failure = {
  kind: 'interrupted',
  title: 'The reply was interrupted',
  detail: 'On-device models run only while Quoin is open. Try again.',
};

export const MODEL_DELETED: Failure = {
  kind: 'interrupted',
  title: 'The model was deleted',
  detail: 'Pick another model to continue.',
};
