import { listCurrencyOptions } from '../../tools/regions';

jest.mock('expo-localization', () => ({}));

test('a shared currency lists its issuer first, then the other countries', () => {
  const { detail } = listCurrencyOptions().find(({ value }) => value === 'USD');

  expect(detail).toMatch(/^United States, American Samoa, /);
});
