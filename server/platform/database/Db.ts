import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

export type Db = PgDatabase<NodePgQueryResultHKT>;

/** Inside a transaction, use only this: a query on the outer `Db` can wait for it for ever. */
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];
