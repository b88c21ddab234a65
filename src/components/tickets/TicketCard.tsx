import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { Row } from '../Stack';
import { Text } from '../Text';
import { whenLabel } from '../wording/times';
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
