import { buildCapture } from '../../../test/factories';
import { launchPrintingDevice } from '../../../test/printingDevice';
import { selectPrinter, updatePrinter } from '../../../tools/printing/printerSettings';

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const listStatuses = async (app) => (await app.listJobs()).map(({ status }) => status);

const printCaptures = async (app, count) => {
  for (let index = 0; index < count; index += 1) {
    await app.printNewCapture();
    await advanceSeconds(0.01);
  }
};

const launchWithSystemPrinter = async (eventFields) => {
  const app = await launchPrintingDevice({ printerUrl: null, eventFields });
  await selectPrinter(app.settings, { kind: 'system', id: 'system', name: 'System printer' });
  return app;
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

describe('a job', () => {
  test('is not done until the printer says so', async () => {
    const app = await launchPrintingDevice();

    await app.printNewCapture();

    await advanceSeconds(1);
    expect(await listStatuses(app)).toEqual(['printing']);
    await advanceSeconds(2);
    expect(await listStatuses(app)).toEqual(['done']);
  });

  test('asks for 4x6 media and the event’s copies', async () => {
    const app = await launchPrintingDevice({ eventFields: { printCopies: 3 } });

    await app.printNewCapture();
    await advanceSeconds(3);

    expect(app.printer.printedJobs).toMatchObject([
      { attributes: { media: ['na_index-4x6_4x6in'], copies: [3] } },
    ]);
  });

  test.each([
    ['2x6', 'oe_w288h432-div2_4x6in'],
    ['4x6', 'na_index-4x6_4x6in'],
  ])('of size %s uses media %s when the cut is on', async (printSize, expectedMedia) => {
    const app = await launchPrintingDevice({ eventFields: { printSize } });
    await updatePrinter(app.settings, { isCutEnabled: true });

    await app.printNewCapture();
    await advanceSeconds(3);

    expect(app.printer.printedJobs[0].attributes.media).toEqual([expectedMedia]);
  });

  test('waits for the one before it', async () => {
    const app = await launchPrintingDevice();

    await printCaptures(app, 3);

    expect(await listStatuses(app)).toEqual(['printing', 'queued', 'queued']);
  });

  test('is created once by repeated taps', async () => {
    const app = await launchPrintingDevice();
    const request = await app.printNewCapture();

    await Promise.all([app.printQueue.addJob(request), app.printQueue.addJob(request)]);
    await advanceSeconds(10);

    expect(app.printer.printedJobs).toHaveLength(1);
  });

  test('fails as unavailable when no printer is set up', async () => {
    const app = await launchPrintingDevice({ printerUrl: null });

    await printCaptures(app, 1);

    expect(await app.listJobs()).toMatchObject([
      { status: 'failed', error: 'printer_unavailable' },
    ]);
  });

  test('keeps its error when it fails, and does not stop the next', async () => {
    const app = await launchPrintingDevice();
    app.renderDesign.mockRejectedValueOnce(new Error('Out of memory'));

    await printCaptures(app, 2);
    await advanceSeconds(3);

    expect(await app.listJobs()).toMatchObject([
      { status: 'failed', error: 'Out of memory' },
      { status: 'done' },
    ]);
  });

  test('fails with a known code when another device’s picture cannot be downloaded', async () => {
    const app = await launchPrintingDevice();
    const capture = buildCapture(app.event, { remoteUrl: 'http://api.test/photo' });
    await app.store.createRecord('capture', capture, { id: capture.id });
    app.device.server.setFault('offline');

    await app.printQueue.addReprint({ event: app.event, captureId: capture.id });
    await advanceSeconds(1);

    expect(await app.listJobs()).toMatchObject([
      { status: 'failed', error: 'image_not_downloaded' },
    ]);
  });

  test('prints after Retry', async () => {
    const app = await launchPrintingDevice();
    app.renderDesign.mockRejectedValueOnce(new Error('Out of memory'));
    await printCaptures(app, 1);

    await app.printQueue.retryJob((await app.listJobs())[0]);
    await advanceSeconds(3);

    expect(await app.listJobs()).toMatchObject([{ status: 'done', error: null }]);
  });

  test('lowers the paper counter by its copies', async () => {
    const app = await launchPrintingDevice({ eventFields: { printCopies: 2 } });
    await updatePrinter(app.settings, { sheetsLeft: 400 });

    await app.printNewCapture();
    await advanceSeconds(3);

    expect(app.settings.getValue('printer').sheetsLeft).toBe(398);
  });

  test.each([
    ['in the printer', 0, ['cancelled', 'done']],
    ['in the queue', 1, ['done', 'cancelled']],
  ])('can be cancelled %s', async (_, index, expectedStatuses) => {
    const app = await launchPrintingDevice();
    await printCaptures(app, 2);

    await app.printQueue.cancelJob((await app.listJobs())[index]);
    await advanceSeconds(10);

    expect(await listStatuses(app)).toEqual(expectedStatuses);
    expect(app.printer.printedJobs).toHaveLength(1);
  });
});

describe('a printer fault', () => {
  test.each([
    ['out of paper', 'paper_out'],
    ['paper jam', 'paper_jam'],
    ['unreachable', 'printer_unavailable'],
    ['timeout', 'printer_unavailable'],
  ])('"%s" is reported as %s, and no job is sent', async (condition, expectedState) => {
    const app = await launchPrintingDevice();
    app.printer.condition = condition;

    await printCaptures(app, 2);
    await advanceSeconds(10);

    expect(app.connection.getState()).toBe(expectedState);
    expect(app.printer.unfinishedJobs.size).toBe(0);
  });

  test('holds jobs until a refill', async () => {
    const app = await launchPrintingDevice();
    app.printer.condition = 'out of paper';
    await printCaptures(app, 2);
    await advanceSeconds(600);

    app.printer.condition = 'ready';
    await advanceSeconds(10);

    expect(await listStatuses(app)).toEqual(['done', 'done']);
  });

  test('holds no more than five jobs', async () => {
    const app = await launchPrintingDevice();
    app.printer.condition = 'out of paper';

    await printCaptures(app, 6);

    expect((await app.listJobs()).slice(4)).toMatchObject([
      { status: 'queued' },
      { status: 'failed', error: 'paper_out' },
    ]);
  });

  test('does not hold a job for the next day', async () => {
    const app = await launchPrintingDevice();
    app.printer.condition = 'out of paper';
    await printCaptures(app, 1);

    jest.setSystemTime(Date.now() + 12 * 3600 * 1000);
    app.printer.condition = 'ready';
    await advanceSeconds(10);

    expect(await app.listJobs()).toMatchObject([{ status: 'failed', error: 'job_expired' }]);
  });

  test('in mid-job is waited out, and the job prints once', async () => {
    const app = await launchPrintingDevice();
    await printCaptures(app, 1);

    app.printer.condition = 'paper jam';
    await advanceSeconds(300);
    app.printer.condition = 'ready';
    await advanceSeconds(10);

    expect(await listStatuses(app)).toEqual(['done']);
    expect(app.printer.printedJobs).toHaveLength(1);
  });

  test('that ends contact in mid-job leaves the job unconfirmed', async () => {
    const app = await launchPrintingDevice();
    await printCaptures(app, 1);

    app.printer.condition = 'unreachable';
    await advanceSeconds(130);

    expect(await listStatuses(app)).toEqual(['unconfirmed']);
  });
});

test('a restart in mid-job marks it unconfirmed, and prints only the jobs behind it', async () => {
  const crashedApp = await launchPrintingDevice();
  await printCaptures(crashedApp, 2);
  jest.clearAllTimers();

  const app = await launchPrintingDevice({ device: crashedApp.device, printerUrl: null });
  await advanceSeconds(10);

  expect(await listStatuses(app)).toEqual(['unconfirmed', 'done']);
  expect(app.renderDesign).toHaveBeenCalledTimes(1);
});

describe('the system print service', () => {
  test('never confirms a job', async () => {
    const app = await launchWithSystemPrinter();

    await printCaptures(app, 1);

    expect(await listStatuses(app)).toEqual(['unconfirmed']);
  });

  test('gets a 4x6 page for each copy', async () => {
    const app = await launchWithSystemPrinter({ printCopies: 3 });

    await printCaptures(app, 1);

    const [{ html, width, height }] = app.printer.printDocument.mock.lastCall;
    expect([html.match(/<img/g).length, width, height]).toEqual([3, 288, 432]);
  });

  test('fails a job as unavailable when its printer is absent', async () => {
    const app = await launchWithSystemPrinter();
    app.printer.printDocument.mockResolvedValue(false);

    await printCaptures(app, 1);

    expect(await app.listJobs()).toMatchObject([
      { status: 'failed', error: 'printer_unavailable' },
    ]);
  });

  test('gets no job once the paper counter reaches zero', async () => {
    const app = await launchWithSystemPrinter();
    await updatePrinter(app.settings, { sheetsLeft: 1 });

    await printCaptures(app, 2);

    expect(await listStatuses(app)).toEqual(['unconfirmed', 'queued']);
  });
});

describe('limits', () => {
  const printOnceWithLimit = async () => {
    const printSettings = { maxPrintsPerCapture: 1 };
    const app = await launchPrintingDevice({ eventFields: { printSettings } });
    const request = await app.printNewCapture();
    await advanceSeconds(3);
    return { app, request };
  };

  test('a guest cannot print a capture past its limit', async () => {
    const { app, request } = await printOnceWithLimit();

    await app.printQueue.addJob(request);

    expect(await app.listJobs()).toHaveLength(1);
  });

  test('staff can reprint past a limit', async () => {
    const { app, request } = await printOnceWithLimit();

    await app.printQueue.addReprint(request);

    expect(await app.listJobs()).toHaveLength(2);
  });

  test('the event’s limit counts sheets, including those still queued', async () => {
    const eventFields = { printCopies: 2, printSettings: { maxSheetsPerEvent: 3 } };
    const app = await launchPrintingDevice({ eventFields });

    await printCaptures(app, 3);

    expect(await app.listJobs()).toMatchObject([{ copies: 2 }, { copies: 1 }]);
  });
});
