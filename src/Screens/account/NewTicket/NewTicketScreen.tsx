import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  useDraftAbout,
  useDraftEdition,
  useStoredDraft,
} from '../../../components/offline/useDraft';
import { Loaded } from '../../../components/ui/Loaded';
import { localDate, longDateLabel, timeLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import { useNow } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/navigation';
import type { NewTicket, TicketSession } from '../../../types/tickets';
import { TicketEditor } from './TicketEditor';

const blankTicket = (): NewTicket => ({ id: uuid(), subject: '', body: '' });

/** The day is spelled out, since staff may read it when "tomorrow" means another one. */
function cancellationRequest({ id, startAt }: TicketSession, now: number): NewTicket {
  const day = longDateLabel(localDate(startAt), now);
  return {
    id: uuid(),
    bookingId: id,
    subject: t('Cancel our session on {day}', { day }),
    body: t('We cannot come on {day} at {time}. Please cancel the session for us.', {
      day,
      time: timeLabel(startAt),
    }),
  };
}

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
