import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildEvent } from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

test('on a phone, the checklist shows the next three steps', async () => {
  await renderApp({ records: { event: [buildEvent()] } });

  await pressButton('Help');

  expect(
    screen.getAllByLabelText(/: (done|to do)$/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Add your logo: to do', 'Take your first capture: to do', 'Connect a printer: to do']);
});

test('the checklist ticks what the account has done', async () => {
  await renderApp({ records: { event: [buildEvent()] } });

  await pressButton('Help');
  await pressButton('All steps');

  expect(screen.getAllByLabelText(/: done$/).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Create an event: done',
    'Choose an exit PIN: done',
  ]);
});

test('a support message written offline is sent after reconnecting', async () => {
  const { server } = await renderApp({ configure: (app) => app.server.setFault('offline') });
  await pressButton('Help');
  await pressButton(/Contact support/);
  await fillField('Subject', 'Printer');
  await fillField('Message', 'It is blinking red.');
  await pressButton('Send message');

  await act(async () => server.setFault(null));

  expect(server.listRecords('supportRequest')).toMatchObject([{ message: 'It is blinking red.' }]);
});

test('the community link opens the server’s address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await renderApp();
  await pressButton('Help');

  await pressButton(/Owner community/);

  expect(openUrl).toHaveBeenCalledWith('https://community.example');
});
