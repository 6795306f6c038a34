import { useWindowDimensions } from 'react-native';

const TABLET_MIN_EDGE = 600;
const MIN_REGULAR_HEIGHT = 760;
const TWO_COLUMN_MIN_WIDTH = 760;

export const useScreenSize = () => {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_EDGE,
    isWide: width >= TWO_COLUMN_MIN_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isLandscape: width > height,
  };
};
