import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { joinDetails } from '../../tools/formatting';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';

const describeSoundtrack = ({ isBuiltIn, style, durationS, beatsPerMinute }) =>
  joinDetails(
    isBuiltIn ? style : 'Your music',
    durationS && moment.utc(durationS * 1000).format('m:ss'),
    beatsPerMinute && `${Math.round(beatsPerMinute)} BPM`,
  );

// iOS cannot present the usual confirmation dialog over a sheet, so the row itself asks.
const DeleteQuestion = ({ title, onKeep, onDelete }) => (
  <View style={styles.row}>
    <View style={styles.fill}>
      <ListRow title={`Delete “${title}”?`} subtitle="New videos get a built-in track." />
    </View>
    <Button variant="plain" title="Keep" onPress={onKeep} />
    <Button variant="danger" title="Delete" onPress={onDelete} />
  </View>
);

const SoundtrackOption = ({
  soundtrack,
  isSelected,
  isPlaying,
  onSelect,
  onPlay,
  onStop,
  onDelete,
}) => {
  const { title, source, isBuiltIn } = soundtrack;
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) {
    return <DeleteQuestion title={title} onKeep={() => setIsDeleting(false)} onDelete={onDelete} />;
  }

  const idleIcon = source ? 'play' : 'volume-mute';
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'stop' : idleIcon}
        label={`${isPlaying ? 'Stop' : 'Play'} ${title}`}
        disabled={!source}
        onPress={isPlaying ? onStop : onPlay}
        style={[styles.playButton, isPlaying && styles.activePlayButton]}
      />
      <View style={styles.fill}>
        <ListRow
          role="radio"
          label={title}
          aria-checked={isSelected}
          title={title}
          subtitle={describeSoundtrack(soundtrack)}
          trailing={isSelected && <Icon name="checkmark-circle" tone="accent" />}
          onPress={onSelect}
        />
      </View>
      {!isBuiltIn && (
        <IconButton
          icon="trash-outline"
          tone="textMuted"
          label={`Delete ${title}`}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  playButton: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  activePlayButton: { backgroundColor: colors.buttonFill },
});

export default SoundtrackOption;
