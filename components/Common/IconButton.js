import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, tone = 'text', isLarge, style, ...props }) => (
  <Touchable style={[styles.button, isLarge && styles.large, style]} {...props}>
    <Icon name={icon} size={isLarge ? 30 : 24} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.guestTarget, height: sizes.guestTarget },
});

export default IconButton;
