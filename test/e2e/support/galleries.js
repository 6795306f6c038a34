import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { API_URL } from './environment';

export const getSamplePhotoPath = (index) => `assets/sample-photos/guests-${(index % 8) + 1}.jpg`;

export const getGalleryUrl = (event) => `${API_URL}/g/${event.galleryToken}`;
export const getSlideshowUrl = (event) => `${getGalleryUrl(event)}/slideshow`;
export const getVirtualBoothUrl = (event) => `${API_URL}/v/${event.virtualSlug}`;

export const getAppSlide = ({ page }, capture) => page.getByTestId(`capture-${capture.id}`).last();
export const getWebSlide = ({ page }, capture) => page.locator(`[data-capture-id="${capture.id}"]`);

/** Creates a capture through the API, by default from a sample photo. */
export const uploadCapture = async (
  account,
  event,
  { content, photoIndex = 0, ...fields } = {},
) => {
  const bytes = content ?? (await readFile(getSamplePhotoPath(photoIndex)));
  const capture = await account.createRecord('capture', {
    eventId: event.id,
    mode: 'photo',
    guestToken: randomUUID(),
    ...fields,
  });
  const form = new FormData();
  form.set('md5', createHash('md5').update(bytes).digest('hex'));
  form.set('file', new Blob([bytes]));
  await account.http.post(`/captures/${capture.id}/upload`, form);
  return capture;
};

export const createSurvey = (account) =>
  account.createRecord('survey', {
    questions: [
      { id: randomUUID(), type: 'rating', text: 'How was the booth?' },
      {
        id: randomUUID(),
        type: 'choice',
        text: 'Whose guest are you?',
        options: ['Ava’s', 'Noah’s', 'Both'],
      },
      { id: randomUUID(), type: 'text', text: 'A note for the couple' },
    ],
  });

export const createSlideshowLink = async (account, event) =>
  (await account.http.post(`/events/${event.id}/slideshow-link`)).data;

export const sendRecap = async (account, event) =>
  (await account.http.post(`/events/${event.id}/recap`, { recipient: 'ava@example.com' })).data;

/** Signs in and opens the event's detail screen, then its button whose name starts with `entry`. */
export const openEvent = async (device, account, entry) => {
  await device.signIn(account);
  await device.page.getByRole('button', { name: 'Ava & Noah' }).first().click();
  if (entry) {
    await device.pressButton(new RegExp(`^${entry}`));
  }
};

export const choosePhotoFiles = async (guest, files) => {
  const chooserEvent = guest.page.waitForEvent('filechooser');
  await guest.pressButton('Upload photos instead');
  await (await chooserEvent).setFiles(files);
};

export const startVirtualCamera = async (guest) => {
  await guest.page.context().grantPermissions(['camera']);
  await guest.pressButton('Start the camera');
  await guest.expectText('Strike a pose');
};

/** Waits until a signed-in owner's device has uploaded the design that the public pages draw. */
export const waitForDesignExport = async ({ request }, event) => {
  for (const url of [getVirtualBoothUrl(event), getSlideshowUrl(event)]) {
    await expect
      .poll(async () => (await request.get(url)).text(), { timeout: 90000 })
      .toContain('/a/');
  }
};
