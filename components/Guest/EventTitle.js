import { View } from 'react-native';
import { colors } from '../../constants/theme';
import {
  DATE_FIELD,
  findTextLayer,
  getEventTitle,
  TITLE_FIELD,
} from '../../tools/designs/designText';
import { buildCaptionLayers } from '../../tools/designs/familyParts';
import TextLayer from '../DesignCanvas/TextLayer';
import { useGuest } from './GuestContext';

/** The event's title and date in white, in the fonts of its design. */
const EventTitle = ({ width, height }) => {
  const { event, design } = useGuest();
  const getStyle = (field, fontSize) => {
    const { font, letterSpacing, isUppercase } = findTextLayer(design, field) ?? {};
    return { font, letterSpacing, isUppercase, fontSize, color: colors.white };
  };
  const layers = buildCaptionLayers(
    { x: 0, y: 0, w: width, h: height },
    {
      title: getStyle(TITLE_FIELD, height * 0.56),
      date: getStyle(DATE_FIELD, Math.max(18, height * 0.14)),
    },
  );

  return (
    <View accessible role="heading" aria-label={getEventTitle(event)}>
      {layers.map((layer) => (
        <View key={layer.text} style={{ width, height: layer.h }}>
          <TextLayer layer={layer} scale={1} event={event} />
        </View>
      ))}
    </View>
  );
};

export default EventTitle;
