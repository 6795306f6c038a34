import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import DesignPreview from '../DesignCanvas/DesignPreview';

const BOUNDS = { width: 48, height: 48 };

const EventThumbnail = ({ event }) => {
  const { design, singlePhotoDesign } = useEventDesigns(event);
  // A strip is too narrow to recognize at this size.
  const shownDesign = design?.size === '2x6' ? singlePhotoDesign : design;
  return (
    <View style={styles.frame}>
      {shownDesign && <DesignPreview design={shownDesign} event={event} bounds={BOUNDS} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});

export default EventThumbnail;
