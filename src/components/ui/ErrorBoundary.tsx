import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '../../locales/messages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

function Fault({ onRestart }: { onRestart: () => void }) {
  const { ground } = useColors();
  const title = t('Something went wrong');
  useAnnouncement(title);
  return (
    <SafeAreaView role="alert" edges={['top']} style={{ flex: 1, backgroundColor: ground }}>
      <Page>
        <EmptyState
          icon={LifeBuoy}
          tint="sand"
          title={title}
          message={t(
            'Anything that you have saved is safe. If this keeps happening, please tell the school.',
          )}
        >
          <Button label={t('Start again')} onPress={onRestart} />
        </EmptyState>
      </Page>
    </SafeAreaView>
  );
}

interface Props {
  onFault: () => void;
  children: (restarted: boolean) => ReactNode;
}

/** Shows a way out when drawing fails. React offers this only to classes. */
export class ErrorBoundary extends Component<Props> {
  state = { failed: false, restarted: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onFault();
  }

  render() {
    if (!this.state.failed) return this.props.children(this.state.restarted);
    return <Fault onRestart={() => this.setState({ failed: false, restarted: true })} />;
  }
}
