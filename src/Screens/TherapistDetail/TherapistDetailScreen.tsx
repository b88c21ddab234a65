import { Loaded } from '../../components/Loaded';
import { useChildrenQuery } from '../../store/children';
import { useSlotsQuery, useTherapistQuery } from '../../store/therapists';
import type { ScreenProps } from '../../types/navigation';
import { useFresh } from '../shared/useFresh';
import { BookingForm } from './BookingForm';

export function TherapistDetailScreen({ route }: ScreenProps<'TherapistDetail'>) {
  const params = { id: route.params.id };
  const therapist = useTherapistQuery({ params });
  const slots = useFresh(useSlotsQuery({ params, query: {} }));
  const children = useChildrenQuery();

  return (
    <Loaded query={therapist}>
      {(profile) => (
        <Loaded query={children}>
          {({ items }) => (
            <BookingForm
              therapist={profile}
              family={items}
              slots={slots}
              wantedTherapy={route.params.therapyType}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
