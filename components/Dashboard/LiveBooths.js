import { useState } from 'react';
import { useInterval } from '../../tools/contexts/useInterval';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../../tools/screenSize';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import LiveBoothCard from './LiveBoothCard';

const CLOCK_INTERVAL_MS = 30000;

const BoothGrid = ({ statuses }) => {
  const { clock } = useWorkspace();
  const { isWide } = useScreenSize();
  const [now, setNow] = useState(clock.getServerTime);
  useInterval(() => setNow(clock.getServerTime()), CLOCK_INTERVAL_MS);
  const isSingleWideCard = isWide && statuses.length === 1;

  return (
    <Grid columnCount={isWide && !isSingleWideCard ? 2 : 1}>
      {statuses.map((status) => (
        <LiveBoothCard
          key={status.id}
          status={status}
          now={now}
          readingColumnCount={isSingleWideCard ? 4 : 2}
        />
      ))}
    </Grid>
  );
};

const LiveBooths = () => {
  const { data: statuses = [] } = useRecords('boothStatus');
  return (
    statuses.length > 0 && (
      <Section title="Live booths">
        <BoothGrid statuses={statuses} />
      </Section>
    )
  );
};

export default LiveBooths;
