import { count, eq, isNotNull, min } from 'drizzle-orm';
import type { Overview } from '../../../src/types/staff';
import type { Db } from '../../platform/database/openDatabase';
import { users } from '../accounts/schema';
import { therapistProfiles } from '../therapists/schema';
import { tickets } from '../tickets/schema';

export async function overviewOf(db: Db): Promise<Overview> {
  const [requests] = await db
    .select({ count: count(users.deletionRequestedAt), first: min(users.deletionRequestedAt) })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt));
  return {
    pendingTherapists: await db.$count(
      therapistProfiles,
      eq(therapistProfiles.status, 'pending').inlineParams(),
    ),
    openTickets: await db.$count(tickets, eq(tickets.status, 'open').inlineParams()),
    deletions: requests?.count ?? 0,
    firstDeletionRequestedAt: requests?.first ?? null,
  };
}
