import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import type { ViewerProps } from '../../types/deviceFiles';

export function VideoViewer({ file, onFail }: ViewerProps) {
  const player = useVideoPlayer(file.uri);

  useEffect(() => {
    const check = () => {
      if (player.status === 'error') onFail();
    };
    check();
    const listener = player.addListener('statusChange', check);
    return () => listener.remove();
  }, [player, onFail]);

  return <VideoView player={player} accessibilityLabel={file.name} style={{ flex: 1 }} />;
}
