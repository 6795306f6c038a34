import * as SMS from 'expo-sms';

export const smsComposer = {
  isAvailable: () => SMS.isAvailableAsync(),

  /** Resolves to "sent", "cancelled" or "unknown". */
  composeMessage: async (recipient, message) => (await SMS.sendSMSAsync(recipient, message)).result,
};
