import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import ListCard from './ListCard';

const NumberedSteps = ({ steps }) => (
  <ListCard>
    {steps.map((step, index) => (
      <View key={step} style={styles.step}>
        <AppText variant="heading" tone="link" isCentered style={styles.number}>
          {index + 1}
        </AppText>
        <AppText tone="textSecondary" style={styles.text}>
          {step}
        </AppText>
      </View>
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  number: { minWidth: spacing.lg },
  text: { flex: 1 },
});

export default NumberedSteps;
