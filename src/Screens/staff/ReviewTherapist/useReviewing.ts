import { msg, t } from '../../../locales/messages';
import { useReviewTherapistMutation } from '../../../store/endpoints/therapists';
import type { PrivateProfile, Review } from '../../../types/therapists';

const CHANGED = msg(
  'Nothing was saved, because this profile or its status has just changed. Please read it again.',
);

export interface Reviewing {
  /** Says whether it was saved. */
  send(review: Omit<Review, 'baseRevision'>): Promise<boolean>;
  busy: boolean;
  problem: string | undefined;
}

/** Every decision names the version that was read, and is refused if there is a newer one. */
export function useReviewing({ userId, revision }: PrivateProfile): Reviewing {
  const [save, { error, isLoading }] = useReviewTherapistMutation();
  return {
    send: async (review) =>
      !(await save({ params: { id: userId }, body: { ...review, baseRevision: revision } })).error,
    busy: isLoading,
    problem: error?.code === 'stale' ? t(CHANGED) : error?.message,
  };
}
