import { MAX_SHORT_TEXT_LENGTH, requireText } from '../../../tools/formRules';
import { parseOptions, validateOptions } from '../../../tools/surveys';
import ChipGroup from '../../Common/ChipGroup';
import FormSheet from '../../Common/FormSheet';
import FormTextField from '../../Common/FormTextField';
import { useFormValue } from '../../Common/useFormValue';

export const QUESTION_TYPES = {
  rating: { label: 'Star rating', icon: 'star-outline' },
  choice: { label: 'Choice', icon: 'list-outline' },
  text: { label: 'Written answer', icon: 'create-outline' },
};
const TYPE_OPTIONS = Object.entries(QUESTION_TYPES).map(([value, { label }]) => ({ value, label }));
const NEW_QUESTION = { text: '', type: 'rating', options: [] };
const TEXT_RULES = requireText('Write the question.', MAX_SHORT_TEXT_LENGTH);

const QuestionFields = ({ otherTexts }) => {
  const [type, setType] = useFormValue('type');
  const validateText = (text) =>
    otherTexts.includes(text.trim()) ? 'The survey already asks this.' : TEXT_RULES.validate(text);
  return (
    <>
      <FormTextField
        name="text"
        label="Question"
        placeholder="How much fun was the booth?"
        rules={{ ...TEXT_RULES, validate: validateText }}
      />
      <ChipGroup options={TYPE_OPTIONS} value={type} onChange={setType} />
      {type === 'choice' && (
        <FormTextField
          multiline
          name="optionsText"
          label="Choices"
          hint="One on each line."
          rules={{ validate: validateOptions }}
        />
      )}
    </>
  );
};

const QuestionSheet = ({ question = NEW_QUESTION, otherTexts, onSubmit, onClose }) => (
  <FormSheet
    title={question === NEW_QUESTION ? 'New question' : 'Edit question'}
    defaultValues={{
      text: question.text,
      type: question.type,
      optionsText: question.options.join('\n'),
    }}
    submitTitle="Save question"
    onSubmit={({ text, type, optionsText }) =>
      onSubmit({
        text: text.trim(),
        type,
        options: type === 'choice' ? parseOptions(optionsText) : [],
      })
    }
    onClose={onClose}
  >
    <QuestionFields otherTexts={otherTexts} />
  </FormSheet>
);

export default QuestionSheet;
