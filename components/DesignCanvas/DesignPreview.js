import { StyleSheet, View } from 'react-native';
import { shadows } from '../../constants/theme';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { listSamplePhotos } from '../../tools/designs/samplePhotos';
import { fitSize } from '../../tools/fitSize';
import DesignCanvas from './DesignCanvas';
import { useLayerImageUris } from './useLayerImageUris';

/** Draws `design` as large as fits in `bounds`, by default with sample photos that suit it. */
const DesignPreview = ({ design, event, bounds, photos = listSamplePhotos(design), style }) => {
  const imageUris = useLayerImageUris(design, event);
  const { width } = fitSize(getDesignAspectRatio(design), bounds);
  return (
    <View style={[styles.print, style]}>
      <DesignCanvas
        design={design}
        event={event}
        width={width}
        photos={photos}
        imageUris={imageUris}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  print: { boxShadow: shadows.print },
});

export default DesignPreview;
