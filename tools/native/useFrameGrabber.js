import noop from 'lodash/noop';
import { useState } from 'react';
import { Platform } from 'react-native';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { renderToTexture } from 'react-native-vision-camera-skia';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

const createFrameGrabber = () => {
  const isRequested = createSynchronizable(false);
  let resolveRequest = noop;
  const deliverImage = (image) => resolveRequest(image);

  return {
    grabFrame: () =>
      new Promise((resolve) => {
        resolveRequest = resolve;
        isRequested.setBlocking(true);
      }),

    // Runs on the camera's thread. A texture belongs to its thread, so a CPU copy is delivered.
    onFrame: (frame) => {
      'worklet';
      try {
        if (isRequested.getBlocking()) {
          const texture = renderToTexture(frame, ({ canvas, frameTexture }) =>
            canvas.drawImage(frameTexture, 0, 0),
          );
          const image = texture.makeNonTextureImage();
          texture.dispose();
          if (image) {
            isRequested.setBlocking(false);
            scheduleOnRN(deliverImage, image);
          }
        }
      } finally {
        frame.dispose();
      }
    },
  };
};

/** Returns a vision-camera output, and `grabFrame()`, which resolves to its next frame. */
export const useFrameGrabber = () => {
  const [{ grabFrame, onFrame }] = useState(createFrameGrabber);
  const frameOutput = useFrameOutput({
    // The photo's aspect ratio, so that both show the same view.
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
    onFrame,
    onFrameDropped: noop,
  });
  return { frameOutput, grabFrame };
};
