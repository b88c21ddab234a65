import Pdf from 'react-native-pdf';
import type { ViewerProps } from '../../types/deviceFiles';

export function PdfViewer({ file, onFail }: ViewerProps) {
  // The library trusts every certificate unless it is told not to.
  return (
    <Pdf source={{ uri: file.uri }} trustAllCerts={false} onError={onFail} style={{ flex: 1 }} />
  );
}
