import { useState } from 'react';
import { useSession } from '../tools/contexts/SessionContext';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { getGalleryUrl } from '../tools/galleries/links';
import TopTabs from './Common/TopTabs';
import { useRouteEvent } from './Events/useRouteEvent';
import LinkCard from './Gallery/LinkCard';
import LinkScreen from './Gallery/LinkScreen';

// `value` is the page's path below the gallery's link.
const PAGES = [
  {
    value: '',
    label: 'For guests',
    description: 'Guests browse and download every approved capture.',
  },
  {
    value: '/slideshow',
    label: 'For a TV',
    description: 'Open this in the browser of any TV or laptop to play the slideshow.',
  },
];

const OFF_STATE = {
  title: 'The gallery is off',
  message: 'Its link and the TV slideshow show a closed page. Guests’ own links still work.',
};

const Gallery = () => {
  const event = useRouteEvent();
  const { api } = useWorkspace();
  const galleryUrl = getGalleryUrl(useSession().profile.publicBaseUrl, event);
  const [path, setPath] = useState('');

  return (
    <LinkScreen
      event={event}
      enabledField="galleryEnabled"
      offState={OFF_STATE}
      regenerateLink={api.events.regenerateGalleryToken}
    >
      <TopTabs options={PAGES} value={path} onChange={setPath} />
      <LinkCard
        url={galleryUrl && galleryUrl + path}
        description={PAGES.find(({ value }) => value === path).description}
      />
    </LinkScreen>
  );
};

export default Gallery;
