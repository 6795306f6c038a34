import NewInquiries from '../Inquiries/NewInquiries';
import ProposalCounts from '../Proposals/ProposalCounts';

const BookingSummary = () => (
  <>
    <ProposalCounts />
    <NewInquiries />
  </>
);

export default BookingSummary;
