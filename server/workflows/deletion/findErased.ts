import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../access/Caller';
import { visibleTicket } from '../../access/visibility';
import type { Db } from '../../platform/database/Db';
import { bookings, isSessionOf } from '../../tables/bookings';
import { tickets } from '../../tables/tickets';

/** Goes by whose they are, so it also answers a therapist who is suspended. */
export async function findErased(db: Db, caller: Caller, ids: string[]): Promise<string[]> {
  const sessions = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(inArray(bookings.id, ids), isSessionOf(caller.id), isNotNull(bookings.childId)));
  const conversations = db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(inArray(tickets.id, ids), visibleTicket(caller)));
  const kept = await sessions.unionAll(conversations);
  return ids.filter((id) => !kept.some((row) => row.id === id));
}
