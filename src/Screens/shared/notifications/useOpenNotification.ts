import { useCallback } from 'react';
import type { PushData } from '../../../types/notifications';
import { useNavigator } from '../useNavigator';

/** Opens what a notification is about. A session's screen holds its Join button and its note. */
export function useOpenNotification(): (notification: PushData) => void {
  const navigator = useNavigator();
  return useCallback(
    ({ bookingId }) =>
      bookingId
        ? navigator.navigate('SessionDetail', { id: bookingId })
        : navigator.navigate('Inbox'),
    [navigator],
  );
}
