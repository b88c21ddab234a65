import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Page } from '../../../src/types/fields';
import { ticketStatuses, type TicketSummary } from '../../../src/types/tickets';
import type { Db } from '../../platform/database/Db';
import {
  DEFAULT_LIMIT,
  readCursor,
  timeKey,
  toPage,
  type PageQuery,
} from '../../platform/database/paging';
import { matchesSearch } from '../../platform/database/search';
import { tickets } from '../../tables/tickets';
import { nameAndAddress } from '../accounts/users';
import { selectTickets } from './records';

const queueKey = z.tuple([z.enum(ticketStatuses), timeKey]);

const keyOf = ({ statusAt, id }: TicketSummary) => [statusAt, id];

/** The tickets that follow `key`, by when they took their status. */
function inOrder(
  db: Db,
  where: SQL | undefined,
  first: 'oldest' | 'newest',
  key: z.output<typeof timeKey> | undefined,
) {
  const [direction, follows] = first === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  const afterKey =
    key && sql`(${tickets.statusAt}, ${tickets.id}) ${follows} (${key[0]}, ${key[1]})`;
  return selectTickets(db)
    .where(and(where, afterKey))
    .orderBy(direction(tickets.statusAt), direction(tickets.id));
}

export async function ticketsOf(
  db: Db,
  userId: string,
  { bookingId, cursor, limit = DEFAULT_LIMIT }: PageQuery & { bookingId?: string },
): Promise<Page<TicketSummary>> {
  const key = readCursor(cursor, timeKey);
  const which = and(
    eq(tickets.userId, userId),
    bookingId ? eq(tickets.bookingId, bookingId) : undefined,
  );
  const rows = await inOrder(db, which, 'newest', key).limit(limit + 1);
  return toPage(rows, limit, keyOf);
}

/** Whoever has waited longest comes first. What is dealt with follows, the latest first. */
export async function ticketQueue(
  db: Db,
  { cursor, search, limit = DEFAULT_LIMIT }: PageQuery & { search?: string },
): Promise<Page<TicketSummary>> {
  const [from = 'open', key] = readCursor(cursor, queueKey) ?? [];
  const matches = await matchesSearch(db, search, [
    [tickets.subject, tickets.id],
    ...nameAndAddress(tickets.userId),
  ]);
  const rows: TicketSummary[] = [];

  for (const status of ticketStatuses.slice(ticketStatuses.indexOf(from))) {
    if (rows.length > limit) break;
    const where = and(eq(tickets.status, status).inlineParams(), matches);
    const first = status === 'open' ? 'oldest' : 'newest';
    const query = inOrder(db, where, first, status === from ? key : undefined);
    rows.push(...(await query.limit(limit + 1 - rows.length)));
  }
  return toPage(rows, limit, (ticket) => [ticket.status, keyOf(ticket)]);
}
