import type { Token } from 'markdown-it';

import type { Block } from './nodes';
import { widenColumn } from './table-columns';

/** Splits complete lines into a part that no later text can change and a part to parse again. */
export interface ResumePoint {
  /** The number of leading tokens that are final. */
  tokenCount: number;
  /** The source to parse in front of the text that follows. */
  pendingSource: string;
  /**
   * Whether the split is inside a list, quote, table or code fence. `pendingSource` then starts
   * with a stub that opens the same kind of block, and `joinBlocks` joins the two halves.
   */
  isInsideBlock: boolean;
}

/** `tokens` is the parse of `source`, which ends with a line feed. */
export function findResumePoint(tokens: Token[], source: string): ResumePoint {
  const lines = source.split('\n');
  const blockIndex = findLastChildIndex(tokens, 0);
  const block = tokens[blockIndex];
  if (!block?.map) return { tokenCount: 0, pendingSource: '', isInsideBlock: false };
  const [startLine, endLine] = block.map;

  function splitInside(tokenCount: number, stub: string, line: number): ResumePoint {
    const pendingSource = `${stub}\n${lines.slice(line).join('\n')}`;
    return { tokenCount, pendingSource, isInsideBlock: true };
  }

  const isList = block.tag === 'ul' || block.tag === 'ol';
  const isBeforeBlankLine = endLine < lines.length - 1;
  if (isBeforeBlankLine && !isList && block.type !== 'code_block') {
    return { tokenCount: tokens.length, pendingSource: '', isInsideBlock: false };
  }
  if (block.type === 'table_open') {
    return splitInside(tokens.length, lines.slice(startLine, startLine + 2).join('\n'), endLine);
  }
  // Until its second line is known, an opening fence could be the header of a table.
  if (block.type === 'fence' && endLine > startLine + 1) {
    const indentation = ' '.repeat(lines[startLine]?.indexOf(block.markup) ?? 0);
    const lineAfterCode = startLine + block.content.split('\n').length;
    return splitInside(tokens.length, indentation + block.markup, lineAfterCode);
  }
  if (isList || block.type === 'blockquote_open') {
    const childIndex = findLastChildIndex(tokens, 1);
    const childLine = tokens[childIndex]?.map?.[0];
    if (childIndex > blockIndex + 1 && childLine !== undefined) {
      return splitInside(childIndex, createContainerStub(block), childLine);
    }
  }
  const pendingSource = lines.slice(startLine).join('\n');
  return { tokenCount: blockIndex, pendingSource, isInsideBlock: false };
}

/** Joins the two halves of a block that `findResumePoint` split, without the stub's content. */
export function joinBlocks(head: Block, tail: Block): Block {
  if (head.kind === 'list' && tail.kind === 'list') {
    return { ...head, items: head.items.concat(tail.items.slice(1)) };
  }
  if (head.kind === 'quote' && tail.kind === 'quote') {
    return { ...head, blocks: head.blocks.concat(tail.blocks) };
  }
  if (head.kind === 'table' && tail.kind === 'table') {
    const columns = head.columns.map((column, index) => widenColumn(column, tail.columns[index]));
    return { ...head, columns, rows: head.rows.concat(tail.rows.slice(1)) };
  }
  if (head.kind === 'code' && tail.kind === 'code') {
    return { ...head, code: head.code + tail.code, isStreaming: tail.isStreaming };
  }
  throw new Error(`Cannot join a head of kind ${head.kind} and a tail of kind ${tail.kind}`);
}

function findLastChildIndex(tokens: Token[], level: number): number {
  return tokens.findLastIndex((token) => token.level === level && token.nesting !== -1);
}

/** An empty quote line, or an empty list item and the blank line that ends it. */
function createContainerStub({ tag, markup }: Token): string {
  if (tag === 'blockquote') return '>';
  return tag === 'ol' ? `1${markup}\n` : `${markup}\n`;
}
