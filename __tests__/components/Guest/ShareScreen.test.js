import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderBooth, takePhoto } from '../../../test/boothActions';
import { advanceTime, fillField, pressButton, pressByRole } from '../../../test/renderApp';

const renderShareScreen = async (eventFields) => {
  const app = await renderBooth(eventFields);
  await takePhoto();
  await pressButton('Share');
  return app;
};

const sendText = async () => {
  await pressByRole('tab', 'Text');
  await fillField('Your mobile number', '(415) 555-0123');
  await pressButton('Send');
};

test('a contact stores the wording that the guest agreed to', async () => {
  const { server } = await renderShareScreen({ consentText: 'Send me offers.' });

  await fillField('Your email', 'ana@example.com');
  await pressByRole('checkbox', 'Send me offers.');
  await pressButton('Send');

  expect(server.listRecords('contact')).toMatchObject([
    { email: 'ana@example.com', consentText: 'Send me offers.' },
  ]);
});

test('the next guest sees neither the address nor the tick of a guest who timed out', async () => {
  await renderShareScreen();
  await fillField('Your email', 'ana@example.com');
  await pressByRole('checkbox');

  await advanceTime(61000);
  await takePhoto();
  await pressButton('Share');

  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a text opens the composer with the E.164 number and the link', async () => {
  const { services } = await renderShareScreen();

  await sendText();

  expect(services.smsComposer.composeMessage).toHaveBeenCalledWith(
    '+14155550123',
    expect.stringContaining('https://booth.example/c/'),
  );
});

test('under the drop-off lock, a text stays queued and the composer stays closed', async () => {
  const { server, services } = await renderShareScreen({ dropOffLock: true });

  await sendText();

  expect(services.smsComposer.composeMessage).not.toHaveBeenCalled();
  expect(server.listRecords('share')).toMatchObject([{ channel: 'sms', status: 'queued' }]);
});

test('a nearby transfer is counted as a share', async () => {
  const { server } = await renderShareScreen();

  await pressByRole('tab', 'Nearby');
  await pressButton('Send to my phone');

  expect(server.listRecords('share')).toMatchObject([{ channel: 'nearby', status: 'sent' }]);
});

test('on a small phone the QR code has a tab of its own', async () => {
  await renderShareScreen();
  act(() => Dimensions.set({ window: { width: 360, height: 640, scale: 3, fontScale: 1 } }));
  expect(screen.queryByLabelText('QR code')).toBeNull();

  await pressByRole('tab', 'QR');

  expect(screen.getByLabelText('QR code')).toBeVisible();
});

describe('an address that was typed and not sent', () => {
  const leaveWithAddress = async (address, buttonName = 'Done') => {
    const app = await renderShareScreen();
    await fillField('Your email', address);
    await pressButton(buttonName);
    return app;
  };

  test.each(['Done', 'Back'])('makes %s ask first', async (buttonName) => {
    await leaveWithAddress('ana@example.com', buttonName);

    expect(screen.getByText('Send your photos to ana@example.com?')).toBeVisible();
  });

  test('can be sent from the question', async () => {
    const { server } = await leaveWithAddress('ana@example.com');

    await pressButton('Send');

    expect(server.listRecords('share')).toMatchObject([{ recipient: 'ana@example.com' }]);
    expect(screen.getByText('On its way!')).toBeVisible();
  });

  test('shows its error at the field if it is incomplete', async () => {
    await leaveWithAddress('ana@example');

    await pressButton('Send');

    expect(screen.getByLabelText('Your email')).toHaveDisplayValue('ana@example');
    expect(screen.getByText('Check that email, like name@example.com.')).toBeVisible();
  });

  test('can be discarded', async () => {
    const { server } = await leaveWithAddress('ana@example.com');

    await pressButton('Don’t send');

    expect(server.listRecords('share')).toEqual([]);
    expect(screen.getByText('Tap to start')).toBeVisible();
  });

  test('is kept while another tab is selected', async () => {
    await renderShareScreen();
    await fillField('Your email', 'ana@example.com');
    await pressByRole('tab', 'Text');

    await pressButton('Done');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your email')).toHaveDisplayValue('ana@example.com');
  });

  test('is asked about in the event’s language', async () => {
    await renderBooth({ language: 'de' });
    await pressButton('Foto');
    await advanceTime(4000);
    await pressButton('Teilen');
    await fillField('Deine E-Mail-Adresse', 'ana@example.com');

    await pressButton('Fertig');

    expect(screen.getByText('Noch nicht gesendet')).toBeVisible();
  });
});
