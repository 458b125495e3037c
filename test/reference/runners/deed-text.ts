import { readDescription } from '@/calculators/traverses/deed/prose/readDescription';
import { parseEntry } from '@/quantities/parseEntry';
import { METRES_PER_UNIT } from '@/quantities/units';

export function runCase({ input, unit }) {
  const format = { angleFormat: 'quadrant', lengthUnit: unit, decimalSeparator: '.' };
  const segments = readDescription(input.text, format);
  const parseCell = (text, kind) =>
    text && parseEntry(text, kind, format).value / (kind === 'length' ? METRES_PER_UNIT[unit] : 1);
  const calls = segments
    .filter(({ status }) => status === 'read' || status === 'assumed')
    .map(({ cells }) =>
      cells.type === 'line'
        ? {
            type: 'line',
            azimuthDeg: parseCell(cells.bearing, 'bearing'),
            distance: parseCell(cells.distance, 'length'),
          }
        : {
            type: 'curve',
            turn: cells.type,
            radius: parseCell(cells.radius, 'length'),
            arcLength: parseCell(cells.arc, 'length'),
            chordAzimuthDeg: parseCell(cells.chordBearing, 'bearing'),
          },
    );
  const unreadCount = segments.filter(({ status }) => status === 'unread').length;
  return { callCount: calls.length, calls, unreadCount };
}
