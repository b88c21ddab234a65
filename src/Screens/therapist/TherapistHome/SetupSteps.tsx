import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Caption, Text } from '../../../components/ui/Text';
import { Tile } from '../../../components/ui/Tile';
import { t } from '../../../locales/messages';
import type { TherapistProfile } from '../../../types/therapists';

export const isBookable = (profile: TherapistProfile): boolean =>
  profile.therapyTypes.length > 0 && profile.timezone !== null;

/** The two things that a therapist fills in before families can book. */
export function SetupSteps({ profile }: { profile: TherapistProfile }) {
  const navigator = useNavigator();
  const steps = [
    {
      screen: 'TherapistProfile',
      title: t('Your profile'),
      icon: UserRound,
      done: profile.therapyTypes.length > 0,
    },
    {
      screen: 'WeeklyHours',
      title: t('Your weekly hours'),
      icon: CalendarDays,
      done: profile.timezone !== null,
    },
  ] as const;

  return (
    <Card>
      {steps.map(({ screen, title, icon, done }) => (
        <LinkRow
          key={screen}
          picture={<Tile icon={done ? Check : icon} tint={done ? 'leaf' : 'plum'} size={48} />}
          onPress={() => navigator.navigate(screen)}
        >
          <Text variant="strong">{title}</Text>
          <Caption>{done ? t('Saved') : t('Needed before families can book')}</Caption>
        </LinkRow>
      ))}
    </Card>
  );
}
