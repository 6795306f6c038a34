import { screen } from '@testing-library/react-native';
import {
  choosePrinter,
  openAttendantMenu,
  renderReadyCheck,
  takePhoto,
} from '../../test/boothActions';
import { advanceTime, fillField, pressButton } from '../../test/renderApp';

describe('set-up', () => {
  const enterAddress = async (address) => {
    const app = await renderReadyCheck();
    await pressButton('Choose printer');
    await pressButton(/Enter an address/);
    await fillField('Printer address', address);
    await pressButton('Connect');
    return app;
  };

  test.each([
    ['127.0.0.1', 'Dye-sub 4x6'],
    ['localhost:8631', /No printer answered/],
    ['my printer', /Enter an IP address/],
  ])('the address "%s" shows %s', async (address, expectedText) => {
    await enterAddress(address);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('the paper counter refuses a number that is not whole', async () => {
    await enterAddress('127.0.0.1');

    await pressButton(/Paper counter/);
    await fillField('Sheets in the printer', '-3.5');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number up to 9999.')).toBeVisible();
  });

  test('an alignment sheet that cannot print says why', async () => {
    const { services } = await enterAddress('127.0.0.1');
    await pressButton(/Alignment/);
    services.printer.condition = 'paper jam';

    await pressButton('Print test sheet');

    expect(screen.getAllByText('Paper jam').at(-1)).toBeVisible();
  });
});

describe('in the booth', () => {
  const renderReview = async (eventFields) => {
    const app = await renderReadyCheck(eventFields);
    await choosePrinter();
    await pressButton('Start Booth');
    await takePhoto();
    return app.services.printer;
  };

  test.each([
    ['ready', 'Printed · Print again'],
    ['out of paper', 'Out of paper · In line'],
    ['paper jam', 'Paper jam · In line'],
    ['timeout', 'Printer unavailable · In line'],
  ])('with the printer "%s", the button says "%s"', async (condition, expectedTitle) => {
    const printer = await renderReview();
    printer.condition = condition;

    await pressButton('Print');
    await advanceTime(6000);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('past the event’s limit, the next guest is told so', async () => {
    await renderReview({ printSettings: { maxSheetsPerEvent: 1 } });
    await pressButton('Print');
    await pressButton('Done');

    await takePhoto();

    expect(screen.getByText('Print limit reached')).toBeVisible();
  });

  test.each([
    [['Done'], 1],
    [['Share', 'Back', 'Done'], 1],
    [['Print', 'Done'], 1],
    [['Retake'], 0],
  ])('auto-print after %j prints %i', async (buttonNames, expectedCount) => {
    const printer = await renderReview({ printSettings: { autoPrint: true } });

    for (const name of buttonNames) {
      await pressButton(name);
      await advanceTime(4000);
    }

    expect(printer.printedJobs).toHaveLength(expectedCount);
  });

  test('the attendant cancels a waiting print', async () => {
    const printer = await renderReview();
    printer.condition = 'out of paper';
    await pressButton('Print');
    await pressButton('Done');
    await openAttendantMenu();

    await pressButton(/Print queue/);
    await pressButton('Cancel');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });

  test('the attendant prints a recent capture', async () => {
    const printer = await renderReview();
    await pressButton('Done');
    await openAttendantMenu();

    await pressButton('See all');
    await pressButton(/^Photo, /);
    await pressButton('Print one sheet');
    await advanceTime(4000);

    expect(printer.printedJobs).toHaveLength(1);
  });
});
