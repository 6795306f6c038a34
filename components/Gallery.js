import { useState } from 'react';
import Screen from './Common/Screen';
import TopTabs from './Common/TopTabs';
import { useRouteEvent } from './Events/useRouteEvent';
import GalleryLink from './Gallery/GalleryLink';
import SlideshowLink from './Gallery/SlideshowLink';

const TABS = [
  { value: 'gallery', label: 'For guests' },
  { value: 'slideshow', label: 'For a TV' },
];

const Gallery = ({ navigation }) => {
  const event = useRouteEvent();
  const [tab, setTab] = useState('gallery');

  return (
    <Screen title="Gallery and TV" onBack={navigation.goBack}>
      <TopTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'gallery' ? <GalleryLink event={event} /> : <SlideshowLink event={event} />}
    </Screen>
  );
};

export default Gallery;
