import VideoTemplateEditor from '../VideoTemplateEditor';
import VideoTemplates from '../VideoTemplates';

export const VIDEO_SCREENS = { VideoTemplates, VideoTemplateEditor };
