import { and, eq } from 'drizzle-orm';
import { fileRoutes } from '../../../src/types/files';
import type { ParsedInput } from '../../../src/types/route';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { Refusal } from '../../platform/Refusal';
import { countAttempt } from '../accounts/attempts';
import { lockChild } from '../children/records';
import { OBJECT_HOLD } from '../objects/withNewObject';
import { cancelledUploads, files } from './schema';

type Params = ParsedInput<typeof fileRoutes.cancelUpload>['params'];

/** Returns the stored objects of a file that had already arrived. */
export async function cancelUpload(
  tx: Tx,
  caller: Caller,
  { id: childId, fileId }: Params,
  now: number,
): Promise<string[]> {
  await lockChild(tx, caller, childId, now);
  await countAttempt(tx, 'cancelUploadByAccount', caller.id, now);
  await tx
    .insert(cancelledUploads)
    .values({ childId, fileId, expiresAt: iso(now + OBJECT_HOLD) })
    .onConflictDoNothing();
  const removed = await tx
    .delete(files)
    .where(and(eq(files.id, fileId), eq(files.childId, childId)))
    .returning();
  return removed.map(({ objectId }) => objectId);
}

/** Call it under the child's lock. */
export async function refuseIfCancelled(tx: Tx, { id: childId, fileId }: Params): Promise<void> {
  const thisOne = and(eq(cancelledUploads.childId, childId), eq(cancelledUploads.fileId, fileId));
  if (await tx.$count(cancelledUploads, thisOne))
    throw new Refusal('conflict', 'This upload was cancelled.');
}
