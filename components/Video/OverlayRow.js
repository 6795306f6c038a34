import { useState } from 'react';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { joinDetails } from '../../tools/formatting';
import { loadTemplateDesign } from '../../tools/video/clipOptions';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import { describeDesign } from '../Designs/describeDesign';
import DesignPicker from '../Designs/DesignPicker';

/** `value` is a design id, or null to follow the design of each event. */
const OverlayRow = ({ event, value, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: design } = useLiveQuery(['design'], value, (database) =>
    loadTemplateDesign(database, { overlayDesignId: value }, event),
  );
  const chosenDesignText = design && joinDetails(design.name, describeDesign(design));

  return (
    <>
      <ListRow
        icon="color-palette-outline"
        title="Overlay"
        subtitle={value ? chosenDesignText : 'Matches each event’s design'}
        onPress={() => setIsPickerOpen(true)}
      />
      {value && (
        <Button variant="plain" title="Match each event’s design" onPress={() => onChange(null)} />
      )}
      {isPickerOpen && design && (
        <DesignPicker
          title="Overlay"
          requiredFields={{ photoSlots: 1 }}
          event={event}
          selectedDesign={design}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default OverlayRow;
