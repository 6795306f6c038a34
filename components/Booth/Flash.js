import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { useMountProgress } from '../Common/useMountProgress';

const Flash = () => {
  const progress = useMountProgress(600);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.value }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, fadeStyle]} />;
};

const styles = StyleSheet.create({
  flash: { backgroundColor: colors.white, pointerEvents: 'none' },
});

export default Flash;
