import Analytics from '../Analytics';
import EventAnalytics from '../Analytics/EventAnalytics';
import Contacts from '../Contacts';
import Help from '../Help';
import HelpGuide from '../Help/HelpGuide';
import SupportForm from '../Help/SupportForm';

export const INSIGHT_SCREENS = {
  Analytics,
  Contacts,
  EventAnalytics,
  Help,
  HelpGuide,
  SupportForm,
};
