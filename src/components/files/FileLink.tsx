import { LinkRow } from '../LinkRow';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Tile } from '../Tile';
import { fileLooks, sizeLabel } from '../wording/files';
import { dayLabel, localDate } from '../wording/times';
import type { FileItem } from '../../types/files';
import { useNavigator } from '../navigation/useNavigator';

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
