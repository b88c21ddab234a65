import { eq, sql, type SQL } from 'drizzle-orm';
import type { Channel, Preferences } from '../../../src/types/notifications';
import type { Db } from '../../platform/database/Db';
import { notificationPreferences } from '../../tables/notifications';

/** For a query with a left join on the preferences. */
export const wants = (channel: Channel): SQL<boolean> =>
  sql<boolean>`coalesce(${notificationPreferences[channel]}, true)`;

export async function preferencesOf(db: Db, userId: string): Promise<Preferences> {
  const { push, email } = notificationPreferences;
  const [saved] = await db
    .select({ push, email })
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return saved ?? { push: true, email: true };
}

export async function savePreferences(
  db: Db,
  userId: string,
  change: Partial<Preferences>,
): Promise<void> {
  const row = { userId, ...change };
  await db
    .insert(notificationPreferences)
    .values(row)
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: row });
}
