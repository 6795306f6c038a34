import { useEffect, useState } from 'react';
import { useServices } from '../../tools/contexts/ServicesContext';
import { listDiscoveredPrinters } from '../../tools/printing/printerAddress';

/** Searches the local network while mounted. Returns `{printers, hasFailed}`. */
export const usePrinterDiscovery = () => {
  const { printer: printerService } = useServices();
  const [printers, setPrinters] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      printerService.discoverServices({
        onChange: (services) => setPrinters(listDiscoveredPrinters(services)),
        onError: () => setHasFailed(true),
      }),
    [printerService],
  );

  return { printers, hasFailed };
};
