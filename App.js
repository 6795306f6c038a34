import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FeedbackProvider from './components/Common/FeedbackProvider';
import Main from './components/Main';
import { FONT_FILES } from './constants/fonts';
import { colors } from './constants/theme';
import { ServicesContext } from './tools/contexts/ServicesContext';
import { SessionProvider } from './tools/contexts/SessionContext';

const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionProvider>
            <FeedbackProvider>{(areFontsLoaded || fontError) && <Main />}</FeedbackProvider>
          </SessionProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

export default App;
