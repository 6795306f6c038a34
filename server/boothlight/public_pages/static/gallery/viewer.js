const MIN_SWIPE_DISTANCE = 50;
const KEY_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

const createMedia = (link) => {
  const { src: poster, alt } = link.querySelector('img');
  const src = link.href;
  if ('video' in link.dataset) {
    const playback = { controls: true, autoplay: true, loop: true, playsInline: true };
    return Object.assign(document.createElement('video'), { src, poster, ...playback });
  }
  return Object.assign(new Image(), { src, alt, draggable: false });
};

/** Moves `stage` with the pointer, and calls `onSwipe(1)` for the next item or `onSwipe(-1)`. */
const trackSwipes = (stage, onSwipe) => {
  let startX = null;
  const endSwipe = (event) => {
    const distance = event.clientX - (startX ?? event.clientX);
    startX = null;
    stage.style.translate = '';
    if (event.type === 'pointerup' && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      onSwipe(-Math.sign(distance));
    }
  };
  stage.addEventListener('pointerdown', (event) => {
    startX = event.isPrimary ? event.clientX : null;
  });
  addEventListener('pointermove', (event) => {
    if (startX !== null) {
      stage.style.translate = `${event.clientX - startX}px`;
    }
  });
  addEventListener('pointerup', endSwipe);
  addEventListener('pointercancel', endSwipe);
};

/** Returns `openViewer(tile)`. `loadNextPage` is awaited when the last tile is shown. */
export const createViewer = (dialog, loadNextPage) => {
  const stage = dialog.querySelector('.viewer-stage');
  const offsetButtons = dialog.querySelectorAll('[data-offset]');
  let currentTile = null;

  const getNeighbor = (offset) =>
    offset > 0 ? currentTile.nextElementSibling : currentTile.previousElementSibling;

  const showTile = async (tile) => {
    currentTile = tile;
    const link = tile.querySelector('a');
    const media = createMedia(link);
    media.addEventListener('error', () => media.replaceWith(stage.dataset.unavailable));
    stage.replaceChildren(media);
    dialog.querySelector('a').href = `${link.dataset.url}/download`;
    if (!getNeighbor(1)) {
      await loadNextPage();
    }
    for (const button of offsetButtons) {
      button.setAttribute('aria-disabled', !getNeighbor(button.dataset.offset));
    }
  };

  const showNeighbor = (offset) => getNeighbor(offset) && showTile(getNeighbor(offset));

  trackSwipes(stage, showNeighbor);
  for (const button of offsetButtons) {
    button.addEventListener('click', () => showNeighbor(button.dataset.offset));
  }
  dialog.addEventListener(
    'keydown',
    ({ key }) => key in KEY_OFFSETS && showNeighbor(KEY_OFFSETS[key]),
  );
  dialog.querySelector('.viewer-close').addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => {
    stage.replaceChildren();
    currentTile.querySelector('a').focus();
  });

  return (tile) => {
    showTile(tile);
    dialog.showModal();
  };
};
