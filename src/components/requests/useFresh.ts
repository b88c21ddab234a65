import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '../../rules/time';

const REFRESH_EVERY = 30 * SECOND;

/** Shows others' changes: asks again on coming back to the screen or the app, and while it is open. */
export function useFresh<Query extends { refetch: () => unknown; isUninitialized: boolean }>(
  query: Query,
): Query {
  const latest = useRef(query);
  latest.current = query;
  const wasShown = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const refresh = () => {
        const visible = AppState.currentState !== 'background';
        if (visible && !latest.current.isUninitialized) latest.current.refetch();
      };
      if (wasShown.current) refresh();
      wasShown.current = true;
      const timer = setInterval(refresh, REFRESH_EVERY);
      const listener = AppState.addEventListener(
        'change',
        (state) => state === 'active' && refresh(),
      );
      return () => {
        clearInterval(timer);
        listener?.remove();
      };
    }, []),
  );

  return query;
}
