import {
  acceptProposal,
  createSentProposal,
  payDeposit,
  publishPortfolio,
  sendInquiry,
} from './support/bookings';
import { expect, test } from './support/fixtures';
import { expectAccessibleLayout, NARROW_VIEWPORT } from './support/publicPages';

const LONG_WORD = 'W'.repeat(80);

test.use({ viewport: NARROW_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });

test('an open proposal with long text is accessible at 320 px', async ({ account, page }) => {
  const { pageUrl } = await createSentProposal(account, {
    clientName: LONG_WORD,
    message: LONG_WORD,
    terms: LONG_WORD,
    items: [{ name: LONG_WORD, qty: 99, unitPrice: 999999 }],
  });

  await page.goto(pageUrl);

  await expectAccessibleLayout(page);
});

for (const [cardPageAction, heading] of [
  ['Confirm payment', 'Deposit paid. You’re booked!'],
  ['Decline card', 'Your card was declined'],
  ['Stay silent', 'Waiting for confirmation'],
]) {
  test(`"${heading}" is accessible at 320 px`, async ({ account, device: client }) => {
    await acceptProposal(client, (await createSentProposal(account)).pageUrl);

    await payDeposit(client, cardPageAction);

    await client.expectText(heading);
    await expectAccessibleLayout(client.page);
  });
}

test('a printed proposal has its prices and no buttons', async ({ account, page }) => {
  await page.goto((await createSentProposal(account)).pageUrl);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('row', { name: 'Total $500.00' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('the content security policy allows a checkout at another origin', async ({
  account,
  device: client,
}) => {
  await acceptProposal(client, (await createSentProposal(account)).pageUrl);
  await client.page.route('**/checkout', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('//127.0.0.1', '//localhost');
    await route.fulfill({ response, body });
  });

  await client.pressButton('Pay $125.00 deposit');

  await expect(client.page).toHaveURL(/localhost:\d+\/fake-gateway/);
});

for (const theme of ['editorial', 'midnight', 'confetti']) {
  test(`the ${theme} portfolio with a form error is accessible at 320 px`, async ({
    account,
    device: visitor,
  }) => {
    const { pageUrl } = await publishPortfolio(account, {
      theme,
      headline: LONG_WORD,
      photoCount: 3,
    });

    await sendInquiry(visitor, pageUrl, 'priya@example');

    await visitor.expectText('Enter an email like name@example.com.');
    await expectAccessibleLayout(visitor.page);
  });
}
