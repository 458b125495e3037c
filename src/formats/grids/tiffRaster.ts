import { unzlibSync } from 'fflate';

import { GridFileError } from '@/domain/geodesy/grids/gridFile';

import type { TiffDirectory } from './tiffDirectories';

/** Rows count from the top. Throws `GridFileError` for a block that is damaged. */
export type SampleReader = (bandIndex: number, columnIndex: number, rowIndex: number) => number;

/** By SampleFormat and BitsPerSample. */
const SAMPLE_GETTERS: Partial<
  Record<string, 'getUint16' | 'getUint32' | 'getInt16' | 'getInt32' | 'getFloat32'>
> = {
  '1/16': 'getUint16',
  '1/32': 'getUint32',
  '2/16': 'getInt16',
  '2/32': 'getInt32',
  '3/32': 'getFloat32',
};
const NO_COMPRESSION = 1;
const DEFLATE_COMPRESSIONS = [8, 32946];
const INTEGER_PREDICTOR = 2;
const FLOAT_PREDICTOR = 3;
const SEPARATE_PLANES = 2;
/** Bytes of decoded blocks that one image keeps. A larger block is refused. */
const MAX_CACHE_SIZE = 32 * 2 ** 20;
const ADLER_MODULUS = 65521;

interface BlockLayout {
  /** In bytes, as is `sampleSize`. */
  rowSize: number;
  sampleSize: number;
  /** The samples of one pixel that the block holds. */
  stride: number;
  isLittleEndian: boolean;
}

