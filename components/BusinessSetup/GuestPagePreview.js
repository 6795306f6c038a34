import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { DESIGN_FONTS } from '../../constants/fonts';
import { pageColors, radii, spacing } from '../../constants/theme';
import { useAssetUri } from '../../tools/contexts/useLiveQuery';
import { getBuiltInDesign } from '../../tools/designs/builtInDesigns';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import MeasuredView from '../Common/MeasuredView';
import Section from '../Common/Section';
import DesignPreview from '../DesignCanvas/DesignPreview';

const SAMPLE_DESIGN_ID = 'builtin:eucalyptus:landscape-1';

/** A sample of a guest's capture page, with the business's name and logo. */
const GuestPagePreview = ({ businessName, logoAssetId }) => {
  const logoUri = useAssetUri(logoAssetId);
  const { height, isLandscape } = useScreenSize();
  const design = getBuiltInDesign(SAMPLE_DESIGN_ID);

  return (
    <Section overline="What guests see">
      <View accessible role="img" aria-label="A sample guest page" style={styles.page}>
        <View style={styles.brand}>
          {logoUri && <Image source={logoUri} alt="" contentFit="contain" style={styles.logo} />}
          <AppText variant="heading" numberOfLines={2} style={styles.businessName}>
            {businessName.trim() || 'Your business'}
          </AppText>
        </View>
        <MeasuredView style={[styles.photo, { height: height * (isLandscape ? 0.4 : 0.3) }]}>
          {(bounds) => (
            <DesignPreview design={design} event={{ name: design.sampleTitle }} bounds={bounds} />
          )}
        </MeasuredView>
        <AppText variant="title" style={styles.title}>
          {design.sampleTitle}
        </AppText>
        <View style={[styles.button, { backgroundColor: design.accentColor }]}>
          <AppText variant="bodyStrong">Download</AppText>
        </View>
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: pageColors.background,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { width: 36, height: 36, borderRadius: spacing.sm },
  businessName: { flexShrink: 1, color: pageColors.text },
  photo: { alignSelf: 'stretch' },
  title: { fontFamily: DESIGN_FONTS.playfair.family, color: pageColors.text },
  button: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});

export default GuestPagePreview;
