import { StyleSheet, View } from 'react-native';
import { SHARE_CHANNELS } from '../../../constants/events';
import { colors, radii, spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import Card from '../../Common/Card';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';
import { useGuest } from '../GuestContext';
import NearbyForm from './NearbyForm';
import QrPanel from './QrPanel';
import RecipientForm from './RecipientForm';

/** `sendChannels` is the result of `useSendChannels`. */
const SendPanel = ({ capture, sendChannels, onInteraction, style }) => {
  const { translate } = useGuest();
  const { channels, selectedChannel, selectChannel, formsByChannel } = sendChannels;
  if (channels.length === 0) {
    return null;
  }

  return (
    <Card style={[styles.panel, style]}>
      <View role="tablist" style={styles.tabs}>
        {channels.map((channel) => {
          const isSelected = channel === selectedChannel;
          const tone = isSelected ? 'background' : 'textSecondary';
          return (
            <Touchable
              key={channel}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectChannel(channel)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={SHARE_CHANNELS[channel].icon} size={26} tone={tone} />
              <AppText variant="guestBody" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {translate(`share.${channel}.tab`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {selectedChannel === 'qr' && <QrPanel capture={capture} />}
      {selectedChannel === 'nearby' && <NearbyForm capture={capture} />}
      {selectedChannel in formsByChannel && (
        <RecipientForm
          key={selectedChannel}
          channel={selectedChannel}
          recipientForm={formsByChannel[selectedChannel]}
          onInteraction={onInteraction}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedTab: { borderColor: colors.white, backgroundColor: colors.white },
});

export default SendPanel;
