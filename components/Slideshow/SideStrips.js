import { StyleSheet, View } from 'react-native';
import { fitSize } from '../../tools/fitSize';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import MeasuredView from '../Common/MeasuredView';

const SIDE_SCALE = 0.78;
const MIN_SIDE_SCALE = 0.45;
const ROTATIONS = ['-4deg', '4deg'];

/** A strip alone leaves most of a screen empty, so this draws `captures` on either side of it. */
const SideStrips = ({ captures, aspectRatio }) => (
  <MeasuredView style={StyleSheet.absoluteFill}>
    {(bounds) => {
      const centerWidth = fitSize(aspectRatio, bounds).width;
      const width = Math.min(centerWidth * SIDE_SCALE, (bounds.width - centerWidth) * 0.34);
      if (width < centerWidth * MIN_SIDE_SCALE) {
        return null;
      }
      return (
        <View aria-hidden style={[styles.row, { gap: centerWidth + width * 0.44 }]}>
          {captures.map((capture, index) => (
            <CaptureThumbnail
              key={capture.id}
              capture={capture}
              style={[
                styles.strip,
                { width, aspectRatio, transform: [{ rotate: ROTATIONS[index] }] },
              ]}
            />
          ))}
        </View>
      );
    }}
  </MeasuredView>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  strip: { borderRadius: 0, opacity: 0.85 },
});

export default SideStrips;
