import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { fileRoutes, type ChildTherapist, type FileItem } from '../../../src/types/files';
import type { ParsedInput } from '../../../src/types/route';
import type { Caller } from '../../access/Caller';
import { inCareOf } from '../../access/visibility';
import type { Db, Tx } from '../../platform/database/Db';
import { alreadyHas, needsSaving } from '../../platform/database/revisions';
import { found, invalidField } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { bookings } from '../../tables/bookings';
import { children } from '../../tables/children';
import { files, fileShares } from '../../tables/files';
import { therapistProfiles } from '../../tables/therapists';
import { holdUsers } from '../accounts/users';
import { isApproved } from '../therapists/profiles';
import { fileFor, selectFile } from './records';

/** Those who may see the child now, and former ones whose shares a new booking would revive. */
export function therapistsOf(db: Db | Tx, childId: string, now: number): Promise<ChildTherapist[]> {
  const current = sql<boolean>`${and(isApproved, inCareOf(users.id, children.id, now))}`;
  const sharers = db
    .select({ id: fileShares.therapistId })
    .from(fileShares)
    .innerJoin(files, eq(files.id, fileShares.fileId))
    .where(eq(files.childId, childId));
  // Names the few whom the condition could fit, so that it is not tried on every therapist.
  const everBooked = db
    .select({ id: bookings.therapistId })
    .from(bookings)
    .where(eq(bookings.childId, childId));
  const candidates = sql`${users.id} in (${everBooked} union ${sharers})`;
  return db
    .select({ userId: users.id, displayName: users.displayName, current })
    .from(therapistProfiles)
    .innerJoin(users, eq(users.id, therapistProfiles.userId))
    .innerJoin(children, eq(children.id, childId))
    .where(and(candidates, or(current, inArray(users.id, sharers))))
    .orderBy(sql`lower(${users.displayName})`, users.id);
}

export async function shareFile(
  tx: Tx,
  caller: Caller,
  fileId: string,
  { sharedWith, baseRevision }: ParsedInput<typeof fileRoutes.shareFile>['body'],
  now: number,
): Promise<FileItem> {
  await holdUsers(tx, [caller.id, ...sharedWith]);
  found(
    await selectFile(tx, caller, fileId, now).for('no key update'),
    msg('We could not find that file.'),
  );
  const file = await fileFor(tx, caller, fileId, now);
  const { childId, revision } = file;
  const wanted = [...new Set(sharedWith)].sort();
  const unchanged = alreadyHas(file, { sharedWith: wanted });
  if (
    !needsSaving({
      ifStale: msg("This file's sharing has changed since you opened it. Please look again."),
      revision,
      baseRevision,
      unchanged,
    })
  )
    return file;
  const current = (await therapistsOf(tx, childId, now)).filter((therapist) => therapist.current);
  const eligible = new Set([...current.map((therapist) => therapist.userId), ...file.sharedWith]);
  if (!sharedWith.every((id) => eligible.has(id))) {
    throw invalidField(
      'sharedWith',
      msg("A file can be shared only with this child's therapists."),
    );
  }
  const dropped = notInArray(fileShares.therapistId, wanted);
  await tx.delete(fileShares).where(and(eq(fileShares.fileId, fileId), dropped));
  const shares = wanted.map((therapistId) => ({ fileId, therapistId }));
  if (shares.length > 0) await tx.insert(fileShares).values(shares).onConflictDoNothing();
  await tx
    .update(files)
    .set({ revision: revision + 1 })
    .where(eq(files.id, fileId));
  return fileFor(tx, caller, fileId, now);
}
