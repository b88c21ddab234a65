import { eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Channel, Preferences } from '../../../src/types/notifications';
import type { Db } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { notificationPreferences } from './schema';

/** For a query with a left join on the preferences. */
export const wants = (channel: Channel): SQL<boolean> =>
  sql<boolean>`coalesce(${notificationPreferences[channel]}, true)`;

export async function preferencesOf(db: Db, userId: string): Promise<Preferences> {
  const rows = await db
    .select({
      push: wants('push'),
      email: wants('email'),
      emailConfirmed: isNotNull(users.emailConfirmedAt).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(eq(users.id, userId));
  return found(rows, 'account');
}

export async function savePreferences(
  db: Db,
  userId: string,
  change: Partial<Record<Channel, boolean>>,
): Promise<void> {
  const row = { userId, ...change };
  await db
    .insert(notificationPreferences)
    .values(row)
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: row });
}
