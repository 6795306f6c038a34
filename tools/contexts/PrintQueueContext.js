import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { createPrinterConnection } from '../printing/printerConnection';
import { PRINTER_SETTING } from '../printing/printerSettings';
import { createPrintQueue } from '../printing/printQueue';
import { useRenderDesign } from './RendererContext';
import { useServices } from './ServicesContext';
import { useInterval } from './useInterval';
import { useDeviceSetting, useWorkspace } from './WorkspaceContext';

const STATE_POLL_INTERVAL_MS = 5000;

const PrintQueueContext = createContext(null);

export const PrintQueueProvider = ({ children }) => {
  const { printer: printerService } = useServices();
  const workspace = useWorkspace();
  const renderDesign = useRenderDesign();
  const value = useMemo(() => {
    const connection = createPrinterConnection({ workspace, printerService, renderDesign });
    return { connection, printQueue: createPrintQueue({ workspace, connection }) };
  }, [workspace, printerService, renderDesign]);

  useEffect(() => {
    value.printQueue.start();
    return value.printQueue.stop;
  }, [value]);

  return <PrintQueueContext value={value}>{children}</PrintQueueContext>;
};

export const usePrintQueue = () => useContext(PrintQueueContext).printQueue;

export const usePrinterConnection = () => useContext(PrintQueueContext).connection;

/** Returns the selected `printer` and its `printerState`, which it polls while mounted. */
export const usePrinter = () => {
  const connection = usePrinterConnection();
  const [printer] = useDeviceSetting(PRINTER_SETTING);
  useInterval(connection.refreshState, STATE_POLL_INTERVAL_MS, printer);
  return { printer, printerState: useSyncExternalStore(connection.subscribe, connection.getState) };
};
