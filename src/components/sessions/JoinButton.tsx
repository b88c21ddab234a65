import Video from 'lucide-react-native/icons/video';
import { msg, t } from '../../locales/messages';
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
  const offline = useOfflineReason(msg('You need a connection to join'));
  if (!hasJoin(booking, now)) return null;

  const { opensAt } = joinWindow(booking);
  // With sessions back to back, only the one that is beginning should stand out.
  const ended = booking.status === 'completed' || now >= Date.parse(booking.endAt);
  const time = timeLabel(opensAt);
  const tooEarly =
    localDate(opensAt) === localDate(now)
      ? t('You can join from {time}', { time })
      : t('You can join from {time} on the day', { time });
  return (
    <Button
      label={t('Join')}
      icon={Video}
      kind={ended ? 'secondary' : 'primary'}
      disabledReason={canJoin(booking, now).allowed ? offline : tooEarly}
      onPress={() => navigator.navigate('Call', { id: booking.id })}
    />
  );
}
