import { useState } from 'react';
import { joinDetails } from '../../tools/formatting';
import ListRow from '../Common/ListRow';
import SoundtrackSheet from './SoundtrackSheet';
import { useSoundtrack } from './useSoundtrack';

/** `value` is a soundtrack id. With `isOptional`, it may be null for no music. */
const SoundtrackRow = ({ icon, value, isOptional, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const soundtrack = useSoundtrack(value);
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
