import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { colors, radii } from '../../../constants/theme';
import { toHexColor } from '../../../tools/designEditor/layerDescriptions';
import Button from '../../Common/Button';
import Sheet from '../../Common/Sheet';
import TextField from '../../Common/TextField';
import LabeledSlider from './LabeledSlider';

const HEX_PATTERN = /^#?[0-9a-f]{6}$/i;

// Every channel of `hsl` is a fraction from 0 to 1.
const formatHsl = (hsl) => toHexColor(tinycolor.fromRatio(hsl));

const parseHsl = (color) => {
  const { h, s, l } = tinycolor(color).toHsl();
  return { h: h / 360, s, l };
};

export const HUE_COLORS = [0, 1, 2, 3, 4, 5, 6].map((index) =>
  formatHsl({ h: index / 6, s: 0.9, l: 0.55 }),
);

const CHANNELS = [
  { key: 'h', label: 'Hue' },
  { key: 's', label: 'Saturation' },
  { key: 'l', label: 'Lightness' },
];

const ColorSheet = ({ initialColor, onSelect, onClose }) => {
  const [hsl, setHsl] = useState(() => parseHsl(initialColor));
  const [hexText, setHexText] = useState(initialColor);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = HEX_PATTERN.test(hexText);

  const changeChannel = (key, value) => {
    const nextHsl = { ...hsl, [key]: value };
    setHsl(nextHsl);
    setHexText(formatHsl(nextHsl));
  };
  const changeHexText = (text) => {
    setHexText(text.trim());
    if (HEX_PATTERN.test(text.trim())) {
      setHsl(parseHsl(text));
    }
  };
  const listTrackColors = (key) =>
    key === 'h' ? HUE_COLORS : [0, 0.5, 1].map((value) => formatHsl({ ...hsl, [key]: value }));

  return (
    <Sheet title="Custom colour" onClose={onClose}>
      <View style={[styles.preview, { backgroundColor: formatHsl(hsl) }]} />
      {CHANNELS.map(({ key, label }) => (
        <LabeledSlider
          key={key}
          label={label}
          min={0}
          max={1}
          value={hsl[key]}
          trackColors={listTrackColors(key)}
          step={0.005}
          onChange={(value) => changeChannel(key, value)}
        />
      ))}
      <TextField
        label="Hex code"
        value={hexText}
        error={isSubmitted && !isValid ? 'Enter six digits or letters, like #D9B861.' : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={changeHexText}
      />
      <Button
        title="Use colour"
        onPress={() => (isValid ? onSelect(toHexColor(hexText)) : setIsSubmitted(true))}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: {
    height: 56,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
});

export default ColorSheet;
