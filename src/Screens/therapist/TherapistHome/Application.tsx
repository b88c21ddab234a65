import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import type { PrivateProfile } from '../../../types/therapists';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { SetupSteps } from './SetupSteps';

const standings = {
  pending: {
    icon: Hourglass,
    tint: 'marigold',
    title: 'Waiting for approval',
    message: 'The school reviews your profile before families can find you.',
  },
  rejected: {
    icon: CircleX,
    tint: 'coral',
    title: 'Not approved',
    message: 'Edit and save your profile to apply again.',
  },
  suspended: {
    icon: CirclePause,
    tint: 'coral',
    title: 'Your account is suspended',
    message:
      'Your coming sessions were cancelled, and families cannot find you. Only the school can reinstate you.',
  },
} as const;

export function Application({ profile }: { profile: PrivateProfile }) {
  const navigator = useNavigator();
  const { status, statusReason } = profile;
  if (status === 'approved') return null;

  return (
    <Page>
      <EmptyState {...standings[status]}>
        {statusReason && <Notice kind="warning" message={`The school says: ${statusReason}`} />}
        {status === 'suspended' && (
          <Button label="Contact the school" onPress={() => navigator.navigate('Support')} />
        )}
      </EmptyState>
      {status !== 'suspended' && <SetupSteps profile={profile} />}
    </Page>
  );
}
