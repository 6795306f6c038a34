import { StyleSheet, View } from 'react-native';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { shadows, spacing } from '../../constants/theme';
import { getBuiltInDesign } from '../../tools/designs/builtInDesigns';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import DesignCanvas from '../DesignCanvas/DesignCanvas';

const STRIPS = [
  {
    designId: 'builtin:deco-gold:strip-3',
    photos: SAMPLE_PHOTOS.slice(5),
    transform: [{ rotate: '-10deg' }, { translateY: 8 }],
  },
  { designId: 'builtin:eucalyptus:strip-3', photos: SAMPLE_PHOTOS, transform: [] },
  {
    designId: 'builtin:confetti-pop:strip-4',
    photos: SAMPLE_PHOTOS.slice(3),
    transform: [{ rotate: '10deg' }, { translateY: 8 }],
  },
];

const Welcome = ({ isFormLong }) => {
  const { width, height, isShort, isTablet } = useScreenSize();
  const strips = isShort && isFormLong ? [] : STRIPS;
  const stripWidth = isTablet ? Math.max(width, height) / 9 : height / 13;
  return (
    <View>
      <View style={styles.strips}>
        {strips.map(({ designId, photos, transform }) => {
          const design = getBuiltInDesign(designId);
          return (
            <View key={designId} style={[styles.strip, { transform }]}>
              <DesignCanvas
                design={design}
                event={{ name: design.sampleTitle }}
                photos={photos}
                width={stripWidth}
              />
            </View>
          );
        })}
      </View>
      <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered>
        Boothlight
      </AppText>
      <AppText tone="textMuted" isCentered>
        Your photo booth and the business behind it.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  strips: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.xl,
  },
  strip: { boxShadow: shadows.print },
});

export default Welcome;
