import { useNeedsConfirming } from '../../../components/account/useNeedsConfirming';
import { PushOffer } from '../../../components/notifications/PushOffer';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Choices } from '../../../components/ui/form/Choices';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { msg, t } from '../../../locales/messages';
import { pushService } from '../../../services/push';
import {
  usePreferencesQuery,
  useSavePreferencesMutation,
} from '../../../store/endpoints/notifications';
import { useSchoolQuery } from '../../../store/endpoints/school';
import { channels, type Preferences } from '../../../types/notifications';

const labels = { push: msg('Phone alerts'), email: msg('Email') };
const IN_APP = msg(
  'Reminders, new notes and changes to sessions always show under the bell on Home.',
);

export function NotificationPreferences() {
  const query = usePreferencesQuery();
  if (query.currentData) return <ChannelChoices saved={query.currentData} />;
  // The card keeps its place, so that a failure does not push the other settings out of sight.
  return (
    <Card
      actions={
        query.error && (
          <Button
            kind="secondary"
            label={t('Try again')}
            busy={query.isFetching}
            onPress={query.refetch}
          />
        )
      }
    >
      <Section title={t('Notifications')} hint={t(IN_APP)}>
        <Notice
          kind="warning"
          message={query.error && t('Your notification choices did not load.')}
        />
      </Section>
    </Card>
  );
}

function ChannelChoices({ saved }: { saved: Preferences }) {
  const [save, { error, isError, originalArgs }] = useSavePreferencesMutation();
  const school = useSchoolQuery().data;
  const needsConfirming = useNeedsConfirming();
  // A choice shows at once, and goes back if it could not be saved.
  const shown = { ...saved, ...(!isError && originalArgs?.body) };
  const works = { push: school?.push && pushService(), email: school?.email };
  const usable = channels.filter((channel) => works[channel]);

  return (
    <>
      <Card>
        <Section
          title={t('Notifications')}
          hint={usable.length > 0 ? [t(IN_APP), t('Also send them by:')].join(' ') : t(IN_APP)}
        >
          {usable.length > 0 && (
            <Choices
              multiple
              label={t('Also send notifications by')}
              options={usable.map((value) => ({ value, label: t(labels[value]) }))}
              selected={usable.filter((channel) => shown[channel])}
              onPress={(channel) =>
                save({ body: { push: shown.push, email: shown.email, [channel]: !shown[channel] } })
              }
            />
          )}
          {shown.email && needsConfirming && (
            <Notice message={t('Emails start once you have confirmed your address.')} />
          )}
          <Notice kind="error" message={error?.message} />
        </Section>
      </Card>
      <PushOffer />
    </>
  );
}
