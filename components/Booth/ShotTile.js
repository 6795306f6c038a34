import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { useGuest } from '../Guest/GuestContext';

/** `position` is the shot's slot, counted from 1, or 0 when it is not selected. */
const ShotTile = ({ shot, number, position, size, onToggle, onRetake }) => {
  const { theme, translate } = useGuest();
  const { backgroundColor, color } = theme.primary;
  const isSelected = position > 0;

  return (
    <View style={size}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={translate('effects.photo', { number })}
        onPress={onToggle}
        style={[styles.photo, isSelected && styles.selected]}
      >
        <Image source={shot.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
        <View style={[styles.circle, styles.badge, isSelected && { backgroundColor }]}>
          {isSelected && (
            <AppText variant="subtitle" maxFontSizeMultiplier={1} style={{ color }}>
              {position}
            </AppText>
          )}
        </View>
      </Touchable>
      {onRetake && (
        <Touchable
          label={translate('effects.retakePhoto', { number })}
          onPress={onRetake}
          style={styles.retakeButton}
        >
          <View style={styles.circle}>
            <Icon name="refresh" size={22} tone="text" />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    borderWidth: 3,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.white },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  badge: { margin: spacing.xs, borderWidth: 2, borderColor: colors.white },
  retakeButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.guestTarget,
    height: sizes.guestTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
});

export default ShotTile;
