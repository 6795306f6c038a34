// Reports a view after the first input, or after the page has been visible for a while.
// A mail scanner that only loads the page does neither.
const VISIBLE_DURATION_MS = 5000;
const INPUT_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel'];

const { viewUrl } = document.querySelector('[data-view-url]').dataset;
const controller = new AbortController();
let timer;

const reportView = () => {
  controller.abort();
  clearTimeout(timer);
  navigator.sendBeacon(viewUrl);
};

const restartTimer = () => {
  clearTimeout(timer);
  if (document.visibilityState === 'visible') {
    timer = setTimeout(reportView, VISIBLE_DURATION_MS);
  }
};

for (const eventName of INPUT_EVENTS) {
  document.addEventListener(eventName, reportView, { signal: controller.signal });
}
document.addEventListener('visibilitychange', restartTimer, { signal: controller.signal });
restartTimer();
