import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createIppClient } from '../../tools/printing/ippClient';
import { updatePrinter } from '../../tools/printing/printerSettings';
import { launchPrintingDevice } from '../printingDevice';
import { createTestDevice } from '../testDevice';

const PORT = '8631';
const PRINTER_URL = `ipp://localhost:${PORT}/ipp/print`;
const PHOTO_DIRECTORY = join(__dirname, '../../assets/sample-photos');
const SHEET = readFileSync(
  join(
    PHOTO_DIRECTORY,
    readdirSync(PHOTO_DIRECTORY).find((name) => name.endsWith('.jpg')),
  ),
);

let app;
let printerProcess;
let spoolDirectory;

const getFaultPath = () => join(spoolDirectory, 'fault');

const listReceivedSheets = () =>
  readdirSync(spoolDirectory)
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => readFileSync(join(spoolDirectory, name)));

// The test's own timeout ends a wait that never succeeds.
const waitUntil = async (isSatisfied) => {
  while (!(await isSatisfied())) {
    await sleep(100, null, { ref: false });
  }
};

const waitForStatuses = (expectedStatuses) =>
  waitUntil(async () => {
    const jobs = await app.listJobs();
    return jobs.map(({ status }) => status).join() === expectedStatuses.join();
  });

beforeEach(async () => {
  spoolDirectory = mkdtempSync(join(tmpdir(), 'boothlight-printer-'));
  const options = {
    '-n': 'localhost',
    '-p': PORT,
    '-d': spoolDirectory,
    '-c': join(__dirname, 'printCommand.sh'),
    '-f': 'image/jpeg',
    // A colour speed makes it a photo printer with 4x6 media.
    '-s': '10,10',
  };
  printerProcess = spawn('ippeveprinter', ['-k', ...Object.entries(options).flat(), 'Booth'], {
    env: { ...process.env, FAULT_PATH: getFaultPath() },
    stdio: 'ignore',
  });
  const client = createIppClient({ fetch, url: PRINTER_URL });
  await waitUntil(() => client.getPrinterState().catch(() => false));

  const device = createTestDevice();
  device.services.printer.fetch = fetch;
  app = await launchPrintingDevice({
    device,
    printerUrl: PRINTER_URL,
    eventFields: { printCopies: 2 },
    sheetContent: SHEET,
  });
});

afterEach(async () => {
  app.printQueue.stop();
  rmSync(spoolDirectory, { recursive: true });
  printerProcess.kill('SIGKILL');
  await once(printerProcess, 'exit');
});

test('the printer receives the sheet byte for byte', async () => {
  await app.printNewCapture();

  await waitForStatuses(['done']);

  expect(listReceivedSheets().map((sheet) => sheet.equals(SHEET))).toEqual([true]);
});

test.each([
  [false, 'media (keyword) = na_index-4x6_4x6in'],
  [true, 'media-size={x-dimension=10160 y-dimension=15240} media-top-margin=0'],
])('with isBorderless=%s, the printer records the copies and %s', async (isBorderless, media) => {
  await updatePrinter(app.settings, { isBorderless });
  await app.printNewCapture();
  await waitForStatuses(['done']);

  const report = execFileSync('ipptool', ['-tv', `${PRINTER_URL}/1`, 'get-job-attributes.test']);

  expect(String(report)).toContain('copies (integer) = 2');
  expect(String(report)).toContain(media);
});

test.each([
  ['media-needed', 'paper_out'],
  ['media-jam', 'paper_jam'],
])('%s shows as %s, and the queue resumes when it clears', async (reason, expectedState) => {
  writeFileSync(getFaultPath(), reason);
  await app.printNewCapture();
  await app.printNewCapture();
  await waitUntil(() => app.connection.getState() === expectedState);
  expect(listReceivedSheets()).toHaveLength(1);

  rmSync(getFaultPath());

  await waitForStatuses(['done', 'done']);
  expect(listReceivedSheets()).toHaveLength(2);
});

test('the printer accepts the cancellation of a stuck job', async () => {
  writeFileSync(getFaultPath(), 'media-jam');
  await app.printNewCapture();
  await waitUntil(() => app.connection.getState() === 'paper_jam');

  await app.printQueue.cancelJob((await app.listJobs())[0]);

  await waitUntil(async () => (await app.listJobs())[0].status !== 'printing');
  expect(await app.listJobs()).toMatchObject([{ status: 'cancelled' }]);
});

test('a printer that hangs times out as unavailable', async () => {
  printerProcess.kill('SIGSTOP');

  expect(await app.connection.refreshState()).toBe('printer_unavailable');
});
