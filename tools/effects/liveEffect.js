import { fitSize } from '../fitSize';
import { smoothFaces } from './facePose';
import { cropImage, getBounds, recordPicture, runWithDisposal } from './images';

/**
 * Returns `renderFrame(frame, options)`, which disposes of the camera's `frame` and returns an
 * SkPicture of `size`. Analysis runs beside the frames, and each frame uses its latest result.
 */
export const createLiveRenderer = () => {
  let analysis = { faces: [] };
  let isAnalyzing = false;

  const updateAnalysis = async (effect, photo) => {
    if (isAnalyzing || analysis.hasFailed) {
      return;
    }
    isAnalyzing = true;
    try {
      const { faces = [], ...result } = await effect.analyzePhoto(photo, { isLive: true });
      analysis = { ...result, faces: smoothFaces(analysis.faces, faces) };
    } finally {
      isAnalyzing = false;
    }
  };

  return (frame, { effect, size, isMirrored, timeS }) => {
    // Only the camera's image is mirrored, so artwork and backgrounds read correctly.
    const photoSize = fitSize(size.width / size.height, getBounds(frame));
    const photo = runWithDisposal((track) => cropImage(track(frame), photoSize, { isMirrored }));
    const picture = recordPicture({ ...size, x: 0, y: 0 }, (canvas) => {
      canvas.scale(size.width / photo.width(), size.height / photo.height());
      effect.drawPhoto(canvas, photo, { ...analysis, timeS });
    });
    updateAnalysis(effect, photo).finally(() => photo.dispose());
    return picture;
  };
};
