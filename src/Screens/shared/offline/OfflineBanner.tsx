import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Pinned } from '../../../components/Pinned';
import { column, space, useNarrow } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useOnline, useUser } from '../../../store/hooks';

export function OfflineBanner() {
  const online = useOnline();
  const role = useUser()?.role;
  const hasSavedData = role === 'parent' || role === 'therapist';
  const narrow = useNarrow();
  const message = online
    ? undefined
    : `You're offline.${hasSavedData && !narrow ? ' You can only see what is saved on this device.' : ''}`;
  useAnnouncement(message);

  return (
    <Pinned>
      <View
        role="status"
        style={[column, { paddingHorizontal: space.lg, paddingBottom: message ? space.xs : 0 }]}
      >
        <Notice kind="warning" icon={WifiOff} message={message} />
      </View>
    </Pinned>
  );
}
