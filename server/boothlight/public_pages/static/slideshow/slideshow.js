import { drawFrame, loadFrame } from '../frame.js';
import { createMediaCache, fetchWithTimeout } from './media-cache.js';
import { createPlayer } from './player.js';

const REFRESH_INTERVAL_MS = 10000;

const root = document.querySelector('.slideshow');
const { galleryUrl } = root.dataset;
const setSlideIds = createPlayer({
  container: root.querySelector('.slide'),
  emptyState: root.querySelector('.empty-frame'),
  cache: createMediaCache(galleryUrl),
});

const applySlides = async (response) => {
  if (response.ok) {
    setSlideIds(await response.json());
  } else if ((await response.json()).error.code === 'not_found') {
    // The gallery was switched off or its link was replaced; the page says which.
    location.reload();
  }
};

// Without a network, the cached slides keep playing.
const refreshSlides = () =>
  fetchWithTimeout(`${galleryUrl}/slides`, REFRESH_INTERVAL_MS, applySlides).catch(() => {});

const drawFrames = async () => {
  const frame = await loadFrame(root);
  const [{ x, y, w, h, rotation }] = frame.slots;
  drawFrame(root.querySelector('.empty-frame img'), frame);
  drawFrame(root.querySelector('.sign-frame > img'), frame, null);
  Object.assign(root.querySelector('.sign-slot').style, {
    left: `${(100 * x) / frame.width}%`,
    top: `${(100 * y) / frame.height}%`,
    width: `${(100 * w) / frame.width}%`,
    height: `${(100 * h) / frame.height}%`,
    transform: `rotate(${rotation}deg)`,
  });
};

const offerFullScreen = () => {
  const button = root.querySelector('.full-screen');
  const updateButton = () => {
    button.hidden = !document.fullscreenEnabled || Boolean(document.fullscreenElement);
  };
  button.addEventListener('click', () => document.documentElement.requestFullscreen());
  document.addEventListener('fullscreenchange', updateButton);
  updateButton();
};

// The browser releases the lock whenever the page is hidden.
const keepScreenAwake = () => {
  if (navigator.wakeLock && !document.hidden) {
    navigator.wakeLock.request().catch(console.warn);
  }
};

drawFrames();
offerFullScreen();
keepScreenAwake();
document.addEventListener('visibilitychange', keepScreenAwake);
refreshSlides();
setInterval(refreshSlides, REFRESH_INTERVAL_MS);
