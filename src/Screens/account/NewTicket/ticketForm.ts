import { v4 as uuid } from 'uuid';
import { localDate, longDateLabel, timeLabel } from '../../../components/ui/times';
import type { NewTicket, TicketSession } from '../../../types/tickets';

export const blankTicket = (): NewTicket => ({ id: uuid(), subject: '', body: '' });

/** The day is spelled out, since staff may read it when "tomorrow" means another one. */
export function cancellationRequest({ id, startAt }: TicketSession, now: number): NewTicket {
  const day = longDateLabel(localDate(startAt), now);
  return {
    id: uuid(),
    bookingId: id,
    subject: `Cancel our session on ${day}`,
    body: `We cannot come on ${day} at ${timeLabel(startAt)}. Please cancel the session for us.`,
  };
}
