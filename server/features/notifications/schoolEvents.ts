import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/database/Db';
import { users } from '../../tables/accounts';
import { notify, type Notice } from './notify';

interface Ticket {
  id: string;
  userId: string;
}

async function tellStaff(tx: Tx, notice: Omit<Notice, 'userId'>): Promise<void> {
  // The lock keeps an admin from being removed between here and the insert.
  const admins = await tx
    .select({ userId: users.id })
    .from(users)
    .where(eq(users.role, 'admin'))
    .orderBy(users.id)
    .for('key share');
  await notify(
    tx,
    admins.map(({ userId }) => ({ ...notice, userId })),
  );
}

export const ticketAnswered = (tx: Tx, ticket: Ticket, now: number): Promise<void> =>
  notify(tx, [{ userId: ticket.userId, kind: 'ticket_answered', ticketId: ticket.id, at: now }]);

/** For a ticket that has become open: a new one, or one that its user has reopened. */
export const ticketWaiting = (tx: Tx, ticket: Pick<Ticket, 'id'>, now: number): Promise<void> =>
  tellStaff(tx, { kind: 'ticket_waiting', ticketId: ticket.id, at: now });

/** It does not say whose, so that nothing of theirs is left in an admin's inbox afterwards. */
export const deletionRequested = (tx: Tx, now: number): Promise<void> =>
  tellStaff(tx, { kind: 'deletion_requested', at: now });

export const therapistWaiting = (
  tx: Tx,
  therapistId: string,
  kind: 'therapist_applied' | 'badge_needs_check',
  now: number,
): Promise<void> => tellStaff(tx, { kind, therapistId, at: now });
