import { LinearGradient } from 'expo-linear-gradient';
import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { colors, spacing } from '../../constants/theme';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { useScreenSize } from '../../tools/screenSize';
import MeasuredView from '../Common/MeasuredView';
import DesignPreview from '../DesignCanvas/DesignPreview';

const COVER_HEIGHTS = { phone: 176, tablet: 232 };
const HERO_SCREEN_FRACTION = 0.38;
const MAX_PRINTS_WIDTH_FRACTION = 0.82;

const Prints = ({ event, design, singlePhotoDesign, bounds }) => {
  const prints = [
    { design: singlePhotoDesign, photos: SAMPLE_PHOTOS, heightFraction: 0.74, rotate: '-5deg' },
    { design, photos: SAMPLE_PHOTOS.slice(1), heightFraction: 0.84, rotate: '6deg' },
  ];
  const widthPerHeight = sumBy(
    prints,
    (print) => getDesignAspectRatio(print.design) * print.heightFraction,
  );
  const height = Math.min(
    bounds.height,
    (bounds.width * MAX_PRINTS_WIDTH_FRACTION) / widthPerHeight,
  );

  return (
    <View style={styles.prints}>
      {prints.map(({ heightFraction, rotate, ...print }) => (
        <DesignPreview
          key={rotate}
          {...print}
          event={event}
          bounds={{ width: bounds.width, height: height * heightFraction }}
          style={{ transform: [{ rotate }] }}
        />
      ))}
    </View>
  );
};

/** The event's prints on its accent colour, across the top of a Card. `isHero` suits HeroLayout. */
const EventCover = ({ event, isHero }) => {
  const designs = useEventDesigns(event);
  const { height, isTablet } = useScreenSize();
  const tabletHeight = isHero ? Math.round(height * HERO_SCREEN_FRACTION) : COVER_HEIGHTS.tablet;
  const accentColor = designs.design?.accentColor ?? colors.surfaceRaised;
  const gradient = [
    tinycolor.mix(accentColor, colors.background, 55),
    tinycolor.mix(accentColor, colors.white, 22),
  ];

  return (
    <LinearGradient
      colors={gradient.map((color) => color.toHexString())}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.cover}
    >
      <MeasuredView style={{ height: isTablet ? tabletHeight : COVER_HEIGHTS.phone }}>
        {(bounds) => designs.design && <Prints event={event} bounds={bounds} {...designs} />}
      </MeasuredView>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  cover: { margin: -spacing.lg, marginBottom: 0, overflow: 'hidden' },
  prints: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});

export default EventCover;
