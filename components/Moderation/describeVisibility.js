import { isApproved } from '../../tools/galleries/approval';
import { hasMedia } from '../../tools/galleries/captureMedia';

const PRIVATE = {
  icon: 'lock-closed-outline',
  title: 'Private',
  subtitle: 'This virtual booth guest chose to stay out of the gallery.',
};
const APPROVED = {
  icon: 'eye-outline',
  title: 'Approved',
  subtitle: 'Shown in the slideshow, the station and the gallery.',
};
const PENDING = {
  icon: 'cloud-upload-outline',
  title: 'Arriving',
  subtitle: 'Approved, and shown as soon as it is ready.',
};
const RENDER_FAILED = {
  icon: 'alert-circle-outline',
  title: 'Failed',
  subtitle: 'Approved, but guests can’t see it until it has a video.',
};
const HIDDEN = {
  icon: 'eye-off-outline',
  title: 'Hidden',
  subtitle: 'Only the guest’s own link shows it.',
};

export const describeVisibility = (capture, event) => {
  if (capture.isPrivate) {
    return PRIVATE;
  }
  if (!isApproved(capture, event)) {
    return HIDDEN;
  }
  if (hasMedia(capture)) {
    return APPROVED;
  }
  return capture.renderStatus === 'failed' ? RENDER_FAILED : PENDING;
};
