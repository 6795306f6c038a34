import { Switch } from 'react-native';
import { colors } from '../../constants/theme';
import ListRow from './ListRow';

const SwitchRow = ({ value, onChange, disabled, ...props }) => (
  <ListRow
    {...props}
    trailing={
      <Switch
        aria-label={props.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.buttonFill }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
      />
    }
  />
);

export default SwitchRow;
