import { useNavigator } from '../../../components/navigation/useNavigator';
import { attendanceLabel } from '../../../components/outcomes/attendance';
import { MissedButtons } from '../../../components/outcomes/MissedButtons';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { t } from '../../../locales/messages';
import { bothJoined } from '../../../rules/sessions';
import { useNow } from '../../../store/hooks';
import { missedOutcomes, type Booking } from '../../../types/bookings';
import { SessionHeading } from './SessionHeading';

/** Comes before the note of a session that one side never joined, since a note makes it held. */
export function WasItHeld({ booking, onHeld }: { booking: Booking; onHeld: () => void }) {
  const navigator = useNavigator();
  const now = useNow();
  return (
    <Page>
      <SessionHeading booking={booking} />
      <Section
        title={t('Was this session held?')}
        hint={attendanceLabel(booking, now) ?? t('Nobody has joined the call.')}
      >
        <Button
          label={
            bothJoined(booking) ? t('Yes, it was held') : t('Yes, another way, such as by phone')
          }
          onPress={onHeld}
        />
      </Section>
      <Section
        title={t('If it was not')}
        hint={t("It then needs no note. You can change this on the session's page.")}
      >
        <MissedButtons session={booking} outcomes={missedOutcomes} onRecorded={navigator.goBack} />
      </Section>
    </Page>
  );
}
