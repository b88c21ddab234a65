import type { QueryConfig } from 'pg';

/** Each name holds a plan in every connection's memory. */
const MAX_NAMES = 400;

/** A list gives a new text for each of its lengths, which would use up the names. */
const MAX_VALUES = 16;

const names = new Map<string, string>();

/**
 * Gives a statement a name for its text, so that a connection parses it once and may keep its plan.
 * Only plans are kept, never rows.
 */
export function nameStatement(statement: QueryConfig, values: unknown[]): QueryConfig {
  if (statement.name || values.length === 0 || values.length > MAX_VALUES) return statement;
  let name = names.get(statement.text);
  if (!name && names.size < MAX_NAMES) names.set(statement.text, (name = `text_${names.size}`));
  return { ...statement, name };
}
