import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { describeSheetsLeft } from '../../tools/printing/describePrinting';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';

const SHEET_COUNT_RULES = {
  validate: (text) => /^\d{1,4}$/.test(text.trim()) || 'Enter a whole number up to 9999.',
};

const PaperCounterSheet = ({ sheetsLeft, onChange, onClose }) => {
  const form = useForm({ defaultValues: { sheetCount: '' } });
  const saveCount = (sheetCount) => {
    onChange(sheetCount);
    onClose();
  };

  return (
    <FormProvider {...form}>
      <Sheet title="Paper counter" onClose={onClose}>
        <FormTextField
          name="sheetCount"
          label="Sheets in the printer"
          hint="Boothlight counts down as it prints. Set it again after each refill."
          inputMode="numeric"
          rules={SHEET_COUNT_RULES}
        />
        <Button
          title="Save"
          onPress={form.handleSubmit(({ sheetCount }) => saveCount(Number(sheetCount)))}
        />
        {sheetsLeft !== null && (
          <Button variant="plain" title="Stop counting" onPress={() => saveCount(null)} />
        )}
      </Sheet>
    </FormProvider>
  );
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
        <PaperCounterSheet
          sheetsLeft={sheetsLeft}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default PaperCounterRow;
