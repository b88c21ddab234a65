import { and, eq, sql } from 'drizzle-orm';
import type { Schedule } from '../../../src/rules/slots';
import { DAY, SECOND } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { bookings } from '../bookings/schema';
import { isBookable } from '../therapists/profiles';
import { therapistProfiles } from '../therapists/schema';
import { timeOff } from '../timeOff/schema';
import { availabilityBlocks } from './schema';

const therapistId = sql.placeholder('therapistId');

// One query reads it all, as compact JSON: a row for each block and booking costs far more.
const hours = sql<[weekday: number, startMinute: number, endMinute: number][] | null>`(
  select json_agg(json_build_array(
    ${availabilityBlocks.weekday}, ${availabilityBlocks.startMinute}, ${availabilityBlocks.endMinute}
  ))
  from ${availabilityBlocks}
  where ${availabilityBlocks.therapistId} = ${therapistId}
)`;

const taken = sql<[start: number, end: number][] | null>`(
  select json_agg(json_build_array(
    date_part('epoch', ${bookings.startAt}), date_part('epoch', ${bookings.endAt})
  ))
  from ${bookings}
  where ${bookings.therapistId} = ${therapistId}
    and ${bookings.endAt} > ${sql.placeholder('now')}
    and ${bookings.status} <> 'cancelled'
    and ${bookings.id} is distinct from ${sql.placeholder('moving')}
)`;

const daysOff = sql<[firstDay: string, lastDay: string][] | null>`(
  select json_agg(json_build_array(${timeOff.firstDay}, ${timeOff.lastDay}))
  from ${timeOff}
  where ${timeOff.therapistId} = ${therapistId}
    and ${timeOff.lastDay} >= ${sql.placeholder('yesterday')}
)`;

/** The booking whose id is `moving` is left out, so that it does not block its own move. */
type ReadSchedule = (
  therapistId: string,
  now: number,
  moving?: string,
) => Promise<Required<Schedule>>;

/** Reads all that the slot rule needs to know about an approved therapist. */
export function prepareSchedule(db: Db | Tx): ReadSchedule {
  const { sessionMinutes, timezone, userId } = therapistProfiles;
  const query = db
    .select({ sessionMinutes, timezone, hours, taken, daysOff })
    .from(therapistProfiles)
    .where(and(eq(userId, therapistId), isBookable))
    .prepare('therapist_schedule');

  return async (therapistId, now, moving) => {
    // No zone's date is behind UTC's yesterday.
    const yesterday = iso(now - DAY).slice(0, 10);
    const values = { therapistId, now: iso(now), yesterday, moving: moving ?? null };
    const row = found(await query.execute(values), 'therapist');
    return {
      now,
      sessionMinutes: row.sessionMinutes,
      blocks: (row.hours ?? []).map(([weekday, startMinute, endMinute]) => ({
        weekday,
        startMinute,
        endMinute,
        timezone: row.timezone!,
      })),
      busy: (row.taken ?? []).map(([start, end]) => ({ start: start * SECOND, end: end * SECOND })),
      timeOff: (row.daysOff ?? []).map(([firstDay, lastDay]) => ({ firstDay, lastDay })),
    };
  };
}
