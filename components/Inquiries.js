import { usePagedRecords } from '../tools/contexts/useLiveQuery';
import { useScreenSize } from '../tools/screenSize';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import InquiryCard from './Inquiries/InquiryCard';

const Inquiries = ({ navigation }) => {
  const { isWide } = useScreenSize();
  return (
    <Screen title="Inquiries" onBack={navigation.goBack} isScrollable={false}>
      <OfflineBanner message="New inquiries appear when you reconnect." />
      <PagedList
        query={usePagedRecords('inquiry')}
        columnCount={isWide ? 2 : 1}
        refreshControl={useSyncRefreshControl()}
        renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title="No inquiries yet"
            message="Messages from the contact form on your website arrive here."
            actionTitle="Open Portfolio"
            onAction={() => navigation.navigate('Portfolio')}
          />
        }
      />
    </Screen>
  );
};

export default Inquiries;
