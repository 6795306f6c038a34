import { joinDetails } from '../../../tools/formatting';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../../tools/formRules';
import FormTextField from '../../Common/FormTextField';

const EventFields = () => (
  <>
    <FormTextField
      name="eventName"
      label="Event name"
      placeholder="Your client’s name, if left empty"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
    />
    <FormTextField
      name="venue"
      label="Venue"
      placeholder="Optional"
      autoCapitalize="words"
      maxLength={MAX_SHORT_TEXT_LENGTH}
    />
  </>
);

const buildTextSection = ({ name, title, icon, hint }) => ({
  title,
  icon,
  useSummary: (values) => values[name] || 'None',
  Fields: () => (
    <FormTextField
      multiline
      name={name}
      label={title}
      hint={hint}
      maxLength={MAX_LONG_TEXT_LENGTH}
    />
  ),
});

export const DETAIL_SECTIONS = [
  {
    title: 'Event name and venue',
    icon: 'location-outline',
    useSummary: ({ eventName, venue }) => joinDetails(eventName, venue) || 'Optional',
    Fields: EventFields,
  },
  buildTextSection({
    name: 'message',
    title: 'Message',
    icon: 'chatbox-outline',
    hint: 'A personal note at the top of the proposal and its email.',
  }),
  buildTextSection({
    name: 'terms',
    title: 'Terms',
    icon: 'document-text-outline',
    hint: 'Your client agrees to these by accepting. Your next proposal starts with them.',
  }),
  buildTextSection({
    name: 'paymentInstructions',
    title: 'How to pay',
    icon: 'wallet-outline',
    hint: 'Bank details or similar, for anything not paid by card. Shared by all your proposals.',
  }),
];
