const MAX_TITLE_LENGTH = 60;
const BRANCH_SUFFIX = ' (branch)';

/** The start of the first question on one line. A question without text holds only photos. */
export function createConversationTitle(questionText: string): string {
  const line = questionText.replace(/\s+/g, ' ').trim();
  if (line === '') return 'Photo';

  // A code point takes at most two code units, so this prefix exceeds the limit whenever line does.
  const characters = Array.from(line.slice(0, 2 * MAX_TITLE_LENGTH + 1));
  if (characters.length <= MAX_TITLE_LENGTH) return line;

  const prefix = characters.slice(0, MAX_TITLE_LENGTH).join('');
  const wordEnd = prefix.lastIndexOf(' ');
  if (wordEnd >= MAX_TITLE_LENGTH / 2) return `${prefix.slice(0, wordEnd)}…`;
  return `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

export function createBranchTitle(title: string): string {
  return title.endsWith(BRANCH_SUFFIX) ? title : title + BRANCH_SUFFIX;
}
