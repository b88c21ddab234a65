import History from 'lucide-react-native/icons/history';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { PAST_SESSIONS, useBookingsInfiniteQuery } from '../../../store/bookings';
import { useNow } from '../../../store/hooks';
import { SessionCard } from '../../../components/sessions/SessionCard';
import { useFresh } from '../../../components/requests/useFresh';

export function PastSessionsScreen() {
  const now = useNow();
  return (
    <List
      query={useFresh(useBookingsInfiniteQuery(PAST_SESSIONS))}
      items={(data) => allItems(data)}
      keyOf={(booking) => booking.id}
      renderItem={(booking) => <SessionCard booking={booking} now={now} />}
      empty={
        <EmptyState
          icon={History}
          tint="sand"
          title="No past sessions"
          message="Sessions appear here once they have started."
        />
      }
    />
  );
}
