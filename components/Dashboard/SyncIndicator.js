import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { useSyncSummary } from '../Sync/useSyncSummary';

const SyncIndicator = () => {
  const { icon, tone, count, label } = useSyncSummary();
  const navigation = useNavigation();

  return (
    <Touchable label={label} onPress={() => navigation.navigate('Sync')} style={styles.indicator}>
      {count > 0 && (
        <AppText variant="bodyStrong" tone={tone}>
          {count}
        </AppText>
      )}
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  indicator: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

export default SyncIndicator;
