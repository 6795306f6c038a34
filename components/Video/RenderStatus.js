import { StyleSheet } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { spacing } from '../../constants/theme';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useRenderDesign } from '../../tools/contexts/RendererContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { joinDetails } from '../../tools/formatting';
import { getVideoSettings } from '../../tools/video/clipOptions';
import { requestRender } from '../../tools/video/requestRender';
import Button from '../Common/Button';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import ProgressBar from '../Common/ProgressBar';
import { useTemplate, useTemplatePicker } from './useTemplates';

const FAILURE_REASONS = {
  damaged_recording: 'The recording is damaged or was cut off, so it can’t be read.',
  server_error: 'The server ran into a problem while making it.',
};

const describeRender = (
  { renderStatus, renderProgress, renderError, durationS, frameRate },
  templateName,
) =>
  ({
    queued: {
      icon: 'hourglass-outline',
      title: 'Waiting its turn',
      subtitle: 'The recording has arrived, and the video is next.',
    },
    rendering: {
      icon: 'film-outline',
      title: 'Making the video',
      subtitle: `${Math.round(renderProgress * 100)}% done`,
    },
    done: {
      icon: 'checkmark-circle-outline',
      tone: 'success',
      title: 'Video ready',
      subtitle: joinDetails(
        templateName,
        `${Math.round(durationS)} s recorded at ${Math.round(frameRate)} fps`,
      ),
    },
    failed: {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'The video couldn’t be made',
      subtitle: `${FAILURE_REASONS[renderError]} The original is kept.`,
    },
  })[renderStatus] ?? {
    icon: 'cloud-upload-outline',
    title: 'Waiting for the recording',
    subtitle: 'The video is made as soon as the booth uploads it.',
  };

const RenderCard = ({ capture, event }) => {
  const workspace = useWorkspace();
  const renderDesign = useRenderDesign();
  const isOwner = useIsOwner();
  const isSpin = capture.mode === 'v360';
  const templateId = capture.renderSettings?.templateId ?? getVideoSettings(event).spinTemplateId;
  const template = useTemplate(templateId);
  const [renderAgain, isRequesting] = useAction((nextTemplateId) =>
    requestRender({ workspace, renderDesign, capture, event, templateId: nextTemplateId }),
  );
  const openTemplatePicker = useTemplatePicker(renderAgain);
  const canRenderAgain = isOwner && ['done', 'failed'].includes(capture.renderStatus);

  return (
    <Card style={styles.card}>
      <ListRow {...describeRender(capture, isSpin && template?.name)} />
      {capture.renderStatus === 'rendering' && (
        <ProgressBar fraction={capture.renderProgress} label="Making the video" />
      )}
      {canRenderAgain && (
        <Button
          variant="secondary"
          icon="refresh"
          title="Render again"
          isLoading={isRequesting}
          onPress={renderAgain}
        />
      )}
      {canRenderAgain && isSpin && (
        <Button
          variant="secondary"
          icon="film-outline"
          title="Try another template"
          disabled={isRequesting}
          onPress={() =>
            openTemplatePicker({ event, templateId, confirmTitle: 'Render with this template' })
          }
        />
      )}
    </Card>
  );
};

/** The state of a clip's render, and the owner's ways to repeat it. Empty for a still. */
const RenderStatus = ({ capture }) => {
  const { data: event } = useRecord('event', capture.eventId);
  return event && CAPTURE_MODES[capture.mode].isVideo ? (
    <RenderCard capture={capture} event={event} />
  ) : null;
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});

export default RenderStatus;
