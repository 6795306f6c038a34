import { hasEmailFailed } from '../../../tools/proposals/proposalRules';
import Columns from '../../Common/Columns';
import EmailFailure from './EmailFailure';
import Payments from './Payments';
import ProposalActions from './ProposalActions';
import ProposalContents from './ProposalContents';
import ProposalSummary from './ProposalSummary';
import Timeline from './Timeline';

/** `children` follow the summary. `actionProps` go to ProposalActions. */
const ProposalSections = ({ proposal, payments, isStacked, children, ...actionProps }) => (
  <Columns
    isStacked={isStacked}
    first={
      <>
        {hasEmailFailed(proposal) && <EmailFailure proposal={proposal} />}
        <ProposalSummary proposal={proposal} payments={payments} />
        {children}
        <Timeline proposal={proposal} />
        <Payments proposal={proposal} payments={payments} />
      </>
    }
    second={
      <>
        <ProposalContents proposal={proposal} />
        <ProposalActions proposal={proposal} {...actionProps} />
      </>
    }
  />
);

export default ProposalSections;
