import { skipToken } from '@reduxjs/toolkit/query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { AddFilesButton } from '../../../components/files/AddFilesButton';
import { FileLink } from '../../../components/files/FileLink';
import { UploadCard, useUploads } from '../../../components/files/UploadCard';
import { UploadSummary } from '../../../components/files/UploadSummary';
import { useFresh } from '../../../components/requests/useFresh';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { shownData } from '../../../components/ui/Loaded';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useChildQuery } from '../../../store/endpoints/children';
import { useChildTherapistsQuery, useFilesInfiniteQuery } from '../../../store/endpoints/files';
import { useNow, useUser } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/navigation';
import { OwnFileCard } from './OwnFileCard';

export function FilesScreen({ route }: ScreenProps<'Files'>) {
  const params = { id: route.params.id };
  const now = useNow();
  const isParent = useUser()?.role === 'parent';
  const child = shownData(useChildQuery({ params }));
  const therapists = useChildTherapistsQuery(isParent ? { params } : skipToken).currentData;
  const uploads = useUploads(params.id);

  return (
    <List
      query={useFresh(useFilesInfiniteQuery({ params, query: {} }))}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      header={
        <>
          {child && (
            <Row>
              <Avatar name={child.name} photoUrl={child.photoUrl} size={44} />
              <Text variant="heading">{child.name}</Text>
            </Row>
          )}
          {uploads.map((upload) => (
            <UploadCard key={upload.id} upload={upload} />
          ))}
        </>
      }
      renderItem={(file) =>
        isParent ? (
          <OwnFileCard file={file} therapists={therapists?.items ?? []} now={now} />
        ) : (
          <Card>
            <FileLink file={file} now={now} />
          </Card>
        )
      }
      empty={
        uploads.length ? (
          <></>
        ) : (
          <EmptyState
            icon={FolderOpen}
            title={isParent ? t('No files yet') : t('Nothing is shared with you')}
            message={
              isParent
                ? t(
                    'Add a report, a photo or a video from home. You choose which therapists see each one.',
                  )
                : t('Files appear here when the family shares them with you.')
            }
          />
        )
      }
      footer={
        isParent &&
        child && (
          <>
            <UploadSummary childId={child.id} />
            <AddFilesButton childId={child.id} />
          </>
        )
      }
    />
  );
}
