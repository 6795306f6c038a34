import { StyleSheet } from 'react-native';
import Button from './Button';

/** The last row of a ListCard, which adds another row. */
const AddButton = (props) => (
  <Button variant="plain" icon="add-circle-outline" style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});

export default AddButton;
