import { randomUUID } from 'node:crypto';
import { openAttendantMenu, openReadyCheck } from '../e2e/support/booth';
import { uploadCapture } from '../e2e/support/galleries';
import { test } from './support';

const EVENT_FIELDS = { venue: 'The Glasshouse', dropOffLock: true };

test('the Ready check, the printer and the attendant menu', async ({
  account,
  device,
  saveScreenshot,
}) => {
  const openRow = (title) => device.getText(title).click();
  const event = await account.createEvent(EVENT_FIELDS);
  for (const photoIndex of [1, 2, 3, 4, 5, 6]) {
    await uploadCapture(account, event, { photoIndex });
  }
  await device.signIn(account);
  await device.setControl('Battery', '48%');
  await openReadyCheck(device);
  await device.setControl('Network', 'offline');
  await saveScreenshot('ready-check');
  await device.setControl('Network', 'online');
  await openRow('Guided Access');
  await saveScreenshot('ready-check-guided-access');
  await device.pressButton('Got it');
  await device.pressButton('Test shot');
  await saveScreenshot('ready-check-test-mode');
  await device.pressButton('End test');

  await device.pressButton('Choose printer');
  await saveScreenshot('printer-choose');
  await openRow('Enter an address');
  await device.fillField('Printer address', 'localhost:8631');
  await device.pressButton('Connect');
  await saveScreenshot('printer-address-error');
  await device.pressButton('Close');
  await openRow('Photo printer');
  await openRow('Paper counter');
  await device.fillField('Sheets in the printer', '400');
  await saveScreenshot('printer-paper-counter');
  await device.pressButton('Save');
  await saveScreenshot('printer-details');
  await openRow('Alignment');
  await device.getButton('Decrease Size').click({ clickCount: 9 });
  await saveScreenshot('printer-alignment');
  await device.pressButton('Back');
  await openRow('Print queue');
  await saveScreenshot('printer-queue-empty');
  await device.pressButton('Back');
  await device.pressButton('Back');

  await device.pressButton('Start Booth');
  await device.takeCapture();
  await device.pressButton('Print');
  await device.expectText('Printed · Print again');
  await device.setControl('Printer', 'out of paper');
  await device.pressButton('Printed · Print again');
  await device.expectText('Out of paper · In line');
  await saveScreenshot('booth-out-of-paper');
  await device.pressButton('Done');
  await openAttendantMenu(device);
  await saveScreenshot('attendant-menu');
  await openRow('Print queue');
  await saveScreenshot('attendant-print-queue');
  await device.pressButton('Back');
  await device.pressButton('See all');
  await saveScreenshot('attendant-recent-captures');
  await device
    .getButton(/^Photo, /)
    .first()
    .click();
  await saveScreenshot('attendant-capture');
  await device.pressButton('Close');
  await device.pressButton('Back');
  await device.page.getByRole('switch', { name: 'Pause booth' }).click();
  await device.pressButton('Back to booth');
  await saveScreenshot('standby-paused');
  await openAttendantMenu(device);
  await device.page.getByRole('switch', { name: 'Pause booth' }).click();
  await device.pressButton('Back to booth');

  await device.setControl('Free space', '20 MB');
  await device.expectText('The booth needs a breather');
  await saveScreenshot('standby-storage-full');
  await device.setControl('Free space', '41 GB');
  await account.updateRecord('event', event.id, { language: 'de' });
  await device.pressButton('Foto');
  await device.expectText('Sieht toll aus!');
  await saveScreenshot('booth-german-review');
  await device.pressButton('Teilen');
  await device.expectText('Hol dir deine Fotos');
  await saveScreenshot('booth-german-share');
});

test('live booths and the editor’s drop-off settings', async ({
  account,
  device,
  saveScreenshot,
}) => {
  const event = await account.createEvent({
    ...EVENT_FIELDS,
    name: 'The Harbor Lights Foundation’s Twenty-Fifth Anniversary Gala and Silent Auction',
    status: 'live',
    lastDate: '2099-06-14',
    openingHours: { opensAt: '18:00', closesAt: '01:00' },
    printSettings: { autoPrint: true, maxSheetsPerEvent: 400 },
  });
  await account.http.put(`/booths/${randomUUID()}`, {
    eventId: event.id,
    activity: 'open',
    batteryPercent: 86,
    isCharging: true,
    freeBytes: 41e9,
    printerState: 'paper_out',
    sheetsLeft: 0,
    unsentCount: 0,
  });
  await device.signIn(account);
  await device.expectText('Live booths');
  await saveScreenshot('dashboard-live-booths');

  await device.getText('Open').click();
  await device.pressButton('Edit event');
  for (const title of ['Printing', 'Language', 'Drop-off']) {
    await device.getText(title).click();
    await saveScreenshot(`event-editor-${title.toLowerCase()}`);
    if (await device.getButton('Done').isVisible()) {
      await device.pressButton('Done');
    }
  }
});
