import { createKeyValueStore } from '../../../test/fakes/keyValueStore';
import { openDeviceSettings } from '../../../tools/deviceSettings';
import {
  listDiscoveredPrinters,
  parsePrinterAddress,
} from '../../../tools/printing/printerAddress';
import {
  loadIppPrinter,
  selectPrinter,
  updatePrinter,
} from '../../../tools/printing/printerSettings';

test.each([
  [' 127.0.0.1 ', 'ipp://127.0.0.1:631/ipp/print'],
  ['localhost:8631', 'ipp://localhost:8631/ipp/print'],
  ['http://localhost:631/printers/DS620', 'ipp://localhost:631/printers/DS620'],
  ['ipps://[::1]/ipp/print', 'ipps://[::1]:631/ipp/print'],
  ['', null],
  ['my printer', null],
  ['ftp://localhost', null],
  ['localhost:99999', null],
])('the address "%s" is %s', (text, expectedUrl) => {
  expect(parsePrinterAddress(text)).toBe(expectedUrl);
});

test('a discovered service is listed once it is resolved, with its queue path', () => {
  const services = [
    { name: 'Unresolved' },
    {
      name: 'DS620',
      host: 'localhost',
      ipv4: ['127.0.0.1'],
      port: 631,
      txt: { rp: 'printers/DS' },
    },
  ];

  expect(listDiscoveredPrinters(services)).toEqual([
    { name: 'DS620', url: 'ipp://127.0.0.1:631/printers/DS' },
  ]);
});

test('a web page is not taken for a printer', async () => {
  const fetch = async () => new Response('<html>', { headers: { 'Content-Type': 'text/html' } });

  await expect(loadIppPrinter({ fetch, url: 'ipp://localhost:631/' })).rejects.toThrow(
    'no IPP body',
  );
});

describe('alignment', () => {
  const alignFirstThenSelect = async (printerIds) => {
    const settings = await openDeviceSettings(createKeyValueStore(), 'user');
    await selectPrinter(settings, { id: 'first' });
    await updatePrinter(settings, { alignment: { scalePercent: 96 } });
    for (const id of printerIds) {
      await selectPrinter(settings, { id });
    }
    return settings.getValue('printer').alignment.scalePercent;
  };

  test('does not carry over to another printer', async () => {
    expect(await alignFirstThenSelect(['second'])).toBe(100);
  });

  test('returns with its printer', async () => {
    expect(await alignFirstThenSelect(['second', 'first'])).toBe(96);
  });
});
