import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { makeStyles, space } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';

interface Props {
  title: string;
  detail: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The whole screen, before a call or after it. */
export function CallMessage({ title, detail, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView role="status" contentContainerStyle={styles.content}>
        <EmptyState icon={Video} title={title} message={detail}>
          <Stack gap="sm" style={styles.actions}>
            {children}
          </Stack>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  actions: { width: '100%', maxWidth: 320 },
}));
