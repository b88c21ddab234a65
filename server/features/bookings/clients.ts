import { and, asc, desc, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Client } from '../../../src/types/bookings';
import type { Caller } from '../../access/Caller';
import { prepareForViewer } from '../../access/prepareForViewer';
import { visibleBooking, visibleChild } from '../../access/visibility';
import { instantAt } from '../../platform/database/columns';
import type { Db } from '../../platform/database/Db';
import type { Given } from '../../platform/database/prepare';
import { bookings, lacksNote } from '../../tables/bookings';
import { children } from '../../tables/children';
import { asOf, bookingsAmong } from './records';

/** Each child whom the therapist may see, with their latest session together, or else their first. */
const clientsOf = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) => {
  // Inside `case` it is not taken to be rare, so the planner walks the child's sessions from now.
  const isOurs = sql`case when ${and(visibleBooking(viewer), ne(bookings.status, 'cancelled'))} then true end`;
  const nearest = (side: typeof lte, order: typeof desc) =>
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(eq(bookings.childId, children.id), side(bookings.startAt, instantAt(now)), isOurs))
      .orderBy(order(bookings.startAt))
      .limit(1);
  const sessionId = sql<string | null>`coalesce(${nearest(lte, desc)}, ${nearest(gt, asc)})`;
  return db
    .select({ childId: children.id, sessionId })
    .from(children)
    .where(visibleChild(viewer, now));
});

const sessionsLackingNotes = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) =>
  db
    .select({ id: bookings.id, childId: bookings.childId })
    .from(bookings)
    .where(and(visibleBooking(viewer), lte(bookings.startAt, instantAt(now)), lacksNote(now)))
    .orderBy(bookings.startAt),
);

export async function listClients(db: Db, caller: Caller, now: number): Promise<Client[]> {
  const inCare = await clientsOf(db, caller, { now });
  const due = await sessionsLackingNotes(db, caller, { now });
  const dueFor = (childId: string) => due.filter((session) => session.childId === childId);
  const ids = inCare.flatMap(({ childId, sessionId }) => dueFor(childId)[0]?.id ?? sessionId ?? []);

  return (await bookingsAmong(db, caller, { ids, now })).flatMap((session) => {
    const { childId, childName } = session;
    if (childId === null || childName === null) return [];
    return { childId, childName, session: asOf(session, now), notesDue: dueFor(childId).length };
  });
}
