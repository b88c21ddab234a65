import { msg, t, type Message } from '../../locales/messages';
import { canRecordOutcome, outcomeFits, seemsMissed } from '../../rules/sessions';
import type { MissedOutcome, Session } from '../../types/bookings';
import { useOfflineReason } from '../offline/useOfflineReason';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RECORD_OFFLINE } from './attendance';
import { useRecordOutcome } from './useRecordOutcome';

const labels: Record<MissedOutcome, Message> = {
  child_absent: msg('The child did not come'),
  therapist_absent: msg('I could not come'),
  technical_failure: msg('The call did not work'),
  school_closed: msg('The school was closed'),
};

interface Props {
  session: Session;
  outcomes: readonly MissedOutcome[];
  onRecorded?: () => void;
}

/** For the therapist. One tap closes a missed session as what it was. */
export function MissedButtons({ session, outcomes, onRecorded }: Props) {
  const offline = useOfflineReason(RECORD_OFFLINE);
  const { record, sending } = useRecordOutcome(session);
  const fitting = outcomes.filter((outcome) => outcomeFits(session, outcome).allowed);
  return (
    <>
      <Notice kind="error" message={sending.error?.message} />
      {fitting.map((outcome) => (
        <Button
          key={outcome}
          kind="secondary"
          label={t(labels[outcome])}
          busy={sending.isLoading && sending.originalArgs?.body.outcome === outcome}
          disabledReason={offline}
          onPress={() => record({ outcome }).then(onRecorded, () => {})}
        />
      ))}
    </>
  );
}

/** Offers the absence of whoever did not join, once they are late enough to count as missing. */
export function AbsenceButtons({ session, now }: { session: Session; now: number }) {
  if (!seemsMissed(session, now) || !canRecordOutcome(session, 'therapist', now).allowed)
    return null;
  const outcomes: MissedOutcome[] = session.therapistJoined
    ? ['child_absent']
    : ['child_absent', 'therapist_absent'];
  return <MissedButtons session={session} outcomes={outcomes} />;
}
