import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import type { Connections } from './Connections';
import { migrate } from './migrate';
import { openEmbedded } from './openEmbedded';
import { openPostgres } from './openPostgres';
import type { PubSub } from './PubSub';

export type Db = PgDatabase<NodePgQueryResultHKT>;

/** Inside a transaction, use only this: a query on the outer `Db` can wait for it for ever. */
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

export interface Database {
  db: Db;
  pubSub: PubSub;
  close(): Promise<void>;
}

export interface DatabasePlace {
  databaseUrl?: string;
  dataDir?: string;
}

/**
 * Opens PostgreSQL at `databaseUrl`, or else the embedded database in `dataDir`, or else a new one
 * in memory, and brings its schema up to date unless `upgrade` is false.
 */
export async function openDatabase(
  place: DatabasePlace = {},
  { upgrade = true } = {},
): Promise<Database> {
  const { pool, pubSub, close } = place.databaseUrl
    ? await openPostgres(place.databaseUrl, upgrade)
    : await (upgrade ? openMigrated : openEmbedded)(place.dataDir);
  return { db: dbOn(pool), pubSub, close };
}

export const dbOn = (pool: Connections['pool']): Db =>
  drizzle({ client: pool as unknown as Pool, casing: 'snake_case' });

async function openMigrated(dataDir?: string): Promise<Connections> {
  const embedded = await openEmbedded(dataDir);
  try {
    await migrate(embedded.pool);
  } catch (error) {
    await embedded.close();
    throw error;
  }
  await embedded.catchUp();
  return embedded;
}
