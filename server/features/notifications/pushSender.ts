import { and, eq, gt, inArray } from 'drizzle-orm';
import { t } from '../../../src/locales/messages';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import type { Pusher } from '../../providers/push/Pusher';
import { signIns } from '../../tables/accounts';
import { deviceTokens, notificationPreferences, notifications } from '../../tables/notifications';
import type { DueNotification, Failure, Sender } from './dispatch';
import { kinds } from './kinds';
import { wants } from './preferences';

interface Device {
  token: string;
  signInId: string;
}

const devicesOf = (db: Db, userIds: string[], now: number) =>
  db
    .select({ token: deviceTokens.token, signInId: signIns.id, userId: signIns.userId })
    .from(deviceTokens)
    .innerJoin(signIns, eq(signIns.id, deviceTokens.signInId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, signIns.userId))
    .where(and(inArray(signIns.userId, userIds), gt(signIns.expiresAt, iso(now)), wants('push')));

export function pushSender(db: Db, pusher: Pusher | undefined): Sender {
  async function sendOne(via: Pusher, row: DueNotification, devices: Device[], now: number) {
    const { title, body } = kinds[row.kind];
    const data = {
      id: row.id,
      kind: row.kind,
      bookingId: row.bookingId ?? undefined,
      ticketId: row.ticketId ?? undefined,
    };
    const push = { title: t(title), body: t(body), data, expiresAt: Date.parse(row.expiresAt) };
    const reached: string[] = [];
    let failure: Failure | undefined;

    await Promise.all(
      devices.map(async ({ token, signInId }) => {
        const result = await via.send({ ...push, token }, now);
        if (result.outcome === 'sent') reached.push(signInId);
        else if (result.outcome === 'dead') {
          await db.delete(deviceTokens).where(eq(deviceTokens.token, token));
        } else {
          const wait = Math.max(result.wait ?? 0, failure?.wait ?? 0);
          failure = { row, reason: result.reason, wait };
        }
      }),
    );
    if (failure && reached.length > 0) {
      const pushedTo = [...row.pushedTo, ...reached];
      await db.update(notifications).set({ pushedTo }).where(eq(notifications.id, row.id));
    }
    return failure ?? [];
  }

  return {
    channel: 'push',
    batch: 50,
    async send(rows, now) {
      if (!pusher) return [];
      const userIds = rows.map(({ userId }) => userId);
      const devices = await devicesOf(db, userIds, now);
      const waiting = (row: DueNotification) =>
        devices.filter((one) => one.userId === row.userId && !row.pushedTo.includes(one.signInId));
      return (await Promise.all(rows.map((row) => sendOne(pusher, row, waiting(row), now)))).flat();
    },
  };
}
