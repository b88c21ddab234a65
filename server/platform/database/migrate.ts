import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { OperatorError } from '../OperatorError';
import type { ConnectionPool } from './connections/ConnectionPool';
import type { Db, Tx } from './Db';

// A schema's version is the number of migrations that made it. Drizzle's own migrator can neither
// stop at a version nor join a transaction, and a restore needs both. Its journal is kept as it is.

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

const JOURNAL = 'drizzle.__drizzle_migrations';
const journal = sql.raw(JOURNAL);

/** Any number will do, but every release must use the same. */
const MIGRATION_LOCK = 7_165_841_101;

export const latestVersion = (): number => readMigrationFiles({ migrationsFolder }).length;

/** Brings the schema up to date, all or nothing. */
export async function migrate(pool: ConnectionPool): Promise<void> {
  await drizzle({ client: pool as unknown as PoolClient }).transaction(async (tx) => {
    await lockSchema(tx);
    await migrateTo(tx, latestVersion());
  });
}

/** Processes that would change the schema take turns. */
export async function lockSchema(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
}

/** Zero for a new database. It refuses a later release's, whose data this code could damage. */
export async function schemaVersion(db: Db | Tx): Promise<number> {
  const existing = await db.execute(sql`select where to_regclass(${JOURNAL}) is not null`);
  if (existing.rowCount === 0) return 0;
  const { rows } = await db.execute(sql`select 1 from ${journal}`);
  if (rows.length > latestVersion()) {
    throw new OperatorError('A later release has upgraded this database. Run that release.');
  }
  return rows.length;
}

export async function migrateTo(tx: Tx, version: number): Promise<void> {
  const current = await schemaVersion(tx);
  if (current === 0) {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`create table if not exists ${journal}
      (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const migration of readMigrationFiles({ migrationsFolder }).slice(current, version)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into ${journal} (hash, created_at)
      values (${migration.hash}, ${migration.folderMillis})`);
  }
}

/** For a schema whose tables have all been dropped. */
export async function forgetMigrations(tx: Tx): Promise<void> {
  await tx.execute(sql`drop table if exists ${journal}`);
}
