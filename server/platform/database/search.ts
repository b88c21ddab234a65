import { and, or, sql, type SQL } from 'drizzle-orm';
import { index, type ExtraConfigColumn, type PgColumn } from 'drizzle-orm/pg-core';
import { LOOKALIKES, OVERLOOKED, searchWords } from '../../../src/rules/search';
import type { Db } from './Db';

/** A trigram index says nothing about a shorter word. */
const SHORTEST_INDEXED = 3;

/** A word that more rows hold than this fills a page quickly when the list is read in order. */
export const RARE = 200;

/** A column with a `searchIndex`, and the list's own column that holds the id of its row. */
export type Searched = [text: PgColumn, key: PgColumn];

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

/** Names the rows that hold `word`, if they are few, so that the list need not read the others. */
async function narrowTo(db: Db, word: string, searched: Searched[]): Promise<SQL | undefined> {
  if (word.length < SHORTEST_INDEXED) return undefined;
  const holders = searched.map(([text]) =>
    db
      .select({ id: sql`id` })
      .from(text.table)
      .where(holds(text, word)),
  );
  const { rows } = await db.execute<{ id: string }>(
    sql`${sql.join(holders, sql` union all `)} limit ${sql.raw(String(RARE + 1))}`,
  );
  if (rows.length > RARE) return undefined;
  const ids = sql.param(rows.map(({ id }) => id));
  const keys = [...new Set(searched.map(([, key]) => key))];
  const list = keys[0]!.table;
  const isHolders = or(...keys.map((key) => sql`${key} = any(${ids})`));
  // As an array they are found first. The planner would rather read the list in order until it met them.
  return sql`${list}.id = any(array(select id from ${list} where ${isHolders}))`;
}

/**
 * Rows that hold every word of `search` in one of the `searched` columns, whatever their case and
 * accents. Every character is plain text. With no search there is no condition.
 */
export async function matchesSearch(
  db: Db,
  search: string | undefined,
  searched: Searched[],
): Promise<SQL | undefined> {
  const words = searchWords(search ?? '').sort((a, b) => b.length - a.length);
  if (words.length === 0) return undefined;
  const holdsAll = and(...words.map((word) => or(...searched.map(([text]) => holds(text, word)))));
  // Inside `case` it is not taken to be rare, so for a common word the list is read in order.
  return and(await narrowTo(db, words[0]!, searched), sql`case when ${holdsAll} then true end`);
}
