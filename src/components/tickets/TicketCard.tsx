import { t } from '../../locales/messages';
import { useUser } from '../../store/hooks';
import type { TicketSummary } from '../../types/tickets';
import { useNavigator } from '../navigation/useNavigator';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Stack';
import { Caption, Text } from '../ui/Text';
import { whenLabel } from '../ui/times';
import { TicketStatusTag } from './TicketStatusTag';

/** "Ana Silva, parent" */
export const authorLabel = ({ userName: name, userRole: role }: TicketSummary): string =>
  t('{role, select, parent {{name}, parent} therapist {{name}, therapist} other {{name}, admin}}', {
    name,
    role,
  });

export function TicketCard({ ticket, now }: { ticket: TicketSummary; now: number }) {
  const navigator = useNavigator();
  const isOwn = useUser()?.id === ticket.userId;

  return (
    <Card>
      <LinkRow onPress={() => navigator.navigate('Ticket', { id: ticket.id })}>
        <Text variant="strong">{ticket.subject}</Text>
        {!isOwn && <Text>{authorLabel(ticket)}</Text>}
        <Row wrap gap="sm" style={{ marginTop: 4 }}>
          <TicketStatusTag status={ticket.status} />
          <Caption>{whenLabel(ticket.statusAt, now)}</Caption>
        </Row>
      </LinkRow>
    </Card>
  );
}
