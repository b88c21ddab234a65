import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { countAttempts, forgiveAttempt } from '../../access/attempts';
import type { Db } from '../../platform/database/Db';
import { found, invalidField, type Refusal } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { passwordMatches } from './passwords';

/** Whether one of `passwords` is the signed-in user's. Only a miss counts as a guess. */
export async function isOwnPassword(
  db: Db,
  userId: string,
  passwords: string[],
  now: number,
): Promise<boolean> {
  await countAttempts(
    db,
    [
      ['passwordByAccount', userId],
      ['accountChangeByAccount', userId],
    ],
    now,
  );
  const { passwordHash } = found(
    await db.select().from(users).where(eq(users.id, userId)),
    msg('We could not find that account.'),
  );
  for (const password of passwords) {
    if (!(await passwordMatches(passwordHash, password))) continue;
    await forgiveAttempt(db, 'passwordByAccount', userId);
    return true;
  }
  return false;
}

/** A 422, as a 401 would sign out. */
export const wrongPassword = (field: string): Refusal =>
  invalidField(field, msg('That is not your current password.'));
