import type { ClientConfig } from 'pg';
import { SECOND } from '../../../src/rules/time';
import { OperatorError } from '../OperatorError';
import { ConnectionPool } from './connections/ConnectionPool';
import type { Connections } from './connections/Connections';
import { migrate } from './migrate';
import { PostgresPubSub } from './connections/PostgresPubSub';
import { describeDatabase } from './settings';

const POOL_SIZE = 10;
/** For a new connection, or for a turn on one of the pool's. */
const CONNECT_TIMEOUT = 15 * SECOND;
const STATEMENT_TIMEOUT = 30 * SECOND;
/** A process that froze in a transaction must not keep its locks from the others for ever. */
const IDLE_TRANSACTION_TIMEOUT = 60 * SECOND;

/** Connects to a PostgreSQL server that other processes may share, and can migrate its schema. */
export async function openPostgres(databaseUrl: string, upgrade: boolean): Promise<Connections> {
  const config: ClientConfig = {
    connectionString: databaseUrl,
    fallback_application_name: 'online-kids-therapy',
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
  };
  // The server's own timeout comes first. This one is for a server that has fallen silent.
  const timed = { ...config, query_timeout: STATEMENT_TIMEOUT + 5 * SECOND };
  const pool = new ConnectionPool(
    { ...timed, max: POOL_SIZE },
    `set statement_timeout = ${STATEMENT_TIMEOUT}`,
    `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT}`,
    'set jit = off',
  );
  const pubSub = new PostgresPubSub(timed, pool);
  const close = () => pubSub.close().then(() => pool.end());
  try {
    await prepare(config, upgrade);
    await pubSub.listen();
  } catch (error) {
    await close();
    const where = describeDatabase(databaseUrl);
    throw new OperatorError(`Cannot use DATABASE_URL (${where}): ${reasonFor(error as Error)}`);
  }
  return { pool, pubSub, close };
}

/** On a connection without time limits: a migration, or the wait for another's, may be long. */
async function prepare(config: ClientConfig, upgrade: boolean): Promise<void> {
  const pool = new ConnectionPool(config, 'set statement_timeout = 0', 'set lock_timeout = 0');
  try {
    const { rows } = await pool.query('show server_encoding');
    if (rows[0].server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8.');
    if (upgrade) await migrate(pool);
  } finally {
    await pool.end();
  }
}

/** The innermost error says what is wrong. A refusal on several addresses has only a code. */
const reasonFor = (error: NodeJS.ErrnoException): string =>
  error.cause instanceof Error ? reasonFor(error.cause) : error.message || String(error.code);
