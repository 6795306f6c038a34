import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Card from '../Common/Card';
import Grid from '../Common/Grid';
import QueryResult from '../Common/QueryResult';
import Section from '../Common/Section';
import NoPrints from './NoPrints';
import PrintJobCard from './PrintJobCard';

const RECENT_JOB_COUNT = 6;

const RecentPrints = () => {
  const { installationId } = useWorkspace();
  const jobsQuery = useRecords('printJob', { where: { installationId }, limit: RECENT_JOB_COUNT });
  return (
    <Section title="Recent prints">
      <QueryResult
        query={jobsQuery}
        empty={
          <Card>
            <NoPrints />
          </Card>
        }
      >
        {(jobs) => (
          <Grid columnCount={2}>
            {jobs.map((job) => (
              <PrintJobCard key={job.id} job={job} />
            ))}
          </Grid>
        )}
      </QueryResult>
    </Section>
  );
};

export default RecentPrints;
