import { isScreenAllowed } from '../../constants/access';
import Booth from '../Booth';
import Dashboard from '../Dashboard';
import Designs from '../Designs';
import Events from '../Events';
import EventDetail from '../Events/EventDetail';
import EventEditor from '../Events/EventEditor';
import More from '../More';
import Proposals from '../Proposals';
import SharingStation from '../SharingStation';
import { ACCOUNT_SCREENS } from './accountScreens';
import { BOOKING_SCREENS } from './bookingScreens';
import { BOOTH_SCREENS } from './boothScreens';
import { DESIGN_SCREENS } from './designScreens';
import { GALLERY_SCREENS } from './galleryScreens';
import { INSIGHT_SCREENS } from './insightScreens';
import { VIDEO_SCREENS } from './videoScreens';

// Each `icon` is outlined at rest and filled when its tab is active.
const TABS = [
  { name: 'Home', icon: 'home', component: Dashboard },
  { name: 'Events', icon: 'calendar', component: Events },
  { name: 'Designs', icon: 'color-palette', component: Designs },
  { name: 'Proposals', icon: 'document-text', component: Proposals },
  { name: 'More', icon: 'grid', component: More },
];

const STACK_SCREENS = {
  EventDetail,
  EventEditor,
  ...ACCOUNT_SCREENS,
  ...BOOKING_SCREENS,
  ...BOOTH_SCREENS,
  ...DESIGN_SCREENS,
  ...GALLERY_SCREENS,
  ...INSIGHT_SCREENS,
  ...VIDEO_SCREENS,
};

export const KIOSK_SCREENS = { Booth, SharingStation };

export const listTabs = (role) => TABS.filter(({ name }) => isScreenAllowed(name, role));

export const listStackScreens = (role) =>
  Object.entries(STACK_SCREENS).filter(([name]) => isScreenAllowed(name, role));
