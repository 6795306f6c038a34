import { useState } from 'react';
import { describeSheetsLeft } from '../../tools/printing/describePrinting';
import FormSheet from '../Common/FormSheet';
import FormTextField from '../Common/FormTextField';
import ListRow from '../Common/ListRow';

const SHEET_COUNT_RULES = {
  validate: (text) => /^\d{0,4}$/.test(text.trim()) || 'Enter a whole number up to 9999.',
};

const PaperCounterRow = ({ sheetsLeft, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="documents-outline"
        title="Paper counter"
        subtitle={describeSheetsLeft(sheetsLeft) ?? 'Not counting'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title="Paper counter"
          defaultValues={{ sheetCount: String(sheetsLeft ?? '') }}
          submitTitle="Save"
          onSubmit={({ sheetCount }) => onChange(sheetCount.trim() ? Number(sheetCount) : null)}
          onClose={() => setIsOpen(false)}
        >
          <FormTextField
            name="sheetCount"
            label="Sheets in the printer"
            hint="Set it again after each refill. Leave it empty to stop counting."
            inputMode="numeric"
            selectTextOnFocus
            rules={SHEET_COUNT_RULES}
          />
        </FormSheet>
      )}
    </>
  );
};

export default PaperCounterRow;
