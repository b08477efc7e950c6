import { replaceEqualDeep } from '@tanstack/react-query';

import { parseSyntax, type SyntaxNode } from './grammars';

type SyntaxRole = 'keyword' | 'property' | 'string' | 'function' | 'comment' | 'deleted';

interface CodeToken {
  text: string;
  role: SyntaxRole | null;
}

export interface CodeLine {
  tokens: CodeToken[];
  /** Whether the line ends inside a comment or string that continues on the next line. */
  isContinued: boolean;
}

/** Longer code is shown without colours, because highlighting blocks the JavaScript thread. */
const MAX_HIGHLIGHTED_LENGTH = 40_000;
/** The grammars take quadratic time on a long word, a long line and long prose. */
const RUN_LIMITS = [
  { pattern: /\w+/g, maxLength: 200 },
  { pattern: /.+/g, maxLength: 5000 },
  { pattern: /[^;:={}(>]+/g, maxLength: 2000 },
];

/** The PHP and CSS grammars recognize a block comment only once it is closed. */
const OPEN_BLOCK_COMMENT = /^[ \t]*\/\*(?![^]*?\*\/)[^]*/m;

const TOKEN_TYPES: Record<SyntaxRole, string[]> = {
  keyword: ['keyword', 'tag', 'selector', 'atrule', 'important', 'number', 'boolean', 'constant'],
  property: ['property', 'attr-name', 'key', 'variable', 'parameter'],
  string: ['string', 'attr-value', 'value', 'regex', 'url', 'inserted'],
  function: ['function', 'class-name', 'builtin'],
  comment: ['comment', 'prolog', 'doctype'],
  deleted: ['deleted'],
};

const ROLES_BY_TOKEN_TYPE = new Map(
  Object.entries(TOKEN_TYPES).flatMap(([role, types]) =>
    types.map((type) => [type, role as SyntaxRole]),
  ),
);

/**
 * Returns a highlighter for one code block. While `isStreaming`, it highlights each finished line
 * once. That misses context such as CSS inside `<style>`, so finished code is highlighted whole.
 */
export function createCodeHighlighter(): (
  code: string,
  language: string,
  isStreaming: boolean,
) => CodeLine[] {
  let checkpoint = { code: '', language: '', lineCount: 0 };
  let lines: CodeLine[] = [];

  return function highlightCode(code, language, isStreaming) {
    const canResume =
      isStreaming &&
      language === checkpoint.language &&
      code.slice(0, checkpoint.code.length) === checkpoint.code;
    if (!canResume) checkpoint = { code: '', language, lineCount: 0 };

    const tailCode = code.slice(checkpoint.code.length);
    const tailLines = replaceEqualDeep(
      lines.slice(checkpoint.lineCount),
      highlightLines(tailCode, language, isStreaming),
    );
    lines = lines.slice(0, checkpoint.lineCount).concat(tailLines);

    const finalLineCount = tailLines.slice(0, -1).findLastIndex((line) => !line.isContinued) + 1;
    if (finalLineCount > 0) {
      const finalLength = tailCode.split('\n', finalLineCount).join('\n').length + 1;
      checkpoint = {
        code: code.slice(0, checkpoint.code.length + finalLength),
        language,
        lineCount: checkpoint.lineCount + finalLineCount,
      };
    }
    return lines;
  };
}

function highlightLines(code: string, language: string, isStreaming: boolean): CodeLine[] {
  let line: CodeLine = { tokens: [], isContinued: false };
  const lines = [line];

  function appendText(value: string, role: SyntaxRole | null): void {
    value.split('\n').forEach((text, index) => {
      if (index > 0) {
        line.isContinued = role === 'comment' || role === 'string';
        line = { tokens: [], isContinued: false };
        lines.push(line);
      }
      const lastToken = line.tokens.at(-1);
      if (lastToken?.role === role) lastToken.text += text;
      else if (text !== '') line.tokens.push({ text, role });
    });
  }

  function appendNodes(nodes: SyntaxNode[], role: SyntaxRole | null): void {
    for (const node of nodes) {
      if (node.type === 'text') appendText(node.value, role);
      if (node.type === 'element') {
        appendNodes(node.children, getRole(node.properties.className as string[], role));
      }
    }
  }

  const openComment = (isStreaming && OPEN_BLOCK_COMMENT.exec(code)?.[0]) || '';
  const closedCode = code.slice(0, code.length - openComment.length);
  const nodes = canHighlight(code) ? parseSyntax(closedCode, language) : null;
  if (nodes) {
    appendNodes(nodes, null);
    appendText(openComment, 'comment');
  } else {
    appendText(code, null);
  }
  return lines;
}

function canHighlight(code: string): boolean {
  return (
    code.length <= MAX_HIGHLIGHTED_LENGTH &&
    RUN_LIMITS.every(
      ({ pattern, maxLength }) =>
        code.length <= maxLength || !code.match(pattern)?.some((run) => run.length > maxLength),
    )
  );
}

function getRole(tokenTypes: string[], parentRole: SyntaxRole | null): SyntaxRole | null {
  for (const type of tokenTypes) {
    const role = ROLES_BY_TOKEN_TYPE.get(type);
    if (role) return role;
  }
  // The quotes of an attribute value keep its colour; brackets and `=` do not.
  const isQuote = parentRole === 'string' && !tokenTypes.includes('attr-equals');
  return tokenTypes.includes('punctuation') && !isQuote ? null : parentRole;
}
