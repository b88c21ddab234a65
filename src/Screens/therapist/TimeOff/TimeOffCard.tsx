import Trash from 'lucide-react-native/icons/trash';
import { daysLabel } from '../../../components/hours/daysOff';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { counted } from '../../../components/ui/counted';
import { IconButton } from '../../../components/ui/IconButton';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useRemoveTimeOffMutation } from '../../../store/endpoints/timeOff';
import type { TimeOff } from '../../../types/timeOff';

interface Props {
  period: TimeOff;
  now: number;
  onCancelSessions: () => void;
}

export function TimeOffCard({ period, now, onCancelSessions }: Props) {
  const navigator = useNavigator();
  const confirm = useConfirm();
  const [remove, { error }] = useRemoveTimeOffMutation();
  const days = daysLabel(period, now);
  const sessions = counted(period.bookings.length, 'session');

  async function askAndRemove(): Promise<void> {
    const sure = await confirm({
      title: t('Remove this time off?'),
      message: `Families can then book you again: ${days}.`,
      yes: t('Remove it'),
      no: t('Keep it'),
    });
    if (sure) await remove({ params: { id: period.id } });
  }

  return (
    <Card>
      <Row>
        <Text variant="strong" style={{ flex: 1 }}>
          {days}
        </Text>
        <IconButton icon={Trash} label={`Remove time off, ${days}`} onPress={askAndRemove} />
      </Row>
      <Notice kind="error" message={error?.message} />
      {period.bookings.length > 0 && (
        <>
          <Notice kind="warning" message={`${sessions} still booked on these days.`} />
          <Button kind="danger" label={`Cancel ${sessions}`} onPress={onCancelSessions} />
          {period.bookings.map(({ id, childName, startAt }) => (
            <LinkRow key={id} onPress={() => navigator.navigate('SessionDetail', { id })}>
              <Text variant="strong">{whenLabel(startAt, now)}</Text>
              <Text>{childName}</Text>
            </LinkRow>
          ))}
        </>
      )}
    </Card>
  );
}
