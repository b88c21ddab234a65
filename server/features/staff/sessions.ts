import { and, sql } from 'drizzle-orm';
import type { Page } from '../../../src/types/fields';
import type { SearchQuery } from '../../../src/types/search';
import { staffSession, type StaffSession } from '../../../src/types/staff';
import type { Db } from '../../platform/database/openDatabase';
import { DEFAULT_LIMIT, readCursor, timeKey, toPage } from '../../platform/paging';
import { matchesSearch } from '../../platform/search';
import { isComing } from '../bookings/conditions';
import { asOf, namesInBooking, selectBookings } from '../bookings/records';
import { bookings } from '../bookings/schema';

export async function listComing(
  db: Db,
  { search, cursor, limit = DEFAULT_LIMIT }: SearchQuery,
  now: number,
): Promise<Page<StaffSession>> {
  const after = readCursor(cursor, timeKey);
  const rows = await selectBookings(db, now)
    .where(
      and(
        isComing(now),
        await matchesSearch(db, search, namesInBooking),
        after && sql`(${bookings.startAt}, ${bookings.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(bookings.startAt, bookings.id)
    .limit(limit + 1);
  const sessions = rows.map((row) => staffSession.parse(asOf(row, now)));
  return toPage(sessions, limit, (session) => [session.startAt, session.id]);
}
