import { useCallback } from 'react';
import type { SessionNote } from '../../types/notes';
import { useNavigator } from '../navigation/useNavigator';

export function useOpenHistory(): (note: SessionNote) => void {
  const navigator = useNavigator();
  return useCallback(
    ({ bookingId }) => navigator.navigate('NoteHistory', { id: bookingId }),
    [navigator],
  );
}
