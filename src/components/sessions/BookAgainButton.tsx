import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '../ui/Button';
import { useUser } from '../../store/hooks';
import type { Booking } from '../../types/bookings';
import { useOfflineReason } from '../offline/useOfflineReason';
import { useNavigator } from '../navigation/useNavigator';

/** For the parent, while the child and the therapist are both still there. */
export function BookAgainButton({ booking }: { booking: Booking }) {
  const navigator = useNavigator();
  const offline = useOfflineReason('book');
  const { id, childId, therapistId } = booking;
  if (useUser()?.role !== 'parent' || !childId || !therapistId) return null;
  return (
    <Button
      kind="secondary"
      icon={Repeat}
      label="Book again"
      disabledReason={offline}
      onPress={() => navigator.navigate('TherapistDetail', { id: therapistId, again: id })}
    />
  );
}
