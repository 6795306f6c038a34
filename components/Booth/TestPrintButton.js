import { useState } from 'react';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrinterConnection } from '../../tools/contexts/PrintQueueContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadImageSheet } from '../../tools/printing/printSheet';
import PrintStatusButton from '../Guest/PrintStatusButton';

/** Test mode prints on real paper, with no PrintJob. */
const TestPrintButton = ({ imageUri, style }) => {
  const { fileSystem } = useWorkspace();
  const connection = usePrinterConnection();
  const [outcome, setOutcome] = useState(null);

  const [printImage] = useAction(
    async () => {
      setOutcome({ status: 'printing' });
      setOutcome(await connection.printTestSheet(await loadImageSheet(fileSystem, imageUri)));
    },
    () => setOutcome({ status: 'failed' }),
  );

  return <PrintStatusButton job={outcome} onPress={printImage} style={style} />;
};

export default TestPrintButton;
