import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useMyTimeOffQuery } from '../../../store/endpoints/timeOff';
import { TimeOffPlanner } from './TimeOffPlanner';

export function TimeOffScreen() {
  const navigator = useNavigator();
  return (
    <Loaded query={useFresh(useMyTimeOffQuery())}>
      {({ items, calendar }) =>
        calendar ? (
          <TimeOffPlanner planned={items} {...calendar} />
        ) : (
          <Page>
            <EmptyState
              icon={CalendarDays}
              tint="plum"
              title={t('No weekly hours yet')}
              message={t(
                'Nobody can book you until you save some. They also set the time zone of your days off.',
              )}
            >
              <Button
                label={t('Set weekly hours')}
                onPress={() => navigator.navigate('WeeklyHours')}
              />
            </EmptyState>
          </Page>
        )
      }
    </Loaded>
  );
}
