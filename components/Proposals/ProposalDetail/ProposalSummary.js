import { View } from 'react-native';
import { CLOSED_STATUSES, PROPOSAL_STATUSES } from '../../../constants/proposals';
import { computeBalanceDue } from '../../../tools/proposals/pricing';
import Card from '../../Common/Card';
import CardHeading from '../../Common/CardHeading';
import LinkButtons from '../../Common/LinkButtons';
import AmountLine from '../AmountLine';
import { describeRequestedEvent } from '../describeProposal';

const ProposalSummary = ({ proposal, payments }) => {
  const { currency } = proposal;
  return (
    <Card>
      <CardHeading
        title={proposal.clientName}
        subtitle={describeRequestedEvent(proposal)}
        badge={PROPOSAL_STATUSES[proposal.status]}
      />
      <View>
        <AmountLine
          label="Total"
          amount={proposal.totalCents}
          currency={currency}
          variant="title"
        />
        <AmountLine
          label={`Deposit (${proposal.depositPct}%)`}
          amount={proposal.depositCents}
          currency={currency}
        />
        {Boolean(proposal.acceptedAt || payments.length) && (
          <AmountLine
            label="Balance due"
            amount={computeBalanceDue(proposal, payments)}
            currency={currency}
            tone="link"
          />
        )}
      </View>
      {!CLOSED_STATUSES.includes(proposal.status) && <LinkButtons url={proposal.pageUrl} />}
    </Card>
  );
};

export default ProposalSummary;
