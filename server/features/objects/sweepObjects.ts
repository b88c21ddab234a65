import { and, eq, inArray, isNull, lte, notExists } from 'drizzle-orm';
import { iso } from '../../platform/clock';
import type { FeatureContext } from '../../platform/Feature';
import { reportFault } from '../../platform/reportFault';
import { children } from '../children/schema';
import { files } from '../files/schema';
import { therapistProfiles } from '../therapists/schema';
import { storedObjects } from './schema';

const BATCH = 100;

/** Every column that keeps an object alive. A test compares it with the foreign keys. */
export const objectReferences = [files.objectId, children.photoId, therapistProfiles.photoId];

export type ObjectContext = Pick<FeatureContext, 'db' | 'clock' | 'providers'>;

/** An object's bytes are stored under its id, and its thumbnail under this. */
export const thumbnailKey = (objectId: string): string => `${objectId}-thumbnail`;

/**
 * Removes the bytes that nothing refers to, of every object or of those `among` some ids. Any number
 * of processes may run it at once.
 */
export async function sweepObjects(
  { db, clock, providers }: ObjectContext,
  among?: string[],
): Promise<void> {
  await db
    .update(storedObjects)
    .set({ heldUntil: null })
    .where(lte(storedObjects.heldUntil, iso(clock())));

  const isUnused = objectReferences.map((column) =>
    notExists(db.select({ column }).from(column.table).where(eq(column, storedObjects.id))),
  );
  for (;;) {
    const unused = await db
      .select({ id: storedObjects.id })
      .from(storedObjects)
      .where(
        and(
          among && inArray(storedObjects.id, among),
          isNull(storedObjects.heldUntil),
          ...isUnused,
        ),
      )
      .limit(BATCH);
    if (unused.length === 0) return;
    const ids = unused.map(({ id }) => id);
    await providers.storage.remove(ids.flatMap((id) => [id, thumbnailKey(id)]));
    await db.delete(storedObjects).where(inArray(storedObjects.id, ids));
    if (ids.length < BATCH) return;
  }
}

/**
 * For a change that may have let go of these objects, whose bytes should be gone when it is
 * confirmed. A failure does not undo the change, since the background sweep tries again.
 */
export async function sweepNow(context: ObjectContext, ids: (string | null)[]): Promise<void> {
  const among = ids.filter((id) => id !== null);
  if (among.length === 0) return;
  await sweepObjects(context, among).catch((error) => reportFault('removing stored files', error));
}
