import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform, View } from 'react-native';
import { t } from '../../locales/messages';
import { useAppSelector, useOnline, useOutdated, useUser } from '../../store/hooks';
import { Notice } from '../ui/Notice';
import { Pinned } from '../ui/Pinned';
import { column, space, useNarrow } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';

const timeToUpdate = (): string =>
  Platform.OS === 'web'
    ? t('There is a new version. Please reload this page. Your drafts are kept.')
    : t('It is time to update this app. Your drafts are kept, and can be sent afterwards.');

export function OfflineBanner() {
  const online = useOnline();
  const hasNetwork = useAppSelector((state) => state.connection.hasNetwork);
  const role = useUser()?.role;
  const hasSavedData = role === 'parent' || role === 'therapist';
  const narrow = useNarrow();
  const cause = hasNetwork ? t('We cannot reach the school just now.') : t("You're offline.");
  const limit =
    hasSavedData && !narrow ? [t('You can only see what is saved on this device.')] : [];
  const outdated = useOutdated();
  const offline = online ? undefined : [cause, ...limit].join(' ');
  const message = outdated ? timeToUpdate() : offline;
  useAnnouncement(message);

  return (
    <Pinned>
      <View
        role="status"
        style={[column, { paddingHorizontal: space.lg, paddingBottom: message ? space.xs : 0 }]}
      >
        <Notice
          kind={outdated ? 'info' : 'warning'}
          icon={outdated ? RefreshCw : hasNetwork ? CloudOff : WifiOff}
          message={message}
        />
      </View>
    </Pinned>
  );
}
