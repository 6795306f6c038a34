import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { PORTFOLIO_THEMES } from '../../constants/portfolio';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import AppText from '../Common/AppText';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import Touchable from '../Common/Touchable';
import { useFormValue } from '../Common/useFormValue';

const ThemeSwatch = ({ theme }) => (
  <View style={[styles.swatch, { backgroundColor: theme.background }]}>
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={[styles.name, { color: theme.text, fontFamily: theme.fontFamily }]}
    >
      {useAccount().businessName}
    </Text>
    <View style={[styles.accent, { backgroundColor: theme.accent }]} />
    <Image source={SAMPLE_PHOTOS[0]} alt="" style={[styles.picture, theme.pictureStyle]} />
  </View>
);

const ThemeField = () => {
  const [selectedName, setSelectedName] = useFormValue('theme');
  return (
    <Section overline="Theme">
      <Grid columnCount={3} gap={spacing.sm}>
        {Object.entries(PORTFOLIO_THEMES).map(([name, theme]) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="radio"
              label={theme.label}
              aria-checked={isSelected}
              onPress={() => setSelectedName(name)}
            >
              <View style={[styles.frame, isSelected && styles.selected]}>
                <ThemeSwatch theme={theme} />
              </View>
              <AppText isCentered variant="captionStrong" tone={isSelected ? 'text' : 'textMuted'}>
                {theme.label}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </Section>
  );
};

const styles = StyleSheet.create({
  frame: {
    marginBottom: spacing.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent },
  swatch: {
    aspectRatio: 0.85,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  name: { paddingHorizontal: spacing.sm, fontSize: 12, lineHeight: 15, textAlign: 'center' },
  accent: { width: 28, height: 5, borderRadius: radii.pill },
  picture: { flex: 1, width: '72%' },
});

export default ThemeField;
