import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { found, invalidField, type Refusal } from '../../platform/Refusal';
import { countAttempts, forgiveAttempt } from './attempts';
import { passwordMatches } from './passwords';
import { users } from './schema';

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
    'account',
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
  invalidField(field, 'That is not your current password.');
