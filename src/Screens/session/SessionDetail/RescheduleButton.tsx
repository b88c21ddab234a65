import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useOfflineReason } from '../../../components/offline/useOfflineReason';
import { Button } from '../../../components/ui/Button';
import { msg, t } from '../../../locales/messages';
import { canCancel, canReschedule } from '../../../rules/sessions';
import { useUser } from '../../../store/hooks';
import type { Booking } from '../../../types/bookings';

/** Shown until the session starts. */
export function RescheduleButton({ booking, now }: { booking: Booking; now: number }) {
  const navigator = useNavigator();
  const offline = useOfflineReason(msg('You need a connection to move it'));
  const role = useUser()?.role ?? 'parent';
  if (booking.status !== 'booked' || now >= Date.parse(booking.startAt)) return null;

  const verdict = canReschedule(booking, now);
  const reason = verdict.allowed ? offline : t(verdict.reason);
  const cancelExplainsTheRule = !canCancel(booking, role, now).allowed;
  return (
    <Button
      kind="secondary"
      icon={CalendarClock}
      label={t('Reschedule')}
      disabledReason={
        cancelExplainsTheRule ? t('It is too close to the start to move it.') : reason
      }
      onPress={() => navigator.navigate('Reschedule', { id: booking.id })}
    />
  );
}
