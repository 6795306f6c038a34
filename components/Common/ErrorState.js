import { describeError } from '../../tools/api/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry }) => (
  <EmptyState
    icon="warning-outline"
    tone="danger"
    title="That didn’t load"
    message={describeError(error)}
    actionTitle="Retry"
    onAction={onRetry}
  />
);

export default ErrorState;
