import { eq, isNull, sql } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { PrivateProfile } from '../../../src/types/therapists';
import type { Db, Tx } from '../../platform/database/Db';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { therapistProfiles } from '../../tables/therapists';
import { photoUrl } from '../blobs/photoUrl';

const publicColumns = {
  userId: therapistProfiles.userId,
  displayName: users.displayName,
  photoUrl: photoUrl('therapists', therapistProfiles.userId, therapistProfiles.photoId),
  bio: therapistProfiles.bio,
  qualifications: therapistProfiles.qualifications,
  therapyTypes: therapistProfiles.therapyTypes,
  supportAreas: therapistProfiles.supportAreas,
  languages: therapistProfiles.languages,
  sessionMinutes: therapistProfiles.sessionMinutes,
  status: therapistProfiles.status,
  verified: therapistProfiles.verified,
  timezone: therapistProfiles.timezone,
  revision: therapistProfiles.revision,
};

const privateColumns = {
  ...publicColumns,
  email: users.email,
  statusReason: therapistProfiles.statusReason,
};

/** Joins a profile to its user. Naming the role lets the index of names give a list its order. */
export const itsUser = sql`${eq(users.id, therapistProfiles.userId)} and ${eq(users.role, 'therapist')}`;

export const isApproved = eq(therapistProfiles.status, 'approved');

/** On a profile joined to `itsUser`: approved, with a therapy, and not waiting to be deleted. */
export const isBookable = sql`(${isApproved} and ${therapistProfiles.therapyTypes} <> '{}' and ${isNull(users.deletionRequestedAt)})`;

export const selectPublicProfiles = (db: Db) =>
  db.select(publicColumns).from(therapistProfiles).innerJoin(users, itsUser);

export const selectPrivateProfiles = (db: Db | Tx) =>
  db.select(privateColumns).from(therapistProfiles).innerJoin(users, itsUser);

export async function privateProfileOf(db: Db | Tx, userId: string): Promise<PrivateProfile> {
  const rows = await selectPrivateProfiles(db).where(eq(therapistProfiles.userId, userId));
  return found(rows, msg('We could not find that therapist.'));
}

export type ProfileRow = typeof therapistProfiles.$inferSelect;

/**
 * Makes bookings and changes to this therapist take turns. Without it, inserts from several
 * processes deadlock on the overlap constraint. Locks are always taken in one order: the therapist,
 * then the child, then bookings by id.
 */
export async function lockTherapist(tx: Tx, userId: string): Promise<ProfileRow> {
  const rows = await tx
    .select()
    .from(therapistProfiles)
    .where(eq(therapistProfiles.userId, userId))
    .for('no key update');
  return found(rows, msg('We could not find that therapist.'));
}

/** For a profile that is locked. */
export async function reviseProfile(
  tx: Tx,
  { userId, revision }: ProfileRow,
  change: Partial<ProfileRow>,
): Promise<void> {
  await tx
    .update(therapistProfiles)
    .set({ ...change, revision: revision + 1 })
    .where(eq(therapistProfiles.userId, userId));
}
