import { Loaded } from '../../../components/ui/Loaded';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import type { ScreenProps } from '../../../types/navigation';
import { useFresh } from '../../../components/requests/useFresh';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  return (
    <Loaded query={useFresh(useBookingQuery({ params: route.params }))}>
      {(booking) => <RescheduleForm booking={booking} />}
    </Loaded>
  );
}
