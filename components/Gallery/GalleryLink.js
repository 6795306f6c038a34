import { useSession } from '../../tools/contexts/SessionContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getGalleryUrl } from '../../tools/galleries/links';
import LinkCard from './LinkCard';
import LinkSettings from './LinkSettings';
import { useEventSwitch } from './useEventSwitch';

const OFF_STATE = {
  title: 'The gallery is off',
  message: 'Its link shows a closed page. The TV link and guests’ own links are not affected.',
};

const GalleryLink = ({ event }) => {
  const { api } = useWorkspace();
  const url = getGalleryUrl(useSession().profile.publicBaseUrl, event);
  return (
    <LinkSettings
      event={event}
      linkSwitch={useEventSwitch(event, 'galleryEnabled')}
      offState={OFF_STATE}
      regenerateLink={api.events.regenerateGalleryToken}
    >
      <LinkCard url={url} description="Guests browse and download every approved capture." />
    </LinkSettings>
  );
};

export default GalleryLink;
