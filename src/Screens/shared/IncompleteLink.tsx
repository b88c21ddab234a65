import Unlink from 'lucide-react-native/icons/unlink';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';

/** Stands in for a form that could not be sent, because its one-time link has lost its token. */
export function IncompleteLink() {
  return (
    <Page>
      <EmptyState
        icon={Unlink}
        tint="sand"
        title="This link is not complete"
        message="Open the whole link that you were given, or ask the school for a new one."
      />
    </Page>
  );
}
