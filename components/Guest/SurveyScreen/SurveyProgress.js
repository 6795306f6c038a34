import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import { useGuest } from '../GuestContext';

/** One bar for each question, filled up to the question `number`, which counts from 1. */
const SurveyProgress = ({ number, total }) => {
  const { theme, translate } = useGuest();
  return (
    <View style={styles.progress}>
      <View style={styles.bars}>
        {range(total).map((index) => (
          <View
            key={index}
            style={[styles.bar, index < number && { backgroundColor: theme.textColor }]}
          />
        ))}
      </View>
      <AppText variant="guestLabel" isCentered style={{ color: theme.textColor }}>
        {translate('survey.progress', { number, total })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: spacing.md },
  bars: { flexDirection: 'row', gap: spacing.sm },
  bar: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
});

export default SurveyProgress;
