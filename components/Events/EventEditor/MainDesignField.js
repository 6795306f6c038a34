import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../Common/Button';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import { describeDesign } from '../../Designs/describeDesign';
import DesignPicker from '../../Designs/DesignPicker';
import DesignSample from '../../Designs/DesignSample';
import LayoutChooser from '../../Designs/LayoutChooser';

const MainDesignField = ({ event, design, onSelect }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const requiredFields = event.printSize === 'none' ? {} : { size: event.printSize };

  return (
    <>
      <ListCard>
        <ListRow
          title={design.name}
          subtitle={describeDesign(design)}
          trailing={
            <Button
              variant="secondary"
              title="Change design"
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      </ListCard>
      <DesignSample isTwoUp design={design} event={event} style={styles.sample} />
      {design.isBuiltIn && (
        <LayoutChooser design={design} requiredFields={requiredFields} onSelect={onSelect} />
      )}
      {isPickerOpen && (
        <DesignPicker
          title="Choose a design"
          requiredFields={requiredFields}
          event={event}
          selectedDesign={design}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sample: { height: 300 },
});

export default MainDesignField;
