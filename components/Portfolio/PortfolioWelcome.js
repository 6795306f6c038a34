import { StyleSheet, View } from 'react-native';
import { PORTFOLIO_THEMES } from '../../constants/portfolio';
import { colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import NumberedSteps from '../Common/NumberedSteps';
import ThemeSwatch from './ThemeSwatch';

const STEPS = [
  'Choose a theme, your services and your best photos.',
  'Publish when you like it. Nobody sees it before.',
  'Inquiries arrive in the app, ready to become proposals.',
];
const TILT_DEGREES = 4;

const PortfolioWelcome = () => {
  const { isTablet } = useScreenSize();
  return (
    <View style={styles.welcome}>
      <View aria-hidden style={styles.themes}>
        {Object.values(PORTFOLIO_THEMES).map((theme, index) => (
          <View key={theme.label} style={styles.cell}>
            <ThemeSwatch
              theme={theme}
              scale={isTablet ? 2 : 1}
              style={[
                styles.swatch,
                { transform: [{ rotate: `${(index - 1) * TILT_DEGREES}deg` }] },
              ]}
            />
          </View>
        ))}
      </View>
      <AppText role="heading" variant={isTablet ? 'title' : 'subtitle'} isCentered>
        A website for your booth
      </AppText>
      <NumberedSteps steps={STEPS} />
    </View>
  );
};

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  themes: { flexDirection: 'row', gap: spacing.md, padding: spacing.xs },
  cell: { flex: 1 },
  swatch: { borderWidth: 1, borderColor: colors.borderStrong },
});

export default PortfolioWelcome;
