import { setTimeout as pause } from 'node:timers/promises';
import { freeSpace, MEGABYTE } from '../../disk';
import { log } from '../../log';
import type { ConnectionPool } from '../connections/ConnectionPool';
import { emptyStrayFiles } from './emptyStrayFiles';
import { logSize, renewLog, USUAL_LOG_SIZE } from './writeAheadLog';

// A deleted row stays readable in its table's file, its indexes, the planner's statistics and the
// log. A scrub writes all of those anew. Triggers ask for one, in `pending_scrubs`, in the
// transaction that deletes a user, a child or a file.

/** Between two tables, long enough for waiting requests to be read. */
const BREATH = 10;

const TABLES = `
  select oid, oid::regclass::text as name, pg_total_relation_size(oid) as size from pg_class
  where relnamespace = 'public'::regnamespace and relkind = 'r' order by size desc`;

/** `analyze` would keep the old figures, which quote values, of a table that is now empty. */
const FORGET_STATISTICS = `
  delete from pg_statistic
  where starelid = $1 or starelid in (select indexrelid from pg_index where indrelid = $1)`;

/**
 * Takes what was erased out of the embedded database's files in `cluster`. The request stays until
 * the end, so a scrub that is cut short is done again.
 */
export async function scrubIfAsked(pool: ConnectionPool, cluster: string): Promise<void> {
  // What is erased from here on makes a request of its own.
  const asked = await pool.query('update pending_scrubs set started = true');
  if (asked.rowCount === 0) return;

  await emptyStrayFiles(pool, cluster);
  // The log that an earlier release left may be what fills the disk.
  if ((await logSize(pool)) > USUAL_LOG_SIZE) await renewLog(pool);
  const { rows: tables } = await pool.query(TABLES);
  // A table is copied before its old file goes, and reading it can put as much again in the log.
  const needed = 2 * tables[0].size + USUAL_LOG_SIZE;
  if ((await freeSpace(cluster)) < needed) {
    const megabytes = Math.ceil(needed / MEGABYTE);
    const message = `Deleted records stay in its files until its disk has ${megabytes} MB free.`;
    return log('error', 'database', { message });
  }

  for (const { oid, name } of tables) {
    await pool.query(FORGET_STATISTICS, [oid]);
    await pool.query(`vacuum (full, analyze) ${name}`);
    await pool.query('checkpoint');
    await pause(BREATH);
  }
  await pool.query('vacuum full pg_statistic');
  await renewLog(pool);
  await pool.query('delete from pending_scrubs where started');
  log('info', 'database', { message: 'Deleted records are gone from its files.' });
}
