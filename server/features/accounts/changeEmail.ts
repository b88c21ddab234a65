import { eq } from 'drizzle-orm';
import { msg, t } from '../../../src/locales/messages';
import { DAY } from '../../../src/rules/time';
import type { User } from '../../../src/types/accounts';
import { countAttempts } from '../../access/attempts';
import type { Caller } from '../../access/Caller';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import { sqlState } from '../../platform/database/sqlState';
import { Refusal } from '../../platform/Refusal';
import { codeRequests, users } from '../../tables/accounts';
import { endLinksAndCodes } from './changePassword';
import { codeTallies, offerConfirmation, queueCode } from './codeRequests';
import { lockLinks } from './links';
import { isOwnPassword, wrongPassword } from './provePassword';
import { changeUser, lockUser } from './users';

const UNIQUE_VIOLATION = '23505';

function taken(): Refusal {
  const message = msg('This email address already has an account.');
  return new Refusal('email_taken', message, { email: t(message) });
}

/** Call `lockLinks` first. The old address, if it was really theirs, is told. */
export async function moveToAddress(
  tx: Tx,
  user: User,
  address: Pick<User, 'email' | 'emailConfirmedAt'>,
  now: number,
): Promise<User> {
  const moved = await changeUser(tx, user.id, { ...address, pendingEmail: null }).catch(
    (error: Error) => {
      throw sqlState(error) === UNIQUE_VIOLATION ? taken() : error;
    },
  );
  await endLinksAndCodes(tx, user.id);
  if (user.emailConfirmedAt) {
    const notice = { email: user.email, purpose: 'old_address' } as const;
    await tx.insert(codeRequests).values({ ...notice, dueAt: iso(now), expiresAt: iso(now + DAY) });
  }
  return moved;
}

/** Takes the password, or whoever borrowed the phone could move the account to their own mailbox. */
export async function changeEmail(
  db: Db,
  caller: Caller,
  { email, password, canMail }: { email: string; password: string; canMail: boolean },
  now: number,
): Promise<User> {
  if (!(await isOwnPassword(db, caller.id, [password], now))) throw wrongPassword('password');
  return db.transaction(async (tx) => {
    await lockLinks(tx);
    const user = await lockUser(tx, caller.id);
    if (user.emailConfirmedAt && email === user.email)
      return changeUser(tx, user.id, { pendingEmail: null });

    if (user.emailConfirmedAt && canMail) {
      if (await tx.$count(users, eq(users.email, email))) throw taken();
      await countAttempts(tx, codeTallies({ email, purpose: 'new_address' }), now);
      await queueCode(tx, { email, purpose: 'new_address', userId: user.id }, now);
      return changeUser(tx, user.id, { pendingEmail: email });
    }
    const moved = await moveToAddress(tx, user, { email, emailConfirmedAt: null }, now);
    if (canMail) await offerConfirmation(tx, email, now);
    return moved;
  });
}
