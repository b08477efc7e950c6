import type { Env, Token } from 'markdown-it';

import { isOpenableUrl } from '../url-policy';
import type { ImageBlock, Span } from './nodes';
import { tokenizeInline } from './tokenizer';

export type InlineNode = Span | ImageBlock;

const PLAIN_STYLE = { isBold: false, isItalic: false, isStruck: false, isCode: false, url: null };

export function readInline(content: string, env: Env): InlineNode[] {
  const nodes: InlineNode[] = [];
  let boldDepth = 0;
  let italicDepth = 0;
  let struckDepth = 0;
  let url: string | null = null;

  for (const token of tokenizeInline(content, env)) {
    if (token.tag === 'strong') boldDepth += token.nesting;
    else if (token.tag === 'em') italicDepth += token.nesting;
    else if (token.tag === 's') struckDepth += token.nesting;
    else if (token.tag === 'a') url = toOpenableUrl(String(token.attrGet('href')));
    else if (token.tag === 'img') nodes.push(readImage(token));
    else if (token.tag === 'br' || token.content !== '') {
      nodes.push({
        text: readText(token),
        isBold: boldDepth > 0,
        isItalic: italicDepth > 0,
        isStruck: struckDepth > 0,
        isCode: token.tag === 'code',
        url,
      });
    }
  }
  return nodes;
}

/** For headings and table cells, which have no room for an image: it becomes a link. */
export function readSpans(content: string, env: Env): Span[] {
  return readInline(content, env).map((node) =>
    isImage(node)
      ? { ...PLAIN_STYLE, text: node.description || 'Image', url: toOpenableUrl(node.url) }
      : node,
  );
}

export function isImage(node: InlineNode): node is ImageBlock {
  return 'kind' in node;
}

/** A soft break stays a line break: models write addresses and verse that way. */
function readText(token: Token): string {
  return token.tag === 'br' ? '\n' : token.content;
}

function readImage(token: Token): ImageBlock {
  return {
    kind: 'image',
    url: String(token.attrGet('src')),
    description: (token.children ?? []).map(readText).join(''),
  };
}

function toOpenableUrl(url: string): string | null {
  return isOpenableUrl(url) ? url : null;
}
