import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SAFE_MARGIN } from '../../../constants/designSizes';
import { applyOpacity, colors } from '../../../constants/theme';

/** Draws the safe area, and the lines that the dragged layer has snapped to. */
const Guides = ({ guides, scale }) => {
  const verticalStyle = useAnimatedStyle(() => ({
    opacity: guides.get().x === null ? 0 : 1,
    transform: [{ translateX: (guides.get().x ?? 0) * scale }],
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    opacity: guides.get().y === null ? 0 : 1,
    transform: [{ translateY: (guides.get().y ?? 0) * scale }],
  }));

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.safeArea, { margin: SAFE_MARGIN * scale }]} />
      <Animated.View style={[styles.guide, styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.guide, styles.horizontal, horizontalStyle]} />
    </>
  );
};

const styles = StyleSheet.create({
  safeArea: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.accent, 0.55),
  },
  guide: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.guide },
  vertical: { width: 1, height: '100%' },
  horizontal: { width: '100%', height: 1 },
});

export default Guides;
