import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/Notice';
import { useReviewTherapistMutation } from '../../store/therapists';
import { statusReason, type PrivateProfile } from '../../types/therapists';

const reasonForm = z.object({ reason: statusReason });

interface Props {
  therapist: PrivateProfile;
  onClose: () => void;
}

export function RejectDialog({ therapist, onClose }: Props) {
  const [review] = useReviewTherapistMutation();
  const form = useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: '' } });
  const submission = useSubmit(form, async ({ reason }) => {
    const params = { id: therapist.userId };
    await review({ params, body: { status: 'rejected', reason } }).unwrap();
    onClose();
  });

  return (
    <Dialog title={`Reject ${therapist.displayName}?`} onClose={onClose}>
      {therapist.status === 'approved' && (
        <Notice
          kind="warning"
          message="Their coming sessions are cancelled, and they lose access to children's records at once."
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The therapist reads this, and can apply again."
        multiline
      />
      <SubmitButton label="Reject therapist" submission={submission} />
      <Button kind="quiet" label="Go back" onPress={onClose} />
    </Dialog>
  );
}
