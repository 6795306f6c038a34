import moment from 'moment-timezone';
import { useState } from 'react';
import { useAccount } from '../tools/contexts/AccountContext';
import { useCachedRequest } from '../tools/contexts/useCachedRequest';
import { useScreenSize } from '../tools/screenSize';
import EventLinks from './Analytics/EventLinks';
import StaleBanner from './Analytics/StaleBanner';
import YearFigures from './Analytics/YearFigures';
import Columns from './Common/Columns';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import StepperRow from './Common/StepperRow';

const FIRST_YEAR = 2000;

const Analytics = ({ navigation }) => {
  const currentYear = moment.tz(useAccount().timeZone).year();
  const [year, setYear] = useState(currentYear);
  const query = useCachedRequest(`analytics/${year}`, (api) =>
    api.analytics.getAccountAnalytics({ year }),
  );

  return (
    <Screen title="Analytics" onBack={navigation.goBack}>
      <StaleBanner query={query} />
      <Columns
        isStacked={!useScreenSize().isLandscape}
        first={
          <>
            <StepperRow
              title="Year"
              subtitle="Tap a total to see it by month"
              min={FIRST_YEAR}
              max={currentYear + 1}
              value={year}
              onChange={setYear}
            />
            <QueryResult query={query}>
              {({ months }) => <YearFigures months={months} />}
            </QueryResult>
          </>
        }
        second={<EventLinks />}
      />
    </Screen>
  );
};

export default Analytics;
