// Adds a picture to the phone's photo library, asking only for permission to add.
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

/** Resolves to false when the permission was refused. */
export type SavePicture = (name: string, pngBase64: string) => Promise<boolean>;

export const savePicture: SavePicture | null = async (name, pngBase64) => {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return false;
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    file.write(pngBase64, { encoding: 'base64' });
    await Asset.create(file.uri);
    return true;
  } catch (cause) {
    throw new Error('The drawing could not be saved. Check the free space and try again.', {
      cause,
    });
  } finally {
    file.delete();
  }
};
