import { MAX_ATTACHMENT_COUNT } from './attachment';
import type { Failure } from './failure';
import { MAX_MESSAGE_LENGTH } from './message';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points, so that an emoji is one character. */
function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

function createInputFailure(title: string, detail: string): Failure {
  return { kind: 'invalidInput', title, detail };
}

/** Returns why a question cannot be sent, or null. Surrounding whitespace does not count. */
export function findQuestionFailure(text: string, attachmentCount: number): Failure | null {
  const length = countCharacters(text.trim());
  if (length === 0 && attachmentCount === 0) {
    return createInputFailure('Nothing to send', 'Write a message or add a photo.');
  }
  if (length > MAX_MESSAGE_LENGTH) {
    return createInputFailure(
      'Message too long',
      `It has ${length.toLocaleString('en-US')} characters, and the limit is ` +
        `${MAX_MESSAGE_LENGTH.toLocaleString('en-US')}. Shorten it or send it in parts.`,
    );
  }
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    return createInputFailure(
      'Too many photos',
      `A message can have up to ${MAX_ATTACHMENT_COUNT} photos. Remove some, then send it again.`,
    );
  }
  return null;
}
