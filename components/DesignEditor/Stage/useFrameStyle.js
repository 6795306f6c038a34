import { useAnimatedStyle } from 'react-native-reanimated';
import { toFrame } from '../../../tools/designEditor/frameGeometry';

/**
 * Positions a view at `layer`, or at `activeFrame` while a gesture changes that layer. With
 * `isContentScaled`, a change of font size is shown as a transform, which needs no render.
 */
export const useFrameStyle = ({ layer, scale, activeFrame, isContentScaled }) => {
  const storedFrame = toFrame(layer);
  return useAnimatedStyle(() => {
    const frame = activeFrame.get()?.id === storedFrame.id ? activeFrame.get() : storedFrame;
    const zoom = isContentScaled ? frame.fontSize / storedFrame.fontSize : 1;
    return {
      left: (frame.x + (frame.w - frame.w / zoom) / 2) * scale,
      top: (frame.y + (frame.h - frame.h / zoom) / 2) * scale,
      width: (frame.w / zoom) * scale,
      height: (frame.h / zoom) * scale,
      transform: [{ rotate: `${frame.rotation}deg` }, { scale: zoom }],
    };
  });
};
