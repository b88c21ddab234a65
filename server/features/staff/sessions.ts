import { and, eq, sql } from 'drizzle-orm';
import { canCancel } from '../../../src/rules/sessions';
import type { Page } from '../../../src/types/fields';
import type { SearchQuery } from '../../../src/types/search';
import { staffSession, type StaffSession } from '../../../src/types/staff';
import type { Caller } from '../../platform/access';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { DEFAULT_LIMIT, readCursor, timeKey, toPage } from '../../platform/paging';
import { enforce, found, Refusal } from '../../platform/Refusal';
import { matchesSearch } from '../../platform/search';
import { cancelComing } from '../bookings/cancel';
import { isComing } from '../bookings/conditions';
import { asOf, namesInBooking, selectBookings } from '../bookings/records';
import { bookings } from '../bookings/schema';

export async function listComing(
  db: Db,
  { search, cursor, limit = DEFAULT_LIMIT }: SearchQuery,
  now: number,
): Promise<Page<StaffSession>> {
  const after = readCursor(cursor, timeKey);
  const rows = await selectBookings(db)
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

export async function cancelForFamily(
  tx: Tx,
  admin: Caller,
  id: string,
  now: number,
): Promise<StaffSession> {
  const thisOne = eq(bookings.id, id);
  const rows = await selectBookings(tx).where(thisOne).for('no key update', { of: bookings });
  const booking = found(rows, 'session');
  if (booking.status !== 'cancelled') {
    enforce(canCancel(booking, admin.role, now));
    if (Date.parse(booking.endAt) <= now)
      throw new Refusal('not_allowed', 'This session has ended.');
    await cancelComing(tx, thisOne, admin.id, now);
  }
  return staffSession.parse({ ...booking, status: 'cancelled' });
}
