import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../../tools/contexts/PrintQueueContext';
import { usePrintImage } from '../../../tools/contexts/usePrintImage';
import Button from '../../Common/Button';
import CaptureThumbnail from '../../Common/CaptureThumbnail';
import Card from '../../Common/Card';
import Sheet from '../../Common/Sheet';
import { useGuest } from '../../Guest/GuestContext';
import QrPanel from '../../Guest/ShareScreen/QrPanel';
import { describeCapture } from './describeCapture';

const CaptureSheet = ({ capture, navigation, onClose }) => {
  const { event } = useGuest();
  const printQueue = usePrintQueue();
  const printImage = usePrintImage(capture.id);
  const [printCapture] = useAction(async () => {
    await printQueue.addReprint({ event, captureId: capture.id });
    navigation.navigate('PrintQueue');
  });

  return (
    <Sheet title={describeCapture(capture)} onClose={onClose}>
      <CaptureThumbnail capture={capture} style={styles.thumbnail} />
      <Card>
        <QrPanel isRow capture={capture} />
      </Card>
      {event.printSize !== 'none' && printImage && (
        <Button icon="print-outline" title="Print one sheet" onPress={printCapture} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 3 / 2, backgroundColor: colors.surface },
});

export default CaptureSheet;
