import { eq, sql } from 'drizzle-orm';
import { isKnownZone, openSlots } from '../../../src/rules/slots';
import { availabilityRoutes } from '../../../src/types/availability';
import type { Db, Tx } from '../../platform/database/openDatabase';
import type { Feature } from '../../platform/Feature';
import { invalidField } from '../../platform/Refusal';
import { bookingFor } from '../bookings/records';
import { therapistProfiles } from '../therapists/schema';
import { scheduleOf } from './schedule';
import { availabilityBlocks } from './schema';

function weeklyHoursOf(db: Db | Tx, userId: string) {
  const { id, therapistId, weekday, startMinute, endMinute } = availabilityBlocks;
  const timezone = sql<string>`${therapistProfiles.timezone}`;
  return db
    .select({ id, therapistId, weekday, startMinute, endMinute, timezone })
    .from(availabilityBlocks)
    .innerJoin(therapistProfiles, eq(therapistProfiles.userId, therapistId))
    .where(eq(therapistId, userId))
    .orderBy(weekday, startMinute);
}

export const availabilityFeature: Feature = ({ db, clock, serve }) => {
  serve(availabilityRoutes.myAvailability, async ({ caller }) => ({
    items: await weeklyHoursOf(db, caller.id),
  }));

  serve(availabilityRoutes.saveAvailability, async ({ caller, body: { blocks } }) => {
    const timezone = blocks[0]?.timezone ?? null;
    if (timezone && !isKnownZone(timezone)) {
      throw invalidField('blocks.0.timezone', 'Give a time zone, such as Europe/London.');
    }
    const therapistId = caller.id;
    return db.transaction(async (tx) => {
      // First, because it also takes the therapist's lock.
      await tx
        .update(therapistProfiles)
        .set({ timezone })
        .where(eq(therapistProfiles.userId, therapistId));
      await tx.delete(availabilityBlocks).where(eq(availabilityBlocks.therapistId, therapistId));
      const rows = blocks.map(({ timezone, ...block }) => ({ ...block, therapistId }));
      if (rows.length > 0) await tx.insert(availabilityBlocks).values(rows);
      return { items: await weeklyHoursOf(tx, therapistId) };
    });
  });

  serve(availabilityRoutes.slots, async ({ caller, params, query }) => {
    const moving = query.moving ? await bookingFor(db, caller, query.moving) : undefined;
    return { items: openSlots(await scheduleOf(db, params.id, clock(), moving?.id)) };
  });
};
