import { LinearGradient } from 'expo-linear-gradient';
import uniq from 'lodash/uniq';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import LowSpaceBanner from '../Common/LowSpaceBanner';
import DesignPreview from '../DesignCanvas/DesignPreview';
import EventTitle from '../Guest/EventTitle';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import { useArmTrigger } from '../Video/useArmTrigger';
import ModeButton, { MODE_BUTTON_WIDTHS } from './ModeButton';

const SHADE_COLORS = [
  colors.scrim,
  colors.transparent,
  colors.transparent,
  colors.scrim,
  colors.background,
];
const SHADE_LOCATIONS = [0.05, 0.4, 0.5, 0.76, 1];

const TABLET_MODE_WIDTH = MODE_BUTTON_WIDTHS.tablet + spacing.lg;

// Returns the width at which the buttons wrap into rows of about equal length.
const getModeRowWidth = (modeCount, availableWidth) => {
  const rowCount = Math.ceil(modeCount / Math.floor(availableWidth / TABLET_MODE_WIDTH));
  return (Math.ceil(modeCount / rowCount) + 0.5) * TABLET_MODE_WIDTH;
};

const Attract = ({ hasMicrophone, onSelectMode }) => {
  const { event, design, translate } = useGuest();
  const { width, height, isTablet, isLandscape } = useScreenSize();
  const modeIds = uniq([event.defaultMode, ...event.modes]);
  const availableModeIds = modeIds.filter(
    (modeId) => hasMicrophone || !CAPTURE_MODES[modeId].isVideo,
  );
  const [firstModeId] = availableModeIds;
  useArmTrigger({ mustStartAtRest: true, onTurn: () => hasMicrophone && onSelectMode('v360') });
  const previewEdge = Math.min(height * 0.38, width * 0.46);

  return (
    <>
      <LinearGradient
        colors={SHADE_COLORS}
        locations={SHADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <GuestScreen isTransparent style={styles.screen}>
        <Pressable
          accessible={false}
          disabled={!firstModeId}
          onPress={() => onSelectMode(firstModeId)}
          style={styles.startArea}
        >
          <EventTitle
            width={width * (isLandscape ? 0.52 : 0.74)}
            height={Math.min(height * 0.22, width * 0.36)}
          />
          <View style={[styles.preview, isLandscape && styles.cornerPreview]}>
            <DesignPreview
              design={design}
              event={event}
              bounds={{ width: previewEdge * 0.66, height: previewEdge }}
            />
          </View>
          <AppText variant="title" isCentered style={styles.prompt}>
            {translate('booth.tapToStart')}
          </AppText>
        </Pressable>
        <ScrollView
          horizontal={!isTablet}
          showsHorizontalScrollIndicator={false}
          style={styles.modeScroller}
          contentContainerStyle={[
            styles.modes,
            isTablet && [
              styles.wrappedModes,
              { maxWidth: getModeRowWidth(modeIds.length, width - 2 * spacing.xl) },
            ],
          ]}
        >
          {modeIds.map((modeId) => (
            <ModeButton
              key={modeId}
              modeId={modeId}
              isHighlighted={modeId === firstModeId}
              disabled={!availableModeIds.includes(modeId)}
              onPress={() => onSelectMode(modeId)}
            />
          ))}
        </ScrollView>
        {availableModeIds.length < modeIds.length && (
          <AppText variant="guestBody" tone="textSecondary" isCentered>
            {translate('booth.microphoneOff')}
          </AppText>
        )}
        <LowSpaceBanner translate={translate} />
      </GuestScreen>
    </>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.md },
  startArea: { flex: 1, alignItems: 'center' },
  preview: {
    alignSelf: 'flex-start',
    margin: spacing.sm,
    marginTop: spacing.lg,
    transform: [{ rotate: '-5deg' }],
  },
  cornerPreview: { position: 'absolute', top: 0, left: spacing.sm },
  prompt: { marginTop: 'auto' },
  modeScroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  modes: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  wrappedModes: { width: '100%', alignSelf: 'center', flexWrap: 'wrap' },
});

export default Attract;
