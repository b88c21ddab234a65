import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Tag, type TagLook } from '../../components/Tag';
import { TherapistFacts } from '../../components/TherapistFacts';
import { TherapistSummary } from '../../components/TherapistSummary';
import { useReviewTherapistMutation } from '../../store/therapists';
import type { PrivateProfile, TherapistStatus } from '../../types/therapists';
import { RejectDialog } from './RejectDialog';

const statusLooks: Record<TherapistStatus, TagLook> = {
  pending: { label: 'Pending', tint: 'marigold' },
  approved: { label: 'Approved', tint: 'leaf' },
  rejected: { label: 'Rejected', tint: 'coral' },
  suspended: { label: 'Suspended', tint: 'coral' },
};

export function ReviewCard({ therapist }: { therapist: PrivateProfile }) {
  const [review, { error, isLoading }] = useReviewTherapistMutation();
  const [rejecting, setRejecting] = useState(false);
  const { userId, displayName, status } = therapist;

  return (
    <Card>
      <Tag {...statusLooks[status]} />
      <Row>
        <Avatar name={displayName} />
        <Stack grow style={{ gap: 2 }}>
          <TherapistSummary therapist={therapist} />
        </Stack>
      </Row>
      <Fact label="Email" value={therapist.email} />
      {status === 'pending' && <TherapistFacts therapist={therapist} />}
      <Fact label="Reason given" value={therapist.statusReason} />
      <Notice kind="error" message={error?.message} />
      <Row wrap>
        {status !== 'approved' && (
          <Button
            label="Approve"
            accessibilityLabel={`Approve ${displayName}`}
            busy={isLoading}
            onPress={() => review({ params: { id: userId }, body: { status: 'approved' } })}
          />
        )}
        {status !== 'rejected' && (
          <Button
            kind="danger"
            label="Reject"
            accessibilityLabel={`Reject ${displayName}`}
            onPress={() => setRejecting(true)}
          />
        )}
      </Row>
      {rejecting && <RejectDialog therapist={therapist} onClose={() => setRejecting(false)} />}
    </Card>
  );
}
