import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareSheet } from '../../../tools/native/shareSheet';

jest.mock('expo-file-system', () => ({}));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  { platform: 'ios', success: true, expected: true },
  { platform: 'ios', success: false, expected: false },
  { platform: 'android', success: false, expected: true },
])('on $platform, success=$success resolves to $expected', async (example) => {
  Platform.OS = example.platform;
  Share.open.mockResolvedValue({ success: example.success });

  await expect(shareSheet.shareLink('https://booth.example')).resolves.toBe(example.expected);
});
