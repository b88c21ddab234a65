import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../platform/access';
import type { Db } from '../../platform/database/openDatabase';
import { isSessionOf } from '../bookings/conditions';
import { bookings } from '../bookings/schema';
import { visibleTicket } from '../tickets/records';
import { tickets } from '../tickets/schema';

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
