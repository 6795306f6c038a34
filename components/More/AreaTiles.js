import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isScreenAllowed } from '../../constants/access';
import { spacing } from '../../constants/theme';
import { useRole } from '../../tools/contexts/AccountContext';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Grid from '../Common/Grid';
import IconTile from '../Common/IconTile';
import Section from '../Common/Section';
import Touchable from '../Common/Touchable';

const AREAS = {
  Portfolio: { icon: 'globe-outline', description: 'Your public site' },
  Contacts: { icon: 'id-card-outline', description: 'Guests’ details' },
  Analytics: { icon: 'bar-chart-outline', description: 'How events went' },
  Team: { icon: 'people-outline', description: 'Your operators' },
  Printer: { icon: 'print-outline', description: 'Set-up and queue' },
  Devices: { icon: 'tablet-portrait-outline', description: 'Phones and tablets' },
  Sync: { icon: 'cloud-upload-outline', description: 'What’s left to send' },
  Storage: { icon: 'server-outline', description: 'Space and clean-up' },
  Help: { icon: 'help-buoy-outline', description: 'Guides and support' },
  Settings: { icon: 'settings-outline', description: 'Business and sign-in' },
};

const AreaTile = ({ screenName, status, isLarge }) => {
  const navigation = useNavigation();
  const { icon, description } = AREAS[screenName];
  return (
    <Touchable
      label={screenName}
      accessibilityHint={status?.label}
      onPress={() => navigation.navigate(screenName)}
      style={styles.tile}
    >
      <Card style={styles.tile}>
        <View style={styles.header}>
          <IconTile icon={icon} tone="link" size={isLarge ? 56 : undefined} />
          {status && (
            <AppText
              variant="captionStrong"
              tone={status.tone ?? 'textMuted'}
              style={styles.status}
            >
              {status.label}
            </AppText>
          )}
        </View>
        <View>
          <AppText variant={isLarge ? 'subtitle' : 'heading'}>{screenName}</AppText>
          <AppText variant={isLarge ? 'body' : 'caption'} tone="textMuted">
            {description}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

/** The tiles of those `screenNames` that the role may open, under an optional `overline`. */
const AreaTiles = ({ overline, screenNames, columnCount = 2, statuses = {}, isLarge }) => {
  const role = useRole();
  const tiles = screenNames
    .filter((screenName) => isScreenAllowed(screenName, role))
    .map((screenName) => (
      <AreaTile
        key={screenName}
        screenName={screenName}
        status={statuses[screenName]}
        isLarge={isLarge}
      />
    ));
  const grid = <Grid columnCount={columnCount}>{tiles}</Grid>;
  return tiles.length > 0 && (overline ? <Section overline={overline}>{grid}</Section> : grid);
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  status: { flex: 1, textAlign: 'right' },
});

export default AreaTiles;
