import MarkdownIt from 'markdown-it';

import type { Attachment } from './attachment';
import type { BranchMessage } from './message';

type ExportedMessage = Pick<BranchMessage, 'role' | 'text' | 'modelName' | 'attachments'>;

interface ExportInput {
  title: string;
  /** The current branch, oldest first. */
  messages: ExportedMessage[];
  /** Gives the URI of a path in the document directory. */
  resolveUri: (localPath: string) => string;
}

/** At up to four UTF-8 bytes each, within the 255 bytes that iOS and Android allow a name. */
const MAX_FILE_NAME_LENGTH = 60;
/** Reserved on some file system, invisible, or able to reverse the displayed extension. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\s\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|#%]+/gu;
const RESERVED_WINDOWS_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** HTML blocks that a blank line does not end, with the text that does. */
const HTML_BLOCK_TERMINATORS: [opening: RegExp, terminator: string][] = [
  [/^<(script|pre|style|textarea)[^]*/i, '</$1>'],
  [/^<!--[^]*/, '-->'],
  [/^<\?[^]*/, '?>'],
  [/^<!\[CDATA\[[^]*/, ']]>'],
  [/^<![^]*/, '>'],
];
const POSSIBLE_UNCLOSED_BLOCK = /^ {0,3}(```|~~~|<)/m;

const blockParser = new MarkdownIt({ html: true }).disable('inline');

/** Closes a code fence or HTML block that `text` leaves open, which would absorb later blocks. */
function closeOpenBlock(text: string): string {
  if (!POSSIBLE_UNCLOSED_BLOCK.test(text)) return text;

  const lastToken = blockParser.parse(`${text}\n\nnext block`, {}).at(-1);
  if (lastToken?.type === 'fence') return `${text}\n${lastToken.markup}`;
  if (lastToken?.type !== 'html_block') return text;

  const html = lastToken.content.trimStart();
  const rule = HTML_BLOCK_TERMINATORS.find(([opening]) => opening.test(html));
  return rule ? `${text}\n${html.replace(...rule)}` : text;
}

/** Keeps a title or model name literal and on one line. */
function escapeInlineText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*[\]<~]|\b_|_\b|&(?=#?\w+;)|#$/g, '\\$&');
}

function formatImageLink(image: Attachment, label: string, input: ExportInput): string {
  const url = image.uploadedUrl ?? input.resolveUri(image.localPath);
  const destination = url.replace(/[\s<>]/g, encodeURIComponent).replace(/[\\()]/g, '\\$&');
  return `[${label}](${destination})`;
}

function formatMessage(message: ExportedMessage, input: ExportInput): string[] {
  const isQuestion = message.role === 'user';
  return [
    isQuestion ? '**User**' : `**Assistant (${escapeInlineText(message.modelName)})**`,
    closeOpenBlock(message.text.trimEnd()),
    ...message.attachments.map((image, index) =>
      formatImageLink(image, `${isQuestion ? 'Photo' : 'Image'} ${index + 1}`, input),
    ),
  ];
}

/** A `# title` line, then each message's role, text and image links. */
export function formatMarkdownExport(input: ExportInput): string {
  const blocks = [
    `# ${escapeInlineText(input.title)}`,
    ...input.messages.flatMap((message) => formatMessage(message, input)),
  ];
  return `${blocks.filter((block) => block !== '').join('\n\n')}\n`;
}

export function createExportFileName(title: string): string {
  const words = title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').replace(/^[ .]+/, '');
  const name = [...words]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/[ .…]+$/, '');
  return name === '' || RESERVED_WINDOWS_NAME.test(name) ? 'Conversation.md' : `${name}.md`;
}
