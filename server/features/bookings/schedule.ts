import { and, eq, ne, sql } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { bookedMinutes } from '../../../src/rules/sessions';
import {
  BOOKING_HORIZON,
  timeOfSession,
  type Schedule,
  type TimeRange,
} from '../../../src/rules/slots';
import { DAY } from '../../../src/rules/time';
import type { Session } from '../../../src/types/bookings';
import type { DayRange } from '../../../src/types/timeOff';
import { iso } from '../../platform/clock';
import { instantAt } from '../../platform/database/columns';
import type { Db, Tx } from '../../platform/database/Db';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { availabilityBlocks } from '../../tables/availability';
import { bookings, endsAfter } from '../../tables/bookings';
import { therapistProfiles } from '../../tables/therapists';
import { timeOff } from '../../tables/timeOff';
import { isBookable, itsUser } from '../therapists/profiles';

const therapistId = sql.placeholder('therapistId');

// The slot list is the busiest read, so one prepared query gives it all, each list as JSON.

const blocks = sql<Schedule['blocks']>`(
  select coalesce(json_agg(json_build_object(
    'weekday', ${availabilityBlocks.weekday}, 'timezone', ${therapistProfiles.timezone},
    'startMinute', ${availabilityBlocks.startMinute}, 'endMinute', ${availabilityBlocks.endMinute}
  )), '[]')
  from ${availabilityBlocks} where ${availabilityBlocks.therapistId} = ${therapistId}
)`;

// With both ends of the time known, PostgreSQL keeps one plan rather than making one for each request.
const busy = sql<TimeRange[]>`(
  select coalesce(json_agg(json_build_object(
    'start', date_part('epoch', ${bookings.startAt}) * 1000,
    'end', date_part('epoch', ${bookings.endAt}) * 1000
  )), '[]')
  from ${bookings}
  where ${bookings.therapistId} = ${therapistId} and ${endsAfter(bookings, sql.placeholder('now'))}
    and ${bookings.startAt} < ${instantAt(sql.placeholder('now'), -BOOKING_HORIZON - DAY)}
and ${bookings.status} <> 'cancelled'
    and ${bookings.id} is distinct from ${sql.placeholder('movingId')}
)`;

const daysOff = sql<DayRange[]>`(
  select coalesce(json_agg(json_build_object(
    'firstDay', ${timeOff.firstDay}, 'lastDay', ${timeOff.lastDay}
  )), '[]')
  from ${timeOff}
  where ${timeOff.therapistId} = ${therapistId} and ${timeOff.lastDay} >= ${sql.placeholder('yesterday')}
)`;

/**
 * Makes the function that reads all that the slot rule needs to know about an approved therapist. A
 * session that is `moving` keeps its length, and does not block its own move.
 */
export function scheduleReader(db: Db | Tx) {
  const query = db
    .select({ sessionMinutes: therapistProfiles.sessionMinutes, blocks, busy, timeOff: daysOff })
    .from(therapistProfiles)
    .innerJoin(users, itsUser)
    .where(and(eq(therapistProfiles.userId, therapistId), isBookable))
    .prepare('schedule');

  return async (therapistId: string, now: number, moving?: Session) => {
    // No zone's date is behind UTC's yesterday.
    const yesterday = iso(now - DAY).slice(0, 10);
    const rows = await query.execute({ therapistId, now, yesterday, movingId: moving?.id ?? null });
    return {
      ...found(rows, msg('We could not find that therapist.')),
      now,
      movedMinutes: moving && bookedMinutes(moving),
    };
  };
}

/** When the child's coming sessions are, with any therapist, apart from one that is `moving`. */
export async function timesOfChild(
  db: Db | Tx,
  childId: string,
  now: number,
  moving?: Session,
): Promise<TimeRange[]> {
  const sessions = await db
    .select({ startAt: bookings.startAt, endAt: bookings.endAt })
    .from(bookings)
    .where(
      and(
        eq(bookings.childId, childId),
        moving && ne(bookings.id, moving.id),
        ne(bookings.status, 'cancelled'),
        endsAfter(bookings, now),
      ),
    );
  return sessions.map(timeOfSession);
}
