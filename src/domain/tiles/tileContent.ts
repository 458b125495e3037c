import type { TileSource } from '@/model/mapSettings';

/** Field 3 (`layers`), length-delimited: the only top-level field of a Mapbox Vector Tile. */
const LAYER_TAG = 0x1a;

function isCompleteVectorTile(bytes: Uint8Array): boolean {
  let offset = 0;
  while (offset < bytes.length) {
    if (bytes[offset++] !== LAYER_TAG) return false;
    let layerLength = 0;
    for (let multiplier = 1; ; multiplier *= 128) {
      if (offset >= bytes.length) return false;
      const byte = bytes[offset++];
      layerLength += (byte & 0x7f) * multiplier;
      if (byte < 0x80) break;
    }
    offset += layerLength;
  }
  return offset === bytes.length;
}

function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return [...signature].every((letter, index) => bytes[offset + index] === letter.charCodeAt(0));
}

function isCompleteImage(bytes: Uint8Array): boolean {
  if (hasSignature(bytes, 0, '\x89PNG')) return hasSignature(bytes, bytes.length - 8, 'IEND');
  if (hasSignature(bytes, 0, '\xff\xd8')) {
    // Some JPEG encoders pad the file after the end-of-image marker.
    return hasSignature(bytes, bytes.lastIndexOf(0xd9) - 1, '\xff\xd9');
  }
  if (hasSignature(bytes, 0, 'RIFF') && hasSignature(bytes, 8, 'WEBP')) {
    return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length;
  }
  return false;
}

/**
 * Checks the framing of an uncompressed tile. A Wi-Fi sign-in page or a truncated body can arrive
 * with status 200, and would otherwise be discovered only on site.
 */
export function isCompleteTile(bytes: Uint8Array, kind: TileSource['kind']): boolean {
  return kind === 'vector' ? isCompleteVectorTile(bytes) : isCompleteImage(bytes);
}
