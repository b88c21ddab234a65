import { useState } from 'react';
import { Loaded } from '../../../components/ui/Loaded';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import { useNow } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/navigation';
import type { NewTicket } from '../../../types/tickets';
import {
  useDraftAbout,
  useDraftEdition,
  useStoredDraft,
} from '../../../components/offline/useDraft';
import { TicketEditor } from './TicketEditor';
import { blankTicket, cancellationRequest } from './ticketForm';

function CancellationRequest({ bookingId }: { bookingId: string }) {
  const now = useNow();
  const query = useBookingQuery({ params: { id: bookingId } });
  return (
    <Loaded query={query}>
      {(booking) => <TicketEditor start={() => cancellationRequest(booking, now)} />}
    </Loaded>
  );
}

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const { draftId = '', bookingId } = route.params ?? {};

  return <NewTicketForm key={useDraftEdition(draftId)} draftId={draftId} bookingId={bookingId} />;
}

function NewTicketForm({ draftId, bookingId }: { draftId: string; bookingId?: string }) {
  // An address may name a draft that has been sent since. That starts a new ticket, with a new id.
  const named = useStoredDraft(draftId);
  const about = useDraftAbout(bookingId);
  const [drafted] = useState((named ?? about)?.values as NewTicket | undefined);

  if (!drafted && bookingId) return <CancellationRequest bookingId={bookingId} />;
  return <TicketEditor start={() => drafted ?? blankTicket()} />;
}
