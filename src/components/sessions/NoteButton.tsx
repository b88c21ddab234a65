import PenLine from 'lucide-react-native/icons/pen-line';
import { t } from '../../locales/messages';
import { canWriteNote, isNoteDue, isSettled, seemsMissed } from '../../rules/sessions';
import type { Booking } from '../../types/bookings';
import { useNavigator } from '../navigation/useNavigator';
import { useStoredDraft } from '../offline/useDraft';
import { Button } from '../ui/Button';

/** For the therapist, while the session can have a note, or has a draft of one. */
export function NoteButton({ booking, now }: { booking: Booking; now: number }) {
  const navigator = useNavigator();
  const draft = useStoredDraft(booking.id);
  const written = booking.status === 'completed';
  const isWanted = canWriteNote(booking, now).allowed && (written || !isSettled(booking));
  if (!isWanted && !draft) return null;
  return (
    <Button
      label={written || draft?.queued ? t('Edit note') : t('Write note')}
      icon={PenLine}
      kind={
        isNoteDue(booking, now) && !seemsMissed(booking, now) && !draft?.queued
          ? 'primary'
          : 'secondary'
      }
      onPress={() => navigator.navigate('WriteNote', { id: booking.id })}
    />
  );
}
