import isMatch from 'lodash/isMatch';
import { useState } from 'react';
import { BUILT_IN_TEMPLATES } from '../../constants/videoCatalog';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';
import TemplateList from './TemplateList';

// The server fills in each ramp's defaults, so saved ramps have more keys than built-in ones.
const findSourceTemplate = (ramps) =>
  BUILT_IN_TEMPLATES.find(
    ({ speedRamps }) => speedRamps.length === ramps.length && isMatch(ramps, speedRamps),
  );

/** Chooses speed ramps from among those of the built-in templates. */
const EffectsRow = ({ value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const source = findSourceTemplate(value);
  return (
    <>
      <ListRow
        icon="speedometer-outline"
        title="Speed and effects"
        subtitle={source?.description}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Speed and effects" onClose={() => setIsOpen(false)}>
          <TemplateList
            templates={BUILT_IN_TEMPLATES}
            selectedId={source?.id}
            onSelect={({ speedRamps }) => {
              onChange(speedRamps);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
};

export default EffectsRow;
