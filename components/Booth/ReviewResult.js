import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_STRIP_ASPECT_RATIO } from '../../constants/designSizes';
import { spacing } from '../../constants/theme';
import { fitSize } from '../../tools/fitSize';
import MeasuredView from '../Common/MeasuredView';
import { useMountProgress } from '../Common/useMountProgress';
import ResultImage from '../Guest/ResultImage';

const SLIDE_DISTANCE = 160;

/** Slides the result in like a print. A strip is shown twice, as it is printed. */
const ReviewResult = ({ result, Result = ResultImage }) => {
  const progress = useMountProgress(600);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (progress.value - 1) * SLIDE_DISTANCE }],
  }));
  const aspectRatio = result.width / result.height;
  const rotations = aspectRatio < MAX_STRIP_ASPECT_RATIO ? ['-3deg', '3deg'] : ['0deg'];

  return (
    <Animated.View style={[styles.area, slideStyle]}>
      <MeasuredView style={styles.area}>
        {({ width, height }) => (
          <View style={styles.prints}>
            {rotations.map((rotate) => (
              <View key={rotate} style={{ transform: [{ rotate }] }}>
                <Result
                  result={result}
                  size={fitSize(aspectRatio, {
                    width: (width * 0.92) / rotations.length,
                    height: height * 0.94,
                  })}
                />
              </View>
            ))}
          </View>
        )}
      </MeasuredView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
  prints: { flexDirection: 'row', gap: spacing.lg },
});

export default ReviewResult;
