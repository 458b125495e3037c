import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  type EncodedImage,
  type SourceImage,
  UnreadableImageError,
} from '@/application/photos/photoCommands';
import { CameraPermissionError, type CameraService, JPEG_QUALITY } from '@/services/device';

/** Both platforms apply the EXIF orientation when they load `source`. */
async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width) context.resize({ width });
    return await context.renderAsync();
  } catch (error) {
    throw new UnreadableImageError(error);
  } finally {
    context.release();
  }
}

async function encodeJpeg(uri: string, maxSize: number): Promise<EncodedImage> {
  // A decoded photo holds about 50 MB of native memory until it is released.
  const original = await renderImage(uri);
  const { width, height } = original;
  const scale = Math.min(1, maxSize / Math.max(width, height));
  const image = await renderImage(original, Math.ceil(width * scale)).finally(() =>
    original.release(),
  );
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(result.uri);
  const bytes = await file.bytes().finally(() => file.delete());
  return { bytes, aspectRatio: width / height };
}

function listImages({ assets }: ImagePickerResult): SourceImage[] {
  return (assets ?? []).map(({ uri }) => ({
    encodeJpeg: (maxSize) => encodeJpeg(uri, maxSize),
    deleteCopy() {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  }));
}

/** Up to Android 9, `launchCameraAsync` itself asks for the storage permission. */
function rethrowCameraError(error: Error & { code?: string }): never {
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraPermissionError() : error;
}

/** expo-image-picker writes only to the app's cache directory, never to the gallery. */
export const camera: CameraService = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
    return listImages(await launchCameraAsync({ mediaTypes: 'images' }).catch(rethrowCameraError));
  },
  pickPhotos: async () =>
    listImages(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }),
    ),
  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listImages(result) : [];
  },
};
