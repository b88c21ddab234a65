import { t } from '../../locales/messages';
import { useCancelForFamilyMutation } from '../../store/endpoints/staff';
import type { StaffSession } from '../../types/staff';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmProvider';
import { Notice } from '../ui/Notice';
import { whenLabel } from '../ui/times';

interface Props {
  session: Pick<StaffSession, 'id' | 'startAt' | 'childName' | 'therapistName'>;
  now: number;
  /** Given the session in words. */
  onCancelled?: (description: string) => void;
}

export function StaffCancelButton({ session, now, onCancelled }: Props) {
  const confirm = useConfirm();
  const [cancel, { error, isLoading }] = useCancelForFamilyMutation();
  const { id, childName: child, therapistName: therapist } = session;
  const when = whenLabel(session.startAt, now);
  const description = child
    ? t('{when}, {child} with {therapist}', { when, child, therapist })
    : t('{when}, a child with {therapist}', { when, therapist });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('Cancel this session?'),
      message: t('{description}. The family and the therapist are both told.', { description }),
      yes: t('Cancel session'),
      no: t('Keep it'),
    });
    if (agreed && (await cancel({ params: { id } })).data) onCancelled?.(description);
  }

  return (
    <>
      <Notice kind="error" message={error?.message} />
      <Button
        kind="danger"
        label={t('Cancel for the family')}
        accessibilityLabel={t('Cancel for the family: {description}', { description })}
        busy={isLoading}
        onPress={ask}
      />
    </>
  );
}
