import { BUILT_IN_TEMPLATES } from '../constants/videoCatalog';
import { useRecords } from '../tools/contexts/useLiveQuery';
import { DEFAULT_TEMPLATE } from '../tools/video/clipOptions';
import Button from './Common/Button';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import PreviewLayout from './Video/PreviewLayout';
import TemplateList from './Video/TemplateList';
import TemplatePreview from './Video/TemplatePreview';

/** Opened by `useTemplatePicker`. Route params: `event`, `templateId` and `confirmTitle`. */
const VideoTemplates = ({ navigation, route }) => {
  const { event, templateId, returnScreen, confirmTitle = 'Use this template' } = route.params;
  const query = useRecords('videoTemplate');
  const templates = [...(query.data ?? []), ...BUILT_IN_TEMPLATES];
  const template = templates.find(({ id }) => id === templateId) ?? DEFAULT_TEMPLATE;
  const confirmChoice = () =>
    navigation.popTo(returnScreen, { pickedTemplateId: template.id }, { merge: true });

  const preview = (
    <TemplatePreview template={template} event={event}>
      <Button
        variant="secondary"
        title={template.isBuiltIn ? 'Customize' : 'Edit'}
        onPress={() => navigation.navigate('VideoTemplateEditor', { event, template })}
      />
    </TemplatePreview>
  );

  return (
    <Screen
      title="360 templates"
      isScrollable={false}
      onBack={navigation.goBack}
      footer={<Button title={confirmTitle} disabled={query.isLoading} onPress={confirmChoice} />}
    >
      <QueryResult query={query}>
        {() => (
          <PreviewLayout preview={preview}>
            <TemplateList
              templates={templates}
              selectedId={template.id}
              onSelect={({ id }) => navigation.setParams({ templateId: id })}
            />
          </PreviewLayout>
        )}
      </QueryResult>
    </Screen>
  );
};

export default VideoTemplates;
