import PenLine from 'lucide-react-native/icons/pen-line';
import { Button } from '../../components/Button';
import { canWriteNote, isNoteDue } from '../../rules/sessions';
import type { Booking } from '../../types/bookings';
import { useNavigator } from './useNavigator';

/** For the therapist, from the moment that the session can have a note. */
export function NoteButton({ booking, now }: { booking: Booking; now: number }) {
  const navigator = useNavigator();
  if (!canWriteNote(booking, now).allowed) return null;
  const written = booking.status === 'completed';
  return (
    <Button
      label={written ? 'Edit note' : 'Write note'}
      icon={PenLine}
      kind={isNoteDue(booking, now) ? 'primary' : 'secondary'}
      onPress={() => navigator.navigate('WriteNote', { id: booking.id })}
    />
  );
}
