import { useIsFocused } from '@react-navigation/native';
import { useAssets } from 'expo-asset';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../../tools/screenSize';
import { loadTemplatePlayback } from '../../tools/video/clipOptions';
import { getTimelineDuration } from '../../tools/video/timeline';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import MeasuredView from '../Common/MeasuredView';
import ClipPlayer from './ClipPlayer';

const SAMPLE_CLIP = require('../../assets/video/sample-spin.mp4');
const SAMPLE_DURATION_S = 10;

const Detail = ({ icon, text }) => (
  <View style={styles.detail}>
    <Icon name={icon} size={16} tone="textMuted" />
    <AppText variant="caption" tone="textSecondary" numberOfLines={2} style={styles.fill}>
      {text}
    </AppText>
  </View>
);

/** Plays `template` on a sample spin, in the design of `event`. `children` follow its details. */
const TemplatePreview = ({ template, event, children }) => {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const { height, isWide, isTablet } = useScreenSize();
  const [assets] = useAssets([SAMPLE_CLIP]);
  const { speedRamps, soundtrackId, overlayDesignId } = template;
  const { data: playback } = useLiveQuery(
    ['soundtrack', 'design'],
    [speedRamps, soundtrackId, overlayDesignId],
    () => loadTemplatePlayback(workspace, { template, event, recordingS: SAMPLE_DURATION_S }),
  );
  const isColumn = isWide && isTablet;

  const renderPlayer = (bounds) =>
    assets && playback && isFocused ? (
      <ClipPlayer
        startsMuted
        uri={assets[0].localUri}
        playback={playback}
        event={event}
        bounds={bounds}
      />
    ) : (
      <ActivityIndicator color={colors.textMuted} />
    );

  return (
    <Card style={!isColumn && styles.row}>
      <MeasuredView
        style={[!isColumn && styles.fill, { height: height * (isColumn ? 0.52 : 0.3) }]}
      >
        {renderPlayer}
      </MeasuredView>
      <View style={[styles.details, !isColumn && styles.fill]}>
        <AppText role="heading" variant={isColumn ? 'subtitle' : 'heading'} numberOfLines={2}>
          {template.name}
        </AppText>
        {playback && (
          <>
            <Detail icon="musical-notes-outline" text={playback.soundtrack.title} />
            <Detail
              icon="time-outline"
              text={`A ${SAMPLE_DURATION_S} s spin makes a video of ${Math.round(getTimelineDuration(playback.timeline))} s`}
            />
          </>
        )}
        {children}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  fill: { flex: 1 },
  details: { gap: spacing.sm },
  detail: { flexDirection: 'row', gap: spacing.sm },
});

export default TemplatePreview;
