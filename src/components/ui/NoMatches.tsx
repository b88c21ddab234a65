import SearchX from 'lucide-react-native/icons/search-x';
import { t } from '../../locales/messages';
import { EmptyState } from './EmptyState';

/** The empty state of a list while it is searched. */
export function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      tint="sand"
      title={t('Nothing matches')}
      message={t('Check the spelling, or search for fewer words.')}
    />
  );
}
