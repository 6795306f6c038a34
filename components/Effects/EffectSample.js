import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { renderEffectSample } from '../../tools/effects/effectSample';
import { useLoadedEffect } from './useLoadedEffect';

const THUMBNAIL_SIZE = { width: 200, height: 200 };
const LARGE_SIZE = { width: 780, height: 520 };

/** Fills its parent with an effect on a drawn guest. A background's thumbnail has no guest. */
const EffectSample = ({ modeId, choice, event, isLarge = false }) => {
  const [uri, setUri] = useState(null);
  const hasGreenScreen = modeId === 'greenscreen';

  useLoadedEffect({ modeId, choice, event }, (effect) =>
    setUri(
      renderEffectSample(effect, {
        size: isLarge ? LARGE_SIZE : THUMBNAIL_SIZE,
        hasGreenScreen,
        hasGuest: isLarge || !hasGreenScreen,
      }),
    ),
  );

  return <Image source={uri} alt="" cachePolicy="none" style={styles.sample} />;
};

const styles = StyleSheet.create({
  sample: { flex: 1, backgroundColor: colors.surfaceRaised },
});

export default EffectSample;
