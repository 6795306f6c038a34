import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii } from '../../../constants/theme';
import { listHandles } from '../../../tools/designEditor/hitTesting';
import Icon from '../../Common/Icon';
import { useFrameStyle } from './useFrameStyle';

// Each size is along the frame's edge, then across it.
const HANDLE_SIZES = { corner: [14, 14], side: [18, 7], rotation: [24, 24] };

// Percentages keep a handle on its edge while a gesture resizes the frame.
const getHandleStyle = ({ type, sideX, sideY, y }, layer, scale) => {
  const [length, thickness] = HANDLE_SIZES[type];
  const [width, height] = sideX === 0 ? [length, thickness] : [thickness, length];
  const distanceFromEdge = (y - (sideY * layer.h) / 2) * scale;
  return {
    width,
    height,
    left: `${50 + sideX * 50}%`,
    top: `${50 + sideY * 50}%`,
    marginLeft: -width / 2,
    marginTop: distanceFromEdge - height / 2,
  };
};

const SelectionFrame = ({ layer, scene, activeFrame }) => {
  const frameStyle = useFrameStyle({ layer, scale: scene.scale, activeFrame });
  const handles = layer.isLocked ? [] : listHandles(layer, scene);

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.outline, layer.isLocked && styles.locked]} />
      {handles.map((handle) => (
        <View
          key={[handle.type, handle.sideX, handle.sideY].join()}
          style={[styles.handle, getHandleStyle(handle, layer, scene.scale)]}
        >
          {handle.type === 'rotation' && <Icon name="sync" size={14} tone="buttonFill" />}
        </View>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  outline: { borderWidth: 1.5, borderColor: colors.accent },
  locked: { borderColor: colors.warning },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});

export default SelectionFrame;
