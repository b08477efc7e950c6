import type { Message } from './message';

/** A fenced block, closed or not, or a code span. Its content is literal. */
const CODE = /^[ \t>]*(`{3,}|~{3,})[^`\n]*$([^]*?)(?:^[ \t>]*\1[`~]*[ \t]*$|(?![^]))|`([^`\n]+)`/gm;

/** Applied in order to the text outside code. */
const MARKUP_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Thematic breaks, heading underlines and the delimiter rows of tables.
  [/\n[ \t|:*_=-]{3,}(?=\n|$)/g, '\n'],
  // Quote, heading, list and task markers.
  [/\n[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?)?/g, '\n'],
  // Links and images keep their label.
  [/!?\[([^[\]\n]*)\]\((?:[^()\n]|\([^()\n]*\))*\)/g, '$1'],
  // Emphasis and strikethrough. An underscore inside a word and a spaced asterisk are literal.
  [/\*{2,3}|~~|\*(?=\S)([^*\n]*[^*\s\\])\*/g, '$1'],
  [/\b_{1,3}(?=\S)([^_\n]*[^_\s])_{1,3}\b/g, '$1'],
  // Backslash escapes, then cell borders.
  [/\\([!-/:-@[-`{-~])/g, '$1'],
  [/\|/g, ' '],
];

function removeMarkup(prose: string): string {
  return MARKUP_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    prose,
  );
}

/**
 * Approximates the words that rendered Markdown shows. A full parse of every result would be too
 * slow for search as the user types.
 */
function stripMarkdown(markdown: string): string {
  const source = `\n${markdown}`;
  let plainText = '';
  let proseStart = 0;
  for (const { 0: match, 2: blockContent, 3: spanContent, index } of source.matchAll(CODE)) {
    plainText += removeMarkup(source.slice(proseStart, index)) + (blockContent ?? spanContent);
    proseStart = index + match.length;
  }
  return plainText + removeMarkup(source.slice(proseStart));
}

/** The text of a message as the chat shows it, on one line. Only replies are Markdown. */
export function getPlainText({ role, text }: Pick<Message, 'role' | 'text'>): string {
  return (role === 'assistant' ? stripMarkdown(text) : text).replace(/\s+/g, ' ').trim();
}
