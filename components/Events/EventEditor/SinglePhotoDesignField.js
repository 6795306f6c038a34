import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import Button from '../../Common/Button';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import Section from '../../Common/Section';
import { useFormValue } from '../../Common/useFormValue';
import { describeDesign } from '../../Designs/describeDesign';
import DesignPicker from '../../Designs/DesignPicker';
import DesignSample from '../../Designs/DesignSample';

const SinglePhotoDesignField = ({ event, design }) => {
  const [chosenId, setChosenId] = useFormValue('singlePhotoDesignId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section overline="GIFs, group shots and videos">
      <ListCard>
        <ListRow
          label={`Change the one-photo design, ${design.name}`}
          leading={
            <DesignSample
              design={design}
              event={event}
              padding={spacing.sm}
              style={styles.sample}
            />
          }
          title={design.name}
          subtitle={chosenId ? describeDesign(design) : 'Matches the main design'}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {chosenId && (
        <Button variant="plain" title="Match the main design" onPress={() => setChosenId(null)} />
      )}
      {isPickerOpen && (
        <DesignPicker
          title="One-photo design"
          requiredFields={{ photoSlots: 1 }}
          event={event}
          selectedDesign={design}
          onSelect={({ id }) => setChosenId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  sample: { width: 120, height: 120, borderRadius: radii.control },
});

export default SinglePhotoDesignField;
