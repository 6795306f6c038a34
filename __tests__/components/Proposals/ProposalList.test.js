import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildDraft, buildSentProposal } from '../../../test/bookingFactories';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

const renderTabletList = async () => {
  const proposals = [
    buildDraft({ clientName: 'Jonas Weber' }),
    buildSentProposal({ clientName: 'Marcus Reed', totalCents: 70000 }),
    buildSentProposal({ clientName: 'Hana Sato', totalCents: 90000 }),
  ];
  await renderApp({ records: { proposal: proposals } });
  await act(() => Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW }));
  await openTab('Proposals');
};

test('a tablet opens a sent proposal beside the list', async () => {
  await renderTabletList();

  await pressButton(/Marcus Reed/);

  expect(await screen.findByLabelText('Total: $700.00')).toBeVisible();
  expect(screen.getByRole('button', { name: /Hana Sato/ })).toBeVisible();
});

test('deleting the open proposal opens another', async () => {
  await renderTabletList();
  await pressButton(/Marcus Reed/);

  await pressButton('Delete');
  await pressButton('Delete proposal');

  expect(await screen.findByLabelText('Total: $900.00')).toBeVisible();
});

test('a tablet opens a draft in the builder', async () => {
  await renderTabletList();

  await pressButton(/Jonas Weber/);

  expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Jonas Weber');
});
