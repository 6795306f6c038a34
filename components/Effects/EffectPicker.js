import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { findChoice, getChoiceName, listOfferedChoices } from '../../tools/effects/effectChoices';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import Touchable from '../Common/Touchable';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import EffectSample from './EffectSample';

const SHADE_COLORS = [colors.transparent, colors.scrim, colors.background];

/** The carousel over the live view, from which the guest picks an effect. */
const EffectPicker = ({ state: { plan, options }, dispatch }) => {
  const { event, design, translate } = useGuest();
  const { isTablet, isLandscape } = useScreenSize();
  const choices = listOfferedChoices(plan.modeId, { event, design });
  const selectedChoice = findChoice(choices, options.choiceId);
  const tileEdge = isTablet ? 108 : 76;

  return (
    <>
      <LinearGradient colors={SHADE_COLORS} style={styles.shade} />
      <GuestScreen isTransparent style={styles.screen}>
        <IconButton
          isLarge
          icon="close"
          label={translate('booth.cancel')}
          onPress={() => dispatch({ type: 'sessionEnded' })}
          style={[styles.pill, isLandscape && styles.aboveGap]}
        />
        <View style={[styles.pill, styles.title, !isLandscape && styles.aboveGap]}>
          <AppText role="heading" variant="guestBody" tone="textSecondary" isCentered>
            {translate(`effects.titles.${plan.modeId}`)} ·{' '}
            <AppText variant="guestLabel">{getChoiceName(selectedChoice, translate)}</AppText>
          </AppText>
        </View>
        <View style={[styles.controls, isLandscape && styles.row]}>
          <ScrollView
            horizontal
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            style={isLandscape ? styles.rowCarousel : styles.carousel}
            contentContainerStyle={styles.tiles}
          >
            {choices.map((choice) => (
              <Touchable
                key={choice.id}
                role="radio"
                aria-checked={choice === selectedChoice}
                label={getChoiceName(choice, translate)}
                onPress={() =>
                  dispatch({ type: 'optionsChanged', options: { choiceId: choice.id } })
                }
                style={[styles.ring, choice === selectedChoice && styles.selectedRing]}
              >
                <View style={[styles.tile, { width: tileEdge, height: tileEdge }]}>
                  <EffectSample modeId={plan.modeId} choice={choice} event={event} />
                </View>
              </Touchable>
            ))}
          </ScrollView>
          <GuestButton
            icon="camera"
            title={translate('effects.start')}
            onPress={() => dispatch({ type: 'setupFinished' })}
            style={!isLandscape && styles.fullButton}
          />
        </View>
      </GuestScreen>
    </>
  );
};

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '30%' },
  screen: { gap: spacing.md },
  pill: { borderRadius: radii.pill, backgroundColor: colors.scrim },
  aboveGap: { marginBottom: 'auto' },
  title: { alignSelf: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  controls: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  carousel: { alignSelf: 'stretch', flexGrow: 0 },
  rowCarousel: { flex: 1 },
  tiles: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  ring: { padding: 3, borderWidth: 3, borderColor: colors.transparent, borderRadius: 22 },
  selectedRing: { borderColor: colors.white },
  tile: { borderRadius: radii.card, overflow: 'hidden' },
  fullButton: { width: '100%', maxWidth: 440 },
});

export default EffectPicker;
