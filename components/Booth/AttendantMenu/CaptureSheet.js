import { useAction } from '../../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../../tools/contexts/PrintQueueContext';
import { usePrintImage } from '../../../tools/contexts/usePrintImage';
import Button from '../../Common/Button';
import Sheet from '../../Common/Sheet';
import { useGuest } from '../../Guest/GuestContext';
import QrPanel from '../../Guest/ShareScreen/QrPanel';

const CaptureSheet = ({ title, capture, onClose, onPrintQueued }) => {
  const { event } = useGuest();
  const printQueue = usePrintQueue();
  const printImage = usePrintImage(capture.id);
  const [printCapture] = useAction(async () => {
    await printQueue.addReprint({ event, captureId: capture.id });
    onPrintQueued();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <QrPanel capture={capture} />
      {event.printSize !== 'none' && printImage && (
        <Button icon="print-outline" title="Print one sheet" onPress={printCapture} />
      )}
    </Sheet>
  );
};

export default CaptureSheet;
