import { useNavigation } from '@react-navigation/native';
import { isScreenAllowed } from '../../constants/access';
import { useRole } from '../../tools/contexts/AccountContext';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { isVirtualBoothOpen } from '../../tools/galleries/links';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import { usePinRequirement } from '../Pin/usePinRequirement';

const describeVirtualBooth = (event) => {
  if (!event.virtualEnabled) {
    return 'Off';
  }
  return isVirtualBoothOpen(event) ? 'Open' : 'Closed';
};

const listScreenRows = (event) => [
  {
    screenName: 'Slideshow',
    icon: 'tv-outline',
    title: 'Slideshow',
    subtitle: 'Play it here, or mirror it to a TV',
  },
  {
    screenName: 'Gallery',
    icon: 'images-outline',
    title: 'Gallery and TV',
    subtitle: event.galleryEnabled ? 'Links for guests and for any TV' : 'The gallery is off',
  },
  {
    screenName: 'VirtualBooth',
    icon: 'globe-outline',
    title: 'Virtual booth',
    subtitle: describeVirtualBooth(event),
  },
  {
    screenName: 'Handover',
    icon: 'gift-outline',
    title: 'Client handover',
    subtitle: 'Email a recap with every photo',
  },
];

const EventAudience = ({ event }) => {
  const navigation = useNavigation();
  const role = useRole();
  const { openKiosk } = useKiosk();
  const [openStation] = useAction(() => openKiosk({ screenName: 'SharingStation', event }));
  const [startStation, pinSheet] = usePinRequirement(openStation);

  return (
    <Section title="Around the booth">
      <ListCard>
        <ListRow
          icon="tablet-landscape-outline"
          title="Sharing station"
          subtitle="Guests share and print on this device"
          onPress={startStation}
        />
        {listScreenRows(event)
          .filter(({ screenName }) => isScreenAllowed(screenName, role))
          .map(({ screenName, ...row }) => (
            <ListRow
              key={screenName}
              {...row}
              onPress={() => navigation.navigate(screenName, { event })}
            />
          ))}
      </ListCard>
      {pinSheet}
    </Section>
  );
};

export default EventAudience;
