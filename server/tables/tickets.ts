import { bigserial, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { TicketStatus } from '../../src/types/tickets';
import { belongsTo, instant } from '../platform/database/columns';
import { revisionColumn } from '../platform/database/revisions';
import { searchIndex } from '../platform/database/search';
import { users } from './accounts';
import { bookings } from './bookings';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    userId: belongsTo(() => users.id),
    subject: text().notNull(),
    bookingId: uuid().references(() => bookings.id, { onDelete: 'set null' }),
    status: text().$type<TicketStatus>().notNull().default('open'),
    statusAt: instant().notNull(),
    createdAt: instant().notNull(),
    revision: revisionColumn(),
  },
  (table) => [
    index().on(table.userId, table.statusAt, table.id),
    index().on(table.status, table.statusAt, table.id),
    index().on(table.bookingId),
    searchIndex('tickets_subject_search', table.subject),
  ],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: uuid().primaryKey(),
    /** Orders those that were written at the same instant. */
    position: bigserial({ mode: 'number' }),
    ticketId: belongsTo(() => tickets.id),
    /** A reply outlives the member of staff who wrote it. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.ticketId, table.position), index().on(table.authorId)],
);
