import type { TherapistProfile } from '../types/therapists';

export const showsBadge = (therapist: Pick<TherapistProfile, 'verified' | 'status'>): boolean =>
  therapist.verified && therapist.status === 'approved';

/** The badge vouches for a set of qualifications, in whatever order they are listed. */
export const sameQualifications = (some: string[], others: string[]): boolean =>
  some.every((one) => others.includes(one)) && others.every((one) => some.includes(one));
