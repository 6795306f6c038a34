import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getRecord } from '../../tools/database/records';
import { createEvent, getEditableFields, updateEvent } from '../../tools/events/eventRules';
import { useScreenSize } from '../../tools/screenSize';
import { saveEditedSurvey } from '../../tools/surveys';
import Button from '../Common/Button';
import ListCard from '../Common/ListCard';
import Screen from '../Common/Screen';
import Section from '../Common/Section';
import SplitView from '../Common/SplitView';
import SubScreen from '../Common/SubScreen';
import { useUnsavedChangesGuard } from '../Common/useUnsavedChangesGuard';
import BasicFields from './EventEditor/BasicFields';
import SectionRow from './EventEditor/SectionRow';
import { EDITOR_SECTIONS } from './EventEditor/sections';

/** Route params: `event` to edit, or `initialFields` for a new one, and `sectionTitle` to open. */
const EventEditor = ({ navigation, route }) => {
  const { event, initialFields, sectionTitle } = route.params ?? {};
  const { database, store } = useWorkspace();
  const { isWide } = useScreenSize();
  const [initialValues] = useState(() => getEditableFields(event ?? initialFields));
  const form = useForm({ defaultValues: initialValues });
  const [openedSection, setOpenedSection] = useState(
    EDITOR_SECTIONS.find(({ title }) => title === sectionTitle),
  );
  const section = openedSection ?? (isWide ? EDITOR_SECTIONS[0] : null);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const [saveEvent, isSaving] = useAction(async (formValues) => {
    const values = await saveEditedSurvey(store, formValues);
    const currentEvent = await getRecord(database, 'event', event?.id);
    await (currentEvent
      ? updateEvent(store, currentEvent, { initialValues, values })
      : createEvent(store, values));
    allowLeaving();
    navigation.goBack();
  });

  const mainColumn = (
    <>
      <BasicFields />
      <ListCard>
        {EDITOR_SECTIONS.map((item) => (
          <SectionRow
            key={item.title}
            section={item}
            isSelected={isWide && item === section}
            onPress={() => setOpenedSection(item)}
          />
        ))}
      </ListCard>
    </>
  );

  return (
    <FormProvider {...form}>
      <SubScreen
        title={section?.title}
        content={section && !isWide && <section.Fields />}
        onClose={() => setOpenedSection(null)}
      >
        <Screen
          title={event ? 'Edit event' : 'New event'}
          onBack={navigation.goBack}
          isScrollable={!isWide}
          footer={
            <Button
              title="Save event"
              isLoading={isSaving}
              onPress={form.handleSubmit(saveEvent)}
            />
          }
        >
          {isWide ? (
            <SplitView
              first={mainColumn}
              secondKey={section.title}
              second={
                <Section title={section.title}>
                  <section.Fields />
                </Section>
              }
            />
          ) : (
            mainColumn
          )}
        </Screen>
      </SubScreen>
    </FormProvider>
  );
};

export default EventEditor;
