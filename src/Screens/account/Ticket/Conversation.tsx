import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Stack } from '../../../components/ui/Stack';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useUser } from '../../../store/hooks';
import type { SupportTicket, TicketMessage } from '../../../types/tickets';
import { Bubble } from './Bubble';

/** A long conversation opens at its latest messages, so the news is in view without scrolling. */
const SHOWN_AT_FIRST = 3;

export function Conversation({ ticket, now }: { ticket: SupportTicket; now: number }) {
  const readerId = useUser()?.id;
  const [from, setFrom] = useState(Math.max(0, ticket.messages.length - SHOWN_AT_FIRST));
  const isStaff = (personId?: string | null): boolean => personId !== ticket.userId;

  function authorOf({ authorId, authorName }: TicketMessage): string {
    if (authorId === readerId) return t('You');
    if (!authorName) return t('School staff');
    return isStaff(authorId) ? t('{name}, school staff', { name: authorName }) : authorName;
  }

  return (
    <Stack gap="lg">
      {from > 0 && (
        <Button kind="quiet" label={t('Show earlier messages')} onPress={() => setFrom(0)} />
      )}
      {ticket.messages.slice(from).map((message) => (
        <Bubble
          key={message.id}
          author={authorOf(message)}
          detail={whenLabel(message.at, now)}
          body={message.body}
          ours={isStaff(message.authorId) === isStaff(readerId)}
        />
      ))}
    </Stack>
  );
}
