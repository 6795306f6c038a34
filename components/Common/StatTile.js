import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

const StatTile = ({ value, label, tone, isSelected }) => (
  <Card
    accessible
    aria-label={`${label}: ${value}`}
    style={[styles.tile, isSelected && styles.selected]}
  >
    <AppText variant="subtitle" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </AppText>
    <AppText variant="caption" tone="textMuted" numberOfLines={1} adjustsFontSizeToFit>
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    gap: 0,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    paddingRight: 0,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.14) },
});

export default StatTile;
