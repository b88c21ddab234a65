import { useNavigator } from '../../../components/navigation/useNavigator';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useChildrenQuery } from '../../../store/endpoints/children';
import type { Booking } from '../../../types/bookings';

/** Leads a parent from a session to the two people in it. */
export function FamilyLinks({ booking }: { booking: Booking }) {
  const navigator = useNavigator();
  const { childId, therapistId, therapistName } = booking;
  const child = useChildrenQuery().currentData?.items.find(({ id }) => id === childId);
  if (!child && !therapistId) return null;

  return (
    <Card>
      {therapistId && (
        <LinkRow
          picture={<Avatar name={therapistName} size={44} />}
          onPress={() => navigator.navigate('TherapistDetail', { id: therapistId })}
        >
          <Text variant="strong">{t('About {name}', { name: therapistName })}</Text>
        </LinkRow>
      )}
      {child && (
        <LinkRow
          picture={<Avatar name={child.name} photoUrl={child.photoUrl} size={44} />}
          onPress={() => navigator.navigate('EditChild', { id: child.id })}
        >
          <Text variant="strong">{t("{name}'s profile and goals", { name: child.name })}</Text>
        </LinkRow>
      )}
    </Card>
  );
}
