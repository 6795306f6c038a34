import { useState } from 'react';
import { usePagedRecords } from '../../../tools/contexts/useLiveQuery';
import { useScreenSize } from '../../../tools/screenSize';
import PagedList from '../../Common/PagedList';
import Screen from '../../Common/Screen';
import { useGuest } from '../../Guest/GuestContext';
import CaptureCard from './CaptureCard';
import CaptureSheet from './CaptureSheet';
import NoCaptures from './NoCaptures';

const RecentCaptures = ({ navigation }) => {
  const { event } = useGuest();
  const { isWide } = useScreenSize();
  const capturesQuery = usePagedRecords('capture', { where: { eventId: event.id } });
  const [selectedCapture, setSelectedCapture] = useState(null);

  return (
    <Screen title="Recent captures" onBack={navigation.goBack} isScrollable={false}>
      <PagedList
        query={capturesQuery}
        columnCount={isWide ? 4 : 2}
        empty={<NoCaptures />}
        renderItem={(capture) => <CaptureCard capture={capture} onSelect={setSelectedCapture} />}
      />
      {selectedCapture && (
        <CaptureSheet
          capture={selectedCapture}
          navigation={navigation}
          onClose={() => setSelectedCapture(null)}
        />
      )}
    </Screen>
  );
};

export default RecentCaptures;
