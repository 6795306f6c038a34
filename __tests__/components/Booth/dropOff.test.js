import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import App from '../../../App';
import photo from '../../../components/Booth/modes/photo';
import {
  advanceSeconds,
  enterPin,
  openAttendantMenu,
  renderBooth,
  takePhoto,
} from '../../../test/boothActions';
import { advanceTime, pressButton } from '../../../test/renderApp';

const listReports = (server) =>
  server.requests.filter(({ route }) => route.startsWith('PUT /booths/')).map(({ body }) => body);

describe('the attendant menu', () => {
  test('opens with the PIN and leaves the event live', async () => {
    const { server } = await renderBooth();

    await openAttendantMenu();

    expect(screen.getByText('Attendant menu')).toBeVisible();
    expect(server.listRecords('event')).toMatchObject([{ status: 'live' }]);
  });

  test('counts the event’s captures', async () => {
    await renderBooth();
    await takePhoto();
    await pressButton('Done');

    await openAttendantMenu();

    expect(await screen.findByLabelText('Captures: 1')).toBeVisible();
  });

  test('shows a recent capture’s QR code again', async () => {
    await renderBooth();
    await takePhoto();
    await pressButton('Done');
    await openAttendantMenu();

    await pressButton(/^Photo, /);

    expect(screen.getByLabelText('QR code')).toBeVisible();
  });

  test('ends the event on exit', async () => {
    const { server } = await renderBooth();
    await openAttendantMenu();

    await pressButton('Exit booth');

    expect(server.listRecords('event')).toMatchObject([{ status: 'ended' }]);
  });

  test('pauses the booth', async () => {
    await renderBooth();
    await openAttendantMenu();

    fireEvent(screen.getByLabelText('Pause booth'), 'valueChange', true);
    await pressButton('Back to booth');

    expect(screen.getByText('Back in a moment')).toBeVisible();
  });

  test('locks again after two idle minutes', async () => {
    await renderBooth();
    await openAttendantMenu();

    await advanceSeconds(120);

    expect(screen.getByText('Tap to start')).toBeVisible();
  });
});

describe('recovery', () => {
  /** Starts a booth whose camera calls `onMount(props)` each time that it is opened. */
  const renderWithCamera = (onMount) => {
    const Preview = ({ onReady, onError }) => {
      useEffect(() => {
        onMount({ onReady, onError });
      }, [onReady, onError]);
      return null;
    };
    return renderBooth(
      {},
      { configure: ({ services }) => Object.assign(services.camera, { Preview }) },
    );
  };

  test('a restart opens in the booth', async () => {
    const { services } = await renderBooth();

    screen.unmount();
    render(<App services={services} />);

    expect(await screen.findByText('Tap to start')).toBeVisible();
  });

  test('a render error returns to attract and keeps the capture', async () => {
    const { server } = await renderBooth();
    await takePhoto();
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getCameraProps = jest.spyOn(photo, 'getCameraProps').mockImplementation(() => {
      throw new Error('Render failed');
    });

    await advanceTime(1000);
    [getCameraProps, logError].forEach((spy) => spy.mockRestore());
    await advanceTime(3500);

    expect(screen.getByText('Tap to start')).toBeVisible();
    expect(server.listRecords('capture')).toHaveLength(1);
  });

  test('a camera that fails to open is tried again', async () => {
    const onMount = jest.fn(({ onReady }) => onReady());
    await renderWithCamera(onMount.mockImplementationOnce(({ onError }) => onError()));
    expect(await screen.findByText('Waking the camera…')).toBeVisible();

    await advanceTime(5500);

    expect(screen.getByText('Tap to start')).toBeVisible();
  });

  test('the camera is opened again on return from the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const onMount = jest.fn();
    await renderWithCamera(onMount);

    for (const appState of ['background', 'active']) {
      await act(async () => addListener.mock.calls.forEach(([, listener]) => listener(appState)));
    }

    expect(onMount).toHaveBeenCalledTimes(2);
  });

  test('a camera that never answers does not hold the booth', async () => {
    const { services } = await renderBooth();
    services.camera.takePhoto.mockReturnValueOnce(new Promise(() => {}));
    await takePhoto();

    await advanceSeconds(150);

    expect(screen.getByText('That one didn’t come out')).toBeVisible();
  });

  test('a full disk pauses captures until there is space', async () => {
    const { services } = await renderBooth();

    services.fileSystem.getFreeBytes = () => 20e6;
    await advanceTime(5000);
    expect(screen.getByText('The booth needs a breather')).toBeVisible();

    services.fileSystem.getFreeBytes = () => 5e9;
    await advanceTime(5000);
    expect(screen.getByText('Tap to start')).toBeVisible();
  });
});

test('an edit from another device applies only after the guest has finished', async () => {
  const { server, event } = await renderBooth();
  await takePhoto();

  server.saveRecord('event', { id: event.id, language: 'es' });
  await advanceTime(16000);
  expect(screen.getByText('Looking good!')).toBeVisible();

  await pressButton('Done');
  expect(screen.getByText('Toca para empezar')).toBeVisible();
});

// The tests start at noon in the account's time zone.
test('outside opening hours, guests see when the booth opens', async () => {
  await renderBooth({ language: 'de', openingHours: { opensAt: '18:00', closesAt: '23:00' } });

  expect(await screen.findByText('Die Fotobox öffnet um 18:00 Uhr.')).toBeVisible();
});

test('the PIN pad is in the event’s language', async () => {
  await renderBooth({ language: 'es' });
  await pressButton('Solo personal');

  await enterPin('0000');

  expect(screen.getByText('Introduce el PIN')).toBeVisible();
  expect(screen.getByText('PIN incorrecto. Inténtalo de nuevo.')).toBeVisible();
});

test('the drop-off lock hides nearby transfer', async () => {
  await renderBooth({ dropOffLock: true });
  await takePhoto();

  await pressButton('Share');

  expect(screen.getByRole('tab', { name: 'Email' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Nearby' })).toBeNull();
});

describe('the status report', () => {
  test('has the battery, storage and printer', async () => {
    const { server, event } = await renderBooth();

    await advanceTime(2000);

    expect(listReports(server)).toMatchObject([
      {
        eventId: event.id,
        activity: 'open',
        batteryPercent: 86,
        freeBytes: 41e9,
        printerState: 'printer_unavailable',
      },
    ]);
  });

  test('is repeated every minute', async () => {
    const { server } = await renderBooth();

    await advanceSeconds(62);

    expect(listReports(server)).toHaveLength(2);
  });
});
