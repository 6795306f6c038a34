import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { getLayerName } from '../../tools/designEditor/layerDescriptions';
import { canMoveLayer } from '../../tools/designEditor/layerEdits';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import Touchable from '../Common/Touchable';
import { useEditor } from './EditorContext';
import LayerActions from './LayerActions';
import LayerThumbnail from './LayerThumbnail';

const MOVES = [
  { offset: 1, icon: 'arrow-up', label: 'Bring forward' },
  { offset: -1, icon: 'arrow-down', label: 'Send backward' },
];

const LayerRow = ({ layer, isSelected }) => {
  const { design, selectLayer, updateLayer, moveLayer } = useEditor();
  const { id, isLocked } = layer;
  const name = getLayerName(layer);
  const isBackground = layer.type === 'background';

  return (
    <View style={[styles.item, isSelected && styles.selected]}>
      <View style={styles.row}>
        <Touchable
          label={`Select ${name}`}
          aria-selected={isSelected}
          onPress={() => selectLayer(id)}
          style={[styles.row, styles.summary]}
        >
          <LayerThumbnail layer={layer} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
        {!isBackground && (
          <IconButton
            icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
            label={`${isLocked ? 'Unlock' : 'Lock'} ${name}`}
            tone={isLocked ? 'warning' : 'textMuted'}
            onPress={() => updateLayer(id, { isLocked: !isLocked })}
          />
        )}
      </View>
      {isSelected && !isBackground && (
        <View style={[styles.row, styles.actions]}>
          {MOVES.map(({ offset, ...props }) => (
            <IconButton
              key={offset}
              tone="textSecondary"
              disabled={!canMoveLayer(design, id, offset)}
              onPress={() => moveLayer(id, offset)}
              {...props}
            />
          ))}
          <LayerActions />
        </View>
      )}
    </View>
  );
};

/** Lists the layers from front to back. */
const LayerList = () => {
  const { design, layer: selectedLayer } = useEditor();
  return (
    <View style={styles.list}>
      {[...design.layers].reverse().map((layer) => (
        <LayerRow key={layer.id} layer={layer} isSelected={layer === selectedLayer} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.md, padding: spacing.sm },
  name: { flex: 1 },
  actions: { justifyContent: 'space-evenly', borderTopWidth: 1, borderColor: colors.border },
});

export default LayerList;
