import { expect } from '@playwright/test';
import axios from 'axios';
import { INBOX_URL } from './environment';

export const listEmails = async (recipient) => {
  const { data: emails } = await axios.get(`${INBOX_URL}/api/email`);
  return emails.filter(({ to }) => to[0].address === recipient);
};

export const waitForEmail = async (recipient) => {
  await expect.poll(() => listEmails(recipient), { timeout: 60000 }).not.toHaveLength(0);
  return (await listEmails(recipient)).at(-1);
};

export const getEmailLink = (email) => email.text.match(/http\S+/)[0];
