import { useState } from 'react';
import { CAPTURE_MODES } from '../../../constants/captureModes';
import { usePagedRecords } from '../../../tools/contexts/useLiveQuery';
import { formatAge } from '../../../tools/dates';
import { useScreenSize } from '../../../tools/screenSize';
import CaptureThumbnail from '../../Common/CaptureThumbnail';
import EmptyState from '../../Common/EmptyState';
import PagedList from '../../Common/PagedList';
import Screen from '../../Common/Screen';
import Touchable from '../../Common/Touchable';
import { useGuest } from '../../Guest/GuestContext';
import CaptureSheet from './CaptureSheet';

const describeCapture = ({ mode, createdAt }) =>
  `${CAPTURE_MODES[mode].label}, ${formatAge(createdAt)}`;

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
        empty={
          <EmptyState
            icon="images-outline"
            title="No captures yet"
            message="Come here to reprint a photo, or to show a guest their link again."
          />
        }
        renderItem={(capture) => (
          <Touchable label={describeCapture(capture)} onPress={() => setSelectedCapture(capture)}>
            <CaptureThumbnail capture={capture} />
          </Touchable>
        )}
      />
      {selectedCapture && (
        <CaptureSheet
          title={describeCapture(selectedCapture)}
          capture={selectedCapture}
          onClose={() => setSelectedCapture(null)}
          onPrintQueued={() => navigation.navigate('PrintQueue')}
        />
      )}
    </Screen>
  );
};

export default RecentCaptures;
