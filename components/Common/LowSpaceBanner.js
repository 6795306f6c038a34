import { useFreeSpace } from '../../tools/contexts/useFreeSpace';
import { formatByteSize } from '../../tools/formatting';
import Banner from './Banner';

const LowSpaceBanner = ({ onFreeUp }) => {
  const { freeBytes, isLow } = useFreeSpace();
  return (
    isLow && (
      <Banner
        icon="server-outline"
        message={`Storage is low: ${formatByteSize(freeBytes)} left on this device.`}
        actionTitle="Free up"
        onAction={onFreeUp}
      />
    )
  );
};

export default LowSpaceBanner;
