import History from 'lucide-react-native/icons/history';
import { useFresh } from '../../../components/requests/useFresh';
import { SessionCard } from '../../../components/sessions/SessionCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { PAST_SESSIONS, useBookingsInfiniteQuery } from '../../../store/endpoints/bookings';
import { useNow } from '../../../store/hooks';

export function PastSessionsScreen() {
  const now = useNow();
  return (
    <List
      query={useFresh(useBookingsInfiniteQuery(PAST_SESSIONS))}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      renderItem={(booking) => <SessionCard booking={booking} now={now} />}
      empty={
        <EmptyState
          icon={History}
          tint="sand"
          title={t('No past sessions')}
          message={t('Sessions appear here once they have started.')}
        />
      }
    />
  );
}
