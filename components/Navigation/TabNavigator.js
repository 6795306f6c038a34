import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts, spacing } from '../../constants/theme';
import { useRole } from '../../tools/contexts/AccountContext';
import Icon from '../Common/Icon';
import { listTabs } from './screens';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

const getTabOptions = (icon) => ({
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

const TabNavigator = () => {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontFamily: fonts.semiBold,
          fontSize: 12,
          lineHeight: 16,
          fontWeight: 'normal',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      {listTabs(useRole()).map(({ name, icon, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={getTabOptions(icon)} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
