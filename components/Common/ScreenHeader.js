import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const ScreenHeader = ({ title, overline, onBack, actions }) =>
  onBack ? (
    <View style={styles.compactHeader}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <AppText role="heading" variant="heading" isCentered numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  ) : (
    <View style={styles.largeHeader}>
      <View style={styles.title}>
        {overline && (
          <AppText variant="overline" tone="link">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );

const styles = StyleSheet.create({
  compactHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  largeHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  actions: { minWidth: sizes.target, flexDirection: 'row', justifyContent: 'flex-end' },
});

export default ScreenHeader;
