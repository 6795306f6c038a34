import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { pickImage } from '../../tools/pickImage';

// The longest edge of any design size.
const MAX_IMAGE_EDGE = 1920;

/** Returns `[chooseImage, isChoosing]`. `onChoose` receives `{assetId, width, height}`. */
export const useImageChooser = (onChoose) => {
  const { files } = useWorkspace();
  return useAction(async () => {
    const image = await pickImage(MAX_IMAGE_EDGE);
    if (image) {
      const assetId = await files.createAsset({ ...image, kind: 'designImage' });
      onChoose({ assetId, width: image.width, height: image.height });
    }
  });
};
