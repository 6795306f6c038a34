import { useState } from 'react';
import { useRecords } from '../../../tools/contexts/useLiveQuery';
import { useScreenSize } from '../../../tools/screenSize';
import Card from '../../Common/Card';
import Grid from '../../Common/Grid';
import QueryResult from '../../Common/QueryResult';
import Section from '../../Common/Section';
import { useGuest } from '../../Guest/GuestContext';
import CaptureCard from './CaptureCard';
import CaptureSheet from './CaptureSheet';
import NoCaptures from './NoCaptures';

const GRIDS = {
  phone: { columnCount: 2, limit: 4 },
  portrait: { columnCount: 3, limit: 6 },
  landscape: { columnCount: 5, limit: 5 },
};

const LatestCaptures = ({ navigation }) => {
  const { event } = useGuest();
  const { isWide, isLandscape } = useScreenSize();
  const wideGrid = isLandscape ? GRIDS.landscape : GRIDS.portrait;
  const { columnCount, limit } = isWide ? wideGrid : GRIDS.phone;
  const query = useRecords('capture', { where: { eventId: event.id }, limit });
  const [selectedCapture, setSelectedCapture] = useState(null);

  return (
    <Section
      title="Recent captures"
      actionTitle="See all"
      onAction={query.data?.length > 0 && (() => navigation.navigate('RecentCaptures'))}
    >
      <QueryResult
        query={query}
        empty={
          <Card>
            <NoCaptures />
          </Card>
        }
      >
        {(captures) => (
          <Grid columnCount={columnCount}>
            {captures.map((capture) => (
              <CaptureCard key={capture.id} capture={capture} onSelect={setSelectedCapture} />
            ))}
          </Grid>
        )}
      </QueryResult>
      {selectedCapture && (
        <CaptureSheet
          capture={selectedCapture}
          navigation={navigation}
          onClose={() => setSelectedCapture(null)}
        />
      )}
    </Section>
  );
};

export default LatestCaptures;
