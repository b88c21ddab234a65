import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { msg, t } from '../../../locales/messages';
import type { PrivateProfile } from '../../../types/therapists';
import { SetupSteps } from './SetupSteps';

const statusLooks = {
  pending: {
    icon: Hourglass,
    tint: 'marigold',
    title: msg('Waiting for approval'),
    message: msg('The school reviews your profile before families can find you.'),
  },
  rejected: {
    icon: CircleX,
    tint: 'coral',
    title: msg('Not approved'),
    message: msg('Edit and save your profile to apply again.'),
  },
  suspended: {
    icon: CirclePause,
    tint: 'coral',
    title: msg('Your account is suspended'),
    message: msg(
      'Your coming sessions were cancelled, and families cannot find you. Only the school can reinstate you.',
    ),
  },
} as const;

export function ApplicationStatus({ profile }: { profile: PrivateProfile }) {
  const navigator = useNavigator();
  const { status, statusReason } = profile;
  if (status === 'approved') return null;
  const { title, message, ...look } = statusLooks[status];

  return (
    <Page>
      <EmptyState {...look} title={t(title)} message={t(message)}>
        {statusReason && (
          <Notice
            kind="warning"
            message={t('The school says: {reason}', { reason: statusReason })}
          />
        )}
        {status === 'suspended' && (
          <Button label={t('Contact the school')} onPress={() => navigator.navigate('Support')} />
        )}
      </EmptyState>
      {status !== 'suspended' && <SetupSteps profile={profile} />}
    </Page>
  );
}
