import { replaceEqualDeep } from '@tanstack/react-query';
import type { Env, Token } from 'markdown-it';

import {
  completeInlineMarkup,
  isAmbiguousLine,
  removePendingTableHeader,
} from './incomplete-markup';
import type { Block } from './nodes';
import { readBlocks } from './read-blocks';
import { findResumePoint, joinBlocks } from './resume-point';
import { tokenizeBlocks } from './tokenizer';

/** The state after the complete lines of a streaming reply. */
interface Checkpoint {
  /** The lines consumed so far. */
  text: string;
  /** What no later text can change. */
  blocks: Block[];
  pendingSource: string;
  isInsideBlock: boolean;
  references: Env['references'];
}

const INITIAL_CHECKPOINT: Checkpoint = {
  text: '',
  blocks: [],
  pendingSource: '',
  isInsideBlock: false,
  references: undefined,
};

/**
 * Returns a parser for one reply. When `text` extends the previous call's, it parses only the last
 * paragraph, list item, table row or code line, and every unchanged node keeps its identity.
 */
export function createMarkdownParser(): (text: string, isStreaming: boolean) => Block[] {
  let checkpoint = INITIAL_CHECKPOINT;
  let blocks: Block[] = [];

  return function parseMarkdown(text, isStreaming) {
    if (text.slice(0, checkpoint.text.length) !== checkpoint.text) checkpoint = INITIAL_CHECKPOINT;
    if (isStreaming) {
      checkpoint = advanceCheckpoint(checkpoint, text, blocks);
      blocks = reuseShownNodes(blocks, parseStreamingTail(checkpoint, text), checkpoint);
    } else {
      blocks = replaceEqualDeep(blocks, parseFinalTail(checkpoint, text));
    }
    return blocks;
  };
}

/** Gives equal nodes their shown identity. Only blocks from the checkpoint's last one can differ. */
function reuseShownNodes(shownBlocks: Block[], blocks: Block[], checkpoint: Checkpoint): Block[] {
  const startIndex = Math.max(checkpoint.blocks.length - 1, 0);
  const tailBlocks = replaceEqualDeep(shownBlocks.slice(startIndex), blocks.slice(startIndex));
  return blocks.slice(0, startIndex).concat(tailBlocks);
}

function advanceCheckpoint(checkpoint: Checkpoint, text: string, shownBlocks: Block[]): Checkpoint {
  const completeText = text.slice(0, text.lastIndexOf('\n') + 1);
  if (completeText.length === checkpoint.text.length) return checkpoint;

  const source = getTailSource(checkpoint, completeText);
  const env = createEnv(checkpoint);
  const tokens = tokenizeBlocks(source, env);
  const { tokenCount, pendingSource, isInsideBlock } = findResumePoint(tokens, source);
  if (tokenCount === 0) return { ...checkpoint, text: completeText, pendingSource };

  const blocks = appendBlocks(checkpoint, readBlocks(tokens.slice(0, tokenCount), env));
  return {
    text: completeText,
    blocks: reuseShownNodes(shownBlocks, blocks, checkpoint),
    pendingSource,
    isInsideBlock,
    references: env.references,
  };
}

function parseStreamingTail(checkpoint: Checkpoint, text: string): Block[] {
  const isLastLineHidden = isAmbiguousLine(text.slice(checkpoint.text.length));
  const source = getTailSource(checkpoint, isLastLineHidden ? checkpoint.text : text);
  const env = createEnv(checkpoint);
  const tokens = tokenizeBlocks(source, env);

  const lastIndex = tokens.findLastIndex(hasContent);
  const lastToken = tokens[lastIndex];
  if (lastToken?.type === 'inline' && !source.endsWith('\n\n')) {
    const isParagraph = tokens[lastIndex - 1]?.type === 'paragraph_open';
    const { content } = lastToken;
    lastToken.content = completeInlineMarkup(
      isParagraph ? removePendingTableHeader(content) : content,
    );
  }
  return appendBlocks(checkpoint, readBlocks(tokens, env, lastToken));
}

function parseFinalTail(checkpoint: Checkpoint, text: string): Block[] {
  const env = createEnv(checkpoint);
  const tokens = tokenizeBlocks(getTailSource(checkpoint, text), env);
  // A link definition applies to the blocks before it too.
  if (env.references && checkpoint !== INITIAL_CHECKPOINT) {
    return parseFinalTail(INITIAL_CHECKPOINT, text);
  }
  return appendBlocks(checkpoint, readBlocks(tokens, env));
}

function getTailSource(checkpoint: Checkpoint, text: string): string {
  return checkpoint.pendingSource + text.slice(checkpoint.text.length).replace(/\r\n?/g, '\n');
}

function createEnv({ references }: Checkpoint): Env {
  return { references: references && { ...references } };
}

/** False for the empty cells that pad a partial table row. */
function hasContent(token: Token): boolean {
  return token.nesting === 0 && (token.type !== 'inline' || token.content !== '');
}

function appendBlocks({ blocks, isInsideBlock }: Checkpoint, tailBlocks: Block[]): Block[] {
  const head = blocks.at(-1);
  const tail = tailBlocks[0];
  if (!isInsideBlock || !head || !tail) return blocks.concat(tailBlocks);
  return blocks.slice(0, -1).concat(joinBlocks(head, tail), tailBlocks.slice(1));
}
