import { eq, gt, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { THERAPIST_ACCESS_AFTER } from '../../../src/rules/sessions';
import { DAY } from '../../../src/rules/time';
import { instantAt, type Now } from '../../platform/columns';
import { bookings, isUnsettled } from './schema';

/**
 * Sessions that end later than `earlier` before `now`. None lasts a day, and saying so lets an index
 * on the start pass over all that came before.
 */
export const endsAfter = (
  { startAt, endAt }: Record<'startAt' | 'endAt', Column>,
  now: Now,
  earlier = 0,
): SQL =>
  sql`(${gt(endAt, instantAt(now, earlier))} and ${gt(startAt, instantAt(now, earlier + DAY))})`;

/** Sessions that have not ended, and are neither completed nor cancelled. */
export const isComing = (now: Now, earlier = 0): SQL =>
  sql`(${isUnsettled(bookings.status)} and ${endsAfter(bookings, now, earlier)})`;

/** Sessions that have neither a note nor another outcome, and can still be given a note. */
export const lacksNote = (now: Now): SQL =>
  sql`(${isComing(now, THERAPIST_ACCESS_AFTER)} and coalesce(${bookings.outcome}, 'held') = 'held')`;

export const isSessionOf = (userId: string): SQL =>
  sql`(${eq(bookings.parentId, userId)} or ${eq(bookings.therapistId, userId)})`;

export const hasEnded = (now: Now): SQL => lte(bookings.endAt, instantAt(now));
