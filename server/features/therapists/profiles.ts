import { eq, sql } from 'drizzle-orm';
import type { PrivateProfile } from '../../../src/types/therapists';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { photoUrl } from '../photos/photoUrl';
import { therapistProfiles } from './schema';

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
};

const privateColumns = {
  ...publicColumns,
  email: users.email,
  statusReason: therapistProfiles.statusReason,
};

const account = eq(users.id, therapistProfiles.userId);

export const isApproved = eq(therapistProfiles.status, 'approved');

/** Approved, and not waiting for their data to be deleted. */
export const isBookable = sql`(${isApproved} and not exists (
  select from ${users} leaving
  where leaving.id = ${therapistProfiles.userId} and leaving.deletion_requested_at is not null
))`;

export const selectPublicProfiles = (db: Db) =>
  db.select(publicColumns).from(therapistProfiles).innerJoin(users, account);

export const selectPrivateProfiles = (db: Db | Tx) =>
  db.select(privateColumns).from(therapistProfiles).innerJoin(users, account);

export async function privateProfileOf(db: Db | Tx, userId: string): Promise<PrivateProfile> {
  const rows = await selectPrivateProfiles(db).where(eq(therapistProfiles.userId, userId));
  return found(rows, 'therapist');
}

/**
 * Makes bookings and changes to this therapist take turns. Without it, inserts from several
 * processes deadlock on the overlap constraint. Locks are always taken in one order: the therapist,
 * then the child, then bookings by id.
 */
export async function lockTherapist(
  tx: Tx,
  userId: string,
): Promise<typeof therapistProfiles.$inferSelect> {
  const rows = await tx
    .select()
    .from(therapistProfiles)
    .where(eq(therapistProfiles.userId, userId))
    .for('no key update');
  return found(rows, 'therapist');
}
