/* eslint-disable text/no-literal-text -- The strings are SVG syntax. */
import { toBase64 } from '@exodus/bytes/base64.js';

import { completeJob } from '@/core/job';
import { writeXml } from '@/formats/export/writeXml';
import { createElement } from '@/formats/xml/element';
import type { Photo } from '@/model/photo';
import type { DisplayFormat } from '@/quantities/units';

import { PRINT_PALETTE } from '../drawing/styles';
import { drawAnnotations } from './drawAnnotations';

export function createJpegUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${toBase64(bytes)}`;
}

/** A self-contained picture: the annotations over `jpegBytes`, or over a blank page. */
export function writePhotoSvg(
  photo: Photo,
  jpegBytes: Uint8Array | undefined,
  format: DisplayFormat,
): string {
  const drawing = drawAnnotations(photo, format);
  const size = { width: String(drawing.width), height: String(drawing.height) };
  const rootAttributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    viewBox: `0 0 ${size.width} ${size.height}`,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'font-family': 'Fira Sans, Arial, sans-serif',
    'font-weight': '600',
    'text-anchor': 'middle',
  };
  const root = createElement('svg', rootAttributes, [
    createElement('rect', { ...size, fill: PRINT_PALETTE.background }),
    ...(jpegBytes
      ? [createElement('image', { ...size, 'xlink:href': createJpegUri(jpegBytes) })]
      : []),
    ...drawing.paths.map(({ data, fill, stroke, strokeWidth }) =>
      createElement('path', {
        d: data,
        fill: fill ? PRINT_PALETTE[fill] : 'none',
        stroke: stroke && PRINT_PALETTE[stroke],
        'stroke-width': strokeWidth?.toString(),
      }),
    ),
    ...drawing.texts.map(({ text, x, y, fontSize }) =>
      createElement(
        'text',
        { x: x.toFixed(1), y: y.toFixed(1), 'font-size': String(fontSize) },
        text,
      ),
    ),
  ]);
  return completeJob(writeXml(root));
}
