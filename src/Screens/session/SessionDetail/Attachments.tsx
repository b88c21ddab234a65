import { AddFilesButton } from '../../../components/files/AddFilesButton';
import { FileLink } from '../../../components/files/FileLink';
import { FilesLink } from '../../../components/files/FilesLink';
import { UploadCard, useUploads } from '../../../components/files/UploadCard';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { allItems } from '../../../components/ui/List';
import { shownData } from '../../../components/ui/Loaded';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useFilesInfiniteQuery } from '../../../store/endpoints/files';
import { useUser } from '../../../store/hooks';
import type { Booking } from '../../../types/bookings';

interface Props {
  booking: Booking;
  childId: string;
  now: number;
}

/** The child's files that this session's therapist may see. */
export function Attachments({ booking, childId, now }: Props) {
  const isParent = useUser()?.role === 'parent';
  const { therapistId, therapistName } = booking;
  const query = useFresh(
    useFilesInfiniteQuery({ params: { id: childId }, query: { bookingId: booking.id } }),
  );
  const uploads = useUploads(childId).filter(({ shareWith }) => shareWith === therapistId);
  const data = shownData(query);
  const files = data ? allItems(data) : [];
  if (!therapistId || query.error?.code === 'not_found') return null;

  const shared = isParent
    ? t('Files that are shared with {name}.', { name: therapistName })
    : t('Files that are shared with you.');
  const noneShared = isParent
    ? t('No files are shared with {name}.', { name: therapistName })
    : t('No files are shared with you.');
  const nothing = data ? noneShared : query.error?.message;

  return (
    <Section title={t('Attachments')} hint={files.length ? shared : undefined}>
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {files.length ? (
        <Card>
          {files.map((file) => (
            <FileLink key={file.id} file={file} now={now} />
          ))}
          {query.hasNextPage && (
            <Button
              kind="quiet"
              label={t('Show more')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Card>
      ) : (
        <Text tone="muted">{nothing ?? t('Loading files…')}</Text>
      )}
      {isParent && booking.status !== 'cancelled' && (
        <>
          <AddFilesButton childId={childId} therapist={{ id: therapistId, name: therapistName }} />
          <FilesLink childId={childId} label={t('Share from your files')} />
        </>
      )}
    </Section>
  );
}
