import { jest } from '@jest/globals';
import { useMemo } from 'react';
import { View } from 'react-native';

export const viewers = { canPlay: true };

export const reset = () => (viewers.canPlay = true);

jest.doMock('react-native-pdf', () => (props) => <View testID="pdf" {...props} />);

jest.doMock('expo-video', () => ({
  useVideoPlayer: (uri) =>
    useMemo(
      () => ({
        uri,
        status: viewers.canPlay ? 'readyToPlay' : 'error',
        addListener: () => ({ remove() {} }),
      }),
      [uri],
    ),
  VideoView: (props) => <View testID="video" {...props} />,
}));
