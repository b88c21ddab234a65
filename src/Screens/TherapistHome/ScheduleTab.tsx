import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { counted } from '../../components/wording/counted';
import { daysLabel } from '../../components/wording/daysOff';
import { useNow } from '../../store/hooks';
import { useMyTimeOffQuery } from '../../store/timeOff';
import { WeeklyHoursEditor } from '../../components/hours/WeeklyHoursEditor';
import { useFresh } from '../../components/requests/useFresh';
import { useNavigator } from '../../components/navigation/useNavigator';

export function ScheduleTab() {
  return <WeeklyHoursEditor header={<TimeOffLink />} />;
}

function TimeOffLink() {
  const navigator = useNavigator();
  const now = useNow();
  const planned = useFresh(useMyTimeOffQuery()).data?.items ?? [];
  const stillBooked = planned.flatMap((period) => period.bookings).length;

  return (
    <Card>
      <LinkRow
        picture={<Tile icon={TreePalm} tint="marigold" size={48} />}
        onPress={() => navigator.navigate('TimeOff')}
      >
        <Text variant="strong">Time off</Text>
        <Text variant="small" tone="muted">
          {planned[0] ? `Next: ${daysLabel(planned[0], now)}` : 'Close days to booking'}
        </Text>
        {stillBooked > 0 && (
          <Tag label={`${counted(stillBooked, 'session')} still booked`} tint="coral" />
        )}
      </LinkRow>
    </Card>
  );
}
