import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { radii, spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';

/** A miniature of the website in `theme`. A `scale` of 1 suits a third of a phone's width. */
const ThemeSwatch = ({ theme, scale = 1, style }) => (
  <View
    style={[
      styles.swatch,
      {
        gap: spacing.sm * scale,
        paddingVertical: spacing.md * scale,
        backgroundColor: theme.background,
      },
      style,
    ]}
  >
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={[
        styles.name,
        {
          color: theme.text,
          fontFamily: theme.fontFamily,
          fontSize: 12 * scale,
          lineHeight: 15 * scale,
        },
      ]}
    >
      {useAccount().businessName}
    </Text>
    <View
      style={[
        styles.accent,
        { width: 28 * scale, height: 5 * scale, backgroundColor: theme.accent },
      ]}
    />
    <Image source={SAMPLE_PHOTOS[0]} alt="" style={[styles.picture, theme.pictureStyle]} />
  </View>
);

const styles = StyleSheet.create({
  swatch: { aspectRatio: 0.85, alignItems: 'center', borderRadius: radii.control },
  name: { paddingHorizontal: spacing.sm, textAlign: 'center' },
  accent: { borderRadius: radii.pill },
  picture: { flex: 1, width: '72%' },
});

export default ThemeSwatch;
