import { createCheckpoint } from '@/core/progress';
import type { DeliveryStatus, FileSharer, OutputFile } from '@/services/device';

import { convertToBlob } from '../blobSource';

/** Safari reads the object URL only after its download prompt is answered. */
const OBJECT_URL_LIFETIME_MS = 60_000;

const TEXT_BLOCK_LENGTH = 1e6;

/** In blocks of whole lines: encoding a 50 MB drawing at once blocks input for half a second. */
async function encodeText(text: string): Promise<Blob[]> {
  const passCheckpoint = createCheckpoint();
  const blobs: Blob[] = [];
  for (let start = 0; start < text.length;) {
    await passCheckpoint();
    const end = text.indexOf('\n', start + TEXT_BLOCK_LENGTH) + 1 || text.length;
    blobs.push(new Blob([text.slice(start, end)]));
    start = end;
  }
  return blobs;
}

async function listParts(content: OutputFile['content']): Promise<unknown[]> {
  if (typeof content === 'string') return encodeText(content);
  return Array.isArray(content) ? Promise.all(content.map(convertToBlob)) : [content];
}

async function createFile({ name, mimeType, content }: OutputFile): Promise<File> {
  return new File((await listParts(content)) as BlobPart[], name, { type: mimeType });
}

/** A page is not told whether a download completes. */
function downloadFile(file: File): DeliveryStatus {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'unconfirmed';
}

export function createFileSharer(isTouchDevice: boolean): FileSharer {
  // A desktop always downloads, because its share sheet cannot save a file to disk.
  const hasShareSheet = isTouchDevice && 'canShare' in navigator;
  return {
    hasShareSheet,
    async shareFile(outputFile) {
      const file = await createFile(outputFile);
      if (!hasShareSheet || !navigator.canShare({ files: [file] })) return downloadFile(file);
      try {
        // It resolves once an app is chosen, which may still discard the file.
        await navigator.share({ files: [file] });
        return 'unconfirmed';
      } catch (error) {
        // AbortError is a cancellation and InvalidStateError a sheet that is already open.
        // NotAllowedError follows an unsupported file type or an expired user activation.
        const errorName = error instanceof DOMException ? error.name : '';
        const isCancelled = errorName === 'AbortError' || errorName === 'InvalidStateError';
        return isCancelled ? 'cancelled' : downloadFile(file);
      }
    },
    saveFile: async (outputFile) => downloadFile(await createFile(outputFile)),
  };
}
