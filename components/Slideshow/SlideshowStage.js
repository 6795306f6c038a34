import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import ComingSoon from '../Guest/ComingSoon';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import Carousel from './Carousel';
import GallerySign from './GallerySign';
import { useSlides } from './useSlides';

const SlideshowStage = () => {
  const { event, theme } = useGuest();
  const { isLandscape } = useScreenSize();
  const { isEmpty, slideNumber, slides, endSlide } = useSlides(event);

  return (
    <>
      <LinearGradient
        colors={[applyOpacity(theme.fillColor, 0.36), colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <GuestScreen isTransparent style={[styles.screen, isLandscape && styles.row]}>
        <View style={styles.fill}>
          {isEmpty ? (
            <ComingSoon />
          ) : (
            <Carousel slideNumber={slideNumber} slides={slides} onSlideEnd={endSlide} />
          )}
        </View>
        <GallerySign />
      </GuestScreen>
    </>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.xl },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});

export default SlideshowStage;
