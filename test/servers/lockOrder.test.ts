import { eq, isNotNull, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dispatch } from '../../server/features/notifications/dispatch';
import { notifications } from '../../server/tables/notifications';
import { DAY } from '../../src/rules/time';
import { useSchool } from '../support/useSchool';

const school = await useSchool();
const { db } = school;

async function someoneWaitsForALock() {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.execute(waiting)).rowCount, { timeout: 60_000 }).toBe(1);
}

// Cancelling, reading the inbox and deleting a child each take several notifications, in any order.
test.each([0, 1])('finishing a batch holds no notification while it waits for %i', async (held) => {
  const startAt = new Date(school.clock.now() + 2 * DAY + DAY / 8).toISOString();
  await school.booking(await school.family(), await school.therapist(), { startAt });
  await db.delete(notifications).where(sql`${notifications.kind} <> 'reminder_24h'`);
  school.clock.set(Date.parse(startAt) - DAY);

  let request;
  const send = (rows) =>
    new Promise((sent) => {
      request = db.transaction(async (tx) => {
        const lock = ({ id }, how) =>
          tx.select().from(notifications).where(eq(notifications.id, id)).for('update', how);
        await lock(rows[held]);
        sent([]);
        await someoneWaitsForALock();
        await lock(rows[1 - held], { noWait: true });
      });
      request.catch(() => {});
    });
  await dispatch(db, school.clock.now, { channel: 'push', batch: 10, send });
  await request;
  expect(await db.$count(notifications, isNotNull(notifications.pushDueAt))).toBe(0);
});
