import { FormProvider, useForm } from 'react-hook-form';
import { MAX_LAYER_TEXT_LENGTH } from '../../constants/designEditor';
import {
  TEXT_FIELDS,
  toEditableText,
  toStoredText,
} from '../../tools/designEditor/layerDescriptions';
import { buildTextLayer } from '../../tools/designEditor/newLayers';
import { requireText } from '../../tools/formRules';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import Grid from '../Common/Grid';
import Sheet from '../Common/Sheet';
import { useEditor } from './EditorContext';

/** Edits the words of a text `layer`, or with no `layer` adds one. */
const TextSheet = ({ layer, onClose }) => {
  const { design, addLayer, updateLayer } = useEditor();
  const form = useForm({ defaultValues: { text: toEditableText(layer?.text ?? '') } });

  const appendField = ({ placeholder }) =>
    form.setValue('text', form.getValues('text').replace(/(\S)$/, '$1 ') + placeholder, {
      shouldValidate: true,
    });

  const applyText = (values) => {
    const text = toStoredText(values.text.trim());
    if (layer) {
      updateLayer(layer.id, { text });
    } else {
      addLayer(buildTextLayer(design, text));
    }
    onClose();
  };

  // Closing the sheet keeps valid text too, since Undo can take it back.
  return (
    <Sheet title={layer ? 'Edit text' : 'Add text'} onClose={form.handleSubmit(applyText, onClose)}>
      <FormProvider {...form}>
        <FormTextField
          name="text"
          label="Your text"
          hint="Each event fills in its own name and date."
          rules={requireText('Type some text, or add the event’s name.', MAX_LAYER_TEXT_LENGTH)}
          multiline
          autoFocus
        />
      </FormProvider>
      <Grid columnCount={2}>
        {TEXT_FIELDS.map((field) => (
          <Button
            key={field.token}
            variant="secondary"
            icon="add"
            title={field.label}
            label={`Insert ${field.label}`}
            onPress={() => appendField(field)}
          />
        ))}
      </Grid>
      <Button title="Done" onPress={form.handleSubmit(applyText)} />
    </Sheet>
  );
};

export default TextSheet;
