import type { FileSharer } from '@/services/device';

/** Safari reads the object URL only after its download prompt is answered. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A desktop always downloads, because its share sheet cannot save a file to disk. */
export function createFileSharer(isTouchDevice: boolean): FileSharer {
  return {
    async shareFile({ name, mimeType, content }) {
      const file = new File([content as BlobPart], name, { type: mimeType });
      if (!isTouchDevice || !navigator.canShare?.({ files: [file] })) return downloadFile(file);
      try {
        await navigator.share({ files: [file] });
      } catch (error) {
        // AbortError is a cancellation and InvalidStateError a sheet that is already open.
        // NotAllowedError follows an unsupported file type or an expired user activation.
        const errorName = error instanceof DOMException ? error.name : '';
        if (errorName !== 'AbortError' && errorName !== 'InvalidStateError') downloadFile(file);
      }
    },
  };
}
