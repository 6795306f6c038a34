import { isScreenAllowed } from '../../constants/access';
import Analytics from '../Analytics';
import EventAnalytics from '../Analytics/EventAnalytics';
import Booth from '../Booth';
import Contacts from '../Contacts';
import Dashboard from '../Dashboard';
import DesignEditor from '../DesignEditor';
import Designs from '../Designs';
import DesignDetail from '../Designs/DesignDetail';
import Devices from '../Devices';
import Events from '../Events';
import EventDetail from '../Events/EventDetail';
import EventEditor from '../Events/EventEditor';
import Gallery from '../Gallery';
import Handover from '../Handover';
import Help from '../Help';
import HelpGuide from '../Help/HelpGuide';
import SupportForm from '../Help/SupportForm';
import Inquiries from '../Inquiries';
import Moderation from '../Moderation';
import CaptureDetail from '../Moderation/CaptureDetail';
import More from '../More';
import Portfolio from '../Portfolio';
import Printer from '../Printer';
import PrinterAlignment from '../Printer/PrinterAlignment';
import PrintQueue from '../Printer/PrintQueue';
import Proposals from '../Proposals';
import ProposalBuilder from '../Proposals/ProposalBuilder';
import ProposalDetail from '../Proposals/ProposalDetail';
import ReadyCheck from '../ReadyCheck';
import Settings from '../Settings';
import BusinessProfile from '../Settings/BusinessProfile';
import ChangePassword from '../Settings/ChangePassword';
import DeleteAccount from '../Settings/DeleteAccount';
import SharingStation from '../SharingStation';
import Slideshow from '../Slideshow';
import Storage from '../Storage';
import Sync from '../Sync';
import Team from '../Team';
import TextsToSend from '../TextsToSend';
import VideoTemplateEditor from '../VideoTemplateEditor';
import VideoTemplates from '../VideoTemplates';
import VirtualBooth from '../VirtualBooth';

// Each `icon` is outlined at rest and filled when its tab is active.
const TABS = [
  { name: 'Home', icon: 'home', component: Dashboard },
  { name: 'Events', icon: 'calendar', component: Events },
  { name: 'Designs', icon: 'color-palette', component: Designs },
  { name: 'Proposals', icon: 'document-text', component: Proposals },
  { name: 'More', icon: 'grid', component: More },
];

const STACK_SCREENS = {
  Analytics,
  BusinessProfile,
  CaptureDetail,
  ChangePassword,
  Contacts,
  DeleteAccount,
  DesignDetail,
  DesignEditor,
  Devices,
  EventAnalytics,
  EventDetail,
  EventEditor,
  Gallery,
  Handover,
  Help,
  HelpGuide,
  Inquiries,
  Moderation,
  Portfolio,
  PrintQueue,
  Printer,
  PrinterAlignment,
  ProposalBuilder,
  ProposalDetail,
  ReadyCheck,
  Settings,
  Slideshow,
  Storage,
  SupportForm,
  Sync,
  Team,
  TextsToSend,
  VideoTemplateEditor,
  VideoTemplates,
  VirtualBooth,
};

export const KIOSK_SCREENS = { Booth, SharingStation };

export const listTabs = (role) => TABS.filter(({ name }) => isScreenAllowed(name, role));

export const listStackScreens = (role) =>
  Object.entries(STACK_SCREENS).filter(([name]) => isScreenAllowed(name, role));
