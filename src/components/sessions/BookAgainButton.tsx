import Repeat from 'lucide-react-native/icons/repeat';
import { msg, t } from '../../locales/messages';
import { useUser } from '../../store/hooks';
import type { Booking } from '../../types/bookings';
import { useNavigator } from '../navigation/useNavigator';
import { useOfflineReason } from '../offline/useOfflineReason';
import { Button } from '../ui/Button';

/** For the parent, while the child and the therapist are both still there. */
export function BookAgainButton({ booking }: { booking: Booking }) {
  const navigator = useNavigator();
  const offline = useOfflineReason(msg('You need a connection to book'));
  const { id, childId, therapistId } = booking;
  if (useUser()?.role !== 'parent' || !childId || !therapistId) return null;
  return (
    <Button
      kind="secondary"
      icon={Repeat}
      label={t('Book again')}
      disabledReason={offline}
      onPress={() => navigator.navigate('TherapistDetail', { id: therapistId, again: id })}
    />
  );
}
