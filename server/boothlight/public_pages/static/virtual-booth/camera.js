const VIDEO_CONSTRAINTS = { facingMode: 'user', width: { ideal: 1920 }, height: { ideal: 1080 } };

const waitOneSecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

export const createCamera = (element) => {
  const video = element.querySelector('video');
  const countdown = element.querySelector('.countdown');

  return {
    /** Rejects when the camera is denied or absent, or the page is not served over HTTPS. */
    startPreview: async () => {
      video.srcObject = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
      await video.play();
    },

    stopPreview: () => {
      video.srcObject?.getTracks().forEach((track) => track.stop());
      video.srcObject = null;
      countdown.textContent = '';
    },

    cropToSlot: ({ w, h }) => element.style.setProperty('--ratio', w / h),

    /** Resolves to a canvas, which is not mirrored, or to null if the preview was stopped. */
    takeShot: async (countdownSeconds) => {
      const stream = video.srcObject;
      for (let secondsLeft = countdownSeconds; secondsLeft > 0; secondsLeft -= 1) {
        countdown.textContent = secondsLeft;
        await waitOneSecond();
        if (video.srcObject !== stream) {
          return null;
        }
      }
      countdown.textContent = '';
      const shot = document.createElement('canvas');
      Object.assign(shot, { width: video.videoWidth, height: video.videoHeight });
      shot.getContext('2d').drawImage(video, 0, 0);
      if (!matchMedia('(prefers-reduced-motion)').matches) {
        video.animate({ filter: ['brightness(6)', 'none'] }, 400);
      }
      return shot;
    },
  };
};
