import { isScreenAllowed } from '../../constants/access';
import Booth from '../Booth';
import Dashboard from '../Dashboard';
import Events from '../Events';
import EventDetail from '../Events/EventDetail';
import EventEditor from '../Events/EventEditor';
import More from '../More';
import Printer from '../Printer';

// Each `icon` is outlined at rest and filled when its tab is active.
const TABS = [
  { name: 'Home', icon: 'home', component: Dashboard },
  { name: 'Events', icon: 'calendar', component: Events },
  { name: 'More', icon: 'grid', component: More },
];

const STACK_SCREENS = { EventDetail, EventEditor, Printer };

export const KIOSK_SCREENS = { Booth };

export const listTabs = (role) => TABS.filter(({ name }) => isScreenAllowed(name, role));

export const listStackScreens = (role) =>
  Object.entries(STACK_SCREENS).filter(([name]) => isScreenAllowed(name, role));
