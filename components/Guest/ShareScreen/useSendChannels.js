import intersection from 'lodash/intersection';
import { useState } from 'react';
import { listGuestChannels } from '../../../tools/booth/guestChannels';
import { useScreenSize } from '../../../tools/screenSize';
import { useGuest } from '../GuestContext';
import { useRecipientForm } from './useRecipientForm';

const SEND_CHANNELS = ['email', 'sms', 'nearby'];

/**
 * The send panel's tabs and forms. A form keeps its text while another tab is selected.
 * `unsentChannel` is a channel whose form has text, preferably the selected one.
 */
export const useSendChannels = (capture) => {
  const { event, isTestMode } = useGuest();
  const { isShort, isWide } = useScreenSize();
  const guestChannels = listGuestChannels({ event, isTestMode });
  // A small phone has no room for the QR code above the form, so the code gets a tab.
  const tabChannels = isShort && !isWide ? [...SEND_CHANNELS, 'qr'] : SEND_CHANNELS;
  const channels = intersection(tabChannels, guestChannels);
  const [tappedChannel, selectChannel] = useState(null);
  const selectedChannel = channels.includes(tappedChannel) ? tappedChannel : channels[0];
  const formsByChannel = {
    email: useRecipientForm({ capture, channel: 'email' }),
    sms: useRecipientForm({ capture, channel: 'sms' }),
  };
  const unsentChannel = [selectedChannel, ...channels].find(
    (channel) => formsByChannel[channel]?.hasUnsentText,
  );
  const hasQrPanel = guestChannels.includes('qr') && !channels.includes('qr');

  return { channels, selectedChannel, selectChannel, formsByChannel, unsentChannel, hasQrPanel };
};
