import { Column, is, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResult } from 'pg';
import type { Db, Tx } from './Db';

// Drizzle takes longer to write a query's SQL than the database takes to answer it, and its own
// prepared queries cannot join a transaction. These are written once, and run on any `Db` or `Tx`.

/** Stands in a query for the values that each run will give. */
export type Given<Values> = { [Name in keyof Values]-?: Placeholder };

/** Its columns are flat: a table's column, or SQL whose value the driver already gives rightly. */
export interface Select<Row> extends SQLWrapper {
  _: { selectedFields: object; result: Row[] };
}

export type Prepared<Values, Result> = (db: Db | Tx, values: Values) => Promise<Result>;

const builder: Db = drizzle.mock({ casing: 'snake_case' });
const dialect = new PgDialect({ casing: 'snake_case' });
const given = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });
let statements = 0;

function compile<Values extends object, Result>(
  statement: SQLWrapper,
  toResult?: (rows: unknown[][]) => Result,
): Prepared<Values, Result> {
  const query = dialect.sqlToQuery(statement.getSQL());
  const name = `prepared_${statements++}`;
  return (db, values) =>
    db._.session
      .prepareQuery<{ execute: Result; all: unknown; values: unknown }>(
        query,
        undefined,
        name,
        true,
        toResult,
      )
      .execute(values as Record<string, unknown>);
}

export function prepareSelect<Values extends object, Row>(
  build: (db: Db, given: Given<Values>) => Select<Row>,
): Prepared<Values, Row[]> {
  const select = build(builder, given as Given<Values>);
  const columns = Object.entries(select._.selectedFields).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : undefined,
  }));
  const toRow = (cells: unknown[]): Row => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, column }, index) => {
      const cell = cells[index];
      row[name] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    });
    return row as Row;
  };
  return compile(select, (rows) => rows.map(toRow));
}

export function prepareChange<Values extends object>(
  build: (db: Db, given: Given<Values>) => SQLWrapper,
): Prepared<Values, QueryResult> {
  return compile(build(builder, given as Given<Values>));
}
