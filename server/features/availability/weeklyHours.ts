import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { isKnownZone } from '../../../src/rules/slots';
import { availabilityRoutes, type SavedHours } from '../../../src/types/availability';
import type { ParsedInput } from '../../../src/types/route';
import type { Db, Tx } from '../../platform/database/Db';
import { alreadyHas, needsSaving } from '../../platform/database/revisions';
import { found, invalidField } from '../../platform/Refusal';
import { availabilityBlocks } from '../../tables/availability';
import { therapistProfiles } from '../../tables/therapists';
import { lockTherapist } from '../therapists/profiles';

export async function weeklyHoursOf(db: Db | Tx, userId: string): Promise<SavedHours> {
  const { timezone, hoursRevision: revision } = therapistProfiles;
  const rows = await db
    .select({ revision, timezone, block: availabilityBlocks })
    .from(therapistProfiles)
    .leftJoin(availabilityBlocks, eq(availabilityBlocks.therapistId, therapistProfiles.userId))
    .where(eq(therapistProfiles.userId, userId))
    .orderBy(availabilityBlocks.weekday, availabilityBlocks.startMinute);
  return {
    revision: found(rows, msg('We could not find that therapist.')).revision,
    items: rows.flatMap(({ block, timezone }) => (block && timezone ? { ...block, timezone } : [])),
  };
}

export async function saveWeeklyHours(
  tx: Tx,
  therapistId: string,
  { blocks, baseRevision }: ParsedInput<typeof availabilityRoutes.saveAvailability>['body'],
): Promise<SavedHours> {
  const timezone = blocks[0]?.timezone ?? null;
  if (timezone && !isKnownZone(timezone)) {
    throw invalidField('blocks.0.timezone', msg('Give a time zone, such as Europe/London.'));
  }
  await lockTherapist(tx, therapistId);
  const saved = await weeklyHoursOf(tx, therapistId);
  const unchanged =
    saved.items.length === blocks.length &&
    blocks.every((block) => saved.items.some((item) => alreadyHas(item, block)));
  if (
    !needsSaving({
      ifStale: msg('This schedule has changed since you opened it. Please look again.'),
      revision: saved.revision,
      baseRevision,
      unchanged,
    })
  )
    return saved;

  await tx
    .update(therapistProfiles)
    .set({ timezone, hoursRevision: saved.revision + 1 })
    .where(eq(therapistProfiles.userId, therapistId));
  await tx.delete(availabilityBlocks).where(eq(availabilityBlocks.therapistId, therapistId));
  const rows = blocks.map(({ timezone, ...block }) => ({ ...block, therapistId }));
  if (rows.length > 0) await tx.insert(availabilityBlocks).values(rows);
  return weeklyHoursOf(tx, therapistId);
}
