import { useSession } from '../tools/contexts/SessionContext';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { getVirtualBoothUrl, isVirtualBoothOpen } from '../tools/galleries/links';
import Banner from './Common/Banner';
import Screen from './Common/Screen';
import { useRouteEvent } from './Events/useRouteEvent';
import LinkCard from './Gallery/LinkCard';
import LinkSettings from './Gallery/LinkSettings';
import { useEventSwitch } from './Gallery/useEventSwitch';

const OFF_STATE = {
  title: 'Let guests join from anywhere',
  message: 'They open a link, take photos in this event’s design, and download or email them.',
};

const VirtualBooth = ({ navigation }) => {
  const event = useRouteEvent();
  const { api } = useWorkspace();
  const url = getVirtualBoothUrl(useSession().profile.publicBaseUrl, event);

  return (
    <Screen title="Virtual booth" onBack={navigation.goBack}>
      <LinkSettings
        event={event}
        linkSwitch={useEventSwitch(event, 'virtualEnabled')}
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
        <LinkCard
          url={url}
          description="Put this on the invitation or the tables. No app needed."
        />
      </LinkSettings>
    </Screen>
  );
};

export default VirtualBooth;
