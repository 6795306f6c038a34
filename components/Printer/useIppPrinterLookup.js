import { useState } from 'react';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { loadIppPrinter } from '../../tools/printing/printerSettings';

/** `lookUpPrinter({url, name})` queries a printer, and calls `onFound` if it prints photos. */
export const useIppPrinterLookup = (onFound) => {
  const { printer: printerService } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);

  const [lookUpPrinter, isLookingUp] = useAction(
    async (address) => {
      setErrorMessage(null);
      const printer = await loadIppPrinter({ fetch: printerService.fetch, ...address });
      if (printer.canPrintPhotos) {
        await onFound(printer);
      } else {
        setErrorMessage('That printer doesn’t take photos directly. Use the system print service.');
      }
    },
    () => setErrorMessage('No printer answered. Check that it’s on and on the same Wi-Fi.'),
  );

  return { lookUpPrinter, isLookingUp, errorMessage };
};
