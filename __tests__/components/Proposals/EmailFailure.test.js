import { screen } from '@testing-library/react-native';
import { buildSentProposal } from '../../../test/bookingFactories';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

const renderFailedProposal = async (fields) => {
  const proposal = buildSentProposal({ emailError: 'recipient_refused', ...fields });
  return { ...(await renderApp({ records: { proposal: [proposal] } })), proposal };
};

test('the Dashboard leads to the reason why an email failed', async () => {
  await renderFailedProposal();

  await pressButton('Review');

  expect(await screen.findByText(/refused priya@example.com/)).toBeVisible();
});

test.each([
  ['sent', 'Email failed'],
  ['expired', 'Expired'],
])('the list labels a %s proposal whose email failed "%s"', async (status, label) => {
  await renderFailedProposal({ status });

  await openTab('Proposals');

  expect(await screen.findByRole('button', { name: /Priya Shah/ })).toHaveTextContent(label, {
    exact: false,
  });
});

test('sending again removes the warning', async () => {
  const { server, proposal } = await renderFailedProposal({
    emailError: 'mail_server_unavailable',
  });
  server.setRoute(`POST /proposals/${proposal.id}/resend`, () => ({
    data: server.saveRecord('proposal', { id: proposal.id, emailError: null }),
  }));
  await pressButton('Review');

  await pressButton('Send again');

  expect(await screen.findByText('On its way to priya@example.com')).toBeVisible();
  expect(screen.queryByText('Email not delivered')).toBeNull();
});

test('the link can be shared instead', async () => {
  const { services, proposal } = await renderFailedProposal();
  await pressButton('Review');

  await pressButton('Share link');

  expect(services.shareSheet.shareLink).toHaveBeenCalledWith(proposal.pageUrl);
});
