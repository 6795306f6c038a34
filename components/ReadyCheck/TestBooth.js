import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import Booth from '../Booth';
import Banner from '../Common/Banner';
import { useBackHandler } from '../Common/useBackHandler';

const TestBooth = ({ event, designs, onEndTest }) => {
  useBackHandler(true, onEndTest);
  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <Booth event={event} {...designs} isTestMode />
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
        <Banner
          icon="flask-outline"
          message="Test mode. Nothing is saved or sent."
          actionTitle="End test"
          onAction={onEndTest}
        />
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { padding: spacing.sm },
});

export default TestBooth;
