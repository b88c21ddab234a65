import { useStoredDraft } from '../../../components/offline/useDraft';
import { OutcomeButton } from '../../../components/outcomes/OutcomeButton';
import { useFresh } from '../../../components/requests/useFresh';
import { StaffCancelButton } from '../../../components/sessions/StaffCancelButton';
import { AboutSession } from '../../../components/tickets/AboutSession';
import { authorLabel } from '../../../components/tickets/TicketCard';
import { TicketStatusTag } from '../../../components/tickets/TicketStatusTag';
import { Pending, shownData } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { Row, Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { msg, t, type Message } from '../../../locales/messages';
import { canCancel } from '../../../rules/sessions';
import { useTicketQuery } from '../../../store/endpoints/tickets';
import { useNow, useUser } from '../../../store/hooks';
import { replyDraftId } from '../../../store/offline/replyDraftId';
import type { ScreenProps } from '../../../types/navigation';
import type { SupportTicket, TicketStatus } from '../../../types/tickets';
import { CloseButton } from './CloseButton';
import { Conversation } from './Conversation';
import { Reply } from './Reply';

const meanings: Record<TicketStatus, Message> = {
  open: msg('We will tell you when the school replies.'),
  answered: msg('Reply if you need more help.'),
  closed: msg('A reply opens it again.'),
};

function TicketThread({ ticket, isStaff }: { ticket: SupportTicket; isStaff: boolean }) {
  const now = useNow();
  const { subject, status, session, userEmail } = ticket;
  const sender = authorLabel(ticket);
  return (
    <>
      <Stack gap="sm">
        <Text variant="heading">{subject}</Text>
        <Row wrap gap="sm">
          <TicketStatusTag status={status} />
          <Caption selectable>
            {isStaff ? [sender, userEmail].join(' · ') : t(meanings[status])}
          </Caption>
        </Row>
      </Stack>
      {session && (
        <AboutSession session={session} now={now}>
          {isStaff && canCancel(session, 'admin', now).allowed && (
            <StaffCancelButton session={session} now={now} />
          )}
          {isStaff && <OutcomeButton session={session} now={now} />}
        </AboutSession>
      )}
      <Conversation ticket={ticket} now={now} />
    </>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { id } = route.params;
  const isStaff = useUser()?.role === 'admin';
  const query = useFresh(useTicketQuery({ params: { id } }));
  const ticket = shownData(query);
  const draft = useStoredDraft(replyDraftId(id));
  // A draft stays within reach when its ticket cannot be loaded.
  const title = ticket ? t('Reply: {subject}', { subject: ticket.subject }) : draft?.title;

  return (
    <Page key={id}>
      {ticket ? <TicketThread ticket={ticket} isStaff={isStaff} /> : <Pending query={query} />}
      <Stack gap="sm">
        {title && <Reply ticketId={id} title={title} />}
        {ticket && ticket.status !== 'closed' && <CloseButton ticket={ticket} />}
      </Stack>
    </Page>
  );
}
