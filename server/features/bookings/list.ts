import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import { DAY } from '../../../src/rules/time';
import type { Booking, BookingFilters } from '../../../src/types/bookings';
import type { Page } from '../../../src/types/fields';
import type { Caller } from '../../access/Caller';
import { prepareForViewer } from '../../access/prepareForViewer';
import { notDeleted, visibleBooking } from '../../access/visibility';
import { iso } from '../../platform/clock';
import type { Now } from '../../platform/database/columns';
import type { Db } from '../../platform/database/Db';
import {
  DEFAULT_LIMIT,
  HIGHEST_ID,
  readCursor,
  timeKey,
  toPage,
  type PageQuery,
} from '../../platform/database/paging';
import type { Given } from '../../platform/database/prepare';
import { bookings, hasEnded, lacksNote } from '../../tables/bookings';
import { asOf, selectBookings } from './records';

interface PageValues {
  childId: string | null;
  fromTime: string;
  fromId: string;
  limit: number;
  now: number;
}

const preparePage = (order: 'soonest' | 'latest', only?: (now: Now) => SQL | undefined) =>
  prepareForViewer((db, viewer, { childId, fromTime, fromId, limit, now }: Given<PageValues>) => {
    const [direction, follows] = order === 'soonest' ? [asc, sql`>`] : [desc, sql`<`];
    return selectBookings(db, now)
      .where(
        and(
          visibleBooking(viewer),
          sql`(${bookings.startAt}, ${bookings.id}) ${follows} (${fromTime}, ${fromId})`,
          sql`(${childId}::uuid is null or ${bookings.childId} = ${childId})`,
          only?.(now),
        ),
      )
      .orderBy(direction(bookings.startAt), direction(bookings.id))
      .limit(limit);
  });

const soonestFirst = preparePage('soonest');
const pages = {
  all: soonestFirst,
  current: soonestFirst,
  past: preparePage('latest'),
  note_due: preparePage('soonest', (now) =>
    and(hasEnded(now), lacksNote(now), notDeleted(bookings.childId)),
  ),
};

export async function listBookings(
  db: Db,
  caller: Caller,
  query: PageQuery & BookingFilters,
  now: number,
): Promise<Page<Booking>> {
  const { view = 'all', childId = null, cursor, limit = DEFAULT_LIMIT } = query;
  const start = { past: now, current: now - DAY, note_due: 0, all: 0 }[view];
  const [fromTime, fromId] = readCursor(cursor, timeKey) ?? [iso(start), HIGHEST_ID];
  const rows = await pages[view](db, caller, { childId, fromTime, fromId, limit: limit + 1, now });
  return toPage(
    rows.map((row) => asOf(row, now)),
    limit,
    (row) => [row.startAt, row.id],
  );
}
