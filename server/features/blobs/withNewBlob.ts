import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { HOUR } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/Db';
import { UPLOAD_TIME_LIMIT } from '../../platform/http/limitBodyTime';
import { Refusal } from '../../platform/Refusal';
import { blobs } from '../../tables/blobs';
import { releaseBlobs, type BlobContext } from './removeUnusedBlobs';

export const BLOB_HOLD = UPLOAD_TIME_LIMIT + HOUR;

/**
 * `write` stores bytes under a new blob's id, then `refer` saves the row that points to it.
 * However either ends, the blob is swept if it is left without a reference.
 */
export async function withNewBlob<Written, Result>(
  context: BlobContext,
  write: (blobId: string) => Promise<Written>,
  refer: (tx: Tx, blobId: string, written: Written) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context;
  const id = randomUUID();
  const released = { heldUntil: null };
  await db.insert(blobs).values({ id, heldUntil: iso(clock() + BLOB_HOLD) });
  try {
    const written = await write(id);
    return await db.transaction(async (tx) => {
      const [held] = await tx
        .update(blobs)
        .set(released)
        .where(and(eq(blobs.id, id), isNotNull(blobs.heldUntil)))
        .returning();
      if (!held) throw new Refusal('invalid', msg('The upload took too long. Please try again.'));
      return refer(tx, id, written);
    });
  } catch (error) {
    // The row is put back if the hold ran out, since bytes may have been written after its sweep.
    await db.insert(blobs).values({ id }).onConflictDoUpdate({ target: blobs.id, set: released });
    throw error;
  } finally {
    await releaseBlobs(context, [id]);
  }
}
