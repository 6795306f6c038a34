import { normalizePhone } from '../../tools/addresses';
import { useAccount } from '../../tools/contexts/AccountContext';
import { OPTIONAL_EMAIL_RULES } from '../../tools/formRules';
import EmailField from '../Common/EmailField';
import FormTextField from '../Common/FormTextField';
import ListCard from '../Common/ListCard';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';
import { useFormValue } from '../Common/useFormValue';

const ContactFields = () => {
  const { country } = useAccount();
  const [isFormEnabled, setIsFormEnabled] = useFormValue('contactFormEnabled');
  const validatePhone = (text) =>
    !text?.trim() || Boolean(normalizePhone(text, country)) || 'Enter a full phone number.';

  return (
    <Section overline="Contact">
      <ListCard>
        <SwitchRow
          icon="chatbox-outline"
          title="Contact form"
          subtitle="Inquiries reach you on Home and by email."
          value={isFormEnabled}
          onChange={setIsFormEnabled}
        />
      </ListCard>
      <EmailField
        name="contactEmail"
        label="Public email"
        placeholder="Optional"
        rules={OPTIONAL_EMAIL_RULES}
      />
      <FormTextField
        name="contactPhone"
        label="Public phone"
        placeholder="Optional"
        inputMode="tel"
        rules={{ validate: validatePhone }}
      />
    </Section>
  );
};

export default ContactFields;
