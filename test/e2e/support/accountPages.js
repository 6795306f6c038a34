import { expect } from '@playwright/test';
import axios from 'axios';
import { generateEmail, PASSWORD } from './apiAccount';
import { getEmailLink, waitForEmail } from './inbox';

export const openArea = async (device, areaName) => {
  await device.openTab('More');
  await device.pressButton(areaName);
};

export const waitForLink = async (email) => getEmailLink(await waitForEmail(email));

/** Fills in the page of an invitation or a reset link, which `browser` has open. */
export const submitPasswordPage = async (browser, password) => {
  await browser.fillField('Password', password);
  await browser.fillField('Password again', password);
  await browser.page.getByRole('button').click();
  await expect(browser.page.getByRole('heading')).toHaveText('Your password is set');
};

/** Invites an operator and accepts the invitation. Returns `{id, email, password}`. */
export const addOperator = async (account, name = 'Jonah Okafor') => {
  const email = generateEmail();
  const { data: user } = await account.http.post('/operators', { name, email });
  await axios.postForm(await waitForLink(email), { password: PASSWORD, confirmation: PASSWORD });
  return { id: user.id, email, password: PASSWORD };
};
