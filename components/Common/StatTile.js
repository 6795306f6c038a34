import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

const StatTile = ({ value, label, tone }) => (
  <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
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
});

export default StatTile;
