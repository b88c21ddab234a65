import { Button } from '../../../components/ui/Button';
import { Row, Stack } from '../../../components/ui/Stack';
import { msg, t, type Message } from '../../../locales/messages';
import { canApprove } from '../../../rules/badge';
import type { PrivateProfile, TherapistStatus } from '../../../types/therapists';
import { refusals, type RefusedStatus } from './ReasonDialog';
import type { Reviewing } from './useReviewing';

const choices: Record<TherapistStatus, { accept?: Message; refuse: RefusedStatus[] }> = {
  pending: { accept: msg('Approve'), refuse: ['rejected'] },
  approved: { refuse: ['suspended', 'rejected'] },
  rejected: { accept: msg('Approve'), refuse: [] },
  suspended: { accept: msg('Reinstate'), refuse: [] },
};

interface Props {
  therapist: PrivateProfile;
  reviewing: Reviewing;
  onRefuse: (status: RefusedStatus) => void;
}

export function Decisions({ therapist, reviewing, onRefuse }: Props) {
  const { accept, refuse } = choices[therapist.status];
  const verdict = canApprove(therapist);
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      {refuse.map((status) => (
        <Stack key={status} grow>
          <Button
            kind="danger"
            label={t(refusals[status].button)}
            onPress={() => onRefuse(status)}
          />
        </Stack>
      ))}
      {accept && (
        <Stack grow>
          <Button
            label={t(accept)}
            busy={reviewing.busy}
            disabledReason={verdict.allowed ? undefined : t(verdict.reason)}
            onPress={() => reviewing.send({ status: 'approved' })}
          />
        </Stack>
      )}
    </Row>
  );
}
