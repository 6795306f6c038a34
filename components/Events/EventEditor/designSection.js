import { useEventDesigns } from '../../../tools/contexts/useEventDesigns';
import { BUILT_IN_CATALOG, getBuiltInDesign } from '../../../tools/designs/builtInDesigns';
import { matchesPrintSize } from '../../../tools/designs/eventDesigns';
import { joinDetails } from '../../../tools/formatting';
import { MAX_NAME_LENGTH } from '../../../tools/formRules';
import FormTextField from '../../Common/FormTextField';
import Grid from '../../Common/Grid';
import DesignTile, { describeDesign } from '../../Designs/DesignTile';
import PrintSizeChips from './PrintSizeChips';
import { useEditorDesign } from './useEditorDesign';

const DesignFields = () => {
  const { values, design, selectDesign } = useEditorDesign();
  const designs = BUILT_IN_CATALOG.filter((entry) => matchesPrintSize(entry, values.printSize)).map(
    ({ id }) => getBuiltInDesign(id),
  );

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
      <Grid columnCount={2}>
        {designs.map((item) => (
          <DesignTile
            key={item.id}
            design={item}
            event={{ ...values, name: values.name || item.sampleTitle }}
            isSelected={item.id === design?.id}
            onPress={() => selectDesign(item)}
          />
        ))}
      </Grid>
    </>
  );
};

const useSummary = (values) => {
  const { design } = useEventDesigns(values);
  return design && joinDetails(design.name, describeDesign(design));
};

export default { title: 'Design', icon: 'color-palette-outline', useSummary, Fields: DesignFields };
