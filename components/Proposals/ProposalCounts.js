import { useNavigation } from '@react-navigation/native';
import { PROPOSAL_STATUSES } from '../../constants/proposals';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { formatCount, joinDetails } from '../../tools/formatting';
import { formatMoney } from '../../tools/money';
import { summarizeProposals } from '../../tools/proposals/queries';
import AppText from '../Common/AppText';
import Grid from '../Common/Grid';
import QueryResult from '../Common/QueryResult';
import Section from '../Common/Section';
import StatTile from '../Common/StatTile';
import Touchable from '../Common/Touchable';
import FailedEmailBanner from './FailedEmailBanner';

const TILE_STATUSES = ['sent', 'viewed', 'accepted', 'paid'];

const describeOtherCounts = ({ draft, declined, expired }) =>
  joinDetails(
    draft && formatCount(draft, 'draft'),
    declined && `${declined} declined`,
    expired && `${expired} expired`,
  );

const ProposalCounts = () => {
  const navigation = useNavigation();
  const { currency } = useAccount();
  const summaryQuery = useLiveQuery(['proposal'], currency, (database) =>
    summarizeProposals(database, currency),
  );
  const openList = (status) => navigation.navigate('Proposals', { status });

  return (
    <QueryResult query={summaryQuery}>
      {({ counts, openAmount }) => (
        <Section
          title="Proposals"
          actionTitle={`${formatMoney(openAmount, currency, { isCompact: true })} open`}
          onAction={openAmount > 0 ? () => openList(null) : undefined}
        >
          <FailedEmailBanner />
          <Grid columnCount={TILE_STATUSES.length} gap={spacing.sm}>
            {TILE_STATUSES.map((status) => (
              <Touchable
                key={status}
                label={formatCount(counts[status], `${status} proposal`)}
                onPress={() => openList(status)}
              >
                <StatTile value={counts[status]} {...PROPOSAL_STATUSES[status]} />
              </Touchable>
            ))}
          </Grid>
          {describeOtherCounts(counts) !== '' && (
            <AppText variant="caption" tone="textMuted">
              {describeOtherCounts(counts)}
            </AppText>
          )}
        </Section>
      )}
    </QueryResult>
  );
};

export default ProposalCounts;
