import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import FormTextField from '../Common/FormTextField';

/** `parseText` is a parser of typedAmounts; its error is shown at the field. */
const NumberField = ({ parseText, unit, ...props }) => (
  <FormTextField
    selectTextOnFocus
    inputMode="decimal"
    maxLength={24}
    rules={{ validate: (text) => parseText(text).error ?? true }}
    trailing={
      unit && (
        <AppText variant="captionStrong" tone="textMuted" style={styles.unit}>
          {unit}
        </AppText>
      )
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});

export default NumberField;
