import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone, size = 40 }) => (
  <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
    <Icon name={icon} tone={tone} size={size / 2} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
});

export default IconTile;
