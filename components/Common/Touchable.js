import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

const Touchable = ({ role = 'button', label, onPress, disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={() => {
      selectionAsync();
      onPress();
    }}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
