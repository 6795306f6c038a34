import countBy from 'lodash/countBy';
import map from 'lodash/map';
import seedrandom from 'seedrandom';
import { advanceSeconds, choosePrinter, renderReadyCheck } from '../boothActions';
import { buildDesign } from '../designFactories';
import { pressButton } from '../renderApp';
import { createVisitLog, runGuestVisit } from './guestVisits';

const SESSION_COUNT = Number(process.env.SOAK_SESSION_COUNT ?? 500);
const BASELINE_SESSION_COUNT = 50;
const SESSIONS_PER_FAULT = 5;
// Longer than the longest retry delay of the sync queue.
const SETTLE_DURATION_S = 320;

// An entry that is repeated is more likely.
const MODE_LABELS = [...Array(7).fill('Photo'), 'Boomerang', 'Video', '360'];
const ENDINGS = [
  ...Array(4).fill(['printOnly', 'printAndEmail', 'sendText']).flat(),
  'retakeAndEmail',
  'retakeAndEmail',
  'abandonForm',
];
const NETWORK_FAULTS = [null, null, null, 'offline', 'serverError', 'captivePortal'];
const PRINTER_CONDITIONS = [
  ...Array(4).fill('ready'),
  'out of paper',
  'paper jam',
  'unreachable',
  'timeout',
];

const random = seedrandom('boothlight');
const pickItem = (items) => items[Math.floor(random() * items.length)];

const log = createVisitLog();
const heapBytes = {};
let server;
let printer;

const setFaults = (networkFault, printerCondition) => {
  server.setFault(networkFault);
  printer.condition = printerCondition;
};

/** Lets the queues drain, and discards what only the test doubles have recorded. */
const measureSettledHeap = async () => {
  setFaults(null, 'ready');
  await advanceSeconds(SETTLE_DURATION_S);
  server.requests.length = 0;
  jest.clearAllMocks();
  global.gc();
  return process.memoryUsage().heapUsed;
};

const printSummary = () => {
  const formatHeap = (count) => `${(heapBytes[count] / 1e6).toFixed(1)} MB after session ${count}`;
  const statusCounts = countBy(server.listRecords('printJob'), 'status');
  process.stdout.write(
    `Heap: ${formatHeap(BASELINE_SESSION_COUNT)}, ${formatHeap(SESSION_COUNT)}\n` +
      `Shares: ${log.recipients.length}. Print jobs: ${JSON.stringify(statusCounts)}\n`,
  );
};

beforeAll(async () => {
  jest.useFakeTimers();
  const design = buildDesign();
  const eventFields = {
    dropOffLock: true,
    designId: design.id,
    modes: ['photo', 'boomerang', 'video', 'v360'],
    videoSettings: { videoDurationS: 5, spinDurationS: 5, spinDelayS: 3 },
  };
  const app = await renderReadyCheck(eventFields, { records: { design: [design] } });
  server = app.server;
  printer = app.services.printer;
  await choosePrinter();
  await pressButton('Start Booth');

  for (let index = 1; index <= SESSION_COUNT; index += 1) {
    if (index % SESSIONS_PER_FAULT === 1) {
      setFaults(pickItem(NETWORK_FAULTS), pickItem(PRINTER_CONDITIONS));
      jest.clearAllMocks();
    }
    await runGuestVisit(log, {
      index,
      modeLabel: pickItem(MODE_LABELS),
      ending: pickItem(ENDINGS),
    });
    if ([BASELINE_SESSION_COUNT, SESSION_COUNT].includes(index)) {
      heapBytes[index] = await measureSettledHeap();
    }
  }
  printSummary();
});

test('every kept capture reaches the server with its file', () => {
  const uploadedCaptures = server.listRecords('capture').filter(({ id }) => server.uploads.has(id));

  expect(uploadedCaptures).toHaveLength(SESSION_COUNT);
});

test('every original shot reaches the server', () => {
  expect(server.listRecords('asset').filter(({ id }) => !server.uploads.has(id))).toEqual([]);
});

test('every email and text reaches the server once', () => {
  expect(map(server.listRecords('share'), 'recipient').sort()).toEqual(log.recipients.sort());
});

test('no two guests are sent the same capture', () => {
  expect(new Set(map(server.listRecords('share'), 'captureId')).size).toBe(log.recipients.length);
});

test('exactly the guests who consented are contacts', () => {
  expect(map(server.listRecords('contact'), 'email').sort()).toEqual(log.contactEmails.sort());
});

test('every print request has a job that has ended', () => {
  const { done, failed = 0, unconfirmed = 0 } = countBy(server.listRecords('printJob'), 'status');

  expect(done + failed + unconfirmed).toBe(log.printCount);
});

test('the printer produced one sheet for each job that is shown as printed', () => {
  expect(printer.printedJobs).toHaveLength(countBy(server.listRecords('printJob'), 'status').done);
});

test('no guest sees another guest’s details', () => {
  expect(log.leakedDetails).toEqual([]);
});

test('heap use after the last session is within 10% of that after session 50', () => {
  expect(heapBytes[SESSION_COUNT] / heapBytes[BASELINE_SESSION_COUNT]).toBeLessThanOrEqual(1.1);
});
