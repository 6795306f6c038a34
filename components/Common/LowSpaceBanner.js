import { useFreeSpace } from '../../tools/contexts/useFreeSpace';
import { formatByteSize } from '../../tools/formatting';
import { getTranslator } from '../../tools/translations';
import Banner from './Banner';

const LowSpaceBanner = ({ translate = getTranslator(), onFreeUp }) => {
  const { freeBytes, isLow } = useFreeSpace();
  return (
    isLow && (
      <Banner
        icon="server-outline"
        message={translate('booth.storageLow', { size: formatByteSize(freeBytes) })}
        actionTitle="Free up"
        onAction={onFreeUp}
      />
    )
  );
};

export default LowSpaceBanner;
