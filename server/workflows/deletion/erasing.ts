import type { SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/database/Db';
import { bookings } from '../../tables/bookings';
import { files } from '../../tables/files';

// The steps that erasing a user and erasing a child share.

/** In the usual order, which a delete and its cascades would not keep. */
export async function lockSessions(tx: Tx, which: SQL): Promise<void> {
  await tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(which)
    .orderBy(bookings.id)
    .for('no key update');
}

/** Returns the files' blobs. */
export async function eraseFiles(tx: Tx, which: SQL): Promise<string[]> {
  const removed = await tx.delete(files).where(which).returning({ blobId: files.blobId });
  return removed.map(({ blobId }) => blobId);
}
