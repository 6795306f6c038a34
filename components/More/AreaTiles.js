import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isScreenAllowed } from '../../constants/access';
import { useRole } from '../../tools/contexts/AccountContext';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Grid from '../Common/Grid';
import IconTile from '../Common/IconTile';
import Touchable from '../Common/Touchable';

const AREAS = [
  { screenName: 'Portfolio', icon: 'globe-outline', description: 'Your public site' },
  { screenName: 'Contacts', icon: 'id-card-outline', description: 'Guests who opted in' },
  { screenName: 'Analytics', icon: 'bar-chart-outline', description: 'How events went' },
  { screenName: 'Team', icon: 'people-outline', description: 'Your operators' },
  { screenName: 'Printer', icon: 'print-outline', description: 'Set-up and queue' },
  { screenName: 'Devices', icon: 'tablet-portrait-outline', description: 'Phones and tablets' },
  { screenName: 'Sync', icon: 'cloud-upload-outline', description: 'What’s left to send' },
  { screenName: 'Storage', icon: 'server-outline', description: 'Space on this device' },
  { screenName: 'Help', icon: 'help-buoy-outline', description: 'Guides and support' },
  { screenName: 'Settings', icon: 'settings-outline', description: 'Business and sign-in' },
];

/** With `screenNames`, shows only those areas. */
const AreaTiles = ({ screenNames }) => {
  const navigation = useNavigation();
  const role = useRole();
  const { isWide } = useScreenSize();
  const areas = AREAS.filter(
    ({ screenName }) =>
      isScreenAllowed(screenName, role) && (screenNames?.includes(screenName) ?? true),
  );

  return (
    <Grid columnCount={isWide ? 4 : 2}>
      {areas.map(({ screenName, icon, description }) => (
        <Touchable
          key={screenName}
          label={screenName}
          onPress={() => navigation.navigate(screenName)}
          style={styles.tile}
        >
          <Card style={styles.tile}>
            <IconTile icon={icon} tone="link" />
            <View>
              <AppText variant="heading">{screenName}</AppText>
              <AppText variant="caption" tone="textMuted">
                {description}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
    </Grid>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});

export default AreaTiles;
