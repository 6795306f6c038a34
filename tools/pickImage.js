import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Returns `{uri, extension, width, height}` of an upright PNG, or null if the user cancels. */
export const pickImage = async (maxEdge) => {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) {
    return null;
  }
  const { uri, width, height } = assets[0];
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdge) {
    context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  return { ...(await image.saveAsync({ format: SaveFormat.PNG })), extension: 'png' };
};
