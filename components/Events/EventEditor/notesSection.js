import { MAX_LONG_TEXT_LENGTH } from '../../../tools/formRules';
import FormTextField from '../../Common/FormTextField';

const NotesFields = () => (
  <FormTextField
    multiline
    name="notes"
    label="Notes"
    hint="Load-in, contacts, the Wi-Fi password. Guests never see these."
    maxLength={MAX_LONG_TEXT_LENGTH}
  />
);

export default {
  title: 'Notes for staff',
  icon: 'document-text-outline',
  useSummary: ({ notes }) => notes || 'None',
  Fields: NotesFields,
};
