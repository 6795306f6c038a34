import pick from 'lodash/pick';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useAction, useFeedback } from '../tools/contexts/FeedbackContext';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { requireText } from '../tools/formRules';
import { DEFAULT_TEMPLATE } from '../tools/video/clipOptions';
import Button from './Common/Button';
import Columns from './Common/Columns';
import FormTextField from './Common/FormTextField';
import ListCard from './Common/ListCard';
import Screen from './Common/Screen';
import { useUnsavedChangesGuard } from './Common/useUnsavedChangesGuard';
import EffectsRow from './Video/EffectsRow';
import OverlayRow from './Video/OverlayRow';
import RampSteps from './Video/RampSteps';
import SoundtrackRow from './Video/SoundtrackRow';
import TemplatePreview from './Video/TemplatePreview';

const getInitialValues = (template) => ({
  ...pick(template, ['soundtrackId', 'speedRamps', 'overlayDesignId']),
  name: template.isBuiltIn ? `My ${template.name}` : template.name,
});

/** Route params: `event` for the preview, and `template`. Saving a built-in one makes a copy. */
const VideoTemplateEditor = ({ navigation, route }) => {
  const { event, template } = route.params;
  const { store } = useWorkspace();
  const { confirmAction } = useFeedback();
  const form = useForm({ defaultValues: getInitialValues(template) });
  const values = useWatch({ control: form.control });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const bindField = (name) => ({
    value: values[name],
    onChange: (value) => form.setValue(name, value, { shouldDirty: true }),
  });
  const returnToPicker = (templateId) => {
    allowLeaving();
    navigation.popTo('VideoTemplates', { templateId }, { merge: true });
  };

  const [saveTemplate, isSaving] = useAction(async (fields) => {
    if (template.isBuiltIn) {
      returnToPicker(await store.createRecord('videoTemplate', fields));
    } else {
      await store.updateRecord(
        'videoTemplate',
        template.id,
        pick(fields, Object.keys(dirtyFields)),
      );
      returnToPicker(template.id);
    }
  });

  const [deleteTemplate] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this template?',
      message: `Events that use it switch to ${DEFAULT_TEMPLATE.name}. Finished videos don’t change.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('videoTemplate', template.id);
      returnToPicker(DEFAULT_TEMPLATE.id);
    }
  });

  const fields = (
    <>
      <FormTextField
        name="name"
        label="Template name"
        rules={requireText('Give the template a name.')}
      />
      <ListCard>
        <EffectsRow {...bindField('speedRamps')} />
        <SoundtrackRow icon="musical-notes-outline" {...bindField('soundtrackId')} />
        <OverlayRow event={event} {...bindField('overlayDesignId')} />
      </ListCard>
      <RampSteps speedRamps={values.speedRamps} />
      {!template.isBuiltIn && (
        <Button variant="danger" title="Delete template" onPress={deleteTemplate} />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={template.isBuiltIn ? 'New template' : 'Edit template'}
        onBack={navigation.goBack}
        footer={
          <Button
            title="Save template"
            isLoading={isSaving}
            onPress={form.handleSubmit(saveTemplate)}
          />
        }
      >
        <Columns first={<TemplatePreview template={values} event={event} />} second={fields} />
      </Screen>
    </FormProvider>
  );
};

export default VideoTemplateEditor;
