import { useRef } from 'react';
import type { Query } from '../../components/Loaded';

/**
 * For forms. It waits for a fresh answer, so that nobody edits and saves an old copy, and then
 * holds that answer, so that a later failure cannot take the form away with its text.
 */
export function useLatestOnOpen<Data>(query: Query<Data>): Query<Data> {
  const held = useRef<Data>(undefined);
  const waited = useRef(false);
  if (query.isFetching) waited.current = true;
  else if (waited.current) held.current ??= query.currentData;

  const { isFetching, refetch } = query;
  const error = held.current === undefined ? query.error : undefined;
  return { currentData: held.current, error, isFetching, refetch };
}
