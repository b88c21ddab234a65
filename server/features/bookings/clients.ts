import { and, asc, desc, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Client } from '../../../src/types/bookings';
import type { Caller } from '../../access/Caller';
import { visibleBooking, visibleChild } from '../../access/visibility';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import { bookings, lacksNote } from '../../tables/bookings';
import { children } from '../../tables/children';
import { asOf, bookingsAmong } from './records';

/** Each child whom the therapist may see, with their latest session together, or else their first. */
function childrenInCare(db: Db, caller: Caller, now: number) {
  const isOurs = and(
    eq(bookings.childId, children.id),
    visibleBooking(caller),
    ne(bookings.status, 'cancelled'),
  );
  const nearest = (side: typeof lte, order: typeof desc) =>
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(isOurs, side(bookings.startAt, iso(now))))
      .orderBy(order(bookings.startAt))
      .limit(1);
  const sessionId = sql<string | null>`coalesce(${nearest(lte, desc)}, ${nearest(gt, asc)})`;
  return db
    .select({ childId: children.id, sessionId })
    .from(children)
    .where(visibleChild(caller, now));
}

export async function listClients(db: Db, caller: Caller, now: number): Promise<Client[]> {
  const inCare = await childrenInCare(db, caller, now);
  const due = await db
    .select({ id: bookings.id, childId: bookings.childId })
    .from(bookings)
    .where(and(visibleBooking(caller), lte(bookings.startAt, iso(now)), lacksNote(now)))
    .orderBy(bookings.startAt);
  const dueFor = (childId: string) => due.filter((session) => session.childId === childId);
  const ids = inCare.flatMap(({ childId, sessionId }) => dueFor(childId)[0]?.id ?? sessionId ?? []);

  return (await bookingsAmong(db, caller, ids, now)).flatMap((session) => {
    const { childId, childName } = session;
    if (childId === null || childName === null) return [];
    return { childId, childName, session: asOf(session, now), notesDue: dueFor(childId).length };
  });
}
