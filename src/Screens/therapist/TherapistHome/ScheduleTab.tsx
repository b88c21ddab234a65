import TreePalm from 'lucide-react-native/icons/tree-palm';
import { daysLabel } from '../../../components/hours/daysOff';
import { WeeklyHoursEditor } from '../../../components/hours/WeeklyHoursEditor';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Tag } from '../../../components/ui/Tag';
import { Caption, Text } from '../../../components/ui/Text';
import { Tile } from '../../../components/ui/Tile';
import { t } from '../../../locales/messages';
import { useMyTimeOffQuery } from '../../../store/endpoints/timeOff';
import { useNow } from '../../../store/hooks';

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
        <Text variant="strong">{t('Time off')}</Text>
        <Caption>
          {planned[0]
            ? t('Next: {days}', { days: daysLabel(planned[0], now) })
            : t('Close days to booking')}
        </Caption>
        {stillBooked > 0 && (
          <Tag
            label={t(
              '{count, plural, one {# session still booked} other {# sessions still booked}}',
              { count: stillBooked },
            )}
            tint="coral"
          />
        )}
      </LinkRow>
    </Card>
  );
}
