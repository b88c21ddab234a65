import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { PushOffer } from '../../../components/notifications/PushOffer';
import { SessionSummary } from '../../../components/sessions/SessionSummary';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import { useNow } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/navigation';

export function BookingConfirmedScreen({ route }: ScreenProps<'BookingConfirmed'>) {
  const navigator = useNavigator();
  const now = useNow();

  return (
    <Loaded query={useBookingQuery({ params: route.params })}>
      {(booking) => (
        <Page footer={<Button label={t('Done')} onPress={navigator.popToTop} />}>
          {booking.status === 'booked' && (
            <EmptyState
              icon={CalendarCheck}
              tint="leaf"
              title={t("You're booked")}
              message={t('Open Upcoming and choose Join, from 10 minutes before the start.')}
            />
          )}
          <SessionSummary booking={booking} now={now} />
          <PushOffer />
        </Page>
      )}
    </Loaded>
  );
}
