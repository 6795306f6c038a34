import { createViewer } from './viewer.js';

const tileList = document.querySelector('.tiles');
const nextLink = document.querySelector('a[rel="next"]');
let pendingPage = null;

const appendNextPage = async () => {
  const response = await fetch(nextLink.href);
  if (!response.ok) {
    throw new Error(`The next page failed with status=${response.status}.`);
  }
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  tileList.append(...page.querySelectorAll('.tiles li'));
  const followingLink = page.querySelector('a[rel="next"]');
  if (followingLink) {
    nextLink.href = followingLink.getAttribute('href');
  } else {
    nextLink.remove();
  }
};

/** After a failure the link stays on the page, so that the guest can follow it. */
const loadNextPage = async () => {
  if (nextLink?.isConnected) {
    pendingPage ??= appendNextPage().catch(console.warn);
    await pendingPage;
    pendingPage = null;
  }
};

const openViewer = createViewer(document.querySelector('.viewer'), loadNextPage);

tileList.addEventListener('click', (event) => {
  const tile = event.target.closest('li');
  if (tile && !event.metaKey && !event.ctrlKey) {
    event.preventDefault();
    openViewer(tile);
  }
});

if (nextLink) {
  new IntersectionObserver(([entry]) => entry.isIntersecting && loadNextPage(), {
    rootMargin: '400px',
  }).observe(nextLink);
}
