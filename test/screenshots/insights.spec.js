import { randomUUID } from 'node:crypto';
import { openNewBooth } from '../e2e/support/booth';
import { test } from './support';

const QUESTIONS = [
  { id: randomUUID(), text: 'How much fun was the booth?', type: 'rating', options: [] },
  {
    id: randomUUID(),
    text: 'What was your favourite part?',
    type: 'choice',
    options: ['The prints', 'The props'],
  },
  { id: randomUUID(), text: 'Anything to tell the hosts?', type: 'text', options: [] },
];
const HOURS_AGO = [5, 4, 4, 3, 3, 3, 3, 2, 2, 2, 1, 0];

const addGuest = async (account, { id: eventId, surveyId }, index) => {
  const createdAt = new Date(Date.now() - HOURS_AGO[index] * 3600000);
  const capture = await account.createRecord(
    'capture',
    { eventId, mode: ['photo', 'gif', 'photo', 'glam'][index % 4], guestToken: randomUUID() },
    createdAt,
  );
  await account.createRecord('boothSession', { eventId }, createdAt);
  if (index % 3 > 0) {
    await account.createRecord('share', {
      eventId,
      captureId: capture.id,
      channel: index < 8 ? 'qr' : 'nearby',
      status: 'sent',
    });
    await account.createRecord('contact', {
      eventId,
      email: `guest${index}@example.com`,
      consentAt: createdAt,
      consentText: 'Send me news and offers.',
    });
    const values = [5 - (index % 2), QUESTIONS[1].options[Number(index > 7)], 'Best night ever!'];
    const answers = QUESTIONS.map(({ id, text, type }, position) => ({
      questionId: id,
      questionText: text,
      type,
      value: values[position],
    }));
    await account.createRecord('surveyResponse', { eventId, surveyId, answers });
  }
};

test('contacts, analytics and help', async ({ account, device, saveScreenshot }) => {
  await device.signIn(account);
  for (const area of ['Contacts', 'Analytics']) {
    await device.pressButton(area);
    await saveScreenshot(`${area.toLowerCase()}-empty`);
    await device.pressButton('Back');
  }
  const survey = await account.createRecord('survey', { questions: QUESTIONS });
  const event = await account.createEvent({ status: 'ended', surveyId: survey.id });
  await Promise.all(HOURS_AGO.map((_, index) => addGuest(account, event, index)));

  await device.pressButton('Contacts');
  await device.expectText('8 contacts');
  await device.page
    .getByRole('button', { name: /^guest/ })
    .first()
    .click();
  await saveScreenshot('contacts');
  await device.pressButton('Back');
  await device.pressButton('Analytics');
  await saveScreenshot('analytics');
  await device.pressButton(/^Ava & Noah/);
  await device.expectText('Share rate');
  await saveScreenshot('analytics-event');
  await device.setControl('Network', 'offline');
  await saveScreenshot('analytics-event-offline');
  await device.getText('“Best night ever!”').scrollIntoViewIfNeeded();
  await saveScreenshot('analytics-survey');
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.pressButton('Help');
  await saveScreenshot('help');
  await device.pressButton(/^Run a booth/);
  await saveScreenshot('help-guide');
  await device.pressButton('Back');
  await device.pressButton(/^Contact support/);
  await saveScreenshot('help-support-offline');
});

test('the survey builder', async ({ account, device, saveScreenshot }) => {
  await account.createEvent({
    surveyId: (await account.createRecord('survey', { questions: QUESTIONS })).id,
  });
  await device.signIn(account);
  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Edit event');
  await device.pressButton(/^Survey/);
  await saveScreenshot('event-editor-survey');
  await device.getButton('Edit').nth(1).click();
  await saveScreenshot('event-editor-survey-question');
});

test('the guest’s survey', async ({ account, device, saveScreenshot }) => {
  await openNewBooth(
    { account, device },
    { surveyId: (await account.createRecord('survey', { questions: QUESTIONS })).id },
  );
  await device.takeCapture();
  await device.pressButton('Done');
  await saveScreenshot('survey-rating');
  await device.pressButton('5 out of 5');
  await saveScreenshot('survey-choice');
  await device.pressButton('The props');
  await saveScreenshot('survey-text');
});
