import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';

const createVideoPlayer = (source) => {
  const player = {
    source,
    status: 'readyToPlay',
    playing: false,
    play: jest.fn(() => Object.assign(player, { playing: true })),
    pause: jest.fn(() => Object.assign(player, { playing: false })),
    addListener: () => ({ remove: jest.fn() }),
  };
  return player;
};

export const useVideoPlayer = (source, setup) => {
  const serializedSource = JSON.stringify(source ?? null);
  const player = useMemo(() => createVideoPlayer(JSON.parse(serializedSource)), [serializedSource]);
  const runSetup = useEffectEvent(() => setup?.(player));
  useLayoutEffect(() => {
    runSetup();
  }, [player]);
  return player;
};

export const VideoView = (props) => <View testID="video-view" {...props} />;
