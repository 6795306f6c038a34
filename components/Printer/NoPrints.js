import EmptyState from '../Common/EmptyState';

const NoPrints = () => (
  <EmptyState
    icon="print-outline"
    title="No prints yet"
    message="Guests’ prints appear here, so you can cancel, retry or reprint them."
  />
);

export default NoPrints;
