import {
  type EncodedImage,
  type SourceImage,
  UnreadableImageError,
} from '@/application/photos/photoCommands';
import { requireValue } from '@/core/outcome';
import { type CameraService, JPEG_QUALITY } from '@/services/device';

async function encodeJpeg(file: File, maxSize: number): Promise<EncodedImage> {
  // `createImageBitmap` applies the EXIF orientation.
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new UnreadableImageError(error);
  });
  const { width, height } = bitmap;
  const scale = Math.min(1, maxSize / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = requireValue(canvas.getContext('2d'), 'context');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), aspectRatio: width / height };
}

function chooseImages(
  attributeName: 'capture' | 'multiple',
  attributeValue = '',
): Promise<SourceImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  input.setAttribute(attributeName, attributeValue);
  // Safari sends no `change` event to a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    const resolveFiles = (): void => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          encodeJpeg: (maxSize) => encodeJpeg(file, maxSize),
          deleteCopy: () => undefined,
        })),
      );
    };
    for (const type of ['change', 'cancel']) input.addEventListener(type, resolveFiles);
    input.click();
  });
}

export const camera: CameraService = {
  takePhoto: () => chooseImages('capture', 'environment'),
  pickPhotos: () => chooseImages('multiple'),
};
