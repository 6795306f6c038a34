import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { shadows, spacing } from '../../../constants/theme';
import { toFrame } from '../../../tools/designEditor/frameGeometry';
import { getDesignDimensions } from '../../../tools/designs/geometry';
import { fitSize } from '../../../tools/fitSize';
import { useEditor } from '../EditorContext';
import EditableLayer from './EditableLayer';
import Guides from './Guides';
import SelectionFrame from './SelectionFrame';
import { useCanvasGestures } from './useCanvasGestures';

const CANVAS_MARGIN = spacing.lg + spacing.xs;

/** Gestures cover all of `bounds`, so a handle beside the canvas can still be dragged. */
const EditableCanvas = ({ bounds, onEditText }) => {
  const { design, event, photos, imageUris, layer: selectedLayer } = useEditor();
  const { width, height } = getDesignDimensions(design);
  const size = fitSize(width / height, {
    width: bounds.width - 2 * CANVAS_MARGIN,
    height: Math.max(bounds.height - 2 * CANVAS_MARGIN, 1),
  });
  const origin = { left: (bounds.width - size.width) / 2, top: (bounds.height - size.height) / 2 };
  const scale = size.width / width;
  const selectedId = selectedLayer.type === 'background' ? null : selectedLayer.id;
  const scene = { frames: design.layers.map(toFrame), selectedId, width, height, scale };
  const { gesture, activeFrame, guides } = useCanvasGestures({ scene, origin, onEditText });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View testID="editor-canvas" style={[styles.canvas, origin, size]}>
          <View accessible role="img" aria-label="Design canvas" style={styles.layers}>
            {design.layers.map((layer) => (
              <EditableLayer
                key={layer.id}
                layer={layer}
                scale={scale}
                event={event}
                photos={photos}
                imageUris={imageUris}
                activeFrame={activeFrame}
              />
            ))}
          </View>
          <Guides guides={guides} scale={scale} />
          {selectedId && (
            <SelectionFrame layer={selectedLayer} scene={scene} activeFrame={activeFrame} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  canvas: { position: 'absolute', boxShadow: shadows.print, pointerEvents: 'none' },
  layers: { flex: 1, overflow: 'hidden' },
});

export default EditableCanvas;
