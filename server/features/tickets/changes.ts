import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import {
  MAX_MESSAGES,
  type NewMessage,
  type NewTicket,
  type TicketStatus,
} from '../../../src/types/tickets';
import { countAttempt } from '../../access/attempts';
import type { Caller } from '../../access/Caller';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/Db';
import { needsSaving, nextRevision } from '../../platform/database/revisions';
import { Refusal } from '../../platform/Refusal';
import { ticketMessages, tickets } from '../../tables/tickets';
import { holdUsers } from '../accounts/users';
import { bookingFor } from '../bookings/records';
import { ticketAnswered, ticketWaiting } from '../notifications/schoolEvents';
import { lockTicket, messagesOf, type TicketRow } from './records';

/** Every change to a ticket or its messages ends here. */
async function revise(tx: Tx, ticket: TicketRow, status: TicketStatus, now: number) {
  const statusAt = ticket.status === status ? ticket.statusAt : iso(now);
  await tx
    .update(tickets)
    .set({ status, statusAt, revision: nextRevision(tickets.revision) })
    .where(eq(tickets.id, ticket.id));
}

async function append(tx: Tx, caller: Caller, ticket: TicketRow, message: NewMessage, now: number) {
  await countAttempt(tx, 'ticketMessageByAccount', caller.id, now);
  const [added] = await tx
    .insert(ticketMessages)
    .values({ ...message, ticketId: ticket.id, authorId: caller.id, at: iso(now) })
    .onConflictDoNothing()
    .returning({ id: ticketMessages.id });
  if (!added) throw new Refusal('conflict', msg('That id is already in use. Write a new message.'));

  const fromStaff = caller.role === 'admin';
  await revise(tx, ticket, fromStaff ? 'answered' : 'open', now);
  if (fromStaff) await ticketAnswered(tx, ticket, now);
  else if (ticket.status !== 'open') await ticketWaiting(tx, ticket, now);
}

/**
 * A known id means that the reply was lost, and the sender may have edited the text since. The new
 * text replaces a message that still waits for staff. Otherwise it follows, so that nothing changes
 * under an answer.
 */
async function take(tx: Tx, caller: Caller, ticket: TicketRow, message: NewMessage, now: number) {
  const messages = await messagesOf(tx, ticket.id);
  const own = messages.filter(({ authorId }) => authorId === caller.id);
  const known = own.findIndex(({ id }) => id === message.id);

  if (known >= 0) {
    if (own.slice(known).some(({ body }) => body === message.body)) return;
    if (ticket.status === 'open' && messages.at(-1)?.id === message.id) {
      await countAttempt(tx, 'ticketMessageByAccount', caller.id, now);
      await tx
        .update(ticketMessages)
        .set({ body: message.body })
        .where(eq(ticketMessages.id, message.id));
      return revise(tx, ticket, 'open', now);
    }
  }
  if (messages.length >= MAX_MESSAGES) {
    const reason = msg(
      'A ticket holds up to {max, plural, one {# message} other {# messages}}. Please continue in a new one.',
      { max: MAX_MESSAGES },
    );
    throw new Refusal('not_allowed', reason);
  }
  await append(tx, caller, ticket, known >= 0 ? { ...message, id: randomUUID() } : message, now);
}

export async function createTicket(
  tx: Tx,
  caller: Caller,
  { id, subject, body, bookingId }: NewTicket,
  now: number,
): Promise<void> {
  await holdUsers(tx, [caller.id]);
  if (bookingId) await bookingFor(tx, caller, bookingId, now);
  const [ticket] = await tx
    .insert(tickets)
    .values({ id, userId: caller.id, subject, bookingId, statusAt: iso(now), createdAt: iso(now) })
    .onConflictDoNothing()
    .returning();

  if (ticket) {
    await countAttempt(tx, 'ticketByAccount', caller.id, now);
    await append(tx, caller, ticket, { id, body }, now);
    await ticketWaiting(tx, ticket, now);
    return;
  }
  const earlier = await lockTicket(tx, caller, id);
  if (earlier.subject !== subject) {
    await tx
      .update(tickets)
      .set({ subject, revision: nextRevision(tickets.revision) })
      .where(eq(tickets.id, id));
  }
  await take(tx, caller, earlier, { id, body }, now);
}

export async function replyToTicket(
  tx: Tx,
  caller: Caller,
  id: string,
  message: NewMessage,
  now: number,
): Promise<void> {
  await take(tx, caller, await lockTicket(tx, caller, id), message, now);
}

export async function closeTicket(
  tx: Tx,
  caller: Caller,
  id: string,
  baseRevision: number | undefined,
  now: number,
): Promise<void> {
  const ticket = await lockTicket(tx, caller, id);
  const unchanged = ticket.status === 'closed';
  if (
    needsSaving({
      ifStale: msg('This ticket has changed since you opened it. Please look again.'),
      revision: ticket.revision,
      baseRevision,
      unchanged,
    })
  ) {
    await revise(tx, ticket, 'closed', now);
  }
}
