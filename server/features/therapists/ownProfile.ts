import { msg } from '../../../src/locales/messages';
import { canApprove, sameQualifications } from '../../../src/rules/badge';
import type { ParsedInput } from '../../../src/types/route';
import { therapistRoutes } from '../../../src/types/therapists';
import type { Tx } from '../../platform/database/Db';
import { alreadyHas, needsSaving } from '../../platform/database/revisions';
import { therapistWaiting } from '../notifications/schoolEvents';
import { lockTherapist, reviseProfile } from './profiles';

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export async function saveProfile(
  tx: Tx,
  userId: string,
  { baseRevision, ...given }: ParsedInput<typeof therapistRoutes.saveProfile>['body'],
  now: number,
): Promise<void> {
  const saved = await lockTherapist(tx, userId);
  const profile = {
    ...given,
    therapyTypes: distinct(given.therapyTypes),
    supportAreas: distinct(given.supportAreas),
    languages: distinct(given.languages),
    qualifications: distinct(given.qualifications),
  };
  const appliesAgain = saved.status === 'rejected';
  const unchanged = alreadyHas(saved, profile) && !appliesAgain;
  if (
    !needsSaving({
      ifStale: msg('This profile has changed since you opened it. Please look again.'),
      revision: saved.revision,
      baseRevision,
      unchanged,
    })
  )
    return;

  const verified =
    saved.verified && sameQualifications(saved.qualifications, profile.qualifications);
  await reviseProfile(tx, saved, {
    ...profile,
    verified,
    ...(appliesAgain && { status: 'pending', statusReason: null }),
  });
  if (appliesAgain || (saved.status === 'pending' && !canApprove(saved).allowed)) {
    await therapistWaiting(tx, userId, 'therapist_applied', now);
  }
  if (saved.verified && !verified) await therapistWaiting(tx, userId, 'badge_needs_check', now);
}

/** The badge vouches for a person by name. */
export async function therapistRenamed(tx: Tx, userId: string, now: number): Promise<void> {
  const saved = await lockTherapist(tx, userId);
  await reviseProfile(tx, saved, { verified: false });
  if (saved.verified) await therapistWaiting(tx, userId, 'badge_needs_check', now);
}
