import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import MeasuredView from '../Common/MeasuredView';
import DesignSign from './DesignSign';
import { useGuest } from './GuestContext';

/** Fills the station or the slideshow of an event that has nothing to show yet. */
const ComingSoon = () => {
  const { design, translate } = useGuest();
  return (
    <View style={styles.container}>
      <MeasuredView style={styles.design}>
        {(bounds) => (
          <DesignSign bounds={bounds}>
            {(edge) => <Icon name="camera-outline" size={edge / 3} color={design.accentColor} />}
          </DesignSign>
        )}
      </MeasuredView>
      <AppText role="heading" variant={useScreenSize().isTablet ? 'display' : 'title'} isCentered>
        {translate('station.comingSoon')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  design: { height: '68%' },
});

export default ComingSoon;
