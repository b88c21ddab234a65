import { and, eq } from 'drizzle-orm';
import type { Page } from '../../../src/types/fields';
import type { SearchQuery } from '../../../src/types/search';
import { ticketStatuses, type TicketSummary } from '../../../src/types/tickets';
import type { Db } from '../../platform/database/Db';
import { readPage, type PageQuery } from '../../platform/database/paging';
import { matchesJoinedSearch } from '../../platform/database/search';
import { users } from '../../tables/accounts';
import { tickets } from '../../tables/tickets';
import { selectTickets } from './records';

const byStatusTime = { statusAt: tickets.statusAt, id: tickets.id };

export function ticketsOf(
  db: Db,
  userId: string,
  { bookingId, ...query }: PageQuery & { bookingId?: string },
): Promise<Page<TicketSummary>> {
  return readPage(query, {
    from: selectTickets(db),
    where: and(
      eq(tickets.userId, userId),
      bookingId ? eq(tickets.bookingId, bookingId) : undefined,
    ),
    by: byStatusTime,
    descending: true,
  });
}

/** Whoever has waited longest comes first. What is dealt with follows, the latest first. */
export async function ticketQueue(db: Db, query: SearchQuery): Promise<Page<TicketSummary>> {
  const matches = await matchesJoinedSearch(db, query.search, [
    [tickets.subject, tickets.id],
    [users.displayName, tickets.userId],
    [users.email, tickets.userId],
  ]);
  const lists = ticketStatuses.map((status) => ({
    from: selectTickets(db),
    where: and(eq(tickets.status, status), matches),
    by: byStatusTime,
    descending: status !== 'open',
  }));
  return readPage(query, ...lists);
}
