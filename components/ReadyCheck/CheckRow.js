import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';

/** A row with a tick or a warning, and an optional `action`: a Button's props. */
const CheckRow = ({ icon, title, detail, isPassed, action }) => (
  <ListRow
    icon={icon}
    title={title}
    subtitle={detail}
    trailing={
      <>
        {action && <Button variant="plain" style={styles.action} {...action} />}
        <View accessible role="img" aria-label={`${title}: ${isPassed ? 'OK' : 'warning'}`}>
          <Icon
            name={isPassed ? 'checkmark-circle' : 'alert-circle'}
            tone={isPassed ? 'success' : 'warning'}
            size={24}
          />
        </View>
      </>
    }
  />
);

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.xs },
});

export default CheckRow;
