import Video from 'lucide-react-native/icons/video';
import { t } from '../../locales/messages';
import { canJoin, isOver, joinWindow } from '../../rules/sessions';
import type { Booking } from '../../types/bookings';
import { useNavigator } from '../navigation/useNavigator';
import { useOfflineReason } from '../offline/useOfflineReason';
import { Button } from '../ui/Button';
import { localDate, timeLabel } from '../ui/times';

export const hasJoin = (booking: Booking, now: number): boolean =>
  booking.status !== 'cancelled' && !isOver(booking, now);

/** Shown until the session is over or cancelled, and active inside its join window. */
export function JoinButton({ booking, now }: { booking: Booking; now: number }) {
  const navigator = useNavigator();
  const offline = useOfflineReason('join');
  if (!hasJoin(booking, now)) return null;

  const { opensAt } = joinWindow(booking);
  // With sessions back to back, only the one that is beginning should stand out.
  const ended = booking.status === 'completed' || now >= Date.parse(booking.endAt);
  const day = localDate(opensAt) === localDate(now) ? '' : ' on the day';
  return (
    <Button
      label={t('Join')}
      icon={Video}
      kind={ended ? 'secondary' : 'primary'}
      disabledReason={
        canJoin(booking, now).allowed ? offline : `You can join from ${timeLabel(opensAt)}${day}`
      }
      onPress={() => navigator.navigate('Call', { id: booking.id })}
    />
  );
}
