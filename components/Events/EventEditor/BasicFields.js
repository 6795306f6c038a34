import { limitLength, MAX_SHORT_TEXT_LENGTH, requireText } from '../../../tools/formRules';
import DateRow from '../../Common/DateRow';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import { useFormValue } from '../../Common/useFormValue';

const BasicFields = () => {
  const [date, setDate] = useFormValue('date');
  return (
    <>
      <FormTextField
        name="name"
        label="Event name"
        rules={requireText('Give the event a name.')}
        autoCapitalize="words"
      />
      <FormTextField
        name="venue"
        label="Venue"
        placeholder="Optional"
        rules={limitLength(MAX_SHORT_TEXT_LENGTH)}
        autoCapitalize="words"
      />
      <ListCard>
        <DateRow
          isOptional
          emptyText="A draft until it has a date"
          value={date}
          onChange={setDate}
        />
      </ListCard>
    </>
  );
};

export default BasicFields;
