import { StyleSheet } from 'react-native';
import CaptureThumbnail from './CaptureThumbnail';
import IconTile from './IconTile';
import ListRow from './ListRow';

const THUMBNAIL_SIZE = 52;

/** A ListRow that starts with the thumbnail of `capture`, or with `icon` when there is none. */
const CaptureListRow = ({ capture, icon, ...props }) => (
  <ListRow
    leading={
      capture ? (
        <CaptureThumbnail capture={capture} style={styles.thumbnail} />
      ) : (
        <IconTile icon={icon} size={THUMBNAIL_SIZE} />
      )
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE },
});

export default CaptureListRow;
