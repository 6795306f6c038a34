/**
 * Returns the sharing channels that a guest is offered. Neither platform can limit its share sheet
 * to nearby devices: it also lists the owner's contacts and apps, so a locked booth hides it. Test
 * mode saves no file to transfer.
 */
export const listGuestChannels = ({ event, isTestMode }) =>
  event.shareChannels.filter(
    (channel) => channel !== 'nearby' || !(event.dropOffLock || isTestMode),
  );
