import { dueDateLabel } from '../../../components/account/deletionWording';
import { useOfflineReason } from '../../../components/offline/useOfflineReason';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { msg, t } from '../../../locales/messages';
import {
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} from '../../../store/endpoints/deletion';
import { useNow } from '../../../store/hooks';
import type { User } from '../../../types/accounts';
import { DELETION_DAYS } from '../../../types/deletion';

const wording = {
  parent: {
    atOnce: msg('Your future sessions will be cancelled straight away, and their therapists told.'),
    later:
      'your account, your children’s profiles, and all their goals, notes, photos, videos and documents, with your support messages.',
    meanwhile: msg('Until then you cannot book sessions.'),
  },
  therapist: {
    atOnce: msg('Your future sessions will be cancelled straight away, and the families told.'),
    later:
      'your account, profile, photo, hours and support messages. Your notes stay in each child’s record, under “Former therapist”.',
    meanwhile: msg('Until then families cannot book you.'),
  },
};

export function DataDeletion({ user: { role, deletionRequestedAt } }: { user: User }) {
  if (role === 'admin') return null;
  return (
    <Card>
      {deletionRequestedAt ? (
        <Requested role={role} requestedAt={deletionRequestedAt} />
      ) : (
        <Offer role={role} />
      )}
    </Card>
  );
}

interface Props {
  role: keyof typeof wording;
}

function Offer({ role }: Props) {
  const [request, { isLoading, error }] = useRequestDeletionMutation();
  const confirm = useConfirm();
  const offline = useOfflineReason('ask');
  const now = useNow();

  async function askAndRequest(): Promise<void> {
    const { atOnce, later } = wording[role];
    const due = dueDateLabel(new Date(now).toISOString(), now);
    const sure = await confirm({
      title: t('Delete your data?'),
      message: [
        atOnce,
        `By ${due}, the school deletes ${later}`,
        t('You can withdraw the request until the school completes it, which may be sooner.'),
      ].join('\n\n'),
      yes: t('Request deletion'),
      no: t('Keep my data'),
    });
    if (sure) await request();
  }

  return (
    <Section
      title={t('Delete your data')}
      hint={`The school removes your account within ${DELETION_DAYS} days of your request.`}
    >
      <Notice kind="error" message={error?.message} />
      <Button
        kind="danger"
        label={t('Request data deletion')}
        busy={isLoading}
        disabledReason={offline}
        onPress={askAndRequest}
      />
    </Section>
  );
}

function Requested({ role, requestedAt }: Props & { requestedAt: string }) {
  const [withdraw, { isLoading, error }] = useWithdrawDeletionMutation();
  const due = dueDateLabel(requestedAt, useNow());

  return (
    <Section
      title={t('Deletion requested')}
      hint={t('Withdrawing keeps your data. Cancelled sessions stay cancelled.')}
    >
      <Notice
        kind="warning"
        message={`The school will delete your data by ${due}. ${wording[role].meanwhile}`}
      />
      <Notice kind="error" message={error?.message} />
      <Button
        kind="secondary"
        label={t('Withdraw request')}
        busy={isLoading}
        onPress={() => withdraw()}
      />
    </Section>
  );
}
