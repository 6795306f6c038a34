import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { toHexColor } from '../../../tools/designEditor/layerDescriptions';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';
import { useEditor } from '../EditorContext';
import ColorSheet, { HUE_COLORS } from './ColorSheet';

const ColorSwatches = ({ value, onChange }) => {
  const { swatchColors, addSwatchColor } = useEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedColor = value && toHexColor(value);

  const applyCustomColor = (color) => {
    addSwatchColor(color);
    onChange(color);
    setIsSheetOpen(false);
  };

  return (
    <View style={styles.row}>
      <ScrollView horizontal role="radiogroup" showsHorizontalScrollIndicator={false}>
        {swatchColors.map((color) => (
          <Touchable
            key={color}
            role="radio"
            label={`Colour ${color}`}
            aria-checked={color === selectedColor}
            onPress={() => onChange(color)}
            style={[styles.ring, color === selectedColor && styles.selected]}
          >
            <View style={[styles.swatch, styles.outlined, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </ScrollView>
      <Touchable label="Custom colour" onPress={() => setIsSheetOpen(true)} style={styles.ring}>
        <LinearGradient
          colors={HUE_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.swatch}
        >
          <View style={styles.customIcon}>
            <Icon name="add" size={18} tone="white" />
          </View>
        </LinearGradient>
      </Touchable>
      {isSheetOpen && (
        <ColorSheet
          initialColor={selectedColor ?? swatchColors[0]}
          onSelect={applyCustomColor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.xs },
  ring: {
    width: sizes.target,
    height: sizes.target,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.white },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: colors.borderStrong },
  customIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.background },
});

export default ColorSwatches;
