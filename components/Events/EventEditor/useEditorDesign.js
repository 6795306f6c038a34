import { useFormContext, useWatch } from 'react-hook-form';
import { useEventDesigns } from '../../../tools/contexts/useEventDesigns';
import { getDesignForPrintSize, matchesPrintSize } from '../../../tools/designs/eventDesigns';
import { getDesignFields } from '../../../tools/events/eventRules';

/** Keeps the editor's design and print size matched. */
export const useEditorDesign = () => {
  const { setValue } = useFormContext();
  const values = useWatch();
  const { design, singlePhotoDesign } = useEventDesigns(values);

  const setFields = (fields) =>
    Object.entries(fields).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
  const selectDesign = (nextDesign) => {
    // Another layout of the same family keeps the chosen single-photo design.
    const isSameFamily =
      (nextDesign.familyId ?? nextDesign.id) === (design?.familyId ?? design?.id);
    setFields(isSameFamily ? { designId: nextDesign.id } : getDesignFields(nextDesign));
  };
  const selectPrintSize = (printSize) => {
    setFields({ printSize });
    if (!design || !matchesPrintSize(design, printSize)) {
      selectDesign(getDesignForPrintSize(design, printSize));
    }
  };

  return { values, design, singlePhotoDesign, selectDesign, selectPrintSize };
};
