import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../../constants/theme';
import { useRole } from '../../tools/contexts/AccountContext';
import { listStackScreens } from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.tabBar,
    border: colors.border,
  },
};

// From iOS 26, a rightward drag anywhere goes back by default, including one on a slider.
const DEFAULT_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// The editor's left handles are inside the area of the edge swipe.
const SCREEN_OPTIONS = { DesignEditor: { gestureEnabled: false } };

const RootNavigator = () => (
  <NavigationContainer theme={NAVIGATION_THEME}>
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {listStackScreens(useRole()).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} options={SCREEN_OPTIONS[name]} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

export default RootNavigator;
