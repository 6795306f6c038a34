import { useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { useBackHandler } from '../Common/useBackHandler';
import Printer from '../Printer';
import PrinterAlignment from '../Printer/PrinterAlignment';
import PrintQueue from '../Printer/PrintQueue';
import Storage from '../Storage';
import Overview from './AttendantMenu/Overview';
import RecentCaptures from './AttendantMenu/RecentCaptures';

const SCREENS = { Overview, Printer, PrinterAlignment, PrintQueue, RecentCaptures, Storage };
const IDLE_TIMEOUT_MS = 120000;

/**
 * What the PIN opens. A kiosk has no navigator, so that the owner's other screens are out of
 * reach; this gives SCREENS the same `navigation` and `route` props. It locks again when idle.
 */
const AttendantMenu = ({ onClose }) => {
  const [routes, setRoutes] = useState([{ name: 'Overview' }]);
  const [touchCount, countTouch] = useReducer((count) => count + 1, 0);
  const [route, ...previousRoutes] = routes;
  const navigation = {
    navigate: (name, params) => setRoutes([{ name, params }, ...routes]),
    goBack: () => (previousRoutes.length > 0 ? setRoutes(previousRoutes) : onClose()),
  };
  const MenuScreen = SCREENS[route.name];
  useBackHandler(true, navigation.goBack);
  useTimeout(onClose, IDLE_TIMEOUT_MS, touchCount);

  return (
    <View style={styles.menu} onStartShouldSetResponderCapture={() => countTouch()}>
      <MenuScreen navigation={navigation} route={route} />
    </View>
  );
};

const styles = StyleSheet.create({
  menu: { flex: 1 },
});

export default AttendantMenu;
