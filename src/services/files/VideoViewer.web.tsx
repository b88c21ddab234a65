import type { ViewerProps } from '../../types/deviceFiles';

export function VideoViewer({ file, onFail }: ViewerProps) {
  return (
    <video
      controls
      playsInline
      aria-label={file.name}
      src={file.uri}
      onError={onFail}
      // A browser that lacks the picture's codec plays the sound alone, with no error.
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth || onFail()}
      style={{ flex: 1, minHeight: 0, width: '100%' }}
    />
  );
}
