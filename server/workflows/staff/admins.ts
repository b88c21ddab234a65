import { and, eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { Caller } from '../../access/Caller';
import { lockLinks } from '../../features/accounts/links';
import type { Tx } from '../../platform/database/Db';
import { found, Refusal } from '../../platform/Refusal';
import { oneTimeLinks, users } from '../../tables/accounts';

const isAdmin = eq(users.role, 'admin');

/** Changes to who can sign in go one at a time, and none by an admin who was removed meanwhile. */
export async function takeTurn(tx: Tx, admin: Caller): Promise<void> {
  await lockLinks(tx);
  if (!(await tx.$count(users, eq(users.id, admin.id)))) {
    throw new Refusal('unauthenticated', msg('Please sign in again.'));
  }
}

/** Call it after `takeTurn`. Their sign-ins and invitations go with them; their replies stay. */
export async function removeAdmin(tx: Tx, id: string): Promise<void> {
  const removed = await tx
    .delete(users)
    .where(and(eq(users.id, id), isAdmin))
    .returning({ id: users.id });
  found(removed, msg('We could not find that admin.'));
  if (!(await tx.$count(users, isAdmin))) {
    throw new Refusal(
      'not_allowed',
      msg('The last admin cannot be removed. Invite another first.'),
    );
  }
  // They may have kept one, which would open someone else's account.
  await tx.delete(oneTimeLinks).where(eq(oneTimeLinks.purpose, 'password'));
}
