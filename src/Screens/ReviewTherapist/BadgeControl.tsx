import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useReviewTherapistMutation } from '../../store/therapists';
import type { PrivateProfile } from '../../types/therapists';

export function BadgeControl({ therapist }: { therapist: PrivateProfile }) {
  const [review, { error, isLoading }] = useReviewTherapistMutation();
  const { userId, verified, qualifications } = therapist;
  const body = verified
    ? { verified: false }
    : { verified: true, seenQualifications: qualifications };

  return (
    <>
      <Text variant="small" tone="muted" centered>
        The verified badge tells families that the school has checked these qualifications.
      </Text>
      <Notice kind="error" message={error?.message} />
      <Button
        kind={verified ? 'secondary' : 'primary'}
        icon={verified ? undefined : BadgeCheck}
        label={verified ? 'Remove the badge' : 'Give the badge'}
        busy={isLoading}
        onPress={() => review({ params: { id: userId }, body })}
      />
    </>
  );
}
