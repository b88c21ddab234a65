import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { t } from '../../locales/messages';
import { useAppSelector, useOnline, useUser } from '../../store/hooks';
import { Notice } from '../ui/Notice';
import { Pinned } from '../ui/Pinned';
import { column, space, useNarrow } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';

export function OfflineBanner() {
  const online = useOnline();
  const hasNetwork = useAppSelector((state) => state.connection.hasNetwork);
  const role = useUser()?.role;
  const hasSavedData = role === 'parent' || role === 'therapist';
  const narrow = useNarrow();
  const cause = hasNetwork ? t('We cannot reach the school just now.') : t("You're offline.");
  const limit =
    hasSavedData && !narrow ? [t('You can only see what is saved on this device.')] : [];
  const message = online ? undefined : [cause, ...limit].join(' ');
  useAnnouncement(message);

  return (
    <Pinned>
      <View
        role="status"
        style={[column, { paddingHorizontal: space.lg, paddingBottom: message ? space.xs : 0 }]}
      >
        <Notice kind="warning" icon={hasNetwork ? CloudOff : WifiOff} message={message} />
      </View>
    </Pinned>
  );
}
