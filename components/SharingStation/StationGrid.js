import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { usePagedRecords } from '../../tools/contexts/useLiveQuery';
import { useSyncStatus } from '../../tools/contexts/WorkspaceContext';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { buildApprovalFilter } from '../../tools/galleries/approval';
import { getModeDesign } from '../../tools/galleries/captureMedia';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import PagedList from '../Common/PagedList';
import ComingSoon from '../Guest/ComingSoon';
import EventTitle from '../Guest/EventTitle';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import StationTile from './StationTile';

const TILE_EDGES = { phone: 170, tablet: 270 };

const StationGrid = ({ listRef, onSelect }) => {
  const { event, design, singlePhotoDesign, translate } = useGuest();
  const { width, isTablet } = useScreenSize();
  const { isOnline } = useSyncStatus();
  const query = usePagedRecords('capture', { where: buildApprovalFilter(event, true) });
  // A tile has the shape of the event's design, and the area of a square with that edge.
  const aspectRatio = getDesignAspectRatio(
    getModeDesign(event.defaultMode, { design, singlePhotoDesign }),
  );
  const tileWidth = TILE_EDGES[isTablet ? 'tablet' : 'phone'] * Math.sqrt(aspectRatio);

  return (
    <GuestScreen style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.headings}>
          <AppText role="heading" variant={isTablet ? 'display' : 'title'}>
            {translate('station.title')}
          </AppText>
          <AppText variant="guestBody" tone="textSecondary">
            {!isOnline && translate('station.offline')}
            {isOnline && translate(query.data?.length ? 'station.hint' : 'station.comingSoonHint')}
          </AppText>
        </View>
        {isTablet && <EventTitle width={width * 0.28} height={104} />}
      </View>
      <PagedList
        ref={listRef}
        query={query}
        columnCount={Math.max(2, Math.floor(width / tileWidth))}
        empty={<ComingSoon />}
        renderItem={(capture) => (
          <StationTile
            capture={capture}
            aspectRatio={aspectRatio}
            onPress={() => onSelect(capture)}
          />
        )}
      />
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.xl, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: sizes.target / 2 },
  headings: { flex: 1 },
});

export default StationGrid;
