import { StyleSheet, View } from 'react-native';
import { getDesignDimensions, listPhotoLayers } from '../../tools/designs/geometry';
import { fitSize } from '../../tools/fitSize';
import DesignPreview from '../DesignCanvas/DesignPreview';
import { useGuest } from './GuestContext';

const NO_PHOTOS = [];

/** The event's one-photo design, with `children(edge)` centred in its slot in place of a photo. */
const DesignSign = ({ bounds, children }) => {
  const { event, singlePhotoDesign: design } = useGuest();
  const { width, height } = getDesignDimensions(design);
  const scale = fitSize(width / height, bounds).width / width;
  const [{ x, y, w, h }] = listPhotoLayers(design);

  return (
    <View>
      <DesignPreview design={design} event={event} bounds={bounds} photos={NO_PHOTOS} />
      <View
        style={[
          styles.slot,
          { left: x * scale, top: y * scale, width: w * scale, height: h * scale },
        ]}
      >
        {children(Math.min(w, h) * scale)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});

export default DesignSign;
