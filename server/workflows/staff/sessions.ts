import { and } from 'drizzle-orm';
import type { Page } from '../../../src/types/fields';
import type { SearchQuery } from '../../../src/types/search';
import { staffSession, type StaffSession } from '../../../src/types/staff';
import { byStart } from '../../features/bookings/list';
import { asOf, namesInBooking, selectBookings } from '../../features/bookings/records';
import type { Db } from '../../platform/database/Db';
import { readPage } from '../../platform/database/paging';
import { matchesJoinedSearch } from '../../platform/database/search';
import { isComing } from '../../tables/bookings';

export async function listComing(
  db: Db,
  query: SearchQuery,
  now: number,
): Promise<Page<StaffSession>> {
  const { items, nextCursor } = await readPage(query, {
    from: selectBookings(db, now),
    where: and(isComing(now), await matchesJoinedSearch(db, query.search, namesInBooking)),
    by: byStart,
  });
  return { items: items.map((row) => staffSession.parse(asOf(row, now))), nextCursor };
}
