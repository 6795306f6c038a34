import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { MAX_STRIP_ASPECT_RATIO } from '../../constants/designSizes';
import { sizes, spacing } from '../../constants/theme';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { getStillSettings } from '../../tools/effects/stillSettings';
import { fitSize } from '../../tools/fitSize';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import MeasuredView from '../Common/MeasuredView';
import ProgressBar from '../Common/ProgressBar';
import DesignPreview from '../DesignCanvas/DesignPreview';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import ShotTile from './ShotTile';

const TILE_GAP = spacing.md;

// Returns the tile size of the grid whose tiles are the largest.
const fitTiles = (shots, bounds) =>
  maxBy(
    range(1, shots.length + 1).map((columnCount) =>
      fitSize(shots[0].width / shots[0].height, {
        width: bounds.width / columnCount - TILE_GAP,
        height: bounds.height / Math.ceil(shots.length / columnCount) - TILE_GAP,
      }),
    ),
    'width',
  );

/** The guest taps shots in the order that they fill the design's slots. */
const ShotSelection = ({ state: { shots, selectedIndexes }, dispatch }) => {
  const { event, design, theme, translate } = useGuest();
  const { isTablet, isLandscape } = useScreenSize();
  const total = design.photoSlots;
  const isComplete = selectedIndexes.length === total;
  const { multiAllowsRetake } = getStillSettings(event);
  const isDesignBeside = isLandscape || getDesignAspectRatio(design) < MAX_STRIP_ASPECT_RATIO;
  const progressText = translate('effects.pickProgress', { number: selectedIndexes.length, total });

  const renderTiles = (bounds) => (
    <View style={styles.grid}>
      {shots.map((shot, shotIndex) => (
        <ShotTile
          key={shot.uri}
          shot={shot}
          number={shotIndex + 1}
          position={selectedIndexes.indexOf(shotIndex) + 1}
          size={fitTiles(shots, bounds)}
          onToggle={() => dispatch({ type: 'shotToggled', shotIndex, maxCount: total })}
          onRetake={
            multiAllowsRetake && (() => dispatch({ type: 'shotRetakeRequested', shotIndex }))
          }
        />
      ))}
    </View>
  );

  return (
    <GuestScreen style={styles.screen}>
      <View>
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered>
          {translate(total === 1 ? 'effects.pickOne' : 'effects.pickMany', { total })}
        </AppText>
        {total > 1 && (
          <AppText variant="guestBody" tone="textSecondary" isCentered>
            {translate('effects.pickOrder')}
          </AppText>
        )}
      </View>
      <View style={[styles.body, isDesignBeside && styles.row]}>
        <MeasuredView style={styles.shots}>{renderTiles}</MeasuredView>
        {isTablet && (
          <MeasuredView style={styles.design}>
            {(bounds) => (
              <DesignPreview
                design={design}
                event={event}
                bounds={bounds}
                photos={selectedIndexes.map((index) => ({ uri: shots[index].uri }))}
              />
            )}
          </MeasuredView>
        )}
      </View>
      {isComplete ? (
        <GuestButton
          icon="checkmark"
          title={translate('effects.continue')}
          onPress={() => dispatch({ type: 'selectionFinished' })}
          style={styles.footer}
        />
      ) : (
        <View aria-live="polite" style={[styles.footer, styles.progress]}>
          <AppText variant="guestLabel" isCentered>
            {progressText}
          </AppText>
          <ProgressBar
            fraction={selectedIndexes.length / total}
            label={progressText}
            color={theme.textColor}
          />
        </View>
      )}
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  body: { flex: 1, gap: spacing.xl },
  row: { flexDirection: 'row' },
  shots: { flex: 3 },
  design: { flex: 1 },
  grid: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
  footer: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  progress: { minHeight: sizes.guestTarget, justifyContent: 'center', gap: spacing.sm },
});

export default ShotSelection;
