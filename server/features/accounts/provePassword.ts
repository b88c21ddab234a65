import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { found, invalidField } from '../../platform/Refusal';
import { countAttempt } from './attempts';
import { passwordMatches } from './passwords';
import { users } from './schema';

/** Asks a signed-in user for their password again. A wrong one is a 422, as a 401 would sign out. */
export async function provePassword(
  db: Db,
  userId: string,
  { field, password }: { field: string; password: string },
  now: number,
): Promise<void> {
  await countAttempt(db, 'passwordByAccount', userId, now);
  const { passwordHash } = found(
    await db.select().from(users).where(eq(users.id, userId)),
    'account',
  );
  if (!(await passwordMatches(passwordHash, password))) {
    throw invalidField(field, 'That is not your current password.');
  }
}
