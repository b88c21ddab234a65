import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import { DAY } from '../../../src/rules/time';
import type { Booking, BookingFilters } from '../../../src/types/bookings';
import type { Page } from '../../../src/types/fields';
import type { Audience } from '../../../src/types/route';
import { visibleBooking, type Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/openDatabase';
import {
  DEFAULT_LIMIT,
  HIGHEST_ID,
  readCursor,
  timeKey,
  toPage,
  type PageQuery,
} from '../../platform/paging';
import { asOf, hasEnded, lacksNote, selectBookings } from './records';
import { bookings } from './schema';

const { placeholder } = sql;

function selectPage(db: Db, audience: Audience, isPast: boolean, only?: SQL) {
  const key = sql`(${bookings.startAt}, ${bookings.id})`;
  const from = sql`(${placeholder('fromTime')}, ${placeholder('fromId')})`;
  const childId = placeholder('childId');
  const direction = isPast ? desc : asc;
  return selectBookings(db)
    .where(
      and(
        visibleBooking({ audience, id: sql`${placeholder('viewerId')}` }),
        isPast ? sql`${key} < ${from}` : sql`${key} > ${from}`,
        sql`(${childId}::uuid is null or ${bookings.childId} = ${childId})`,
        only,
      ),
    )
    .orderBy(direction(bookings.startAt), direction(bookings.id))
    .limit(placeholder('limit'));
}

type List = (
  caller: Caller,
  query: PageQuery & BookingFilters,
  now: number,
) => Promise<Page<Booking>>;

export function prepareList(db: Db): List {
  const prepared: Record<string, ReturnType<ReturnType<typeof selectPage>['prepare']>> = {};

  return async (caller, { view, childId = null, cursor, limit = DEFAULT_LIMIT }, now) => {
    const isPast = view === 'past';
    const name = `bookings_${caller.audience}_${isPast ? 'back' : 'forward'}`;
    const query =
      view === 'note_due'
        ? selectPage(db, caller.audience, isPast, and(hasEnded(now), lacksNote(now)))
        : (prepared[name] ??= selectPage(db, caller.audience, isPast).prepare(name));

    const start = { past: now, current: now - DAY, note_due: 0, all: 0 }[view ?? 'all'];
    const [fromTime, fromId] = readCursor(cursor, timeKey) ?? [iso(start), HIGHEST_ID];
    const viewerId = caller.id;
    const rows = await query.execute({ viewerId, childId, fromTime, fromId, limit: limit + 1 });
    return toPage(
      rows.map((row) => asOf(row, now)),
      limit,
      (row) => [row.startAt, row.id],
    );
  };
}
