import { and, eq, sql } from 'drizzle-orm';
import type { Schedule } from '../../../src/rules/slots';
import { SECOND } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { bookings } from '../bookings/schema';
import { isApproved } from '../therapists/profiles';
import { therapistProfiles } from '../therapists/schema';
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
)`;

type ReadSchedule = (therapistId: string, now: number) => Promise<Required<Schedule>>;

/** Reads all that the slot rule needs to know about an approved therapist. */
export function prepareSchedule(db: Db | Tx): ReadSchedule {
  const { sessionMinutes, timezone, userId } = therapistProfiles;
  const query = db
    .select({ sessionMinutes, timezone, hours, taken })
    .from(therapistProfiles)
    .where(and(eq(userId, therapistId), isApproved))
    .prepare('therapist_schedule');

  return async (therapistId, now) => {
    const row = found(await query.execute({ therapistId, now: iso(now) }), 'therapist');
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
    };
  };
}
