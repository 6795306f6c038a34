import { Image, StyleSheet, View } from 'react-native';
import ErrorState from '../Common/ErrorState';

const Splash = ({ error, onRetry }) => (
  <View style={styles.container}>
    {error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <Image source={require('../../assets/icon/mark.png')} style={styles.mark} alt="Boothlight" />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 240, height: 240 },
});

export default Splash;
