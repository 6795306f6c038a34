import { StyleSheet, View } from 'react-native';
import { PORTFOLIO_THEMES } from '../../constants/portfolio';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import Touchable from '../Common/Touchable';
import { useFormValue } from '../Common/useFormValue';
import ThemeSwatch from './ThemeSwatch';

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
});

export default ThemeField;
