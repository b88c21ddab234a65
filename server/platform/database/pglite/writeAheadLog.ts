import { MEGABYTE } from '../../disk';
import type { ConnectionPool } from '../connections/ConnectionPool';

/** Two files, which is the least that PostgreSQL allows: the one in use and a spare. */
export const USUAL_LOG_SIZE = 32 * MEGABYTE;

/**
 * By default PostgreSQL keeps up to 1 GB of old log files to write over. At the minimal level, a
 * table that is made or rewritten in one transaction is flushed instead of being copied to the log.
 */
export const smallLogParams = [
  `min_wal_size=${USUAL_LOG_SIZE}B`,
  `max_wal_size=${USUAL_LOG_SIZE}B`,
  'wal_level=minimal',
  'max_wal_senders=0',
].flatMap((setting) => ['-c', setting]);

export async function logSize(pool: ConnectionPool): Promise<number> {
  const { rows } = await pool.query('select sum(size)::bigint as size from pg_ls_waldir()');
  return rows[0].size;
}

/**
 * Replaces the log with one new file. A spare file still holds what was last written to it, and
 * PostgreSQL removes it only after use, so each is used in turn.
 */
export async function renewLog(pool: ConnectionPool): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query('set wal_recycle = off');
    await connection.query('checkpoint');
    const { rows } = await connection.query('select count(*) from pg_ls_waldir()');
    for (let left = rows[0].count; left > 0; left--) {
      await connection.query('select pg_switch_wal()');
      await connection.query('checkpoint');
    }
    await connection.query('reset wal_recycle');
  } finally {
    connection.release();
  }
}
