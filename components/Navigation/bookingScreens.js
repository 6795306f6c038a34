import Inquiries from '../Inquiries';
import Portfolio from '../Portfolio';
import ProposalBuilder from '../Proposals/ProposalBuilder';
import ProposalDetail from '../Proposals/ProposalDetail';

export const BOOKING_SCREENS = { Inquiries, Portfolio, ProposalBuilder, ProposalDetail };
