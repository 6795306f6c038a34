import { Image, StyleSheet, View } from 'react-native';
import ArtworkLayer from './ArtworkLayer';
import TextLayer from './TextLayer';

export const getLayerImageSource = (layer, { photos = [], imageUris = {} }) =>
  layer.type === 'photo'
    ? photos[layer.slotIndex]
    : imageUris[layer.id] && { uri: imageUris[layer.id] };

const getShapeStyle = ({ shape, w, h, cornerRadius = 0 }, scale) => {
  const fullRadius = (Math.min(w, h) / 2) * scale;
  return {
    rounded: { borderRadius: cornerRadius * scale },
    circle: { borderRadius: fullRadius },
    arch: { borderTopLeftRadius: fullRadius, borderTopRightRadius: fullRadius },
  }[shape];
};

/** Fills its parent with one layer. `scale` is layout units for each output pixel. */
const LayerContent = ({
  layer,
  scale,
  event,
  photos,
  photoContent,
  imageUris,
  onImageLoad,
  onImageError,
}) => {
  if (layer.type === 'text') {
    return <TextLayer layer={layer} scale={scale} event={event} />;
  }
  if (layer.type === 'artwork') {
    return <ArtworkLayer viewBox={layer.viewBox} svg={layer.svg} />;
  }

  const source = getLayerImageSource(layer, { photos, imageUris });
  const shapeStyle = [StyleSheet.absoluteFill, getShapeStyle(layer, scale)];
  return (
    <View style={[shapeStyle, styles.clipped, { backgroundColor: layer.color }]}>
      {source && (
        <Image
          source={source}
          resizeMode={layer.type === 'logo' ? 'contain' : 'cover'}
          resizeMethod="resize"
          fadeDuration={0}
          onLoad={() => onImageLoad?.(layer.id)}
          onError={() => onImageError?.(layer)}
          style={styles.image}
        />
      )}
      {layer.type === 'photo' && photoContent}
      {layer.borderWidth > 0 && (
        <View
          style={[
            shapeStyle,
            { borderWidth: layer.borderWidth * scale, borderColor: layer.borderColor },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});

export default LayerContent;
