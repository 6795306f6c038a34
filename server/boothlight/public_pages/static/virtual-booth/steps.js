const ERROR_TEXT_KEYS = {
  booth_closed: 'closedMeanwhile',
  rate_limited: 'tooBusy',
  email_limit: 'emailLimit',
};

export const root = document.querySelector('.booth');
export const text = JSON.parse(root.dataset.text);

const clearNotices = () =>
  root.querySelectorAll('.notice').forEach((item) => item.replaceChildren());

export const showNotice = (message, { id = 'notice', isSuccess = false } = {}) => {
  const notice = document.getElementById(id);
  notice.textContent = message;
  notice.classList.toggle('is-success', isSuccess);
  notice.scrollIntoView({ block: 'nearest' });
};

export const showStep = (step) => {
  clearNotices();
  root.dataset.step = step;
  for (const element of root.querySelectorAll('[data-steps]')) {
    element.hidden = !element.dataset.steps.split(' ').includes(step);
  }
  root.querySelector(`[data-steps="${step}"] h2`).focus({ preventScroll: true });
  scrollTo(0, 0);
};

/** Runs `action` when a form is submitted, a file is chosen or a button is clicked, one at a time. */
export const bindAction = (element, action) => {
  const eventType = { FORM: 'submit', INPUT: 'change' }[element.tagName] ?? 'click';
  const control = element.querySelector('button') ?? element;
  element.addEventListener(eventType, async (event) => {
    event.preventDefault();
    clearNotices();
    control.disabled = true;
    try {
      await action(element);
    } catch (error) {
      showNotice(text[ERROR_TEXT_KEYS[error.code] ?? 'failed']);
    } finally {
      control.disabled = false;
    }
  });
};
