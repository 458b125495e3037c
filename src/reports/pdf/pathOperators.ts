import type { ScreenPoint } from '@/domain/labels/screenPlane';

import { formatCoordinates } from '../drawing/pathData';

const COMMAND_PATTERN = /([A-Za-z])([^A-Za-z]*)/g;
const QUARTER_TURN = Math.PI / 2;

/** Cubic Bézier curves for the minor circular arc from `start` to `end`, one for each quarter turn. */
function convertArc(
  start: ScreenPoint,
  end: ScreenPoint,
  radius: number,
  isClockwise: boolean,
): string {
  const chord = Math.hypot(end.x - start.x, end.y - start.y);
  if (chord === 0) return '';
  const sign = isClockwise ? 1 : -1;
  const signedRadius = sign * Math.max(radius, chord / 2);
  const sweep = 2 * Math.asin(chord / 2 / signedRadius);
  const curveCount = Math.ceil(Math.abs(sweep) / QUARTER_TURN);
  const step = sweep / curveCount;
  const handleLength = (4 / 3) * Math.tan(step / 4) * signedRadius;
  const stepChord = 2 * signedRadius * Math.sin(step / 2);
  let direction = Math.atan2(end.y - start.y, end.x - start.x) - sweep / 2;
  let { x, y } = start;
  let operators = '';
  for (let index = 0; index < curveCount; index++) {
    const firstHandle = formatCoordinates(
      x + handleLength * Math.cos(direction),
      y + handleLength * Math.sin(direction),
    );
    x += stepChord * Math.cos(direction + step / 2);
    y += stepChord * Math.sin(direction + step / 2);
    direction += step;
    const secondHandle = formatCoordinates(
      x - handleLength * Math.cos(direction),
      y - handleLength * Math.sin(direction),
    );
    operators += `${firstHandle} ${secondHandle} ${formatCoordinates(x, y)} c `;
  }
  return operators;
}

/** PDF path operators for the SVG commands that `reports/drawing` writes. */
export function convertPathData(data: string): string {
  // Most paths are straight, and need no operand parsed.
  if (!data.includes('A') && !data.includes('h')) {
    let operators = '';
    for (const subpath of data.split('M')) {
      if (subpath === '') continue;
      const isClosed = subpath.endsWith('Z');
      const [start, ...vertices] = (isClosed ? subpath.slice(0, -1) : subpath).split('L');
      operators += `${start} m ${[...vertices, isClosed ? 'h ' : ''].join(' l ')}`;
    }
    return operators;
  }
  let position = '';
  return data.replace(COMMAND_PATTERN, (_, command: string, operands: string) => {
    if (command === 'Z') return 'h ';
    if (command === 'M' || command === 'L') {
      position = operands;
      return operands + (command === 'M' ? ' m ' : ' l ');
    }
    const [x, y] = position.split(' ').map(Number);
    if (command === 'h') {
      position = formatCoordinates(x + Number(operands), y);
      return `${position} l `;
    }
    if (command !== 'A') throw new Error(`data has the unsupported command ${command}`);
    const [radius, , , , sweepFlag, endX, endY] = operands.split(' ').map(Number);
    position = formatCoordinates(endX, endY);
    return convertArc({ x, y }, { x: endX, y: endY }, radius, sweepFlag === 1);
  });
}
