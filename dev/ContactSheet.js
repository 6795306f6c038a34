import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChipGroup from '../components/Common/ChipGroup';
import DesignCanvas from '../components/DesignCanvas/DesignCanvas';
import { FONT_FILES } from '../constants/fonts';
import { SAMPLE_PHOTOS } from '../constants/samplePhotos';
import { colors, spacing } from '../constants/theme';
import { getBuiltInDesign, getBuiltInDesignId } from '../tools/designs/builtInDesigns';
import { FAMILIES } from '../tools/designs/families';
import { getDesignDimensions } from '../tools/designs/geometry';
import { LAYOUTS } from '../tools/designs/layouts';

const SCALE = 0.25;
const DATE = '2027-09-24';
const LONG_NAME =
  'The Wedding of Alexandria Montgomery and Christopher Featherstonehaugh in Sintra';
const FAMILY_OPTIONS = FAMILIES.map((family) => ({ value: family, label: family.name }));

/** Every layout of one family, with a short and a long name. */
const ContactSheet = () => {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  const [family, setFamily] = useState(FAMILIES[0]);
  const designs = LAYOUTS.map(({ id }) => getBuiltInDesign(getBuiltInDesignId(family.id, id)));

  const renderDesigns = (name, testID) =>
    designs.map((design) => (
      <View key={design.layoutId} testID={testID} aria-label={design.id}>
        <DesignCanvas
          design={design}
          event={{ name, date: DATE }}
          width={getDesignDimensions(design).width * SCALE}
          photos={SAMPLE_PHOTOS}
        />
      </View>
    ));

  return (
    areFontsLoaded && (
      <ScrollView style={styles.page}>
        <ChipGroup options={FAMILY_OPTIONS} value={family} onChange={setFamily} />
        <View style={styles.sheet}>
          {renderDesigns(family.sampleTitle, 'short-name-design')}
          {renderDesigns(LONG_NAME, 'long-name-design')}
        </View>
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({
  page: { padding: spacing.sm, backgroundColor: colors.borderStrong },
  sheet: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
});

export default ContactSheet;
