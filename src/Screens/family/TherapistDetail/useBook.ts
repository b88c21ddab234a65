import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { useBookMutation } from '../../../store/endpoints/bookings';
import { useAsk } from '../../../store/hooks';
import { bookingRoutes } from '../../../types/bookings';
import type { RouteInput } from '../../../types/route';
import { useChosenSlot } from '../../../components/sessions/useChosenSlot';
import { absentAsUndefined } from '../../../components/requests/useFindOut';
import { useNavigator } from '../../../components/navigation/useNavigator';

type BookingChoice = Omit<RouteInput<typeof bookingRoutes.book>['body'], 'id'>;

export function useBook({
  confirm,
}: ReturnType<typeof useChosenSlot>): (choice: BookingChoice) => Promise<void> {
  const navigator = useNavigator();
  const ask = useAsk();
  const [send] = useBookMutation();
  // One id for each choice, so that confirming it again books only once.
  const ids = useRef(new Map<string, string>());

  return (choice) => {
    const key = JSON.stringify(choice);
    const id = ids.current.get(key) ?? uuid();
    ids.current.set(key, id);
    return confirm(
      () => send({ body: { ...choice, id } }).unwrap(),
      () => ask(bookingRoutes.booking, { params: { id } }).catch(absentAsUndefined),
      () =>
        navigator.reset({
          index: 1,
          routes: [{ name: 'Home' }, { name: 'BookingConfirmed', params: { id } }],
        }),
    );
  };
}
