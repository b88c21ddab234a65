import { and, eq, ne, sql } from 'drizzle-orm';
import { bookedMinutes } from '../../../src/rules/sessions';
import { timeOfSession, type Schedule, type TimeRange } from '../../../src/rules/slots';
import { DAY, SECOND } from '../../../src/rules/time';
import type { Session } from '../../../src/types/bookings';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import { prepareSelect, type Given } from '../../platform/database/prepare';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { availabilityBlocks } from '../../tables/availability';
import { bookings, endsAfter } from '../../tables/bookings';
import { therapistProfiles } from '../../tables/therapists';
import { timeOff } from '../../tables/timeOff';
import { isBookable, itsUser } from '../therapists/profiles';

type Asked = Given<{ therapistId: string; now: number; yesterday: string; moving: string | null }>;

// One query reads it all, as compact JSON: a row for each block and booking costs far more.
const hours = ({ therapistId }: Asked) => sql<
  [weekday: number, startMinute: number, endMinute: number][] | null
>`(
  select json_agg(json_build_array(
    ${availabilityBlocks.weekday}, ${availabilityBlocks.startMinute}, ${availabilityBlocks.endMinute}
  ))
  from ${availabilityBlocks}
  where ${availabilityBlocks.therapistId} = ${therapistId}
)`;

const taken = ({ therapistId, now, moving }: Asked) => sql<[start: number, end: number][] | null>`(
  select json_agg(json_build_array(
    date_part('epoch', ${bookings.startAt}), date_part('epoch', ${bookings.endAt})
  ))
  from ${bookings}
  where ${bookings.therapistId} = ${therapistId}
    and ${endsAfter(bookings, now)}
    and ${bookings.status} <> 'cancelled'
    and ${bookings.id} is distinct from ${moving}
)`;

const daysOff = ({ therapistId, yesterday }: Asked) => sql<
  [firstDay: string, lastDay: string][] | null
>`(
  select json_agg(json_build_array(${timeOff.firstDay}, ${timeOff.lastDay}))
  from ${timeOff}
  where ${timeOff.therapistId} = ${therapistId}
    and ${timeOff.lastDay} >= ${yesterday}
)`;

const readSchedule = prepareSelect((db, asked: Asked) => {
  const { sessionMinutes, timezone, userId } = therapistProfiles;
  return db
    .select({
      sessionMinutes,
      timezone,
      hours: hours(asked),
      taken: taken(asked),
      daysOff: daysOff(asked),
    })
    .from(therapistProfiles)
    .innerJoin(users, itsUser)
    .where(and(eq(userId, asked.therapistId), isBookable));
});

/**
 * All that the slot rule needs to know about an approved therapist. A session that is `moving`
 * keeps its length, and does not block its own move.
 */
export async function scheduleOf(
  db: Db | Tx,
  therapistId: string,
  now: number,
  moving?: Session,
): Promise<Schedule & { busy: TimeRange[] }> {
  // No zone's date is behind UTC's yesterday.
  const yesterday = iso(now - DAY).slice(0, 10);
  const values = { therapistId, now, yesterday, moving: moving?.id ?? null };
  const row = found(await readSchedule(db, values), 'therapist');
  return {
    now,
    sessionMinutes: row.sessionMinutes,
    movedMinutes: moving && bookedMinutes(moving),
    blocks: (row.hours ?? []).map(([weekday, startMinute, endMinute]) => ({
      weekday,
      startMinute,
      endMinute,
      timezone: row.timezone!,
    })),
    busy: (row.taken ?? []).map(([start, end]) => ({ start: start * SECOND, end: end * SECOND })),
    timeOff: (row.daysOff ?? []).map(([firstDay, lastDay]) => ({ firstDay, lastDay })),
  };
}

const sessionsOfChild = prepareSelect(
  (db, { childId, now, moving }: Given<{ childId: string; now: number; moving: string | null }>) =>
    db
      .select({ startAt: bookings.startAt, endAt: bookings.endAt })
      .from(bookings)
      .where(
        and(
          eq(bookings.childId, childId),
          sql`${bookings.id} is distinct from ${moving}`,
          ne(bookings.status, 'cancelled'),
          endsAfter(bookings, now),
        ),
      ),
);

/** When the child's coming sessions are, with any therapist, apart from one that is `moving`. */
export async function timesOfChild(
  db: Db | Tx,
  childId: string,
  now: number,
  moving?: Session,
): Promise<TimeRange[]> {
  return (await sessionsOfChild(db, { childId, now, moving: moving?.id ?? null })).map(
    timeOfSession,
  );
}
