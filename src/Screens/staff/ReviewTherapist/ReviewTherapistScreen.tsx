import { useState } from 'react';
import { TherapistFacts } from '../../../components/therapists/TherapistFacts';
import { TherapistStatusTag } from '../../../components/therapists/TherapistStatusTag';
import { TherapistSummary } from '../../../components/therapists/TherapistSummary';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Loaded } from '../../../components/ui/Loaded';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { Row, Stack } from '../../../components/ui/Stack';
import { zoneLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useTherapistForReviewQuery } from '../../../store/endpoints/therapists';
import type { ScreenProps } from '../../../types/navigation';
import type { PrivateProfile } from '../../../types/therapists';
import { BadgeControl } from './BadgeControl';
import { Decisions } from './Decisions';
import { ReasonDialog, type RefusedStatus } from './ReasonDialog';
import { useReviewing } from './useReviewing';

/** It does not poll, so the qualifications do not change unnoticed while they are being read. */
export function ReviewTherapistScreen({ route }: ScreenProps<'ReviewTherapist'>) {
  return (
    <Loaded query={useTherapistForReviewQuery({ params: route.params })}>
      {(therapist) => <ReviewPage therapist={therapist} />}
    </Loaded>
  );
}

function ReviewPage({ therapist }: { therapist: PrivateProfile }) {
  const reviewing = useReviewing(therapist);
  const [refusing, setRefusing] = useState<RefusedStatus>();
  const isApproved = therapist.status === 'approved';
  const decisions = (
    <Decisions therapist={therapist} reviewing={reviewing} onRefuse={setRefusing} />
  );

  return (
    <Page
      footer={
        <>
          {!refusing && <Notice kind="error" message={reviewing.problem} />}
          {isApproved ? <BadgeControl therapist={therapist} reviewing={reviewing} /> : decisions}
        </>
      }
    >
      <Card>
        <TherapistStatusTag status={therapist.status} />
        <Row>
          <Avatar name={therapist.displayName} photoUrl={therapist.photoUrl} size={72} />
          <Stack grow style={{ gap: 2 }}>
            <TherapistSummary therapist={therapist} />
          </Stack>
        </Row>
        {isApproved && decisions}
        <Fact label={t('Reason given')} value={therapist.statusReason} />
        <Fact label={t('Email')} value={therapist.email} />
        <TherapistFacts therapist={therapist} />
        {therapist.qualifications.length === 0 && (
          <Fact label={t('Qualifications')} value={t('None listed')} />
        )}
        <Fact
          label={t('Weekly hours')}
          value={
            therapist.timezone
              ? t('Set, in {zone}', { zone: zoneLabel(therapist.timezone) })
              : t('Not set yet')
          }
        />
      </Card>
      {refusing && (
        <ReasonDialog
          therapist={therapist}
          status={refusing}
          reviewing={reviewing}
          onClose={() => setRefusing(undefined)}
        />
      )}
    </Page>
  );
}
