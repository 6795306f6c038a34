import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDesignDimensions } from '../../tools/designs/geometry';
import LayerContent from './LayerContent';

const getLayerPosition = ({ x, y, w, h, rotation = 0, opacity }, scale) => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: w * scale,
  height: h * scale,
  opacity,
  transform: [{ rotate: `${rotation}deg` }],
});

/**
 * Draws `design` at `width`. `photos` has an image source for each slot, and `imageUris` comes
 * from `loadLayerImageUris`. Each image calls `onImageLoad(layerId)` or `onImageError(layer)`.
 * `photoContent` is an element, such as a video, that is drawn inside each photo slot.
 */
const DesignCanvas = ({ design, width, ...contentProps }) => {
  const dimensions = getDesignDimensions(design);
  const scale = width / dimensions.width;

  return (
    <View aria-hidden style={[styles.canvas, { width, height: dimensions.height * scale }]}>
      {design.layers.map((layer) => (
        <View key={layer.id} style={getLayerPosition(layer, scale)}>
          <LayerContent layer={layer} scale={scale} {...contentProps} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
});

export default memo(DesignCanvas);
