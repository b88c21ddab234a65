import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { User } from '../../../src/types/accounts';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found, invalidField } from '../../platform/Refusal';
import { clearAttempts, countAttempt } from './attempts';
import { limitSubject } from './codeRequests';
import { hashPassword } from './passwords';
import { provePassword } from './provePassword';
import { emailCodes, signIns, users } from './schema';
import { userColumns } from './users';

/** Also ends the user's codes, and every sign-in of theirs but `keptSignIn`. */
export async function replacePassword(
  tx: Tx,
  whose: SQL,
  passwordHash: string,
  keptSignIn?: string,
): Promise<User> {
  const changed = await tx.update(users).set({ passwordHash }).where(whose).returning(userColumns);
  const user = found(changed, 'account');
  const notKept = keptSignIn ? ne(signIns.id, keptSignIn) : undefined;
  await tx.delete(signIns).where(and(eq(signIns.userId, user.id), notKept));
  await tx
    .delete(emailCodes)
    .where(and(eq(emailCodes.userId, user.id), eq(emailCodes.purpose, 'sign_in')));
  await clearAttempts(tx, 'signInByAccount', user.email);
  await clearAttempts(tx, 'guessByEmail', limitSubject({ email: user.email, purpose: 'sign_in' }));
  return user;
}

export async function changePassword(
  db: Db,
  caller: Caller,
  { currentPassword, password }: { currentPassword?: string; password: string },
  now: number,
): Promise<void> {
  const field = 'currentPassword';
  if (currentPassword)
    await provePassword(db, caller.id, { field, password: currentPassword }, now);
  else await countAttempt(db, 'passwordByAccount', caller.id, now);
  const passwordHash = await hashPassword(password);

  await db.transaction(async (tx) => {
    await replacePassword(tx, eq(users.id, caller.id), passwordHash, caller.signInId);
    // Judged under the user's lock: a reset elsewhere may have just ended this sign-in.
    const beganWithCode = currentPassword ? undefined : gt(signIns.mayResetUntil, iso(now));
    const [entitled] = await tx
      .update(signIns)
      .set({ mayResetUntil: null })
      .where(and(eq(signIns.id, caller.signInId), beganWithCode))
      .returning({ id: signIns.id });
    if (!entitled)
      throw invalidField(field, 'Give your current password, or sign in with a new code.');
  });
}
