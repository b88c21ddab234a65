import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { useBookMutation } from '../../store/bookings';
import type { bookingRoutes } from '../../types/bookings';
import type { RouteInput } from '../../types/route';
import { useNavigator } from '../shared/useNavigator';

export type Choice = Omit<RouteInput<typeof bookingRoutes.book>['body'], 'id'>;

export function useBook() {
  const navigator = useNavigator();
  const [send, sending] = useBookMutation();
  // One id for each choice, so that confirming again after a lost reply books only once.
  const ids = useRef(new Map<string, string>());

  async function book(choice: Choice): Promise<void> {
    const key = JSON.stringify(choice);
    const id = ids.current.get(key) ?? uuid();
    ids.current.set(key, id);
    if ((await send({ body: { ...choice, id } })).error) return;
    navigator.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'BookingConfirmed', params: { id } }],
    });
  }

  return { book, sending };
}
