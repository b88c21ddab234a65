import { and, eq, gt, inArray, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { HOUR, MINUTE, SECOND } from '../../../src/rules/time';
import type { Channel } from '../../../src/types/notifications';
import { iso, type Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import { log } from '../../platform/log';
import { notifications } from '../../tables/notifications';

export type DueNotification = typeof notifications.$inferSelect;

export interface Failure {
  row: DueNotification;
  /** Fit for a log. */
  reason: string;
  /** The least time that the provider asked for. */
  wait?: number;
}

export interface Sender {
  channel: Channel;
  /** How many are sent at once. */
  batch: number;
  /** Returns those to try again. The rest are finished with, whether or not anyone wanted them. */
  send(rows: DueNotification[], now: number): Promise<Failure[]>;
}

/** If a process dies while sending, another takes its rows after this long. */
export const LEASE = 5 * MINUTE;
const FIRST_RETRY = 30 * SECOND;

const columnsOf = (channel: Channel) =>
  ({ dueAt: `${channel}DueAt`, tries: `${channel}Tries` }) as const;

/**
 * One statement, so no lock is held while the network is used. What has expired is left as it is,
 * since the clock may be wrong.
 */
function claim(db: Db, { channel, batch }: Sender, now: number): Promise<DueNotification[]> {
  const { dueAt, tries } = columnsOf(channel);
  const due = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(lte(notifications[dueAt], iso(now)), gt(notifications.expiresAt, iso(now))))
    .orderBy(notifications[dueAt])
    .limit(batch)
    .for('update', { skipLocked: true });
  // With `in`, the planner may run the subquery again and claim more than the limit.
  return db
    .update(notifications)
    .set({ [dueAt]: iso(now + LEASE), [tries]: sql`${notifications[tries]} + 1` })
    .where(sql`${notifications.id} = any(array(${due}))`)
    .returning();
}

/** Never waits for one row while it holds another: that could deadlock with a cancellation. */
async function finish(db: Db, channel: Channel, ids: string[]): Promise<void> {
  const clear = (which: SQL) =>
    db
      .update(notifications)
      .set({ [columnsOf(channel).dueAt]: null })
      .where(which)
      .returning({ id: notifications.id });
  const free = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(inArray(notifications.id, ids))
    .for('update', { skipLocked: true });
  const cleared = await clear(sql`${notifications.id} = any(array(${free}))`);
  for (const id of ids) {
    if (!cleared.some((row) => row.id === id)) await clear(eq(notifications.id, id));
  }
}

async function settle(
  db: Db,
  channel: Channel,
  rows: DueNotification[],
  failures: Failure[],
  now: number,
): Promise<void> {
  const { dueAt, tries } = columnsOf(channel);
  const failed = new Set(failures.map(({ row }) => row.id));
  const finished = rows.map(({ id }) => id).filter((id) => !failed.has(id));
  await finish(db, channel, finished);

  for (const { row, wait = 0 } of failures) {
    const backOff = Math.min(FIRST_RETRY * 2 ** (row[tries] - 1), HOUR);
    const next = now + Math.max(backOff, wait);
    await db
      .update(notifications)
      .set({ [dueAt]: next < Date.parse(row.expiresAt) ? iso(next) : null })
      // If the lease ran out, the row is another process's by now.
      .where(and(eq(notifications.id, row.id), eq(notifications[tries], row[tries])));
  }
}

/** Takes what expired unsent out of the queue. */
export async function giveUpExpired(db: Db, now: number): Promise<void> {
  const isQueued = or(isNotNull(notifications.pushDueAt), isNotNull(notifications.emailDueAt));
  const expired = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isQueued, lte(notifications.expiresAt, iso(now))))
    .for('update', { skipLocked: true });
  await db
    .update(notifications)
    .set({ pushDueAt: null, emailDueAt: null })
    .where(inArray(notifications.id, expired));
}

/** Sends all that is due on one channel. Any number of processes may do so at once. */
export async function dispatch(
  db: Db,
  clock: Clock,
  sender: Sender,
  stop?: AbortSignal,
): Promise<void> {
  const reasons = new Set<string>();
  while (!stop?.aborted) {
    const now = clock();
    const rows = await claim(db, sender, now);
    if (rows.length === 0) break;
    const failures = await sender.send(rows, now);
    await settle(db, sender.channel, rows, failures, clock());
    for (const { reason } of failures) reasons.add(reason);
    // The embedded database never yields by itself, and requests must be served meanwhile.
    await new Promise(setImmediate);
  }
  if (reasons.size > 0) {
    log('warn', 'undelivered', { channel: sender.channel, reasons: [...reasons] });
  }
}
