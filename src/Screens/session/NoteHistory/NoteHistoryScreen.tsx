import History from 'lucide-react-native/icons/history';
import { NoteContent } from '../../../components/progress/NoteCard';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useNow } from '../../../store/hooks';
import { useNoteHistoryQuery } from '../../../store/endpoints/notes';
import type { ScreenProps } from '../../../types/navigation';

export function NoteHistoryScreen({ route }: ScreenProps<'NoteHistory'>) {
  const now = useNow();
  return (
    <List
      query={useNoteHistoryQuery({ params: route.params })}
      items={(data) => data.items}
      keyOf={({ revision }) => String(revision)}
      header={
        <Notice
          kind="warning"
          message={t(
            'The therapist has since corrected this note. These versions no longer apply.',
          )}
        />
      }
      renderItem={(version) => (
        <Card>
          <Text variant="strong">
            {t('Saved: {when}', { when: whenLabel(version.savedAt, now) })}
          </Text>
          <NoteContent note={version} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={History}
          tint="sand"
          title={t('No earlier versions')}
          message={t('When a note is corrected, what it said before is kept here.')}
        />
      }
    />
  );
}
