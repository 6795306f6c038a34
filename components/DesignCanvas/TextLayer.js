import { StyleSheet, Text, View } from 'react-native';
import { fillTextFields, getFontFamily } from '../../tools/designs/designText';
import { fitText, LINE_HEIGHT } from '../../tools/designs/fitText';

// Both platforms clip glyphs to the Text's frame, so each line's frame is larger than the line.
const FRAME_HEIGHT_EMS = 2.4;

// Android draws no shadow with a radius of 0.
const MIN_SHADOW_RADIUS = 0.01;

// Android's text layout throws on a font size of 0, which a collapsed canvas would produce.
const MIN_FONT_SIZE = 0.1;

/** The lengths of `shadow` are in ems. */
const getShadowStyle = ({ color, x = 0, y = 0, blur = 0 }, fontSize) => ({
  textShadowColor: color,
  textShadowOffset: { width: x * fontSize, height: y * fontSize },
  textShadowRadius: Math.max(blur * fontSize, MIN_SHADOW_RADIUS),
});

const TextLayer = ({ layer, scale, event }) => {
  const { align = 'center', letterSpacing = 0, lineHeight = LINE_HEIGHT } = layer;
  const { lines, fontSize: outputFontSize } = fitText(fillTextFields(layer.text, event), layer);
  const fontSize = Math.max(outputFontSize * scale, MIN_FONT_SIZE);
  // The padding keeps room for swashes on the aligned side; the other side absorbs rounding.
  const lineStyle = {
    color: layer.color,
    fontFamily: getFontFamily(layer.font),
    fontSize,
    letterSpacing: letterSpacing * fontSize,
    lineHeight: FRAME_HEIGHT_EMS * fontSize,
    marginVertical: ((lineHeight - FRAME_HEIGHT_EMS) / 2) * fontSize,
    marginHorizontal: -fontSize,
    paddingLeft: align === 'left' ? fontSize : 0,
    paddingRight: align === 'right' ? fontSize : 0,
    textAlign: align,
    ...(layer.shadow && getShadowStyle(layer.shadow, fontSize)),
  };

  return (
    <View style={styles.box}>
      {lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[styles.line, lineStyle]}
        >
          {line || ' '}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  line: { flexShrink: 0, maxWidth: '1000%', includeFontPadding: false },
});

export default TextLayer;
