import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { SupportTicket, TicketMessage, TicketSession } from '../../../src/types/tickets';
import type { Caller } from '../../access/Caller';
import { manageableBooking, visibleTicket } from '../../access/visibility';
import type { Db, Tx } from '../../platform/database/Db';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { bookings } from '../../tables/bookings';
import { ticketMessages, tickets } from '../../tables/tickets';
import { holdUsers } from '../accounts/users';
import { asOf, selectBookings } from '../bookings/records';

export type TicketRow = typeof tickets.$inferSelect;

export const selectTickets = (db: Db | Tx) =>
  db
    .select({
      ...getTableColumns(tickets),
      userName: users.displayName,
      userRole: users.role,
      userEmail: users.email,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId));

const theTicket = (caller: Caller, id: string): SQL | undefined =>
  and(eq(tickets.id, id), visibleTicket(caller));

/** Holds the ticket until the transaction ends, so that its messages and status change together. */
export async function lockTicket(tx: Tx, caller: Caller, id: string): Promise<TicketRow> {
  const select = () => tx.select().from(tickets).where(theTicket(caller, id));
  await holdUsers(tx, [
    caller.id,
    found(await select(), msg('We could not find that ticket.')).userId,
  ]);
  return found(await select().for('no key update'), msg('We could not find that ticket.'));
}

export const messagesOf = (db: Db | Tx, ticketId: string): Promise<TicketMessage[]> =>
  db
    .select({ ...getTableColumns(ticketMessages), authorName: users.displayName })
    .from(ticketMessages)
    .leftJoin(users, eq(users.id, ticketMessages.authorId))
    .where(eq(ticketMessages.ticketId, ticketId))
    .orderBy(ticketMessages.position);

/** A therapist who has lost access to a session does not keep it through a ticket. */
async function sessionOf(
  db: Db | Tx,
  caller: Caller,
  { bookingId }: TicketRow,
  now: number,
): Promise<TicketSession | null> {
  if (!bookingId) return null;
  const [booking] = await selectBookings(db, now).where(
    and(eq(bookings.id, bookingId), manageableBooking(caller)),
  );
  return booking ? asOf(booking, now) : null;
}

export async function ticketFor(
  db: Db | Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<SupportTicket> {
  const ticket = found(
    await selectTickets(db).where(theTicket(caller, id)),
    msg('We could not find that ticket.'),
  );
  return {
    ...ticket,
    session: await sessionOf(db, caller, ticket, now),
    messages: await messagesOf(db, id),
  };
}
