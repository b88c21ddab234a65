import { useEffect } from 'react';
import { guardPageExit } from '../../services/pageExit';
import { useAppSelector } from '../../store/hooks';

/** Asks before a browser's tab is closed while anything has not reached the school. */
export function useUnsentGuard(): void {
  const hasUnsent = useAppSelector(
    ({ drafts, uploads }) =>
      Object.keys(drafts.byId).length > 0 || uploads.some(({ status }) => status !== 'refused'),
  );
  useEffect(() => (hasUnsent ? guardPageExit() : undefined), [hasUnsent]);
}
