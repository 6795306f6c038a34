import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { getBaseVersion } from '../tools/designEditor/designStorage';
import { loadDesign } from '../tools/designs/eventDesigns';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import EditorSession from './DesignEditor/EditorSession';

/**
 * Route params: `designId` of a built-in or the owner's design. Without it the screen starts a new
 * design, from artwork if `shouldImport` is set.
 */
const DesignEditor = ({ navigation, route }) => {
  const { designId, shouldImport } = route.params ?? {};
  const { queue } = useWorkspace();
  // The query watches no entity: editing continues from the version that was opened.
  const query = useLiveQuery([], designId, async (database) => {
    const source = await loadDesign(database, designId);
    return { source, baseUpdatedAt: source && getBaseVersion(queue, source) };
  });

  return query.data ? (
    <EditorSession params={{ designId, shouldImport }} {...query.data} />
  ) : (
    <Screen title="Edit design" onBack={navigation.goBack}>
      <QueryResult query={query} />
    </Screen>
  );
};

export default DesignEditor;
