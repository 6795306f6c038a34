import { act, screen } from '@testing-library/react-native';
import { buildPortfolio } from '../../test/bookingFactories';
import { buildCapture, buildEvent } from '../../test/factories';
import { buildErrorReply } from '../../test/memorySyncServer';
import { fillField, flushPromises, pressButton, renderApp } from '../../test/renderApp';

const renderEditor = async ({ records, ...fields } = {}) => {
  const portfolio = buildPortfolio(fields);
  const { server } = await renderApp({ records: { portfolio: [portfolio], ...records } });
  server.setRoute('PUT /portfolio/publication', ({ body }) => ({
    data: server.saveRecord('portfolio', { id: portfolio.id, ...body }),
  }));
  await pressButton('Portfolio');
  return { server, portfolio };
};

test('publishing saves the edits first', async () => {
  const { server } = await renderEditor();
  await fillField('Headline', 'Booths for big nights');

  await pressButton('Publish');

  expect(server.listRecords('portfolio')).toMatchObject([
    { headline: 'Booths for big nights', published: true },
  ]);
});

test('unpublishing offline says that it failed', async () => {
  const { server } = await renderEditor({ published: true });
  act(() => server.setFault('offline'));

  await pressButton('Unpublish');
  await pressButton('Unpublish website');

  expect(screen.getByText(/We can’t reach Boothlight/)).toBeVisible();
  expect(screen.getByText('Live')).toBeVisible();
});

test('another device’s edit appears without replacing unsaved text', async () => {
  const { server, portfolio } = await renderEditor();
  await fillField('Headline', 'Booths for big nights');

  server.saveRecord('portfolio', { id: portfolio.id, about: 'Since 2019.' });
  act(() => server.setFault(null));
  await flushPromises();

  expect(screen.getByLabelText('About')).toHaveDisplayValue('Since 2019.');
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Booths for big nights');
});

test('a service is stored with its name on the first line', async () => {
  const { server } = await renderEditor();
  await pressButton('Add service');
  await fillField('Name', '360 booth');
  await fillField('Description', 'From $200.');
  await pressButton('Save service');

  await pressButton('Save');

  expect(server.listRecords('portfolio')).toMatchObject([{ services: ['360 booth\nFrom $200.'] }]);
});

test('only approved, uploaded captures can be featured', async () => {
  const event = buildEvent({ status: 'ended' });
  const captures = [
    buildCapture(event, { mediaType: 'image/jpeg' }),
    buildCapture(event, { mediaType: 'image/jpeg', approved: false }),
    buildCapture(event, { mediaType: null }),
  ];
  await renderEditor({ records: { event: [event], capture: captures } });

  await pressButton('Choose photos');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('an address that is taken is explained in its sheet', async () => {
  const { server } = await renderEditor();
  server.setRoute('PUT /portfolio/slug', () => buildErrorReply(409, 'slug_taken'));
  await pressButton('Change address');
  await fillField('Address', 'best-booths');

  await pressButton('Save address');

  expect(screen.getByText('Another business has this address. Try a different one.')).toBeVisible();
});
