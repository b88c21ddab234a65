import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Search from 'lucide-react-native/icons/search';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { allItems, List } from '../../components/List';
import { canJoin, isOver } from '../../rules/sessions';
import { CURRENT_SESSIONS, useBookingsInfiniteQuery } from '../../store/bookings';
import { useNow, useUser } from '../../store/hooks';
import { useOfflineReason } from '../shared/offline/useOfflineReason';
import { PastSessionsLink } from '../shared/PastSessionsLink';
import { SessionCard } from '../shared/SessionCard';
import { useFresh } from '../shared/useFresh';
import { useNavigator } from '../shared/useNavigator';

export function UpcomingTab() {
  const navigator = useNavigator();
  const now = useNow();
  const offline = useOfflineReason('book');
  const user = useUser();
  const bookings = useFresh(useBookingsInfiniteQuery(CURRENT_SESSIONS));

  // A session that someone else cancelled stays in view, or the family would wait for it.
  const upcoming = allItems(bookings.currentData ?? { pages: [] }).filter(
    (booking) => !isOver(booking, now) && booking.cancelledBy !== user?.id,
  );
  const joinable = upcoming.some((booking) => canJoin(booking, now).allowed);

  return (
    <List
      query={bookings}
      items={() => upcoming}
      keyOf={(booking) => booking.id}
      renderItem={(booking) => <SessionCard booking={booking} now={now} />}
      empty={
        <EmptyState
          icon={CalendarHeart}
          title="No sessions yet"
          message="Choose a therapist and a time that suits you. You join by video, from home."
        />
      }
      after={<PastSessionsLink />}
      footer={
        <Button
          kind={joinable ? 'secondary' : 'primary'}
          icon={Search}
          label="Find a therapist"
          disabledReason={offline}
          onPress={() => navigator.navigate('FindTherapist')}
        />
      }
    />
  );
}
