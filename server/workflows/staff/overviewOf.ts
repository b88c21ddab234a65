import { count, eq, isNotNull, min } from 'drizzle-orm';
import type { Overview } from '../../../src/types/staff';
import type { Db } from '../../platform/database/Db';
import { users } from '../../tables/accounts';
import { children } from '../../tables/children';
import { therapistProfiles } from '../../tables/therapists';
import { tickets } from '../../tables/tickets';

const deletionsIn = (db: Db, table: typeof users | typeof children) =>
  db
    .select({ count: count(), first: min(table.deletionRequestedAt) })
    .from(table)
    .where(isNotNull(table.deletionRequestedAt));

export async function overviewOf(db: Db): Promise<Overview> {
  const queues = [...(await deletionsIn(db, users)), ...(await deletionsIn(db, children))];
  return {
    pendingTherapists: await db.$count(therapistProfiles, eq(therapistProfiles.status, 'pending')),
    openTickets: await db.$count(tickets, eq(tickets.status, 'open')),
    deletions: queues.reduce((total, queue) => total + queue.count, 0),
    firstDeletionRequestedAt: queues.flatMap(({ first }) => first ?? []).sort()[0] ?? null,
  };
}
