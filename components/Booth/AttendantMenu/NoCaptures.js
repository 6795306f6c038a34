import EmptyState from '../../Common/EmptyState';

const NoCaptures = () => (
  <EmptyState
    icon="images-outline"
    title="No captures yet"
    message="Come here to reprint a photo, or to show a guest their link again."
  />
);

export default NoCaptures;
