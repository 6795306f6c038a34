import ChipGroup from '../../Common/ChipGroup';
import { useEditorDesign } from './useEditorDesign';

const PRINT_SIZE_OPTIONS = [
  { value: '2x6', label: '2×6 strips' },
  { value: '4x6', label: '4×6 print' },
  { value: 'none', label: 'No prints' },
];

const PrintSizeChips = () => {
  const { values, selectPrintSize } = useEditorDesign();
  return (
    <ChipGroup options={PRINT_SIZE_OPTIONS} value={values.printSize} onChange={selectPrintSize} />
  );
};

export default PrintSizeChips;
