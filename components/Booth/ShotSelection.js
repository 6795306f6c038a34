import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getStillSettings } from '../../tools/effects/stillSettings';
import { fitSize } from '../../tools/fitSize';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import MeasuredView from '../Common/MeasuredView';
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
  const { event, design, translate } = useGuest();
  const { isTablet, isLandscape } = useScreenSize();
  const total = design.photoSlots;
  const isComplete = selectedIndexes.length === total;
  const { multiAllowsRetake } = getStillSettings(event);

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
      <View style={[styles.body, isLandscape && styles.row]}>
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
      <GuestButton
        icon={isComplete ? 'checkmark' : undefined}
        title={
          isComplete
            ? translate('effects.continue')
            : translate('effects.pickProgress', { number: selectedIndexes.length, total })
        }
        disabled={!isComplete}
        onPress={() => dispatch({ type: 'selectionFinished' })}
        style={styles.button}
      />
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
  button: { width: '100%', maxWidth: 440, alignSelf: 'center' },
});

export default ShotSelection;
