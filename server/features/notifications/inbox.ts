import { and, desc, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Page } from '../../../src/types/fields';
import type { Notification } from '../../../src/types/notifications';
import { visibleBooking, type Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/openDatabase';
import { DEFAULT_LIMIT, readCursor, timeKey, toPage, type PageQuery } from '../../platform/paging';
import { found } from '../../platform/Refusal';
import { selectBookings } from '../bookings/records';
import { bookings } from '../bookings/schema';
import { notifications } from './schema';

const MOST_COUNTED = 100;

const inboxKey = z.tuple([timeKey.def.items[0], z.int()]);
const key = sql`(${notifications.at}, ${notifications.position})`;

const inInbox = (caller: Caller, now: number) =>
  and(eq(notifications.userId, caller.id), lte(notifications.at, iso(now)));

export async function listInbox(
  db: Db,
  caller: Caller,
  { cursor, limit = DEFAULT_LIMIT }: PageQuery,
  now: number,
): Promise<Page<Notification>> {
  const before = readCursor(cursor, inboxKey);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(inInbox(caller, now), before && sql`${key} < (${before[0]}, ${before[1]})`))
    .orderBy(desc(notifications.at), desc(notifications.position))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.at, row.position]);

  const bookingIds = items.flatMap(({ bookingId }) => bookingId ?? []);
  const sessions = await selectBookings(db).where(
    and(inArray(bookings.id, bookingIds), visibleBooking(caller)),
  );
  const entry = (row: (typeof rows)[number]) => {
    const { id, kind, at, readAt, bookingId, ticketId, sessionAt } = row;
    const session = sessions.find((one) => one.id === bookingId);
    return {
      id,
      kind,
      at,
      read: readAt !== null,
      bookingId: bookingId ?? undefined,
      ticketId: ticketId ?? undefined,
      sessionAt: sessionAt ?? undefined,
      session: session && {
        startAt: sessionAt ?? session.startAt,
        therapyType: session.therapyType,
        childName: session.childName,
        therapistName: session.therapistName,
      },
    };
  };
  return { items: items.map(entry), nextCursor };
}

export async function countUnread(db: Db, caller: Caller, now: number): Promise<number> {
  const unread = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(inInbox(caller, now), isNull(notifications.readAt)))
    .limit(MOST_COUNTED);
  return unread.length;
}

export async function markRead(
  db: Db,
  caller: Caller,
  id: string,
  andEarlier: boolean,
  now: number,
): Promise<void> {
  const thisOne = eq(notifications.id, id);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(thisOne, inInbox(caller, now)));
  const { at, position } = found(rows, 'notification');
  const which = andEarlier ? sql`${key} <= (${at}, ${position})` : thisOne;
  await db
    .update(notifications)
    .set({ readAt: iso(now) })
    .where(and(inInbox(caller, now), isNull(notifications.readAt), which));
}
