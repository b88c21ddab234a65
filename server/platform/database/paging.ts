import * as z from 'zod';
import { id, instant, type Page, type pageQuery } from '../../../src/types/fields';
import { invalidField } from '../Refusal';

export const DEFAULT_LIMIT = 100;

export type PageQuery = z.output<typeof pageQuery>;

/** The key of a list in time order. Its instant is in UTC, in a year that the database accepts. */
export const timeKey = z.tuple([instant.regex(/^[1-9].*Z$/), id]);

/** A cursor holds the sort key of the last row that was sent. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That page link is not valid. Load the list again.');
  }
}

/** `rows` are fetched with `limit + 1`: the extra one shows that there is another page. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (last === undefined || rows.length === items.length) return { items };
  return { items, nextCursor: Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') };
}

/** With these, a first page is a page after a key like any other, and shares its prepared query. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
