import { eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { User } from '../../../src/types/accounts';
import type { Role } from '../../../src/types/route';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found, Refusal } from '../../platform/Refusal';
import type { Searched } from '../../platform/search';
import { therapistProfiles } from '../therapists/schema';
import { users } from './schema';

export const userColumns = {
  id: users.id,
  role: users.role,
  email: users.email,
  displayName: users.displayName,
  emailConfirmedAt: users.emailConfirmedAt,
  deletionRequestedAt: users.deletionRequestedAt,
  createdAt: users.createdAt,
};

/** The role is spelt out, so that a kept plan can allow for how few have it. */
export const hasRole = (role: Role): SQL => eq(users.role, role).inlineParams();

/** What a search of people looks in, for a list that holds their ids in `key`. */
export const nameAndAddress = (key: PgColumn): Searched[] => [
  [users.displayName, key],
  [users.email, key],
];

export const findUser = async (db: Db | Tx, id: string): Promise<User> =>
  found(await db.select(userColumns).from(users).where(eq(users.id, id)), 'account');

export async function changeName(db: Db, id: string, displayName: string): Promise<User> {
  const change = db.update(users).set({ displayName }).where(eq(users.id, id));
  return found(await change.returning(userColumns), 'account');
}

type NewUser = Pick<typeof users.$inferInsert, 'role' | 'email' | 'displayName' | 'passwordHash'>;

export async function createUser(tx: Tx, details: NewUser, now: number): Promise<User> {
  const [user] = await tx
    .insert(users)
    .values({ ...details, createdAt: iso(now) })
    .onConflictDoNothing({ target: users.email })
    .returning(userColumns);
  if (!user) {
    const message = 'This email address already has an account. Sign in instead.';
    throw new Refusal('email_taken', message, { email: message });
  }
  if (user.role === 'therapist') await tx.insert(therapistProfiles).values({ userId: user.id });
  return user;
}
