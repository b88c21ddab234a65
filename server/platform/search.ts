import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// ILIKE would leave letters such as É unmatched in a database made with the C locale.
function inAnyCase(character: string): string {
  const forms = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return `(?:${[...forms].map((form) => form.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join('|')})`;
}

/**
 * Rows that hold every word of `search` in one of `columns`, in any letter case. Every character is
 * plain text. With no search there is no condition.
 */
export function matchesSearch(search: string | undefined, columns: SQLWrapper[]): SQL | undefined {
  const patterns = (search?.match(/\S+/g) ?? []).map((word) => [...word].map(inAnyCase).join(''));
  return and(
    ...patterns.map((pattern) => or(...columns.map((column) => sql`(${column}) ~ ${pattern}`))),
  );
}
