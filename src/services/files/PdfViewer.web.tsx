import { useEffect } from 'react';
import type { ViewerProps } from '../../types/deviceFiles';

export function PdfViewer({ file, onFail }: ViewerProps) {
  // Without a viewer, as on many phones, a frame would download the file under a random name.
  const canShow = navigator.pdfViewerEnabled;
  useEffect(() => {
    if (!canShow) onFail();
  }, [canShow, onFail]);

  if (!canShow) return null;
  return <iframe title={file.name} src={`${file.uri}#navpanes=0`} style={{ flex: 1, border: 0 }} />;
}
