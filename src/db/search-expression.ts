import { sql } from 'drizzle-orm';

import type { Scope } from '@/domain/scope';
import type { SearchPhrase } from '@/domain/search-terms';

import type { Session } from './database';
import { createScopeTerm } from './search-index';

/** The longest length in the `prefix` option of `search_index`. */
const MAX_INDEXED_PREFIX_LENGTH = 3;
const MAX_COMPLETION_COUNT = 12;

/** The first `limit` indexed terms that start with `prefix`, at one index seek each. */
async function listCompletions(session: Session, prefix: string, limit: number): Promise<string[]> {
  // No term contains a space, so `term || ' '` sorts directly after `term`.
  const rows = await session.values<[term: string]>(sql`
    WITH RECURSIVE completions (term) AS (
      SELECT (SELECT term FROM search_terms WHERE term >= ${prefix})
      UNION ALL
      SELECT (SELECT term FROM search_terms WHERE term >= completions.term || ' ')
      FROM completions WHERE instr(completions.term, ${prefix}) = 1
    )
    SELECT term FROM completions WHERE instr(term, ${prefix}) = 1 LIMIT ${limit}`);
  return rows.map(([term]) => term);
}

/** Terms contain no quotation mark, so the result is always one FTS5 string. */
function quoteTerms(terms: string[]): string {
  return `"${terms.join(' ')}"`;
}

/**
 * For a prefix without a prefix index, FTS5 loads every match before it returns the first. It reads
 * whole terms lazily, so a prefix with few completions is written as a list of alternatives.
 */
async function buildPhraseExpression(session: Session, phrase: SearchPhrase): Promise<string> {
  const prefixExpression = `${quoteTerms(phrase)}*`;
  const prefix = phrase.at(-1) ?? '';
  if ([...prefix].length <= MAX_INDEXED_PREFIX_LENGTH) return prefixExpression;

  const completions = await listCompletions(session, prefix, MAX_COMPLETION_COUNT + 1);
  if (completions.length === 0 || completions.length > MAX_COMPLETION_COUNT) {
    return prefixExpression;
  }
  const leadingTerms = phrase.slice(0, -1);
  return `(${completions.map((term) => quoteTerms([...leadingTerms, term])).join(' OR ')})`;
}

/** The FTS5 query for entries of `scopes` that contain all `phrases`. */
export async function buildMatchExpression(
  session: Session,
  scopes: Scope[],
  phrases: SearchPhrase[],
): Promise<string> {
  const scopeTerms = scopes.map((scope) => quoteTerms([createScopeTerm(scope)]));
  const conditions = [`(${scopeTerms.join(' OR ')})`];
  for (const phrase of phrases) conditions.push(await buildPhraseExpression(session, phrase));
  return conditions.join(' AND ');
}
