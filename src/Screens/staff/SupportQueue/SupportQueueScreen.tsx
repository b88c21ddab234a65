import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useFresh } from '../../../components/requests/useFresh';
import { TicketCard } from '../../../components/tickets/TicketCard';
import { UnsentReplies } from '../../../components/tickets/UnsentReplies';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SearchField } from '../../../components/ui/form/SearchField';
import { allItems, List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { useTicketQueueInfiniteQuery } from '../../../store/endpoints/tickets';
import { useNow } from '../../../store/hooks';

export function SupportQueueScreen() {
  const now = useNow();
  const [search, setSearch] = useState('');
  const query = useFresh(useTicketQueueInfiniteQuery({ query: { search, limit: 30 } }));

  return (
    <List
      query={query}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      renderItem={(ticket) => <TicketCard ticket={ticket} now={now} />}
      header={
        <>
          <SearchField label={t('Search by subject, name or email')} onSearch={setSearch} />
          <UnsentReplies />
        </>
      }
      search={search}
      empty={
        <EmptyState
          icon={LifeBuoy}
          title={t('No tickets yet')}
          message={t('Questions from parents and therapists appear here, the longest wait first.')}
        />
      }
    />
  );
}
