import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import IconButton from '../Common/IconButton';
import { useGuest } from './GuestContext';

/** Sits in the corner of a transparent GuestScreen, on a disc that shows against any preview. */
const CancelButton = ({ onPress }) => (
  <IconButton
    isLarge
    icon="close"
    label={useGuest().translate('booth.cancel')}
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default CancelButton;
