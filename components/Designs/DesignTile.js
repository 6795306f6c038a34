import { StyleSheet } from 'react-native';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount, joinDetails } from '../../tools/formatting';
import AppText from '../Common/AppText';
import MeasuredView from '../Common/MeasuredView';
import Touchable from '../Common/Touchable';
import DesignPreview from '../DesignCanvas/DesignPreview';

export const describeDesign = ({ size, photoSlots }) =>
  joinDetails(DESIGN_SIZES[size].label, formatCount(photoSlots, 'photo'));

const DesignTile = ({ design, event, isSelected, onPress }) => (
  <Touchable
    label={`${design.name}, ${describeDesign(design)}, ${design.orientation}`}
    aria-selected={isSelected}
    onPress={onPress}
  >
    <MeasuredView style={[styles.frame, isSelected && styles.selected]}>
      {({ width, height }) => (
        <DesignPreview
          design={design}
          event={event}
          bounds={{ width: width - spacing.xl, height: height - spacing.xl }}
        />
      )}
    </MeasuredView>
    <AppText variant="bodyStrong" numberOfLines={1}>
      {design.name}
    </AppText>
    <AppText variant="caption" tone="textMuted">
      {describeDesign(design)}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  frame: {
    height: 208,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderWidth: 3, borderColor: colors.accent },
});

export default DesignTile;
