import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import type { Tx } from '../platform/database/Db';
import { migrateTo, schemaVersion } from '../platform/database/migrate';
import { OperatorError } from '../platform/OperatorError';
import {
  nameList,
  readForeignKeys,
  readSequences,
  readTables,
  type Sequences,
  type Tables,
} from './catalogue';

const BATCH_ROWS = sql.raw('1000');

/** What is needed, besides the rows, to make the same database again. */
export interface Layout {
  schemaVersion: number;
  tables: Tables;
  sequences: Sequences;
}

/** Some of a table's rows, as a JSON list. It stays text, since parsing could round a number. */
export interface Batch {
  table: string;
  json: string;
}

/** Lets a transaction wait for a slow disk between its statements. */
export async function allowPauses(tx: Tx): Promise<void> {
  await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
}

/** Hands over every row. They agree with each other if `tx` is a repeatable read. */
export async function dumpRows(tx: Tx, save: (batch: Batch) => Promise<void>): Promise<Layout> {
  const version = await schemaVersion(tx);
  const tables = await readTables(tx);
  for (const [table, columns] of Object.entries(tables)) {
    await tx.execute(sql`declare dump no scroll cursor for select row_to_json(stored)::text as json
      from (select ${nameList(columns)} from ${sql.identifier(table)}) stored`);
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql`fetch ${BATCH_ROWS} from dump`);
      if (rows.length === 0) break;
      await save({ table, json: `[${rows.map(({ json }) => json).join(',\n')}]` });
    }
    await tx.execute(sql`close dump`);
  }
  return { schemaVersion: version, tables, sequences: await readSequences(tx) };
}

/**
 * Makes the schema of the layout's version in a database that has none, and fills it. Returns the
 * names of the tables that were left out, because no migration makes them.
 */
export async function loadRows(
  tx: Tx,
  layout: Layout,
  batches: AsyncIterable<Batch> | Iterable<Batch>,
): Promise<string[]> {
  await migrateTo(tx, layout.schemaVersion);
  const tables = await readTables(tx);
  for (const [table, columns] of Object.entries(tables)) {
    if (!isDeepStrictEqual(layout.tables[table], columns)) {
      throw new OperatorError(`The backup's table ${table} is not as any release makes it.`);
    }
  }

  // Without the foreign keys, rows can come in any order. Adding the keys again checks every row.
  const foreignKeys = await readForeignKeys(tx);
  for (const { table, name } of foreignKeys) {
    await tx.execute(
      sql`alter table ${sql.identifier(table)} drop constraint ${sql.identifier(name)}`,
    );
  }
  for await (const { table, json } of batches) {
    const columns = tables[table];
    if (!columns) continue;
    await tx.execute(sql`
      insert into ${sql.identifier(table)} (${nameList(columns)}) overriding system value
      select ${nameList(columns)}
      from json_populate_recordset(null::${sql.identifier(table)}, ${json}::json)`);
  }
  for (const { table, name, definition } of foreignKeys) {
    await tx.execute(sql`alter table ${sql.identifier(table)}
      add constraint ${sql.identifier(name)} ${sql.raw(definition)}`);
  }

  for (const [name, value] of Object.entries(layout.sequences)) {
    await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::bigint)`);
  }
  return Object.keys(layout.tables).filter((table) => !tables[table]);
}
