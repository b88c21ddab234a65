import { LinkRow } from '../../../components/LinkRow';
import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { Tile } from '../../../components/Tile';
import { fileLooks, sizeLabel } from '../../../components/wording/files';
import { dayLabel, localDate } from '../../../components/wording/times';
import type { FileItem } from '../../../types/files';
import { useNavigator } from '../useNavigator';

export function FileLink({ file, now }: { file: FileItem; now: number }) {
  const navigator = useNavigator();
  const { label, icon, tint } = fileLooks[file.kind];
  return (
    <LinkRow
      picture={
        <Tile icon={icon} tint={tint}>
          {file.thumbnailUrl && <Photo url={file.thumbnailUrl} />}
        </Tile>
      }
      onPress={() => navigator.navigate('FileViewer', { id: file.id })}
    >
      <Text variant="strong">{file.name}</Text>
      <Text variant="small" tone="muted">
        {label} · {sizeLabel(file.sizeBytes)} · {dayLabel(localDate(file.uploadedAt), now)}
      </Text>
    </LinkRow>
  );
}
