import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { useReviewTherapistMutation } from '../../store/therapists';
import type { PrivateProfile, TherapistStatus } from '../../types/therapists';
import { ReasonDialog, refusals, type RefusedStatus } from './ReasonDialog';

const choices: Record<TherapistStatus, { accept?: string; refuse: RefusedStatus[] }> = {
  pending: { accept: 'Approve', refuse: ['rejected'] },
  approved: { refuse: ['suspended', 'rejected'] },
  rejected: { accept: 'Approve', refuse: [] },
  suspended: { accept: 'Reinstate', refuse: [] },
};

export function Decisions({ therapist }: { therapist: PrivateProfile }) {
  const [review, { error, isLoading }] = useReviewTherapistMutation();
  const [refusing, setRefusing] = useState<RefusedStatus>();
  const { accept, refuse } = choices[therapist.status];
  const approve = () =>
    review({
      params: { id: therapist.userId },
      body: { status: 'approved', seenQualifications: therapist.qualifications },
    });

  return (
    <>
      <Notice kind="error" message={error?.message} />
      <Row>
        {refuse.map((status) => (
          <Stack key={status} grow>
            <Button
              kind="danger"
              label={refusals[status].verb}
              onPress={() => setRefusing(status)}
            />
          </Stack>
        ))}
        {accept && (
          <Stack grow>
            <Button label={accept} busy={isLoading} onPress={approve} />
          </Stack>
        )}
      </Row>
      {refusing && (
        <ReasonDialog
          therapist={therapist}
          status={refusing}
          onClose={() => setRefusing(undefined)}
        />
      )}
    </>
  );
}
