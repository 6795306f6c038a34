import { useSession } from '../tools/contexts/SessionContext';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { getVirtualBoothUrl, isVirtualBoothOpen } from '../tools/galleries/links';
import Banner from './Common/Banner';
import { useRouteEvent } from './Events/useRouteEvent';
import LinkCard from './Gallery/LinkCard';
import LinkScreen from './Gallery/LinkScreen';

const OFF_STATE = {
  title: 'Let guests join from anywhere',
  message: 'They open a link, take photos in this event’s design, and download or email them.',
};

const VirtualBooth = () => {
  const event = useRouteEvent();
  const { api } = useWorkspace();
  const url = getVirtualBoothUrl(useSession().profile.publicBaseUrl, event);

  return (
    <LinkScreen
      event={event}
      enabledField="virtualEnabled"
      offState={OFF_STATE}
      regenerateLink={api.events.regenerateVirtualSlug}
    >
      {!isVirtualBoothOpen(event) && (
        <Banner
          message={
            event.status === 'draft'
              ? 'The link is closed until this event has a date.'
              : 'The link is closed because this event is over.'
          }
        />
      )}
      <LinkCard url={url} description="Put this on the invitation or the tables. No app needed." />
    </LinkScreen>
  );
};

export default VirtualBooth;
