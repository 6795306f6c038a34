import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceSeconds } from '../boothActions';
import { flushPromises } from '../renderApp';

const SHARE_TIMEOUT_S = 61;
// Every guest's email and phone number contain their index.
const GUEST_DETAIL_PATTERN = /guest\d+@|415555\d{4}/g;

// A query by role is several times slower than one by label or text.
const pressElement = async (element) => {
  fireEvent.press(element);
  await flushPromises();
};
const pressLabel = (label) => pressElement(screen.getByLabelText(label));

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const waitForReview = async () => {
  for (let second = 0; second < 60 && !screen.queryByLabelText('Retake'); second += 1) {
    await advanceSeconds(1);
  }
};

/** Returns every guest email and phone number in the text or the fields on screen. */
const listGuestDetails = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => [props.value, props.children].flat())
    .filter((value) => typeof value === 'string')
    .flatMap((text) => text.match(GUEST_DETAIL_PATTERN) ?? []);

const openShare = async (log) => {
  await pressLabel('Share');
  log.leakedDetails.push(...listGuestDetails());
};

const printCapture = async (log) => {
  await pressLabel('Print');
  log.printCount += 1;
};

const sendEmail = async (log, index, { hasConsent }) => {
  const email = `guest${index}@example.com`;
  await openShare(log);
  await typeText('Your email', email);
  if (hasConsent) {
    await pressElement(screen.getByText(/may keep my details/));
    log.contactEmails.push(email);
  }
  await pressLabel('Send');
  log.recipients.push(email);
  await pressLabel('Done');
};

// Each starts in review, ends on attract, and adds what the server must receive to `log`.
const ENDINGS = {
  printOnly: async (log) => {
    await printCapture(log);
    await pressLabel('Done');
  },

  printAndEmail: async (log, index) => {
    await printCapture(log);
    await sendEmail(log, index, { hasConsent: true });
  },

  retakeAndEmail: async (log, index) => {
    await pressLabel('Retake');
    await waitForReview();
    await sendEmail(log, index, { hasConsent: false });
  },

  sendText: async (log, index) => {
    const phone = `415555${String(index).padStart(4, '0')}`;
    await openShare(log);
    await pressElement(screen.getByText('Text'));
    log.leakedDetails.push(...listGuestDetails());
    await typeText('Your mobile number', phone);
    await pressLabel('Send');
    log.recipients.push(`+1${phone}`);
    await pressLabel('Done');
  },

  abandonForm: async (log, index) => {
    await openShare(log);
    await typeText('Your email', `guest${index}@example.com`);
    expect(listGuestDetails()).toEqual([`guest${index}@`]);
    await advanceSeconds(SHARE_TIMEOUT_S);
  },
};

export const createVisitLog = () => ({
  recipients: [],
  contactEmails: [],
  leakedDetails: [],
  printCount: 0,
});

/** `ending` is a key of ENDINGS. */
export const runGuestVisit = async (log, { index, modeLabel, ending }) => {
  await pressElement(screen.getByText(modeLabel));
  await waitForReview();
  await ENDINGS[ending](log, index);
};
