import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { UnsentDrafts } from '../../../components/offline/UnsentDrafts';
import { useFresh } from '../../../components/requests/useFresh';
import { NotForEmergencies } from '../../../components/tickets/NotForEmergencies';
import { TicketCard } from '../../../components/tickets/TicketCard';
import { UnsentReplies } from '../../../components/tickets/UnsentReplies';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { useNow } from '../../../store/hooks';
import { useMyTicketsInfiniteQuery } from '../../../store/endpoints/tickets';

export function SupportScreen() {
  const navigator = useNavigator();
  const now = useNow();
  const query = useFresh(useMyTicketsInfiniteQuery({ query: { limit: 30 } }));

  return (
    <List
      query={query}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      renderItem={(ticket) => <TicketCard ticket={ticket} now={now} />}
      header={
        <>
          <NotForEmergencies />
          <UnsentDrafts
            kind="ticket"
            onOpen={(draftId) => navigator.navigate('NewTicket', { draftId })}
          />
          <UnsentReplies />
        </>
      }
      empty={
        <EmptyState
          icon={LifeBuoy}
          title={t('How can we help?')}
          message={t(
            'Ask the school about a session, your account or the app. We will tell you when they reply.',
          )}
        />
      }
      footer={
        <Button
          icon={PenLine}
          label={t('Write to the school')}
          onPress={() => navigator.navigate('NewTicket')}
        />
      }
    />
  );
}
