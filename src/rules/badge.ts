import { msg } from '../locales/messages';
import type { Verdict } from '../types/errors';
import type { TherapistProfile } from '../types/therapists';
import { allowed, refused } from './verdict';

export const showsBadge = (therapist: Pick<TherapistProfile, 'verified' | 'status'>): boolean =>
  therapist.verified && therapist.status === 'approved';

export const canApprove = ({ therapyTypes }: Pick<TherapistProfile, 'therapyTypes'>): Verdict =>
  therapyTypes.length > 0
    ? allowed
    : refused(msg('This therapist has not filled in a profile yet.'));

/** The badge vouches for a set of qualifications, in whatever order they are listed. */
export const sameQualifications = (some: string[], others: string[]): boolean =>
  some.every((one) => others.includes(one)) && others.every((one) => some.includes(one));
