import { useAudioPlayer } from 'expo-audio';
import { useState } from 'react';
import { View } from 'react-native';
import { describeError } from '../../tools/api/errors';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { playAudio } from '../../tools/playAudio';
import {
  createSoundtrack,
  deleteSoundtrack,
  describeMusicProblem,
  listSoundtracks,
  pickMusicFile,
} from '../../tools/video/soundtrackLibrary';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import QueryResult from '../Common/QueryResult';
import Sheet from '../Common/Sheet';
import SoundtrackOption from './SoundtrackOption';

const NO_MUSIC = { id: null, title: 'No music', isBuiltIn: true };

const SoundtrackSheet = ({ selectedId, isOptional, onSelect, onClose }) => {
  const workspace = useWorkspace();
  const query = useLiveQuery(['soundtrack', 'asset'], null, () => listSoundtracks(workspace));
  const player = useAudioPlayer(null);
  const [playingId, setPlayingId] = useState();
  // A toast would be hidden behind the sheet.
  const [problem, setProblem] = useState(null);
  const showError = (error) => setProblem(describeError(error));

  const stopPreview = () => {
    player.pause();
    setPlayingId(undefined);
  };
  const startPreview = ({ id, source }) => {
    player.replace(source);
    player.loop = true;
    playAudio(player);
    setPlayingId(id);
  };

  const [addMusic, isAdding] = useAction(async () => {
    const file = await pickMusicFile();
    const fileProblem = file && describeMusicProblem(file);
    setProblem(fileProblem);
    if (file && !fileProblem) {
      onSelect(await createSoundtrack(workspace, file));
    }
  }, showError);

  const [deleteMusic] = useAction((soundtrack) => {
    stopPreview();
    return deleteSoundtrack(workspace, soundtrack);
  }, showError);

  return (
    <Sheet title="Music" onClose={onClose}>
      <Button
        variant="secondary"
        icon="add"
        title="Add your own music"
        isLoading={isAdding}
        onPress={addMusic}
      />
      {problem && <Banner tone="danger" message={problem} />}
      <QueryResult query={query}>
        {(soundtracks) => (
          <View role="radiogroup">
            {[...(isOptional ? [NO_MUSIC] : []), ...soundtracks].map((soundtrack) => (
              <SoundtrackOption
                key={String(soundtrack.id)}
                soundtrack={soundtrack}
                isSelected={soundtrack.id === selectedId}
                isPlaying={soundtrack.id === playingId}
                onSelect={() => onSelect(soundtrack.id)}
                onPlay={() => startPreview(soundtrack)}
                onStop={stopPreview}
                onDelete={() => deleteMusic(soundtrack)}
              />
            ))}
          </View>
        )}
      </QueryResult>
      <AppText variant="caption" tone="textMuted">
        Built-in tracks are royalty-free. Add only music that you have the right to use.
      </AppText>
    </Sheet>
  );
};

export default SoundtrackSheet;
