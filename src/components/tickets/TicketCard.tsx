import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { whenLabel } from '../ui/times';
import { useUser } from '../../store/hooks';
import type { TicketSummary } from '../../types/tickets';
import { useNavigator } from '../navigation/useNavigator';
import { TicketStatusTag } from './TicketStatusTag';

export function TicketCard({ ticket, now }: { ticket: TicketSummary; now: number }) {
  const navigator = useNavigator();
  const isOwn = useUser()?.id === ticket.userId;

  return (
    <Card>
      <LinkRow onPress={() => navigator.navigate('Ticket', { id: ticket.id })}>
        <Text variant="strong">{ticket.subject}</Text>
        {!isOwn && (
          <Text>
            {ticket.userName}, {ticket.userRole}
          </Text>
        )}
        <Row wrap gap="sm" style={{ marginTop: 4 }}>
          <TicketStatusTag status={ticket.status} />
          <Text variant="small" tone="muted">
            {whenLabel(ticket.statusAt, now)}
          </Text>
        </Row>
      </LinkRow>
    </Card>
  );
}
