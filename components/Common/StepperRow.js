import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ListRow from './ListRow';

const StepperRow = ({ value, min, max, step = 1, formatValue = String, onChange, ...props }) => (
  <ListRow
    {...props}
    trailing={
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={`Decrease ${props.title}`}
          disabled={value <= min}
          onPress={() => onChange(value - step)}
        />
        <AppText variant="bodyStrong" isCentered style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${props.title}`}
          disabled={value >= max}
          onPress={() => onChange(value + step)}
        />
      </View>
    }
  />
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  value: { minWidth: 32 },
});

export default StepperRow;
