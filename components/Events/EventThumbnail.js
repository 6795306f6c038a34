import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import DesignPreview from '../DesignCanvas/DesignPreview';

const DESIGN_SIZE_FRACTION = 0.8;

const EventThumbnail = ({ event, size = 60 }) => {
  const { design, singlePhotoDesign } = useEventDesigns(event);
  // A strip is too narrow to recognize at this size.
  const shownDesign = design?.size === '2x6' ? singlePhotoDesign : design;
  const edge = size * DESIGN_SIZE_FRACTION;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {shownDesign && (
        <DesignPreview design={shownDesign} event={event} bounds={{ width: edge, height: edge }} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});

export default EventThumbnail;
