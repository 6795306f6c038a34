// Fetches the page again while it contains an element with a data-pending attribute.
const POLL_INTERVAL_MS = 3000;

const scheduleRefresh = () => {
  if (document.querySelector('[data-pending]')) {
    setTimeout(refreshPage, POLL_INTERVAL_MS);
  }
};

// Only the data-refreshed element, if there is one, is replaced, so a video beside it plays on.
const findContent = (page) => page.querySelector('[data-refreshed]') ?? page.querySelector('main');

const describeState = (page) => `${page.title} ${page.querySelector('h1').textContent}`;

const refreshPage = async () => {
  try {
    const response = await fetch(location.href);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const content = findContent(page);
    if (describeState(page) !== describeState(document)) {
      // Another state has its own branding in the document head.
      location.reload();
    } else if (content.innerHTML !== findContent(document).innerHTML) {
      findContent(document).replaceWith(content);
    }
  } catch {
    // The guest's connection failed; the next poll tries again.
  }
  scheduleRefresh();
};

scheduleRefresh();
