import { formatAge } from '../../tools/dates';
import Banner from '../Common/Banner';

const StaleBanner = ({ query: { isStale, fetchedAt, retry } }) =>
  isStale && (
    <Banner
      icon="cloud-offline-outline"
      message={`We can’t refresh right now. These figures are from ${formatAge(fetchedAt)}.`}
      actionTitle="Retry"
      onAction={retry}
    />
  );

export default StaleBanner;
