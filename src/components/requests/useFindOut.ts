import { useEffect, useRef, useState } from 'react';
import { t } from '../../locales/messages';
import { isUnanswered } from '../../rules/failures';
import { SECOND } from '../../rules/time';
import type { ApiFailure } from '../../types/errors';

const ASK_EVERY = 2 * SECOND;

/** For a `check` that looks for a record: one that is not there was not made. */
export const absentAsUndefined = (failure: ApiFailure): undefined => {
  if (failure.code !== 'not_found') throw failure;
  return undefined;
};

interface FindOut {
  /**
   * `attempt` must be harmless to repeat. If it gets no answer, `check` looks for its result. Finding
   * none proves nothing, since the request may still be on its way, so it is then sent again.
   */
  run<Result>(
    attempt: () => Promise<Result>,
    check?: () => Promise<Result | undefined>,
  ): Promise<Result>;
  /** To show while that is not known. */
  doubt: string | undefined;
}

/** For a change that must not be taken to have failed just because its reply was lost. */
export function useFindOut(): FindOut {
  const [doubting, setDoubting] = useState(false);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function settle<Result>(
    attempt: () => Promise<Result>,
    check: () => Promise<Result | undefined>,
  ): Promise<Result> {
    // A refusal may be because the first request has arrived after all.
    const again = () =>
      attempt().catch(async (failure: ApiFailure) => (await check()) ?? Promise.reject(failure));
    try {
      return (await check()) ?? (await again());
    } catch (failure) {
      if (!isUnanswered(failure as ApiFailure)) throw failure;
      await new Promise((resolve) => setTimeout(resolve, ASK_EVERY));
      if (!isOpen.current) throw failure;
      return settle(attempt, check);
    }
  }

  return {
    run: (attempt, check = async () => undefined) =>
      attempt().catch((failure: ApiFailure) => {
        if (!isUnanswered(failure)) throw failure;
        setDoubting(true);
        return settle(attempt, check).finally(() => setDoubting(false));
      }),
    doubt: doubting
      ? t('No answer yet, so this may or may not have worked. We are finding out.')
      : undefined,
  };
}
