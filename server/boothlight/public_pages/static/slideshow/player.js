const STILL_DURATION_MS = 6000;
const MAX_CLIP_DURATION_MS = 120000;
const PRELOAD_COUNT = 5;

const createMediaElement = ({ url, type }, label) =>
  type.startsWith('video/')
    ? Object.assign(document.createElement('video'), { src: url, muted: true, playsInline: true })
    : Object.assign(new Image(), { src: url, alt: label });

/** Shows only cached captures, so a slide never waits for the network. Returns `setSlideIds`. */
export const createPlayer = ({ container, emptyState, cache }) => {
  // Capture ids in playing order. A slide moves to the end when it is shown.
  let queue = [];
  let currentId = null;
  let slideTimer;
  let isPreloading = false;

  const scheduleNextSlide = (delayMs) => {
    clearTimeout(slideTimer);
    slideTimer = setTimeout(showNextSlide, delayMs);
  };

  const removeSlide = () => {
    const video = container.querySelector('video');
    container.textContent = '';
    if (video) {
      // A detached video keeps its decoder until its source is unloaded.
      video.removeAttribute('src');
      video.load();
    }
  };

  const playVideo = (video) => {
    const endSlide = (delayMs) => video.isConnected && scheduleNextSlide(delayMs);
    video.onended = () => endSlide(0);
    video.onerror = () => endSlide(STILL_DURATION_MS);
    video.play().then(() => endSlide(MAX_CLIP_DURATION_MS), video.onerror);
  };

  const showNextSlide = () => {
    currentId = queue.find(cache.getEntry) || null;
    removeSlide();
    emptyState.hidden = queue.length > 0;
    scheduleNextSlide(STILL_DURATION_MS);
    if (currentId) {
      queue = [...queue.filter((id) => id !== currentId), currentId];
      const media = createMediaElement(cache.getEntry(currentId), container.dataset.label);
      media.dataset.captureId = currentId;
      container.append(media);
      if (media instanceof HTMLVideoElement) {
        playVideo(media);
      }
    }
    preloadSlides();
  };

  const preloadSlides = async () => {
    const upcomingIds = queue.slice(0, PRELOAD_COUNT);
    const missingId = upcomingIds.find((id) => !cache.getEntry(id));
    if (isPreloading || !missingId) {
      return;
    }
    isPreloading = true;
    const isCached = await cache.downloadEntry(missingId, [currentId, ...upcomingIds]);
    isPreloading = false;
    if (!isCached) {
      // It goes to the end, so that one broken file does not block the others.
      queue = [
        ...queue.filter((id) => id !== missingId),
        ...queue.filter((id) => id === missingId),
      ];
    } else if (currentId) {
      preloadSlides();
    } else {
      showNextSlide();
    }
  };

  return (ids) => {
    const addedIds = ids.filter((id) => !queue.includes(id));
    queue = [...addedIds, ...queue.filter((id) => ids.includes(id))];
    cache.retainEntries(ids);
    if (ids.includes(currentId)) {
      preloadSlides();
    } else {
      showNextSlide();
    }
  };
};
