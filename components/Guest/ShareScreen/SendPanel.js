import intersection from 'lodash/intersection';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHARE_CHANNELS } from '../../../constants/events';
import { colors, radii, spacing } from '../../../constants/theme';
import { listGuestChannels } from '../../../tools/booth/guestChannels';
import AppText from '../../Common/AppText';
import Card from '../../Common/Card';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';
import { useGuest } from '../GuestContext';
import NearbyForm from './NearbyForm';
import RecipientForm from './RecipientForm';

const SEND_CHANNELS = ['email', 'sms', 'nearby'];

const SendPanel = ({ capture, onInteraction, style }) => {
  const { event, isTestMode, translate } = useGuest();
  const channels = intersection(SEND_CHANNELS, listGuestChannels({ event, isTestMode }));
  const [selectedChannel, setSelectedChannel] = useState(channels[0]);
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
              onPress={() => setSelectedChannel(channel)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={SHARE_CHANNELS[channel].icon} size={26} tone={tone} />
              <AppText variant="guestBody" tone={tone} numberOfLines={1}>
                {translate(`share.${channel}.tab`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {selectedChannel === 'nearby' ? (
        <NearbyForm capture={capture} />
      ) : (
        <RecipientForm
          key={selectedChannel}
          capture={capture}
          channel={selectedChannel}
          onInteraction={onInteraction}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  tabs: { flexDirection: 'row', gap: spacing.sm },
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
