import { Image } from 'expo-image';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import { useGuest } from '../Guest/GuestContext';

const ShotTray = ({ shots, shotIndex, shotCount }) => {
  const { translate } = useGuest();
  const { isWide } = useScreenSize();
  const width = isWide ? 88 : Math.min(72, 250 / shotCount);

  return (
    <View style={[styles.tray, isWide && styles.row]}>
      <View style={[styles.row, styles.slots]}>
        {range(shotCount).map((index) => (
          <View
            key={index}
            style={[styles.slot, { width }, index === shotIndex && styles.currentSlot]}
          >
            {shots[index] && (
              <Image
                source={shots[index].photoUri ?? shots[index].uri}
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        ))}
      </View>
      <AppText variant="subtitle">
        {translate('booth.shotProgress', { number: shotIndex + 1, total: shotCount })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {
    alignItems: 'center',
    gap: spacing.md,
    marginTop: 'auto',
    marginBottom: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  row: { flexDirection: 'row' },
  slots: { gap: spacing.sm },
  slot: {
    aspectRatio: 4 / 3,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  currentSlot: { borderWidth: 2, borderColor: colors.white },
});

export default ShotTray;
