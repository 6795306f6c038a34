import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { getBuiltInDesign } from '../../tools/designs/builtInDesigns';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { describeDesign } from './describeDesign';
import DesignSample from './DesignSample';

/** `entry` is an owner's design or a catalog entry, whose layers are built when it is shown. */
const DesignTile = ({ entry, event, isLarge, isSelected, onSelect }) => {
  const design = getBuiltInDesign(entry.id) ?? entry;
  const labelParts = [
    design.name,
    describeDesign(design),
    design.layoutName,
    isSelected && 'selected',
  ];

  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={() => onSelect(design)}>
      <DesignSample
        isTwoUp
        design={design}
        event={event}
        isSelected={isSelected}
        style={[styles.sample, isLarge && styles.largeSample]}
      />
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={16} />
        </View>
      )}
      <AppText variant="bodyStrong" numberOfLines={1}>
        {design.name}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        {describeDesign(design)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  sample: { height: 208, marginBottom: spacing.sm },
  largeSample: { height: 264 },
  checkmark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonFill,
  },
});

export default DesignTile;
