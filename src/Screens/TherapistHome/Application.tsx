import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { PrivateProfile } from '../../types/therapists';
import { SetupSteps } from './SetupSteps';

export function Application({ profile }: { profile: PrivateProfile }) {
  return (
    <Page>
      {profile.status === 'pending' ? (
        <EmptyState
          icon={Hourglass}
          tint="marigold"
          title="Waiting for approval"
          message="The school reviews your profile before families can find you."
        />
      ) : (
        <EmptyState
          icon={CircleX}
          tint="coral"
          title="Not approved"
          message="Edit and save your profile to apply again."
        >
          <Notice
            kind="warning"
            message={profile.statusReason ? `The school says: ${profile.statusReason}` : undefined}
          />
        </EmptyState>
      )}
      <SetupSteps profile={profile} />
    </Page>
  );
}
