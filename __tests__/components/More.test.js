import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../../test/renderApp';

test('the Team tile counts the operators', async () => {
  await renderApp({ records: { user: [{ id: 'user-1', role: 'operator', name: 'Jonah' }] } });

  await openTab('More');

  expect(await screen.findByText('1 operator')).toBeVisible();
});

test('an operator has no business group', async () => {
  await renderApp({ role: 'operator' });

  await openTab('More');

  expect(screen.getByText('Equipment')).toBeVisible();
  expect(screen.queryByText('Your business')).toBeNull();
});
