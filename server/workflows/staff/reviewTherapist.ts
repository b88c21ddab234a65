import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { canApprove, sameQualifications } from '../../../src/rules/badge';
import {
  REASON_HINT,
  type PrivateProfile,
  type Review,
  type TherapistStatus,
} from '../../../src/types/therapists';
import type { Caller } from '../../access/Caller';
import { cancelComing } from '../../features/bookings/cancel';
import { notify } from '../../features/notifications/notify';
import {
  lockTherapist,
  privateProfileOf,
  reviseProfile,
  type ProfileRow,
} from '../../features/therapists/profiles';
import type { Tx } from '../../platform/database/Db';
import { alreadyHas, needsSaving } from '../../platform/database/revisions';
import { enforce, invalidField, Refusal } from '../../platform/Refusal';
import { bookings } from '../../tables/bookings';

const endsAccess = (status: TherapistStatus): boolean =>
  status === 'rejected' || status === 'suspended';

function decide(saved: ProfileRow, { status, verified = saved.verified, reason }: Review) {
  return {
    status,
    statusReason: status && ((endsAccess(status) && reason) || null),
    verified: verified && !endsAccess(status ?? saved.status),
  };
}

export async function reviewTherapist(
  tx: Tx,
  admin: Caller,
  userId: string,
  review: Review,
  now: number,
): Promise<PrivateProfile> {
  const { status, verified, reason, seenQualifications, baseRevision } = review;
  const saved = await lockTherapist(tx, userId);
  if (status === 'rejected' && !reason) throw invalidField('reason', REASON_HINT);
  if (seenQualifications && !sameQualifications(saved.qualifications, seenQualifications)) {
    throw new Refusal(
      'conflict',
      msg('The qualifications have just changed. Please read them again.'),
    );
  }

  const decision = decide(saved, review);
  const badgeIsBarred = Boolean(verified) && !decision.verified;
  const unchanged = alreadyHas(saved, decision) && !badgeIsBarred;
  if (
    needsSaving({
      ifStale: msg('This therapist has changed since you opened it. Please look again.'),
      revision: saved.revision,
      baseRevision,
      unchanged,
    })
  ) {
    if (badgeIsBarred)
      throw new Refusal('not_allowed', msg('Approve this therapist before giving the badge.'));
    if (status === 'approved') enforce(canApprove(saved));
    if (status && endsAccess(status)) {
      await cancelComing(
        tx,
        eq(bookings.therapistId, userId),
        { by: admin.id, absence: 'therapist_absent' },
        now,
      );
    }
    await reviseProfile(tx, saved, decision);

    if (status && status !== saved.status) {
      await notify(tx, [{ userId, kind: `therapist_${status}`, at: now }]);
    } else if (decision.verified !== saved.verified) {
      await notify(tx, [
        { userId, kind: decision.verified ? 'badge_given' : 'badge_removed', at: now },
      ]);
    }
  }
  return privateProfileOf(tx, userId);
}
