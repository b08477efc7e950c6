const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\uFE0F\p{Emoji_Modifier}]?`;

/** Joiners and variation selectors inside an emoji change its glyph, so they are not hidden. */
const EMOJI = String.raw`[\d#*]\uFE0F\u20E3|${PICTOGRAPH}(?:\u200D${PICTOGRAPH})*`;

/** Control, format, separator and blank characters. */
const HIDDEN = String.raw`[\p{Cc}\p{Cf}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]`;

const EMOJI_OR_HIDDEN = new RegExp(`(${EMOJI})|${HIDDEN}`, 'gu');

const MAX_INLINE_LENGTH = 80;

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Replaces each invisible or direction-changing character with its JSON escape, `\uXXXX`. */
export function escapeHiddenCharacters(text: string): string {
  // The first pass skips tabs, line feeds and printable ASCII, apart from the base of a keycap.
  return text.replace(/[\d#*]?[^\t\n -~]+/g, (run) =>
    run.replace(
      EMOJI_OR_HIDDEN,
      (match, emoji: string | undefined) => emoji ?? match.split('').map(escapeCodeUnit).join(''),
    ),
  );
}

/** Makes text from the model or the site safe to embed in one of the app's own sentences. */
export function formatInlineText(text: string): string {
  const singleLine = escapeHiddenCharacters(text).replace(/\s+/g, ' ').trim();
  if (singleLine.length <= MAX_INLINE_LENGTH) return singleLine;
  return `${singleLine.slice(0, MAX_INLINE_LENGTH).replace(/[\s\uD800-\uDBFF]$/, '')}…`;
}

/** `page_views` and `pageViews` give `['page', 'views']`. */
export function splitIdentifier(identifier: string): string[] {
  return identifier
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .toLowerCase()
    .split(/[\s_./-]+/)
    .filter((word) => word !== '');
}

/** `page_views` gives `Page views`. */
export function formatIdentifier(identifier: string): string {
  const phrase = formatInlineText(splitIdentifier(identifier).join(' '));
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}
