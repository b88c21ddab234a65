import { and, desc, eq, inArray, lte, ne, or, sql } from 'drizzle-orm';
import type { Client } from '../../../src/types/bookings';
import { visibleBooking, visibleChild, type Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/openDatabase';
import { children } from '../children/schema';
import { asOf, lacksNote, selectBookings } from './records';
import { bookings } from './schema';

export async function listClients(db: Db, caller: Caller, now: number): Promise<Client[]> {
  const hasBegun = or(lte(bookings.startAt, iso(now)), ne(bookings.status, 'booked'));
  const picks = await db
    .selectDistinctOn([children.id], {
      bookingId: bookings.id,
      notesDue:
        sql`count(*) filter (where ${lacksNote(now)}) over (partition by ${children.id})`.mapWith(
          Number,
        ),
    })
    .from(bookings)
    .innerJoin(children, eq(children.id, bookings.childId))
    .where(
      and(
        visibleBooking(caller),
        visibleChild(caller, now),
        ne(bookings.status, 'cancelled'),
        hasBegun,
      ),
    )
    .orderBy(
      children.id,
      sql`case when ${lacksNote(now)} then ${bookings.startAt} end nulls last`,
      desc(bookings.startAt),
    );

  const notesDue = new Map(picks.map((pick) => [pick.bookingId, pick.notesDue]));
  const sessions = await selectBookings(db)
    .where(inArray(bookings.id, [...notesDue.keys()]))
    .orderBy(sql`lower(${children.name})`, children.id);
  return sessions.flatMap((session) => {
    const { childId, childName } = session;
    if (childId === null || childName === null) return [];
    return {
      childId,
      childName,
      session: asOf(session, now),
      notesDue: notesDue.get(session.id) ?? 0,
    };
  });
}
