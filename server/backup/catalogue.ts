import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '../platform/database/Db';
import { blobs } from '../tables/blobs';

// The database itself says what it holds, so this is right for every version of the schema.

/** Each table's name, and the names of its columns. */
export type Tables = Record<string, string[]>;

/** Each sequence that has been used, and the last number that it gave. */
export type Sequences = Record<string, string>;

interface ForeignKey {
  table: string;
  name: string;
  definition: string;
  column: string;
  target: string;
}

export const nameList = (names: string[]): SQL =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

/** Leaves out extensions' tables and computed columns, which the database fills itself. */
export async function readTables(db: Db | Tx): Promise<Tables> {
  const { rows } = await db.execute<{ name: string; columns: string[] }>(sql`
    select relname as name, json_agg(attname order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`);
  return Object.fromEntries(rows.map(({ name, columns }) => [name, columns]));
}

export async function readSequences(db: Db | Tx): Promise<Sequences> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function readForeignKeys(db: Db | Tx): Promise<ForeignKey[]> {
  const { rows } = await db.execute<Pick<ForeignKey, keyof ForeignKey>>(sql`
    select source.relname as table, conname as name, attname as column, target.relname as target,
      pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint
      join pg_class source on source.oid = conrelid
      join pg_class target on target.oid = confrelid
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and connamespace = 'public'::regnamespace`);
  return rows;
}

/** The blobs that some row refers to. */
export async function readUsedBlobs(db: Db | Tx): Promise<Set<string>> {
  const used = new Set<string>();
  for (const { table, column, target } of await readForeignKeys(db)) {
    if (target !== getTableName(blobs)) continue;
    const id = sql.identifier(column);
    const { rows } = await db.execute<{ id: string }>(
      sql`select ${id} as id from ${sql.identifier(table)} where ${id} is not null`,
    );
    for (const row of rows) used.add(row.id);
  }
  return used;
}
