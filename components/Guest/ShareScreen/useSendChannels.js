import intersection from 'lodash/intersection';
import { useState } from 'react';
import { listGuestChannels } from '../../../tools/booth/guestChannels';
import { useGuest } from '../GuestContext';
import { useRecipientForm } from './useRecipientForm';

const SEND_CHANNELS = ['email', 'sms', 'nearby'];

/**
 * The send panel's tabs and forms. A form keeps its text while another tab is selected.
 * `unsentChannel` is a channel whose form has text, preferably the selected one.
 */
export const useSendChannels = (capture) => {
  const { event, isTestMode } = useGuest();
  const channels = intersection(SEND_CHANNELS, listGuestChannels({ event, isTestMode }));
  const [selectedChannel, selectChannel] = useState(channels[0]);
  const formsByChannel = {
    email: useRecipientForm({ capture, channel: 'email' }),
    sms: useRecipientForm({ capture, channel: 'sms' }),
  };
  const unsentChannel = [selectedChannel, ...channels].find(
    (channel) => formsByChannel[channel]?.hasUnsentText,
  );

  return { channels, selectedChannel, selectChannel, formsByChannel, unsentChannel };
};
