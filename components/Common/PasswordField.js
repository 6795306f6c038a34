import { useState } from 'react';
import { NEW_PASSWORD_RULES } from '../../tools/formRules';
import FormTextField from './FormTextField';
import IconButton from './IconButton';

const PasswordField = ({ isNew, ...props }) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      rules={isNew ? NEW_PASSWORD_RULES : { required: 'Enter your password.' }}
      hint={isNew ? 'At least 8 characters.' : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          tone="textMuted"
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
