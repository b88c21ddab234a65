import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useReinstateParentMutation, useSuspendParentMutation } from '../../../store/staff';
import type { User } from '../../../types/accounts';

export function Suspension({ account: { id, displayName, suspendedAt } }: { account: User }) {
  const confirm = useConfirm();
  const [suspend, suspension] = useSuspendParentMutation();
  const [reinstate, reinstatement] = useReinstateParentMutation();
  const { error, isLoading } = suspendedAt ? reinstatement : suspension;

  async function askAndSuspend(): Promise<void> {
    const agreed = await confirm({
      title: `Suspend ${displayName}?`,
      message:
        'All their coming sessions are cancelled for good, and they and the therapists are told. They can still read their records and write to Support.',
      yes: 'Suspend and cancel',
      no: 'Not now',
    });
    if (agreed) await suspend({ params: { id } });
  }

  return (
    <Card
      actions={
        suspendedAt ? (
          <Button
            kind="secondary"
            label="Let them book again"
            busy={isLoading}
            onPress={() => reinstate({ params: { id } })}
          />
        ) : (
          <Button kind="danger" label="Suspend booking" busy={isLoading} onPress={askAndSuspend} />
        )
      }
    >
      <Section
        title={suspendedAt ? 'Booking is suspended' : 'Booking times that they do not need?'}
        hint={
          suspendedAt
            ? 'This account cannot book sessions.'
            : 'Suspending frees their times for other families, and stops them booking more.'
        }
      >
        <Notice kind="error" message={error?.message} />
      </Section>
    </Card>
  );
}
