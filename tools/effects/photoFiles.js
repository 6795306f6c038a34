import { createImage, cropImage, loadImage, runWithDisposal, saveImage } from './images';
import { createUncroppedPhoto } from './uncroppedPhoto';

/** Crops the shot at `uri` to `slot`, applies `effect`, and resolves to a temporary JPEG's URI. */
export const saveEffectPhoto = async (fileSystem, { uri, slot, effect, timeS }) => {
  const size = { width: slot.w, height: slot.h };
  const shot = await loadImage(fileSystem, uri);
  const photo = runWithDisposal((track) => cropImage(track(shot), size));
  try {
    const analysis = await effect.analyzePhoto(photo, { isLive: false });
    const draw = (canvas) => effect.drawPhoto(canvas, photo, { ...analysis, timeS });
    return await runWithDisposal((track) => saveImage(fileSystem, track(createImage(size, draw))));
  } finally {
    photo.dispose();
  }
};

/** Resolves to a temporary JPEG's URI for each of `slots`, showing the whole shot at `uri`. */
export const saveUncroppedPhotos = async (fileSystem, { uri, slots }) => {
  const shot = await loadImage(fileSystem, uri);
  return runWithDisposal((track) => {
    track(shot);
    return Promise.all(
      slots.map((slot) => saveImage(fileSystem, track(createUncroppedPhoto(shot, slot)))),
    );
  });
};
