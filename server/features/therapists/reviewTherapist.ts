import { eq } from 'drizzle-orm';
import { sameQualifications } from '../../../src/rules/badge';
import { REASON_HINT, type PrivateProfile, type Review } from '../../../src/types/therapists';
import type { Caller } from '../../platform/access';
import type { Tx } from '../../platform/database/openDatabase';
import { invalidField, Refusal } from '../../platform/Refusal';
import { cancelComing } from '../bookings/cancel';
import { bookings } from '../bookings/schema';
import { lockTherapist, privateProfileOf } from './profiles';
import { therapistProfiles } from './schema';

export async function reviewTherapist(
  tx: Tx,
  admin: Caller,
  therapistId: string,
  { status, verified, reason, seenQualifications }: Review,
  now: number,
): Promise<PrivateProfile> {
  const saved = await lockTherapist(tx, therapistId);
  if (status === 'rejected' && !reason) throw invalidField('reason', REASON_HINT);
  if (seenQualifications && !sameQualifications(saved.qualifications, seenQualifications)) {
    throw new Refusal('conflict', 'The qualifications have just changed. Please read them again.');
  }

  const endsAccess = status === 'rejected' || status === 'suspended';
  if (endsAccess) await cancelComing(tx, eq(bookings.therapistId, therapistId), admin.id, now);
  await tx
    .update(therapistProfiles)
    .set({ verified, ...(status && { status, statusReason: (endsAccess && reason) || null }) })
    .where(eq(therapistProfiles.userId, therapistId));
  return privateProfileOf(tx, therapistId);
}
