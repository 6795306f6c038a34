import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { getToday } from '../../tools/dates';
import MeasuredView from '../Common/MeasuredView';
import DesignPreview from '../DesignCanvas/DesignPreview';

const DEFAULT_TITLE = 'Your Event';

/**
 * A card that shows `design` with sample photos, and with sample text where `event` has none.
 * With `isTwoUp`, a strip is shown twice, as it prints.
 */
const DesignSample = ({ design, event = {}, padding = spacing.md, isTwoUp, isSelected, style }) => {
  const { name, printedTitle, date, language, logoAssetId } = event;
  const today = getToday(useAccount().timeZone);
  const sampleName = name?.trim() || design.sampleTitle || DEFAULT_TITLE;
  const sampleEvent = useMemo(
    () => ({ name: sampleName, date: date ?? today, printedTitle, language, logoAssetId }),
    [sampleName, date, today, printedTitle, language, logoAssetId],
  );

  const renderPreviews = ({ width, height }) => {
    const isPair = isTwoUp && design.size === '2x6';
    const innerWidth = width - 2 * padding;
    const bounds = {
      width: isPair ? (innerWidth - spacing.sm) / 2 : innerWidth,
      height: height - 2 * padding,
    };
    const preview = <DesignPreview design={design} event={sampleEvent} bounds={bounds} />;
    // The key keeps a recycled list cell from showing the images of its previous design.
    return (
      <View key={design.id} style={styles.row}>
        {preview}
        {isPair && preview}
      </View>
    );
  };

  return (
    <MeasuredView style={[styles.card, isSelected && styles.selected, style]}>
      {renderPreviews}
    </MeasuredView>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  row: { flexDirection: 'row', gap: spacing.sm },
});

export default DesignSample;
