import { fireEvent, screen } from '@testing-library/react-native';
import { listRequestBodies, renderArea } from '../../test/accountActions';
import { buildEvent } from '../../test/factories';
import { buildErrorReply } from '../../test/memorySyncServer';
import { fillField, flushPromises, openTab, pressButton, renderApp } from '../../test/renderApp';

const operator = { id: 'sam', role: 'operator', name: 'Sam Lee', email: 'sam@example.com' };
const invitee = {
  ...operator,
  email: null,
  invitedEmail: 'sam@example.com',
  invitationExpiresAt: '2027-06-19T19:00:00Z',
};

const submitInvitation = async () => {
  await pressButton('Invite an operator');
  await fillField('Name', 'Sam Lee');
  await fillField('Email', 'sam@example.com');
  await pressButton('Send invitation');
};

const toggleSwitch = async (label) => {
  fireEvent(await screen.findByLabelText(label), 'valueChange');
  await flushPromises();
};

test('an invited operator is listed as Invited', async () => {
  const { server } = await renderArea('Team');
  server.setRoute('POST /operators', () => ({ data: server.saveRecord('user', invitee) }));

  await submitInvitation();

  expect(await screen.findByText('Invited')).toBeVisible();
});

test('a refused invitation is explained in the form', async () => {
  const { server } = await renderArea('Team');
  server.setRoute('POST /operators', () => buildErrorReply(409, 'email_taken'));

  await submitInvitation();

  expect(screen.getByText('There is already an account with this email.')).toBeVisible();
});

test('an invitation past its expiry is listed as Expired', async () => {
  const user = { ...invitee, invitationExpiresAt: '2027-06-12T18:59:00Z' };

  await renderArea('Team', { records: { user: [user] } });

  expect(await screen.findByText('Expired')).toBeVisible();
});

test('an invitation can be sent again', async () => {
  const { server } = await renderArea('Team', { records: { user: [invitee] } });
  server.setRoute('POST /operators', () => ({ data: invitee }));

  await pressButton(/Sam Lee/);
  await pressButton(/Send the invitation again/);

  expect(listRequestBodies(server, 'POST /operators')).toEqual([
    { name: 'Sam Lee', email: 'sam@example.com' },
  ]);
});

test.each([
  [['kim'], ['kim', 'sam']],
  [['kim', 'sam'], ['kim']],
])('an event’s switch changes its operators from %j to %j', async (operatorIds, expected) => {
  const records = { user: [operator], event: [buildEvent({ operatorIds })] };
  const { server } = await renderArea('Team', { records });

  await pressButton(/Sam Lee/);
  await toggleSwitch('Ava & Noah');

  expect(server.listRecords('event')[0].operatorIds).toEqual(expected);
});

test('the event editor assigns staff', async () => {
  const { server } = await renderApp({ records: { user: [operator], event: [buildEvent()] } });
  await openTab('Events');
  await pressButton(/Ava & Noah/);
  await pressButton('Edit event');

  await pressButton(/^Staff/);
  await toggleSwitch('Sam Lee');
  await pressButton('Done');
  await pressButton('Save event');

  expect(server.listRecords('event')[0].operatorIds).toEqual(['sam']);
});

test('a removed operator leaves the list', async () => {
  const { server } = await renderArea('Team', { records: { user: [operator] } });
  server.setRoute('DELETE /operators/sam', () => {
    server.deleteRecord('user', 'sam');
    return { status: 204 };
  });

  await pressButton(/Sam Lee/);
  await pressButton('Remove from team');
  await pressButton('Remove operator');

  expect(await screen.findByText('Let someone else run the booth')).toBeVisible();
});

test.each(['Team', 'Devices'])('an operator has no %s tile', async (name) => {
  await renderApp({ role: 'operator' });

  await openTab('More');

  await screen.findByRole('button', { name: 'Storage' });
  expect(screen.queryByRole('button', { name })).toBeNull();
});
