import { Mutex } from 'async-mutex';
import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { RendererContext } from '../../tools/contexts/RendererContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadLayerImageUris } from '../../tools/designs/eventDesigns';
import RenderStage from './RenderStage';

/**
 * Renders designs to files in turn. view-shot needs a mounted view, so it is behind the app.
 * Exports have their own queue, so a guest's render never waits for one.
 */
const RendererProvider = ({ children }) => {
  const workspace = useWorkspace();
  const [jobs, setJobs] = useState([]);

  const renderDesign = useMemo(() => {
    const guestMutex = new Mutex();
    const exportMutex = new Mutex();
    const runJob = async (request) => {
      const id = uniqueId();
      const imageUris = await loadLayerImageUris(workspace, request.design, request.event);
      try {
        return await new Promise((resolve, reject) =>
          setJobs((current) => [...current, { ...request, id, imageUris, resolve, reject }]),
        );
      } finally {
        setJobs((current) => current.filter((job) => job.id !== id));
      }
    };
    const runExportJob = async (request) => {
      await guestMutex.waitForUnlock();
      return runJob(request);
    };
    return (request) =>
      request.isExport
        ? exportMutex.runExclusive(() => runExportJob(request))
        : guestMutex.runExclusive(() => runJob(request));
  }, [workspace]);

  return (
    <RendererContext value={renderDesign}>
      <View style={[StyleSheet.absoluteFill, styles.hiddenStages]}>
        {jobs.map((job) => (
          <RenderStage key={job.id} job={job} />
        ))}
      </View>
      <View style={styles.app}>{children}</View>
    </RendererContext>
  );
};

const styles = StyleSheet.create({
  hiddenStages: { overflow: 'hidden', pointerEvents: 'none' },
  app: { flex: 1, backgroundColor: colors.background },
});

export default RendererProvider;
