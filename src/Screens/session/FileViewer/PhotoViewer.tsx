import { Image } from 'react-native';
import type { ViewerProps } from '../../../types/deviceFiles';

export function PhotoViewer({ file, onFail }: ViewerProps) {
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
