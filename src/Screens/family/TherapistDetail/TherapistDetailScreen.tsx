import { skipToken } from '@reduxjs/toolkit/query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded, Pending } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import { useChildrenQuery } from '../../../store/endpoints/children';
import { useTherapistQuery } from '../../../store/endpoints/therapists';
import type { ScreenProps } from '../../../types/navigation';
import { BookingForm } from './BookingForm';

export function TherapistDetailScreen({ route }: ScreenProps<'TherapistDetail'>) {
  const { id, again, therapyType } = route.params;
  const therapist = useFresh(useTherapistQuery({ params: { id } }));

  const children = useChildrenQuery();
  const last = useBookingQuery(again ? { params: { id: again } } : skipToken);

  if (therapist.error?.code === 'not_found') return <Unavailable />;
  if (again && !last.currentData && !last.error) return <Pending query={last} />;
  return (
    <Loaded query={therapist}>
      {(profile) => (
        <Loaded query={children}>
          {({ items }) => (
            <BookingForm
              therapist={profile}
              family={items}

              wantedTherapy={therapyType ?? last.currentData?.therapyType}
              last={last.currentData}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

function Unavailable() {
  const navigator = useNavigator();
  return (
    <Page>
      <EmptyState
        icon={UserRoundX}
        tint="sand"
        title={t('This therapist is not available')}
        message={t('They are not taking bookings. Any notes that they wrote stay under Progress.')}
      >
        <Button
          label={t('Find another therapist')}
          onPress={() => navigator.popTo('FindTherapist')}
        />
      </EmptyState>
    </Page>
  );
}
