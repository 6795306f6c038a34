import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { getBuiltInDesign, getBuiltInDesignId } from '../../tools/designs/builtInDesigns';
import { useScreenSize } from '../../tools/screenSize';
import Icon from '../Common/Icon';
import DesignCanvas from '../DesignCanvas/DesignCanvas';
import DesignPreview from '../DesignCanvas/DesignPreview';
import { useSampleEvent } from './useSampleEvent';

const PHONE_BOUNDS = { width: 112, height: 168 };
const TABLET_BOUNDS = { width: 200, height: 300 };

const Checkerboard = () => (
  <Svg width="100%" height="100%">
    <Defs>
      <Pattern id="checkerboard" width={12} height={12} patternUnits="userSpaceOnUse">
        <Rect width={12} height={12} fill={colors.white} />
        <Path d="M0 0h6v12h6V6H0z" fill={colors.textSecondary} />
      </Pattern>
    </Defs>
    <Rect width="100%" height="100%" fill="url(#checkerboard)" />
  </Svg>
);

/** Artwork with transparent windows, beside the same artwork with photos in them. */
const ImportIllustration = () => {
  const design = getBuiltInDesign(getBuiltInDesignId('confetti-pop', 'portrait-2'));
  const event = useSampleEvent(design.sampleTitle);
  const bounds = useScreenSize().isTablet ? TABLET_BOUNDS : PHONE_BOUNDS;
  return (
    <View style={styles.row}>
      <DesignCanvas
        design={design}
        event={event}
        width={bounds.width}
        photoContent={<Checkerboard />}
      />
      <Icon name="arrow-forward" tone="link" />
      <DesignPreview design={design} event={event} bounds={bounds} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});

export default ImportIllustration;
