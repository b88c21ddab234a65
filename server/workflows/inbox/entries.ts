import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  not,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import { DAY, HOUR } from '../../../src/rules/time';
import type { Page } from '../../../src/types/fields';
import type { Notification, NotificationKind } from '../../../src/types/notifications';
import type { Caller } from '../../access/Caller';
import { prepareForViewer } from '../../access/prepareForViewer';
import type { Viewer } from '../../access/visibility';
import { bookingsAmong } from '../../features/bookings/records';
import { iso } from '../../platform/clock';
import { instantAt, type Now } from '../../platform/database/columns';
import type { Db } from '../../platform/database/Db';
import {
  DEFAULT_LIMIT,
  readCursor,
  timeKey,
  toPage,
  type PageQuery,
} from '../../platform/database/paging';
import type { Given } from '../../platform/database/prepare';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { notifications } from '../../tables/notifications';

const MOST_COUNTED = 100;
const KEPT_FOR = 180 * DAY;

const reminderKinds: NotificationKind[] = ['reminder_24h', 'reminder_15m'];
/** This long after its session starts, a reminder is neither listed nor counted as unread. */
const REMINDER_SPENT_AFTER = HOUR;

const inboxKey = z.tuple([timeKey.def.items[0], z.int()]);
const key = sql`(${notifications.at}, ${notifications.position})`;

const inInbox = (viewer: Viewer, now: Now) =>
  and(eq(notifications.userId, viewer.id), lte(notifications.at, instantAt(now)));

const isStillOfUse = (now: Now) =>
  or(
    notInArray(notifications.kind, reminderKinds),
    gte(notifications.sessionAt, instantAt(now, REMINDER_SPENT_AFTER)),
  );

type InboxPage = Given<{ beforeTime: string; beforePosition: number; limit: number; now: number }>;

const entriesOf = prepareForViewer(
  (db, viewer, { beforeTime, beforePosition, limit, now }: InboxPage) =>
    db
      .select({ ...getTableColumns(notifications), therapistName: users.displayName })
      .from(notifications)
      .leftJoin(users, eq(users.id, notifications.therapistId))
      .where(
        and(
          inInbox(viewer, now),
          isStillOfUse(now),
          sql`${key} < (${beforeTime}, ${beforePosition})`,
        ),
      )
      .orderBy(desc(notifications.at), desc(notifications.position))
      .limit(limit),
);

const unreadOf = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) =>
  db
    .select({ at: notifications.at })
    .from(notifications)
    .where(and(inInbox(viewer, now), isNull(notifications.readAt), isStillOfUse(now)))
    .limit(MOST_COUNTED),
);

export async function listInbox(
  db: Db,
  caller: Caller,
  { cursor, limit = DEFAULT_LIMIT }: PageQuery,
  now: number,
): Promise<Page<Notification>> {
  const [beforeTime, beforePosition] = readCursor(cursor, inboxKey) ?? ['infinity', 0];
  const rows = await entriesOf(db, caller, { beforeTime, beforePosition, limit: limit + 1, now });
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.at, row.position]);

  const ids = items.flatMap(({ bookingId }) => bookingId ?? []);
  const sessions = await bookingsAmong(db, caller, { ids, now });

  const entry = (row: (typeof rows)[number]) => {
    const { id, kind, at, readAt, bookingId, ticketId, sessionAt, therapistId, therapistName } =
      row;
    const session = sessions.find((one) => one.id === bookingId);
    return {
      id,
      kind,
      at,
      read: readAt !== null,
      bookingId: bookingId ?? undefined,
      ticketId: ticketId ?? undefined,
      sessionAt: sessionAt ?? undefined,
      movedFrom: row.movedFrom ?? undefined,
      therapist:
        therapistId && therapistName ? { id: therapistId, name: therapistName } : undefined,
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
  return (await unreadOf(db, caller, { now })).length;
}

async function setRead(db: Db, caller: Caller, which: SQL, now: number): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: iso(now) })
    .where(and(inInbox(caller, now), isNull(notifications.readAt), which));
}

export const markSeen = (db: Db, caller: Caller, ids: string[], now: number): Promise<void> =>
  setRead(db, caller, inArray(notifications.id, ids), now);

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
  await setRead(db, caller, andEarlier ? sql`${key} <= (${at}, ${position})` : thisOne, now);
}

/** Skips rows that are in use, so that it never waits while it holds others. */
export async function pruneInbox(db: Db, now: number): Promise<void> {
  const old = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(or(lt(notifications.at, iso(now - KEPT_FOR)), not(isStillOfUse(now)!)))
    .for('update', { skipLocked: true });
  await db.delete(notifications).where(inArray(notifications.id, old));
}
