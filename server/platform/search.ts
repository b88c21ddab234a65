import { and, ilike, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * Rows that hold every word of `search` in one of `columns`, in any letter case. `%` and `_` are
 * plain text. With no search there is no condition.
 */
export function matchesSearch(search: string | undefined, columns: SQLWrapper[]): SQL | undefined {
  const words = search?.match(/\S+/g) ?? [];
  return and(
    ...words.map((word) => or(...columns.map((column) => ilike(sql`${column}`, containing(word))))),
  );
}