/** fflate does not verify the Adler-32 checksum (RFC 1950), and a changed bit would be a wrong height. */
function inflateBlock(block: Uint8Array, maxSize: number): Uint8Array {
  let bytes: Uint8Array;
  try {
    bytes = unzlibSync(block, { out: new Uint8Array(maxSize) });
  } catch (error) {
    throw new GridFileError('damaged', String(error));
  }
  let [low, high] = [1, 0];
  for (let index = 0; index < bytes.length; index++) {
    low = (low + bytes[index]) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  const checksum = block.subarray(-4).reduce((value, byte) => value * 256 + byte, 0);
  if (checksum !== high * 65536 + low)
    throw new GridFileError('damaged', 'a block fails its checksum');
  return bytes;
}

function undoIntegerPredictor(
  view: DataView,
  { rowSize, sampleSize, stride, isLittleEndian }: BlockLayout,
): void {
  const [getter, setter] =
    sampleSize === 2
      ? (['getUint16', 'setUint16'] as const)
      : (['getUint32', 'setUint32'] as const);
  const pixelSize = stride * sampleSize;
  for (let offset = 0; offset < view.byteLength; offset += sampleSize) {
    if (offset % rowSize < pixelSize) continue;
    const sum =
      view[getter](offset, isLittleEndian) + view[getter](offset - pixelSize, isLittleEndian);
    view[setter](offset, sum, isLittleEndian);
  }
}

/** TIFF Technical Note 3: a row holds differences of bytes, with all the most significant first. */
function undoFloatPredictor(
  bytes: Uint8Array,
  { rowSize, sampleSize, stride, isLittleEndian }: BlockLayout,
): void {
  const sampleCount = rowSize / sampleSize;
  for (let start = 0; start < bytes.length; start += rowSize) {
    const row = bytes.slice(start, start + rowSize);
    for (let index = stride; index < rowSize; index++) row[index] += row[index - stride];
    for (let planeIndex = 0; planeIndex < sampleSize; planeIndex++) {
      const offset = start + (isLittleEndian ? sampleSize - 1 - planeIndex : planeIndex);
      for (let index = 0; index < sampleCount; index++) {
        bytes[offset + index * sampleSize] = row[planeIndex * sampleCount + index];
      }
    }
  }
}

/** Decodes a tile or strip when one of its samples is first read. */
export function createSampleReader(
  bytes: Uint8Array,
  { readNumbers, isLittleEndian }: TiffDirectory,
): SampleReader {
  const [[width], [height], [bitCount], [sampleFormat = 1], [bandCount = 1]] = (
    ['width', 'height', 'bitsPerSample', 'sampleFormat', 'samplesPerPixel'] as const
  ).map(readNumbers);
  const [compression = NO_COMPRESSION] = readNumbers('compression');
  const [predictor] = readNumbers('predictor');
  const isPlanar = readNumbers('planarConfiguration')[0] === SEPARATE_PLANES;
  const isTiled = readNumbers('tileWidth').length > 0;
  const [blockWidth = width] = readNumbers('tileWidth');
  const [blockHeight = Math.min(height, ...readNumbers('rowsPerStrip'))] =
    readNumbers('tileHeight');
  const offsets = readNumbers(isTiled ? 'tileOffsets' : 'stripOffsets');
  const sizes = readNumbers(isTiled ? 'tileByteCounts' : 'stripByteCounts');

  const [sampleSize, stride] = [bitCount / 8, isPlanar ? 1 : bandCount];
  const rowSize = blockWidth * stride * sampleSize;
  const layout = { rowSize, sampleSize, stride, isLittleEndian };
  const blockSize = rowSize * blockHeight;
  const getter = SAMPLE_GETTERS[`${sampleFormat}/${bitCount}`];
  if (
    !getter ||
    ![NO_COMPRESSION, ...DEFLATE_COMPRESSIONS].includes(compression) ||
    blockSize > MAX_CACHE_SIZE
  ) {
    throw new GridFileError(
      'unsupported',
      `samples ${sampleFormat}/${bitCount}, compression ${compression}, blocks of ${blockSize} bytes`,
    );
  }
  const blocksPerRow = Math.ceil(width / blockWidth);
  const blocksPerBand = blocksPerRow * Math.ceil(height / blockHeight);
  if (
    offsets.length !== (blocksPerBand * bandCount) / stride ||
    !offsets.every((offset, index) => offset + sizes[index] <= bytes.length)
  ) {
    throw new GridFileError('damaged', `${bytes.length} bytes do not hold the blocks of the image`);
  }

  const blocks = new Map<number, DataView>();
  function decodeBlock(blockIndex: number): DataView {
    const storedBlock = bytes.subarray(
      offsets[blockIndex],
      offsets[blockIndex] + sizes[blockIndex],
    );
    const block =
      compression === NO_COMPRESSION
        ? new Uint8Array(storedBlock)
        : inflateBlock(storedBlock, blockSize);
    const topRowIndex = Math.floor((blockIndex % blocksPerBand) / blocksPerRow) * blockHeight;
    if (
      block.length % rowSize !== 0 ||
      block.length < rowSize * Math.min(blockHeight, height - topRowIndex)
    ) {
      throw new GridFileError('damaged', `block ${blockIndex} has ${block.length} bytes`);
    }
    const view = new DataView(block.buffer, block.byteOffset, block.length);
    if (predictor === INTEGER_PREDICTOR) undoIntegerPredictor(view, layout);
    if (predictor === FLOAT_PREDICTOR) undoFloatPredictor(block, layout);
    if ((blocks.size + 1) * blockSize > MAX_CACHE_SIZE) blocks.clear();
    blocks.set(blockIndex, view);
    return view;
  }

  return (bandIndex, columnIndex, rowIndex) => {
    const blockIndex =
      (isPlanar ? bandIndex * blocksPerBand : 0) +
      Math.floor(rowIndex / blockHeight) * blocksPerRow +
      Math.floor(columnIndex / blockWidth);
    const sampleIndex = (columnIndex % blockWidth) * stride + (isPlanar ? 0 : bandIndex);
    const block = blocks.get(blockIndex) ?? decodeBlock(blockIndex);
    return block[getter](
      (rowIndex % blockHeight) * rowSize + sampleIndex * sampleSize,
      isLittleEndian,
    );
  };
}
