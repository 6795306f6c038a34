import { drawFrame, loadFrame } from '../frame.js';
import { createMediaCache, fetchWithTimeout } from './media-cache.js';
import { createPlayer } from './player.js';

const REFRESH_INTERVAL_MS = 10000;

const root = document.querySelector('.slideshow');
const { baseUrl, galleryUrl } = root.dataset;
const setSlideIds = createPlayer({
  container: root.querySelector('.slide'),
  emptyState: root.querySelector('.empty-frame'),
  cache: createMediaCache(baseUrl),
});

const applySlides = async (response) => {
  const body = await response.json();
  const isLinkClosed = !response.ok && body.error.code === 'not_found';
  const isQrCodeStale = response.ok && (response.headers.get('Gallery-Url') || '') !== galleryUrl;
  if (isLinkClosed || isQrCodeStale) {
    location.reload();
  } else if (response.ok) {
    setSlideIds(body);
  }
};

// Without a network, the cached slides keep playing.
const refreshSlides = () =>
  fetchWithTimeout(`${baseUrl}/slides`, REFRESH_INTERVAL_MS, applySlides).catch(() => {});

const drawGallerySign = (frame) => {
  const [{ x, y, w, h, rotation }] = frame.slots;
  drawFrame(root.querySelector('.sign-frame > img'), frame, null);
  Object.assign(root.querySelector('.sign-slot').style, {
    left: `${(100 * x) / frame.width}%`,
    top: `${(100 * y) / frame.height}%`,
    width: `${(100 * w) / frame.width}%`,
    height: `${(100 * h) / frame.height}%`,
    transform: `rotate(${rotation}deg)`,
  });
};

const drawFrames = async () => {
  const frame = await loadFrame(root);
  drawFrame(root.querySelector('.empty-frame img'), frame);
  if (galleryUrl) {
    drawGallerySign(frame);
  }
};

const bindFullScreenButton = () => {
  const button = root.querySelector('.full-screen');
  const updateButton = () => {
    button.hidden = !document.fullscreenEnabled || Boolean(document.fullscreenElement);
  };
  button.addEventListener('click', () => document.documentElement.requestFullscreen());
  document.addEventListener('fullscreenchange', updateButton);
  updateButton();
};

// The browser releases the lock whenever the page is hidden.
const requestWakeLock = () => {
  if (navigator.wakeLock && !document.hidden) {
    navigator.wakeLock.request().catch(console.warn);
  }
};

drawFrames();
bindFullScreenButton();
requestWakeLock();
document.addEventListener('visibilitychange', requestWakeLock);
refreshSlides();
setInterval(refreshSlides, REFRESH_INTERVAL_MS);
