import { useState } from 'react';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { joinDetails } from '../../tools/formatting';
import { loadSoundtrack } from '../../tools/video/clipOptions';
import ListRow from '../Common/ListRow';
import SoundtrackSheet from './SoundtrackSheet';

/** `value` is a soundtrack id. With `isOptional`, it may be null for no music. */
const SoundtrackRow = ({ icon, value, isOptional, onChange }) => {
  const workspace = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const { data: soundtrack } = useLiveQuery(['soundtrack'], value, () =>
    loadSoundtrack(workspace, value),
  );
  return (
    <>
      <ListRow
        icon={icon}
        title="Music"
        subtitle={value ? joinDetails(soundtrack?.title, soundtrack?.style) : 'No music'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SoundtrackSheet
          selectedId={soundtrack?.id ?? null}
          isOptional={isOptional}
          onSelect={(soundtrackId) => {
            onChange(soundtrackId);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SoundtrackRow;
