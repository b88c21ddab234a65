import { and, or, sql, type SQL } from 'drizzle-orm';
import { index, type ExtraConfigColumn, type PgColumn } from 'drizzle-orm/pg-core';
import { LOOKALIKES, OVERLOOKED, searchWords } from '../../../src/rules/search';

/**
 * The database's side of `searchWords`. Its values are spelt out, so that it matches the index. ASCII
 * has nothing to fold, and trying would make a search several times slower.
 */
const folded = (text: PgColumn): SQL =>
  sql`(case when octet_length(${text}) = length(${text}) then ${text} else translate(regexp_replace(normalize(${text}, NFKD), ${OVERLOOKED}, '', 'g'), ${LOOKALIKES.from}, ${LOOKALIKES.to}) end)`.inlineParams();

/** Without `fastupdate`, no search has to read through a backlog of new entries. */
export const searchIndex = (name: string, column: ExtraConfigColumn) =>
  index(name)
    .using('gin', sql`${folded(column)} gin_trgm_ops`)
    .with({ fastupdate: false });

// ILIKE would leave letters such as É unmatched in a database made with the C locale.
function inAnyCase(character: string): string {
  const forms = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return `(?:${[...forms].map((form) => form.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join('|')})`;
}

const patternOf = (word: string): string => [...word].map(inAnyCase).join('');

const holds = (text: PgColumn, word: string): SQL => sql`${folded(text)} ~ ${patternOf(word)}`;

/**
 * Rows that hold every word of `search` in one of the `searched` columns, whatever their case and
 * accents. Every character is plain text. With no search there is no condition.
 */
export function matchesSearch(search: string | undefined, searched: PgColumn[]): SQL | undefined {
  return and(
    ...searchWords(search ?? '').map((word) => or(...searched.map((text) => holds(text, word)))),
  );
}
