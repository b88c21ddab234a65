import { and, eq, isNull } from 'drizzle-orm';
import type { User } from '../../../src/types/accounts';
import type { Caller } from '../../platform/access';
import type { Db } from '../../platform/database/openDatabase';
import { Refusal } from '../../platform/Refusal';
import { offerConfirmation } from './codeRequests';
import { provePassword } from './provePassword';
import { emailCodes, users } from './schema';
import { userColumns } from './users';

const UNIQUE_VIOLATION = '23505';

function refuseIfTaken(error: Error & { cause?: { code?: string } }): never {
  if (error.cause?.code !== UNIQUE_VIOLATION) throw error;
  const message = 'This email address already has an account.';
  throw new Refusal('email_taken', message, { email: message });
}

/** Takes the password, or whoever borrowed the phone could move the account to their own mailbox. */
export async function correctEmail(
  db: Db,
  caller: Caller,
  { email, password, canMail }: { email: string; password: string; canMail: boolean },
  now: number,
): Promise<User> {
  await provePassword(db, caller.id, { field: 'password', password }, now);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ email })
      .where(and(eq(users.id, caller.id), isNull(users.emailConfirmedAt)))
      .returning(userColumns)
      .catch(refuseIfTaken);
    if (!user) throw new Refusal('not_allowed', 'A confirmed address cannot be changed.');
    await tx.delete(emailCodes).where(eq(emailCodes.userId, user.id));
    if (canMail) await offerConfirmation(tx, email, now);
    return user;
  });
}
