import { composeText } from '../../../tools/booth/sharing';

const TEXT = { shareId: 'share-1', recipient: '+14155550123', message: 'Your photo' };

const createDependencies = (composeMessage) => ({
  store: { updateRecord: jest.fn() },
  smsComposer: { isAvailable: async () => true, composeMessage },
});

test.each(['sent', 'unknown'])('a text with result=%s is marked as sent', async (result) => {
  const dependencies = createDependencies(async () => result);

  await expect(composeText(dependencies, TEXT)).resolves.toBe(true);

  expect(dependencies.store.updateRecord.mock.calls).toEqual([
    ['share', 'share-1', { status: 'sent' }],
  ]);
});

test.each([
  ['is cancelled', async () => 'cancelled'],
  ['rejects', () => Promise.reject(new Error('No messaging application available'))],
])('a text stays queued when the composer %s', async (outcome, composeMessage) => {
  const dependencies = createDependencies(composeMessage);

  await expect(composeText(dependencies, TEXT)).resolves.toBe(false);

  expect(dependencies.store.updateRecord).not.toHaveBeenCalled();
});
