import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { t } from '../../locales/messages';
import { permissions } from '../../services/permissions';
import { usePreferencesQuery } from '../../store/endpoints/notifications';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { onForeground } from './onForeground';
import { usePushAddress } from './usePushAddress';

/** Shown where push could work and the phone has not allowed it. Only its button asks. */
export function PushOffer() {
  const register = usePushAddress();
  const wanted = usePreferencesQuery(undefined, { skip: !register }).data?.push;
  return register && wanted ? <Offer register={register} /> : null;
}

function Offer({ register }: { register: () => Promise<void> }) {
  const [granted, setGranted] = useState<boolean>();
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    const check = async () => setGranted((await permissions.check('notifications')) === 'granted');
    void check();
    return onForeground(check);
  }, []);

  async function ask() {
    if ((await permissions.request('notifications')) !== 'granted') return setRefused(true);
    setGranted(true);
    await register();
  }

  if (granted !== false) return null;
  return (
    <Card>
      <Text>
        {refused
          ? t(
              "Notifications are off in this phone's settings. Reminders still show in the app, under the bell.",
            )
          : t(
              'Get a reminder on this phone a day before each session, and again 15 minutes before.',
            )}
      </Text>
      {refused ? (
        <Button
          kind="secondary"
          label={t('Open settings')}
          onPress={() => permissions.openSettings?.()}
        />
      ) : (
        <Button kind="secondary" icon={BellRing} label={t('Turn on reminders')} onPress={ask} />
      )}
    </Card>
  );
}
