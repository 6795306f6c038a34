const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

export const useAudioPlayer = () => player;
