import { and, sql } from 'drizzle-orm';
import type { Page } from '../../../src/types/fields';
import type { SearchQuery } from '../../../src/types/search';
import { staffSession, type StaffSession } from '../../../src/types/staff';
import { asOf, namesInBooking, selectBookings } from '../../features/bookings/records';
import type { Db } from '../../platform/database/Db';
import { DEFAULT_LIMIT, readCursor, timeKey, toPage } from '../../platform/database/paging';
import { matchesSearch } from '../../platform/database/search';
import { bookings, isComing } from '../../tables/bookings';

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
