import { View } from 'react-native';

const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };

export const useVideoPlayer = () => player;

export const VideoView = View;
