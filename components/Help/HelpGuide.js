import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Screen from '../Common/Screen';
import { GUIDES } from './guides';

const HelpGuide = ({ navigation, route }) => {
  const { icon, title, summary, steps } = GUIDES[route.params.guideId];
  return (
    <Screen isNarrow title={title} onBack={navigation.goBack}>
      <ListRow icon={icon} tone="link" title={summary} />
      <ListCard>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <AppText variant="subtitle" tone="link" isCentered style={styles.number}>
              {index + 1}
            </AppText>
            <AppText tone="textSecondary" style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  number: { minWidth: spacing.xl },
  text: { flex: 1 },
});

export default HelpGuide;
