import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { Page } from '../../../src/types/fields';
import type { FileItem } from '../../../src/types/files';
import type { Caller } from '../../access/Caller';
import { visibleBooking, visibleFile } from '../../access/visibility';
import type { Db, Tx } from '../../platform/database/Db';
import { readPage, type PageQuery } from '../../platform/database/paging';
import { found } from '../../platform/Refusal';
import { bookings } from '../../tables/bookings';
import { files, fileShares } from '../../tables/files';
import { therapistProfiles } from '../../tables/therapists';
import { childFor } from '../children/records';

export type FileRow = typeof files.$inferSelect;

export const selectFile = (db: Db | Tx, caller: Caller, id: string, now: number) =>
  db
    .select()
    .from(files)
    .where(and(eq(files.id, id), visibleFile(caller, now)));

async function toItems(db: Db | Tx, caller: Caller, rows: FileRow[]): Promise<FileItem[]> {
  const ids = rows.map((file) => file.id);
  const ownShare = caller.role === 'parent' ? undefined : eq(fileShares.therapistId, caller.id);
  const shares = await db
    .select()
    .from(fileShares)
    .where(and(inArray(fileShares.fileId, ids), ownShare))
    .orderBy(fileShares.therapistId);
  return rows.map((file) => ({
    ...file,
    url: `/api/files/${file.id}/content`,
    thumbnailUrl: file.kind === 'photo' ? `/api/files/${file.id}/thumbnail` : null,
    sharedWith: shares.filter(({ fileId }) => fileId === file.id).map((share) => share.therapistId),
  }));
}

export async function fileFor(
  db: Db | Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<FileItem> {
  return found(
    await toItems(db, caller, await selectFile(db, caller, id, now)),
    msg('We could not find that file.'),
  );
}

async function attachedTo(
  db: Db,
  caller: Caller,
  { bookingId, childId }: { bookingId: string; childId: string },
  now: number,
): Promise<SQL> {
  const rows = await db
    .select({ id: bookings.therapistId, status: therapistProfiles.status })
    .from(bookings)
    .leftJoin(therapistProfiles, eq(therapistProfiles.userId, bookings.therapistId))
    .where(and(eq(bookings.id, bookingId), eq(bookings.childId, childId), visibleBooking(caller)));
  const { id, status } = found(rows, msg('We could not find that session.'));
  // The therapist's account has been deleted.
  if (!id) return sql`false`;
  return visibleFile({ id, audience: status === 'approved' ? 'therapist' : 'applicant' }, now);
}

export async function listFiles(
  db: Db,
  caller: Caller,
  childId: string,
  { bookingId, ...query }: PageQuery & { bookingId?: string },
  now: number,
): Promise<Page<FileItem>> {
  await childFor(db, caller, childId, now);
  const attached = bookingId
    ? await attachedTo(db, caller, { bookingId, childId }, now)
    : undefined;
  const { items, nextCursor } = await readPage(query, {
    from: db.select().from(files),
    where: and(eq(files.childId, childId), visibleFile(caller, now), attached),
    by: { uploadedAt: files.uploadedAt, id: files.id },
    descending: true,
  });
  return { items: await toItems(db, caller, items), nextCursor };
}
