import { useMemo } from 'react';

/** Called with the source of every sound that starts. */
export const onSoundPlayed = jest.fn();

export const createAudioPlayer = (source) => {
  const player = {
    source,
    play: () => onSoundPlayed(player.source),
    pause: jest.fn(),
    seekTo: jest.fn(),
    replace: (nextSource) => Object.assign(player, { source: nextSource }),
  };
  return player;
};

export const useAudioPlayer = (source) => useMemo(() => createAudioPlayer(source), [source]);
