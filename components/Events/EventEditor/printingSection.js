import ListCard from '../../Common/ListCard';
import StepperRow from '../../Common/StepperRow';
import { useFormValue } from '../../Common/useFormValue';
import { describePrinting } from '../describeEvent';
import PrintSizeChips from './PrintSizeChips';

const PrintingFields = () => {
  const [printSize] = useFormValue('printSize');
  const [printCopies, setPrintCopies] = useFormValue('printCopies');

  return (
    <>
      <PrintSizeChips />
      {printSize !== 'none' && (
        <ListCard>
          <StepperRow
            icon="copy-outline"
            title="Copies"
            subtitle={printSize === '2x6' && 'Two strips each'}
            min={1}
            max={4}
            value={printCopies}
            onChange={setPrintCopies}
          />
        </ListCard>
      )}
    </>
  );
};

export default {
  title: 'Printing',
  icon: 'print-outline',
  useSummary: describePrinting,
  Fields: PrintingFields,
};
