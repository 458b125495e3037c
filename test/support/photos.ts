import { createSketch } from '@/application/photos/photoCommands';

export const TIE = {
  kind: 'tie',
  vertices: [
    { x: 0.2, y: 0.3 },
    { x: 0.6, y: 0.7 },
  ],
  text: 'Gate <post>',
  distance: 3.048,
};

export function buildPhoto(values = {}) {
  return { ...createSketch({ pointId: null, noteId: null }), ...values };
}

/** One photo for each stored blob. */
export function buildBlobPhotos(blobIds) {
  return blobIds.map((blobId) => buildPhoto({ image: { blobId, thumbnailId: blobId } }));
}

/** A `SourceImage` whose encoded bytes are `name` and the requested size. */
export function createSourceImage(name) {
  return {
    encodeJpeg: async (maxSize) => ({
      bytes: new Uint8Array(Buffer.from(`${name} ${maxSize}`)),
      aspectRatio: 4 / 3,
    }),
    deleteCopy() {},
  };
}

/** A JPEG of a wall, a gate post and a peg, drawn by the browser. */
export async function renderSiteJpeg(page, width) {
  const uri = await page.evaluate((canvasWidth) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: canvasWidth,
      height: canvasWidth * 0.75,
    });
    const context = canvas.getContext('2d');
    context.scale(canvasWidth / 100, canvasWidth / 100);
    for (const [color, ...rectangle] of [
      ['#b9d6ee', 0, 0, 100, 30],
      ['#5f7d43', 0, 30, 100, 45],
      ['#a2634a', 65, 12, 35, 26],
      ['#5a4632', 12, 14, 5, 26],
      ['#f2e9d0', 47, 58, 3, 6],
    ]) {
      context.fillStyle = color;
      context.fillRect(...rectangle);
    }
    return canvas.toDataURL('image/jpeg');
  }, width);
  return Buffer.from(uri.split(',')[1], 'base64');
}

/** Inserts a segment, such as EXIF (0xe1) or a comment (0xfe), at the start of `jpeg`. */
export function insertJpegSegment(jpeg, marker, payload) {
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, marker, 0, payload.length + 2),
    payload,
    jpeg.subarray(2),
  ]);
}
