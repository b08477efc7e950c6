import type { Env, Token } from 'markdown-it';

import type { Block, ListBlock, ListItem, Span, TableBlock, TableColumn } from './nodes';
import { isImage, readInline, readSpans } from './read-inline';
import { measureCell, widenColumn } from './table-columns';

interface Reader {
  tokens: Token[];
  index: number;
  env: Env;
  /** The code token at the end of a streaming reply. */
  streamingToken: Token | undefined;
}

const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

const ALIGNMENTS: Record<string, TableColumn['alignment']> = {
  'text-align:left': 'left',
  'text-align:center': 'center',
  'text-align:right': 'right',
};

/** Converts markdown-it's flat `tokens` to a tree. The end of `tokens` closes open containers. */
export function readBlocks(tokens: Token[], env: Env, streamingToken?: Token): Block[] {
  return readChildren({ tokens, index: 0, env, streamingToken }, 0);
}

/** Consumes one token. Returns it unless it closes the current container. */
function readChildToken(reader: Reader): Token | undefined {
  const token = reader.tokens[reader.index++];
  return token?.nesting === -1 ? undefined : token;
}

/** Consumes an inline token and the closing token after it. */
function readInlineContent(reader: Reader): string {
  const content = reader.tokens[reader.index]?.content ?? '';
  reader.index += 2;
  return content;
}

function readChildren(reader: Reader, listDepth: number): Block[] {
  const blocks: Block[] = [];
  for (let token = readChildToken(reader); token; token = readChildToken(reader)) {
    for (const block of readBlock(reader, token, listDepth)) blocks.push(block);
  }
  return blocks;
}

function readBlock(reader: Reader, token: Token, listDepth: number): Block[] {
  switch (token.type) {
    case 'paragraph_open':
      return readParagraph(reader);
    case 'heading_open': {
      const spans = readSpans(readInlineContent(reader), reader.env);
      return spans.length > 0 ? [{ kind: 'text', headingLevel: Number(token.tag[1]), spans }] : [];
    }
    case 'fence':
    case 'code_block': {
      const language = token.info.trim().split(/\s/, 1)[0] ?? '';
      const isStreaming = token === reader.streamingToken;
      return [{ kind: 'code', language, code: token.content, isStreaming }];
    }
    case 'blockquote_open':
      return [{ kind: 'quote', blocks: readChildren(reader, listDepth) }];
    case 'bullet_list_open':
      return [readList(reader, null, listDepth)];
    case 'ordered_list_open':
      return [readList(reader, Number(token.attrGet('start') ?? 1), listDepth)];
    case 'table_open':
      return [readTable(reader)];
    case 'hr':
      return [{ kind: 'rule' }];
    default:
      return [];
  }
}

/** An image splits its paragraph, because a view inside `Text` cannot take the full width. */
function readParagraph(reader: Reader): Block[] {
  const blocks: Block[] = [];
  let spans: Span[] = [];

  function flushSpans(): void {
    while (spans.at(-1)?.text.trim() === '') spans.pop();
    if (spans.length > 0) blocks.push({ kind: 'text', headingLevel: null, spans });
    spans = [];
  }

  for (const node of readInline(readInlineContent(reader), reader.env)) {
    if (isImage(node)) {
      flushSpans();
      blocks.push(node);
    } else if (spans.length > 0) {
      spans.push(node);
    } else if (node.text.trim() !== '') {
      spans.push({ ...node, text: node.text.trimStart() });
    }
  }
  flushSpans();
  return blocks;
}

function readList(reader: Reader, startNumber: number | null, depth: number): ListBlock {
  const items: ListItem[] = [];
  while (readChildToken(reader)) {
    const isChecked = readTaskMarker(reader);
    items.push({ isChecked, depth, blocks: readChildren(reader, depth + 1) });
  }
  return { kind: 'list', startNumber, items };
}

/** Removes `[ ]` or `[x]` from the paragraph that starts at `reader.index`. */
function readTaskMarker({ tokens, index }: Reader): boolean | null {
  const inlineToken = tokens[index + 1];
  if (tokens[index]?.type !== 'paragraph_open' || !inlineToken) return null;
  const match = TASK_MARKER.exec(inlineToken.content);
  if (!match) return null;
  inlineToken.content = inlineToken.content.slice(match[0].length);
  return match[1] !== ' ';
}

function readTable(reader: Reader): TableBlock {
  const table: TableBlock = { kind: 'table', columns: [], rows: [] };
  // The three loops read the sections (head and body), their rows and their cells.
  while (readChildToken(reader)) {
    while (readChildToken(reader)) {
      const row: Span[][] = [];
      for (let cell = readChildToken(reader); cell; cell = readChildToken(reader)) {
        const spans = readSpans(readInlineContent(reader), reader.env);
        const column = measureCell(spans, ALIGNMENTS[String(cell.attrGet('style'))] ?? null);
        table.columns[row.length] = widenColumn(column, table.columns[row.length]);
        row.push(spans);
      }
      table.rows.push(row);
    }
  }
  return table;
}
