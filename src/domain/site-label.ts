import { FailureError } from './failure';

const MAX_LABEL_LENGTH = 60;

/** Collapses whitespace. Throws a `FailureError` for an empty or overlong label. */
export function parseSiteLabel(text: string): string {
  const label = text.replace(/\s+/g, ' ').trim();
  const characterCount = [...label].length;
  if (characterCount > 0 && characterCount <= MAX_LABEL_LENGTH) return label;
  throw new FailureError({
    kind: 'invalidInput',
    title: 'Choose another name',
    detail: `Enter a name of 1 to ${MAX_LABEL_LENGTH} characters.`,
  });
}
