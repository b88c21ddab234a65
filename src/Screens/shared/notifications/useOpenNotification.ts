import { useCallback } from 'react';
import type { PushData } from '../../../types/notifications';
import { useNavigator } from '../useNavigator';

/** The kinds that are about a screen and not about one record. */
export const screenOfKind: Partial<Record<string, 'Deletions' | 'ConfirmEmail'>> = {
  deletion_requested: 'Deletions',
  address_freed: 'ConfirmEmail',
};

/** Opens what a notification is about. A session's screen holds its Join button and its note. */
export function useOpenNotification(): (notification: PushData) => void {
  const navigator = useNavigator();
  return useCallback(
    ({ kind, bookingId, ticketId }) => {
      if (ticketId) navigator.navigate('Ticket', { id: ticketId });
      else if (bookingId) navigator.navigate('SessionDetail', { id: bookingId });
      else navigator.navigate(screenOfKind[kind] ?? 'Inbox');
    },
    [navigator],
  );
}
