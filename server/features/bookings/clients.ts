import { and, desc, eq, lte, ne, or, sql } from 'drizzle-orm';
import type { Client } from '../../../src/types/bookings';
import { prepareForViewer, visibleBooking, visibleChild, type Caller } from '../../platform/access';
import { instantAt, type Now } from '../../platform/columns';
import type { Db } from '../../platform/database/openDatabase';
import type { Given } from '../../platform/database/prepare';
import { children } from '../children/schema';
import { lacksNote } from './conditions';
import { asOf, bookingsAmong } from './records';
import { bookings } from './schema';

const hasBegun = (now: Now) =>
  and(
    ne(bookings.status, 'cancelled'),
    or(lte(bookings.startAt, instantAt(now)), ne(bookings.status, 'booked')),
  );

/** Each child whom the therapist may see, with the latest session that they have had, if any. */
const latestSessions = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) => {
  // Inside `case` it is not taken to be rare, so the planner walks back from the child's last session.
  const wasHeld = sql`case when ${and(visibleBooking(viewer), hasBegun(now))} then true end`;
  const latest = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.childId, children.id), wasHeld))
    .orderBy(desc(bookings.startAt))
    .limit(1);
  return db
    .select({ childId: children.id, latestId: sql<string | null>`${latest}` })
    .from(children)
    .where(visibleChild(viewer, now));
});

const sessionsLackingNotes = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) =>
  db
    .select({ id: bookings.id, childId: bookings.childId })
    .from(bookings)
    .where(and(visibleBooking(viewer), hasBegun(now), lacksNote(now)))
    .orderBy(bookings.startAt),
);

export async function listClients(db: Db, caller: Caller, now: number): Promise<Client[]> {
  const inCare = await latestSessions(db, caller, { now });
  const due = await sessionsLackingNotes(db, caller, { now });
  const dueFor = (childId: string) => due.filter((session) => session.childId === childId);
  const ids = inCare.flatMap(({ childId, latestId }) => dueFor(childId)[0]?.id ?? latestId ?? []);
  return (await bookingsAmong(db, caller, { ids })).flatMap((session) => {
    const { childId, childName } = session;
    if (childId === null || childName === null) return [];
    return { childId, childName, session: asOf(session, now), notesDue: dueFor(childId).length };
  });
}
