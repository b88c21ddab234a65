import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import type { PoolClient } from 'pg';
import { OperatorError } from '../OperatorError';
import type { ConnectionPool } from './ConnectionPool';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Any number will do, but every release must use the same. */
const MIGRATION_LOCK = 7_165_841_101;

type Connection = Pick<ConnectionPool, 'query'>;

/** Brings the schema up to date, all or nothing. Processes that start together take turns. */
export async function migrate(pool: ConnectionPool): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await refuseLaterSchema(connection);
    const db = drizzle({ client: connection as unknown as PoolClient });
    await applyMigrations(db, { migrationsFolder });
    // After a failure the caller closes the pool, and the lock goes with it.
    await connection.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]);
  } finally {
    connection.release();
  }
}

/** This code does not know a later release's tables and rules, and could damage their data. */
async function refuseLaterSchema(connection: Connection): Promise<void> {
  const journal = 'drizzle.__drizzle_migrations';
  const existing = await connection.query('select where to_regclass($1) is not null', [journal]);
  if (existing.rowCount === 0) return;
  const { rows } = await connection.query(`select 1 from ${journal}`);
  if (rows.length > readMigrationFiles({ migrationsFolder }).length) {
    throw new OperatorError('A later release has upgraded this database. Run that release.');
  }
}
