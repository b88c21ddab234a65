import { and, eq, isNotNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { HOUR } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { UPLOAD_TIME_LIMIT } from '../../platform/http/limitBodyTime';
import { Refusal } from '../../platform/Refusal';
import { storedObjects } from './schema';
import { sweepNow, type ObjectContext } from './sweepObjects';

export const OBJECT_HOLD = UPLOAD_TIME_LIMIT + HOUR;

/**
 * `write` stores bytes under a new object's id, then `refer` saves the row that points to it.
 * However either ends, the object is swept if it is left without a reference.
 */
export async function withNewObject<Written, Result>(
  context: ObjectContext,
  write: (objectId: string) => Promise<Written>,
  refer: (tx: Tx, objectId: string, written: Written) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context;
  const id = randomUUID();
  const released = { heldUntil: null };
  await db.insert(storedObjects).values({ id, heldUntil: iso(clock() + OBJECT_HOLD) });
  try {
    const written = await write(id);
    return await db.transaction(async (tx) => {
      const [held] = await tx
        .update(storedObjects)
        .set(released)
        .where(and(eq(storedObjects.id, id), isNotNull(storedObjects.heldUntil)))
        .returning();
      if (!held) throw new Refusal('invalid', 'The upload took too long. Please try again.');
      return refer(tx, id, written);
    });
  } catch (error) {
    // The row is put back if the hold ran out, since bytes may have been written after its sweep.
    await db
      .insert(storedObjects)
      .values({ id })
      .onConflictDoUpdate({ target: storedObjects.id, set: released });
    throw error;
  } finally {
    await sweepNow(context, [id]);
  }
}
