import Trash from 'lucide-react-native/icons/trash';
import { daysLabel } from '../../../components/hours/daysOff';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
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
  const count = period.bookings.length;

  async function askAndRemove(): Promise<void> {
    const sure = await confirm({
      title: t('Remove this time off?'),
      message: t('Families can then book you again: {days}.', { days }),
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
        <IconButton
          icon={Trash}
          label={t('Remove time off, {days}', { days })}
          onPress={askAndRemove}
        />
      </Row>
      <Notice kind="error" message={error?.message} />
      {count > 0 && (
        <>
          <Notice
            kind="warning"
            message={t(
              '{count, plural, one {# session still booked on these days.} other {# sessions still booked on these days.}}',
              { count },
            )}
          />
          <Button
            kind="danger"
            label={t('{count, plural, one {Cancel # session} other {Cancel # sessions}}', {
              count,
            })}
            onPress={onCancelSessions}
          />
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
