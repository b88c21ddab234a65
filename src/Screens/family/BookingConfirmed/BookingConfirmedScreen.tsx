import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { useBookingQuery } from '../../../store/bookings';
import { useNow } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/navigation';
import { PushOffer } from '../../../components/notifications/PushOffer';
import { SessionSummary } from '../../../components/sessions/SessionSummary';
import { useNavigator } from '../../../components/navigation/useNavigator';

export function BookingConfirmedScreen({ route }: ScreenProps<'BookingConfirmed'>) {
  const navigator = useNavigator();
  const now = useNow();

  return (
    <Loaded query={useBookingQuery({ params: route.params })}>
      {(booking) => (
        <Page footer={<Button label="Done" onPress={navigator.popToTop} />}>
          {booking.status === 'booked' && (
            <EmptyState
              icon={CalendarCheck}
              tint="leaf"
              title="You're booked"
              message="Open Upcoming and choose Join, from 10 minutes before the start."
            />
          )}
          <SessionSummary booking={booking} now={now} />
          <PushOffer />
        </Page>
      )}
    </Loaded>
  );
}
