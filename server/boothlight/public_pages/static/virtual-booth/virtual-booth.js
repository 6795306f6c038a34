import { drawFrame, loadFrame, loadImage } from '../frame.js';
import { createCamera } from './camera.js';
import { bindAction, root, showNotice, showStep, text } from './steps.js';
import { createVisit } from './visit.js';

const printImage = root.querySelector('.booth-stage img');
const fileInput = root.querySelector('input[type="file"]');
const downloadLink = root.querySelector('#download');
const shotProgress = root.querySelector('#shot-progress');
const camera = createCamera(root.querySelector('.camera'));
const frameLoading = loadFrame(root).then(async (frame) => {
  await drawFrame(printImage, frame);
  return frame;
});
let visit = null;

const showReview = async (photos) => {
  visit = createVisit(await drawFrame(printImage, await frameLoading, photos));
  downloadLink.href = printImage.src;
  showStep('review');
};

const startCamera = async () => {
  camera.cropToSlot((await frameLoading).slots[0]);
  try {
    await camera.startPreview();
  } catch {
    showNotice(text.cameraDenied);
    return;
  }
  shotProgress.textContent = text.strikePose;
  showStep('camera');
};

const takeShots = async () => {
  const { slots } = await frameLoading;
  const shots = [];
  for (const slot of slots) {
    shotProgress.textContent = text.shotProgress
      .replace('{number}', shots.length + 1)
      .replace('{total}', slots.length);
    camera.cropToSlot(slot);
    const shot = await camera.takeShot(Number(root.dataset.countdown));
    if (!shot) {
      return;
    }
    shots.push(shot);
  }
  camera.stopPreview();
  await showReview(shots);
};

/** With fewer files than slots, the photos repeat. */
const reviewChosenFiles = async () => {
  const { slots } = await frameLoading;
  const urls = [...fileInput.files].slice(0, slots.length).map((file) => URL.createObjectURL(file));
  fileInput.value = '';
  const photos = await Promise.all(urls.map(loadImage)).catch(() => null);
  if (!photos) {
    showNotice(text.unreadablePhoto);
  } else if (photos.length > 0) {
    await showReview(slots.map((_, index) => photos[index % photos.length]));
  }
  urls.forEach((url) => URL.revokeObjectURL(url));
};

const savePhoto = async (form) => {
  await visit.savePhoto(new FormData(form));
  showStep('share');
};

const sendEmail = async (form) => {
  try {
    await visit.sendEmail(form.email.value, form.hasConsent.checked);
  } catch (error) {
    if (error.code !== 'invalid_input') {
      throw error;
    }
    showNotice(text.invalidEmail, { id: 'email-notice' });
    return;
  }
  form.reset();
  showNotice(text.sent, { id: 'email-notice', isSuccess: true });
};

const sendAnswers = async (form) => {
  const answers = [...new FormData(form)].filter(([, value]) => value.trim());
  if (answers.length > 0) {
    await visit.sendAnswers(Object.fromEntries(answers));
  }
  showStep('thanks');
};

const restartBooth = async () => {
  camera.stopPreview();
  root.querySelectorAll('form').forEach((form) => form.reset());
  await drawFrame(printImage, await frameLoading);
  showStep('intro');
};

bindAction(root.querySelector('#start-camera'), startCamera);
bindAction(root.querySelector('#take-shots'), takeShots);
bindAction(root.querySelector('#choose-files'), () => fileInput.click());
bindAction(fileInput, reviewChosenFiles);
bindAction(root.querySelector('#review-form'), savePhoto);
bindAction(root.querySelector('#email-form'), sendEmail);
bindAction(root.querySelector('#survey-form'), sendAnswers);
for (const button of root.querySelectorAll('[data-restart]')) {
  bindAction(button, restartBooth);
}
for (const button of root.querySelectorAll('[data-next]')) {
  bindAction(button, () => showStep(button.dataset.next));
}
