import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { getToday } from '../../tools/dates';
import { listPhotoLayers } from '../../tools/designs/geometry';
import MeasuredView from '../Common/MeasuredView';
import DesignPreview from '../DesignCanvas/DesignPreview';

const DEFAULT_TITLE = 'Your Event';

// A tall slot would crop a group of three, so it starts with the photo of two people.
const listSamplePhotos = (design) => {
  const [pairIndex, ...groupIndexes] = DESIGN_CATEGORIES[design.category ?? 'wedding'].photoIndexes;
  const [{ w, h }] = listPhotoLayers(design);
  const indexes = h > w ? [pairIndex, ...groupIndexes] : [...groupIndexes, pairIndex];
  return indexes.map((index) => SAMPLE_PHOTOS[index]);
};

/**
 * A card that shows `design` with sample photos, and with sample text where `event` has none.
 * With `isTwoUp`, a strip is shown twice, as it prints.
 */
const DesignSample = ({ design, event = {}, padding = spacing.md, isTwoUp, isSelected, style }) => {
  const { name, printedTitle, date, language, logoAssetId } = event;
  const today = getToday(useAccount().timeZone);
  const previewProps = useMemo(
    () => ({
      design,
      photos: listSamplePhotos(design),
      event: {
        name: name?.trim() || design.sampleTitle || DEFAULT_TITLE,
        date: date ?? today,
        printedTitle,
        language,
        logoAssetId,
      },
    }),
    [design, name, printedTitle, date, today, language, logoAssetId],
  );

  const renderPreviews = ({ width, height }) => {
    const isPair = isTwoUp && design.size === '2x6';
    const innerWidth = width - 2 * padding;
    const bounds = {
      width: isPair ? (innerWidth - spacing.sm) / 2 : innerWidth,
      height: height - 2 * padding,
    };
    // The key keeps a recycled list cell from showing the images of its previous design.
    return (
      <View key={design.id} style={styles.row}>
        <DesignPreview {...previewProps} bounds={bounds} />
        {isPair && <DesignPreview {...previewProps} bounds={bounds} />}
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
