import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useFresh } from '../../../components/requests/useFresh';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SearchField } from '../../../components/ui/form/SearchField';
import { List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { holdsWords } from '../../../rules/search';
import { useClientsQuery } from '../../../store/endpoints/bookings';
import { useChildrenQuery } from '../../../store/endpoints/children';
import { useNow } from '../../../store/hooks';
import type { Client } from '../../../types/bookings';
import { ClientCard } from './ClientCard';

/** A list that fits on a screen or two needs no search. */
const SEARCH_FROM = 8;

/** Those with a note to write come first. The rest stay in the order of their names. */
function matching(clients: Client[], search: string): Client[] {
  return clients
    .filter(({ childName, session }) => holdsWords(`${childName} ${session.parentName}`, search))
    .sort((a, b) => Math.sign(b.notesDue) - Math.sign(a.notesDue));
}

export function ClientsTab() {
  const now = useNow();
  const [search, setSearch] = useState('');
  const clients = useFresh(useClientsQuery());
  const children = useChildrenQuery().currentData?.items;
  const photoOf = (childId: string) => children?.find(({ id }) => id === childId)?.photoUrl;
  const searchable = Boolean(search) || (clients.currentData?.items.length ?? 0) >= SEARCH_FROM;

  return (
    <List
      query={clients}
      items={(data) => matching(data.items, search)}
      keyOf={(client) => client.childId}
      header={
        searchable && <SearchField label={t('Search by child or parent')} onSearch={setSearch} />
      }
      renderItem={(client) => (
        <ClientCard client={client} photoUrl={photoOf(client.childId)} now={now} />
      )}
      search={search}
      empty={
        <EmptyState
          icon={UsersRound}
          tint="sky"
          title={t('No clients yet')}
          message={t('A child appears here once a session with you is booked.')}
        />
      }
    />
  );
}
