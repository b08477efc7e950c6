import MarkdownIt, { type Env, type StateBlock, type Token } from 'markdown-it';

/** A quote adds one level and a list two. Deeper content would have no width left on a phone. */
const MAX_CONTAINER_LEVEL = 12;
const CONTAINER_MARKER = /^(>|([-+*]|\d{1,9}[.)])(\s|$))/;

const markdownIt = new MarkdownIt({ html: false, linkify: true, typographer: false });
// Without a scheme, file names such as `readme.md` and `setup.py` would become links.
markdownIt.linkify.set({ fuzzyLink: false });
// url-policy.ts decides what opens or loads.
markdownIt.validateLink = () => true;
markdownIt.block.ruler.before('blockquote', 'nesting_limit', tokenizeOverNestedLine);

/** Keeps an over-nested line as text. markdown-it's own `maxNesting` discards it. */
function tokenizeOverNestedLine(state: StateBlock, line: number): boolean {
  if (state.level < MAX_CONTAINER_LEVEL) return false;
  const content = state.getLines(line, line + 1, state.blkIndent, false).trim();
  if (!CONTAINER_MARKER.test(content)) return false;

  state.push('paragraph_open', 'p', 1);
  state.push('inline', '', 0).content = content;
  state.push('paragraph_close', 'p', -1);
  state.line = line + 1;
  return true;
}

/** Adds link definitions to `env.references`. `source` must use line feeds only. */
export function tokenizeBlocks(source: string, env: Env): Token[] {
  const tokens: Token[] = [];
  markdownIt.block.parse(source, markdownIt, env, tokens);
  return tokens;
}

export function tokenizeInline(content: string, env: Env): Token[] {
  return markdownIt.parseInline(content, env)[0]?.children ?? [];
}
