import { StyleSheet, View } from 'react-native';
import IconTile from '../Common/IconTile';
import LayerContent from '../DesignCanvas/LayerContent';
import { useEditor } from './EditorContext';

const SIZE = 40;
const ICONS = { text: 'text-outline', logo: 'ribbon-outline' };

const LayerThumbnail = ({ layer }) => {
  const { design, photos, imageUris } = useEditor();
  if (ICONS[layer.type]) {
    return <IconTile icon={ICONS[layer.type]} size={SIZE} />;
  }
  const scale = SIZE / Math.max(layer.w, layer.h);
  const backgroundColor = layer.type === 'photo' ? undefined : design.layers[0].color;
  return (
    <View aria-hidden style={styles.tile}>
      <View style={{ width: layer.w * scale, height: layer.h * scale, backgroundColor }}>
        <LayerContent layer={layer} scale={scale} photos={photos} imageUris={imageUris} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});

export default LayerThumbnail;
