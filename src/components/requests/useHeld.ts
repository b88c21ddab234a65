import { useEffect, useRef, useState } from 'react';
import { shownData, type Query } from '../ui/Loaded';
import { SECOND } from '../../rules/time';

/** Long enough for a fresh answer, which spares most people a clash with an older copy. */
const PATIENCE = SECOND;

/** Whether a fresh answer has come since the screen opened, or is not worth waiting for. */
export function useIsSettled({ isFetching }: Query<unknown>): boolean {
  const [settled, setSettled] = useState(false);
  const [asked, setAsked] = useState(false);
  if (isFetching && !asked) setAsked(true);
  if (asked && !isFetching && !settled) setSettled(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), PATIENCE);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

/** For forms. It holds the last answer, so that only the record's deletion can take the form away. */
export function useHeld<Data>(query: Query<Data>): Query<Data> {
  const held = useRef<Data>(undefined);
  if (useIsSettled(query)) held.current = query.currentData ?? held.current;
  held.current = shownData({ ...query, currentData: held.current });
  const { isFetching, refetch } = query;
  const error = held.current === undefined ? query.error : undefined;
  return { currentData: held.current, error, isFetching, refetch };
}
