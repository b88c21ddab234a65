import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '../../../components/ui/Button';
import { allItems } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { useMyTicketsInfiniteQuery } from '../../../store/tickets';
import { useDraftAbout } from '../../../components/offline/useDraft';
import { useFresh } from '../../../components/requests/useFresh';
import { useNavigator } from '../../../components/navigation/useNavigator';

/** Leads to the request that was already made, if there is one, so that it is made once. */
export function AskToCancel({ bookingId }: { bookingId: string }) {
  const navigator = useNavigator();
  const tickets = useFresh(useMyTicketsInfiniteQuery({ query: { bookingId, limit: 1 } }));
  const ticket = tickets.currentData && allItems(tickets.currentData)[0];
  const draft = useDraftAbout(bookingId);
  const write = () => navigator.navigate('NewTicket', { bookingId });

  if (ticket) {
    const answer =
      ticket.status === 'open' ? 'They have not answered yet.' : 'The session is not cancelled.';
    return (
      <>
        <Notice message={`You asked the school to cancel. ${answer}`} />
        <Button
          kind="secondary"
          icon={LifeBuoy}
          label="See your request"
          onPress={() => navigator.navigate('Ticket', { id: ticket.id })}
        />
      </>
    );
  }
  return (
    <>
      {draft?.queued && (
        <Notice kind="warning" message="Your request to cancel is waiting to be sent." />
      )}
      <Button
        kind="secondary"
        icon={LifeBuoy}
        label={draft ? 'Open your request' : 'Ask the school to cancel'}
        onPress={write}
      />
    </>
  );
}
