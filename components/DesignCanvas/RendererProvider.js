import { Mutex } from 'async-mutex';
import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { RendererContext } from '../../tools/contexts/RendererContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadLayerImageUris } from '../../tools/designs/eventDesigns';
import RenderStage from './RenderStage';

/** Renders designs to files in turn. view-shot needs a mounted view, so it is behind the app. */
const RendererProvider = ({ children }) => {
  const workspace = useWorkspace();
  const [job, setJob] = useState(null);

  const renderDesign = useMemo(() => {
    const mutex = new Mutex();
    return (request) =>
      mutex.runExclusive(async () => {
        const imageUris = await loadLayerImageUris(workspace, request.design, request.event);
        try {
          return await new Promise((resolve, reject) =>
            setJob({ ...request, id: uniqueId(), imageUris, resolve, reject }),
          );
        } finally {
          setJob(null);
        }
      });
  }, [workspace]);

  return (
    <RendererContext value={renderDesign}>
      <View style={[StyleSheet.absoluteFill, styles.backstage]}>
        {job && <RenderStage key={job.id} job={job} />}
      </View>
      <View style={styles.app}>{children}</View>
    </RendererContext>
  );
};

const styles = StyleSheet.create({
  backstage: { overflow: 'hidden', pointerEvents: 'none' },
  app: { flex: 1, backgroundColor: colors.background },
});

export default RendererProvider;
