import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';

/** A summary of a mode's settings, which opens `children` in a sheet. */
const OptionsRow = ({ title, summary, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <View style={styles.row}>
      <ListRow title={title} label={title} subtitle={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {children}
          <Button title="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});

export default OptionsRow;
