import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useDraftAbout } from '../../../components/offline/useDraft';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { allItems } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { t } from '../../../locales/messages';
import { useMyTicketsInfiniteQuery } from '../../../store/endpoints/tickets';

/** Leads to the request that was already made, if there is one, so that it is made once. */
export function AskToCancel({ bookingId }: { bookingId: string }) {
  const navigator = useNavigator();
  const tickets = useFresh(useMyTicketsInfiniteQuery({ query: { bookingId, limit: 1 } }));
  const ticket = tickets.currentData && allItems(tickets.currentData)[0];
  const draft = useDraftAbout(bookingId);
  const write = () => navigator.navigate('NewTicket', { bookingId });

  if (ticket) {
    const message =
      ticket.status === 'open'
        ? t('You asked the school to cancel. They have not answered yet.')
        : t('You asked the school to cancel. The session is not cancelled.');
    return (
      <>
        <Notice message={message} />
        <Button
          kind="secondary"
          icon={LifeBuoy}
          label={t('See your request')}
          onPress={() => navigator.navigate('Ticket', { id: ticket.id })}
        />
      </>
    );
  }
  return (
    <>
      {draft?.queued && (
        <Notice kind="warning" message={t('Your request to cancel is waiting to be sent.')} />
      )}
      <Button
        kind="secondary"
        icon={LifeBuoy}
        label={draft ? t('Open your request') : t('Ask the school to cancel')}
        onPress={write}
      />
    </>
  );
}
