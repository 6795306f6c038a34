import { PrintQueueProvider } from '../../tools/contexts/PrintQueueContext';
import { useWorkspaceLoader, WorkspaceContext } from '../../tools/contexts/WorkspaceContext';
import RendererProvider from '../DesignCanvas/RendererProvider';
import AccountGate from './AccountGate';
import Splash from './Splash';

const Workspace = () => {
  const { workspace, error, retry } = useWorkspaceLoader();
  if (!workspace) {
    return <Splash error={error} onRetry={retry} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <RendererProvider>
        <PrintQueueProvider>
          <AccountGate />
        </PrintQueueProvider>
      </RendererProvider>
    </WorkspaceContext>
  );
};

export default Workspace;
