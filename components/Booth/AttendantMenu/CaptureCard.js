import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatAge } from '../../../tools/dates';
import AppText from '../../Common/AppText';
import CaptureThumbnail from '../../Common/CaptureThumbnail';
import Touchable from '../../Common/Touchable';
import { describeCapture } from './describeCapture';

const CaptureCard = ({ capture, onSelect }) => (
  <Touchable label={describeCapture(capture)} onPress={() => onSelect(capture)} style={styles.card}>
    <CaptureThumbnail capture={capture} />
    <AppText variant="caption" tone="textMuted" numberOfLines={1}>
      {upperFirst(formatAge(capture.createdAt))}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

export default CaptureCard;
