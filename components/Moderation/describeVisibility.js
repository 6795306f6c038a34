import { isApproved } from '../../tools/galleries/approval';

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
const HIDDEN = {
  icon: 'eye-off-outline',
  title: 'Hidden',
  subtitle: 'Only the guest’s own link shows it.',
};

export const describeVisibility = (capture, event) => {
  if (capture.isPrivate) {
    return PRIVATE;
  }
  return isApproved(capture, event) ? APPROVED : HIDDEN;
};
