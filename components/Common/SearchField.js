import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ label, value, onChange, ...props }) => (
  <TextField
    isLabelHidden
    label={label}
    placeholder={label}
    icon="search-outline"
    value={value}
    onChangeText={onChange}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value !== '' && (
        <IconButton
          icon="close-circle"
          tone="textMuted"
          label="Clear"
          onPress={() => onChange('')}
        />
      )
    }
    {...props}
  />
);

export default SearchField;
