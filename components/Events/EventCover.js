import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import tinycolor from 'tinycolor2';
import { colors, spacing } from '../../constants/theme';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import { useScreenSize } from '../../tools/screenSize';
import DesignPreview from '../DesignCanvas/DesignPreview';

/** The event's prints on its accent colour, across the top of a Card. */
const EventCover = ({ event }) => {
  const { design, singlePhotoDesign } = useEventDesigns(event);
  const height = useScreenSize().isTablet ? 232 : 176;
  const bounds = { width: height * 0.84, height: height * 0.86 };
  const accentColor = design?.accentColor ?? colors.surfaceRaised;
  const gradient = [
    tinycolor.mix(accentColor, colors.background, 55),
    tinycolor.mix(accentColor, colors.white, 22),
  ];

  return (
    <LinearGradient
      colors={gradient.map((color) => color.toHexString())}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { height }]}
    >
      {design && (
        <>
          <DesignPreview
            design={singlePhotoDesign}
            event={event}
            bounds={{ ...bounds, height: height * 0.76 }}
            style={styles.firstPrint}
          />
          <DesignPreview design={design} event={event} bounds={bounds} style={styles.secondPrint} />
        </>
      )}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    margin: -spacing.lg,
    marginBottom: 0,
    overflow: 'hidden',
  },
  firstPrint: { transform: [{ rotate: '-5deg' }] },
  secondPrint: { transform: [{ rotate: '6deg' }] },
});

export default EventCover;
