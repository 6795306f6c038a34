import { useEventDesigns } from '../../../tools/contexts/useEventDesigns';
import { joinDetails } from '../../../tools/formatting';
import { MAX_NAME_LENGTH } from '../../../tools/formRules';
import FormTextField from '../../Common/FormTextField';
import Skeleton from '../../Common/Skeleton';
import { describeDesign } from '../../Designs/describeDesign';
import MainDesignField from './MainDesignField';
import PrintSizeChips from './PrintSizeChips';
import SinglePhotoDesignField from './SinglePhotoDesignField';
import { useEditorDesign } from './useEditorDesign';

const DesignFields = () => {
  const { values, design, singlePhotoDesign, selectDesign } = useEditorDesign();

  return (
    <>
      <FormTextField
        name="printedTitle"
        label="Printed title"
        placeholder={values.name}
        hint="Leave empty to print the event’s name."
        maxLength={MAX_NAME_LENGTH}
      />
      <PrintSizeChips />
      {design ? (
        <>
          <MainDesignField event={values} design={design} onSelect={selectDesign} />
          <SinglePhotoDesignField event={values} design={singlePhotoDesign} />
        </>
      ) : (
        <Skeleton />
      )}
    </>
  );
};

const useSummary = (values) => {
  const { design } = useEventDesigns(values);
  return design && joinDetails(design.name, describeDesign(design));
};

export default { title: 'Design', icon: 'color-palette-outline', useSummary, Fields: DesignFields };
