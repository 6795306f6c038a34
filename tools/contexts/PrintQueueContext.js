import { createContext, useContext, useEffect, useMemo } from 'react';
import { createPrintQueue } from '../printing/printQueue';
import { useRenderDesign } from './RendererContext';
import { useServices } from './ServicesContext';
import { useWorkspace } from './WorkspaceContext';

const PrintQueueContext = createContext(null);

export const PrintQueueProvider = ({ children }) => {
  const { printer } = useServices();
  const workspace = useWorkspace();
  const renderDesign = useRenderDesign();
  const printQueue = useMemo(
    () => createPrintQueue({ workspace, printer, renderDesign }),
    [workspace, printer, renderDesign],
  );

  useEffect(() => {
    printQueue.resumeJobs();
  }, [printQueue]);

  return <PrintQueueContext value={printQueue}>{children}</PrintQueueContext>;
};

export const usePrintQueue = () => useContext(PrintQueueContext);
