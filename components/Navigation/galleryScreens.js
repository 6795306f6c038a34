import Gallery from '../Gallery';
import Handover from '../Handover';
import Moderation from '../Moderation';
import CaptureDetail from '../Moderation/CaptureDetail';
import Slideshow from '../Slideshow';
import VirtualBooth from '../VirtualBooth';

export const GALLERY_SCREENS = {
  CaptureDetail,
  Gallery,
  Handover,
  Moderation,
  Slideshow,
  VirtualBooth,
};
