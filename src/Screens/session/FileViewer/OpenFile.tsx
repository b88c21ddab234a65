import Download from 'lucide-react-native/icons/download';
import { useCallback, useState, type ComponentType } from 'react';
import { Image, View } from 'react-native';
import { fileLooks } from '../../../components/files/fileWording';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Footer } from '../../../components/ui/Footer';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/theme';
import { msg, t } from '../../../locales/messages';
import { PdfViewer } from '../../../services/files/PdfViewer';
import { shelf } from '../../../services/files/shelf';
import { VideoViewer } from '../../../services/files/VideoViewer';
import type { LocalFile, ViewerProps } from '../../../types/deviceFiles';
import type { FileItem } from '../../../types/files';

function PhotoViewer({ file, onFail }: ViewerProps) {
  return (
    <Image
      accessible
      accessibilityLabel={file.name}
      source={{ uri: file.uri }}
      resizeMode="contain"
      // Android would otherwise decode every pixel of a large photo.
      resizeMethod="resize"
      onError={onFail}
      style={{ flex: 1 }}
    />
  );
}

function viewerFor({ kind, mime }: FileItem): ComponentType<ViewerProps> | undefined {
  if (kind === 'photo') return PhotoViewer;
  if (kind === 'video') return VideoViewer;
  return mime === 'application/pdf' ? PdfViewer : undefined;
}

const NO_APP = msg('No app on this device opens this kind of file. Install one, then try again.');

export function OpenFile({ file, copy }: { file: FileItem; copy: Required<LocalFile> }) {
  const colors = useColors();
  const [failed, setFailed] = useState(false);
  const [problem, setProblem] = useState<string>();
  const onFail = useCallback(() => setFailed(true), []);
  const Viewer = failed ? undefined : viewerFor(file);

  const actions = (
    <>
      <Notice kind="error" message={problem} />
      <Button
        kind={Viewer ? 'secondary' : 'primary'}
        icon={Download}
        label={t(shelf.handOverLabel)}
        onPress={() => {
          setProblem(undefined);
          shelf.handOver(copy).catch(() => setProblem(t(NO_APP)));
        }}
      />
    </>
  );

  if (!Viewer) {
    const { icon, tint } = fileLooks[file.kind];
    const failure =
      file.kind === 'video'
        ? t('This video cannot play here. Another app may open it.')
        : t('This file cannot be shown here. Another app may open it.');
    const message = failed ? failure : t('Word files open in another app.');
    return (
      <Page footer={actions}>
        <EmptyState icon={icon} tint={tint} title={file.name} message={message} />
      </Page>
    );
  }
  return (
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1, backgroundColor: colors.sunken }}>
        <Viewer file={copy} onFail={onFail} />
      </View>
      <Footer>
        <Text variant="strong" centered numberOfLines={2}>
          {file.name}
        </Text>
        {actions}
      </Footer>
    </View>
  );
}
