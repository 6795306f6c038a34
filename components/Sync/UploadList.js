import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import CaptureListRow from '../Common/CaptureListRow';
import IconButton from '../Common/IconButton';
import ListCard from '../Common/ListCard';
import ProgressBar from '../Common/ProgressBar';
import Section from '../Common/Section';
import { describeItem, describeRetry } from './describeItem';
import { useFileExport } from './useFileExport';

const UploadRow = ({ item, upload }) => {
  const { exportFile } = useFileExport(item.file);
  const description = describeItem(item);
  const isUploading = upload?.id === item.id;

  return (
    <>
      <CaptureListRow
        {...description}
        trailing={
          <IconButton
            icon="share-outline"
            tone="link"
            label={`Export ${description.title}`}
            onPress={exportFile}
          />
        }
      />
      {isUploading && (
        <View style={styles.status}>
          <ProgressBar fraction={upload.fraction} label="Upload progress" />
          <AppText variant="caption" tone="link">
            Uploading · {Math.round(upload.fraction * 100)}%
          </AppText>
        </View>
      )}
      {!isUploading && item.error && (
        <AppText variant="caption" tone="warning" style={styles.status}>
          {describeRetry(item.error)}
        </AppText>
      )}
    </>
  );
};

/** `upload` is the `{id, fraction}` of the file in transfer, or null. */
const UploadList = ({ items, upload }) => (
  <Section overline="Uploads">
    <ListCard>
      {items.map((item) => (
        <UploadRow key={item.id} item={item} upload={upload} />
      ))}
    </ListCard>
  </Section>
);

const styles = StyleSheet.create({
  status: { gap: spacing.xs, marginBottom: spacing.md },
});

export default UploadList;
