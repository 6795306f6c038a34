import { useSession } from '../../tools/contexts/SessionContext';
import AppText from '../Common/AppText';
import EmailField from '../Common/EmailField';
import FormSheet from '../Common/FormSheet';

const PasswordResetSheet = ({ initialEmail, onSent, onClose }) => {
  const { api } = useSession();
  const requestLink = async ({ email }) => {
    await api.auth.requestPasswordReset({ email });
    onSent(email.trim());
  };

  return (
    <FormSheet
      title="Reset your password"
      defaultValues={{ email: initialEmail }}
      submitTitle="Email me a link"
      onSubmit={requestLink}
      onClose={onClose}
    >
      <AppText tone="textSecondary">We’ll send a link where you can choose a new one.</AppText>
      <EmailField label="Account email" autoComplete="email" />
    </FormSheet>
  );
};

export default PasswordResetSheet;
