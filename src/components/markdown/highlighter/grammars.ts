import apacheconf from 'refractor/apacheconf';
import bash from 'refractor/bash';
import { refractor } from 'refractor/core';
import css from 'refractor/css';
import diff from 'refractor/diff';
import ini from 'refractor/ini';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import markup from 'refractor/markup';
import nginx from 'refractor/nginx';
import php from 'refractor/php';
import python from 'refractor/python';
import sql from 'refractor/sql';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';

export type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** `markup` comes first, because `css` and `javascript` extend it with `<style>` and `<script>`. */
const GRAMMARS = [
  markup,
  css,
  javascript,
  jsx,
  typescript,
  json,
  php,
  sql,
  bash,
  python,
  yaml,
  ini,
  apacheconf,
  nginx,
  diff,
];

const ALIASES = {
  apacheconf: ['apache', 'htaccess'],
  bash: ['console', 'zsh'],
  css: ['scss'],
  json: ['jsonc', 'jsonld', 'json-ld'],
  jsx: ['tsx'],
  sql: ['mysql'],
};

let supportedLanguages: Set<string> | undefined;

/** Returns null for an unsupported `language`. */
export function parseSyntax(code: string, language: string): SyntaxNode[] | null {
  // The grammars are built on first use, to keep them out of the launch.
  supportedLanguages ??= registerGrammars();
  const name = language.toLowerCase();
  return supportedLanguages.has(name) ? refractor.highlight(code, name).children : null;
}

function registerGrammars(): Set<string> {
  for (const grammar of GRAMMARS) refractor.register(grammar);
  refractor.alias(ALIASES);
  return new Set(refractor.listLanguages());
}
