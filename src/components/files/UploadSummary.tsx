import { t } from '../../locales/messages';
import { Text } from '../ui/Text';
import { useUploads } from './UploadCard';

/** One line about a child's uploads, for where their cards are out of sight. */
export function UploadSummary({ childId }: { childId: string }) {
  const uploads = useUploads(childId).filter(({ status }) => status !== 'cancelling');
  const stopped = uploads.filter(({ problem }) => problem).length;
  const paused = uploads.filter(({ status }) => status === 'stopped').length;
  const going = uploads.length - stopped - paused;
  if (!uploads.length) return null;

  const parts = [
    going && t('Sending {going, plural, one {# file} other {# files}}.', { going }),
    paused && t('{paused, plural, one {# upload} other {# uploads}} paused.', { paused }),
    stopped &&
      t('{stopped, plural, one {# upload} other {# uploads}} stopped. The top of Files says why.', {
        stopped,
      }),
  ];
  return (
    <Text variant="small" tone={stopped ? 'danger' : 'muted'} centered>
      {parts.filter(Boolean).join(' ')}
    </Text>
  );
}
