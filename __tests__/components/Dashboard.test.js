import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const renderEvent = (fields) => renderApp({ records: { event: [buildEvent(fields)] } });

test('an event on the current date is marked Today', async () => {
  await renderEvent({ date: '2027-06-12' });

  expect(await screen.findByText('Today')).toBeVisible();
});

test('an event of several days is offered until its last day', async () => {
  await renderEvent({ date: '2027-06-10', lastDate: '2027-06-12' });

  expect(await screen.findByRole('button', { name: 'Start Booth' })).toBeVisible();
});

test('an event whose last day has passed is not offered', async () => {
  await renderEvent({ date: '2027-06-10', lastDate: '2027-06-11' });

  expect(await screen.findByText('Plan your next event')).toBeVisible();
});

test('a new account is shown its next steps', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Add your logo: to do' })).toBeVisible();
});
