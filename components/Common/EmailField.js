import { EMAIL_RULES } from '../../tools/formRules';
import FormTextField from './FormTextField';

const EmailField = (props) => (
  <FormTextField
    name="email"
    label="Email"
    rules={EMAIL_RULES}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
