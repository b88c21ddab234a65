import { and, eq, gte } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { dateIn, overlap, timeOfDays, timeOfSession } from '../../../src/rules/slots';
import type { TimeOffList } from '../../../src/types/timeOff';
import type { Db, Tx } from '../../platform/database/Db';
import { found } from '../../platform/Refusal';
import { bookings, isComing } from '../../tables/bookings';
import { therapistProfiles } from '../../tables/therapists';
import { timeOff } from '../../tables/timeOff';
import { asOf, selectBookings } from '../bookings/records';

/** The time off that has not ended, each with the sessions that it runs into. */
export async function timeOffOf(
  db: Db | Tx,
  therapistId: string,
  now: number,
): Promise<TimeOffList> {
  const profiles = await db
    .select({ timezone: therapistProfiles.timezone })
    .from(therapistProfiles)
    .where(eq(therapistProfiles.userId, therapistId));
  const { timezone } = found(profiles, msg('We could not find that therapist.'));
  if (!timezone) return { items: [], calendar: null };

  const today = dateIn(timezone, now);
  const periods = await db
    .select({ id: timeOff.id, firstDay: timeOff.firstDay, lastDay: timeOff.lastDay })
    .from(timeOff)
    .where(and(eq(timeOff.therapistId, therapistId), gte(timeOff.lastDay, today)))
    .orderBy(timeOff.firstDay);
  const coming = await selectBookings(db, now)
    .where(and(eq(bookings.therapistId, therapistId), isComing(now)))
    .orderBy(bookings.startAt);

  const items = periods.map((period) => {
    const time = timeOfDays(period, timezone);
    const inside = coming.filter((booking) => overlap(timeOfSession(booking), time));
    return { ...period, bookings: inside.map((booking) => asOf(booking, now)) };
  });
  return { items, calendar: { timezone, today } };
}
