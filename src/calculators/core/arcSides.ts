import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import type { Corner } from '@/domain/area/area';

import { type Fields, type InputOf, type InputPoint } from './fields';

/** The columns that make the side from a row's point an arc. They need a toggle `hasArcs`. */
export const ARC_SIDE_COLUMNS = {
  turn: {
    kind: 'choice',
    label: msg('Side to the next point'),
    options: [
      { value: 'straight', label: msg('Straight') },
      { value: 'left', label: msg('Curve left') },
      { value: 'right', label: msg('Curve right') },
    ],
    visibleWhen: { hasArcs: [true] },
  },
  radius: {
    kind: 'length',
    label: msg('Radius'),
    sign: 'positive',
    visibleWhen: { hasArcs: [true], turn: ['left', 'right'] },
  },
  isMajor: {
    kind: 'toggle',
    label: msg('Over 180°'),
    visibleWhen: { hasArcs: [true], turn: ['left', 'right'] },
  },
} as const satisfies Fields;

export function createCorner(
  { point, turn, radius, isMajor }: InputOf<typeof ARC_SIDE_COLUMNS> & { point: InputPoint },
  index: number,
): Corner {
  const arc =
    turn === 'left' || turn === 'right'
      ? { turn, radius: requireValue(radius, 'radius'), isMajor: isMajor === true }
      : null;
  return { name: point.name || String(index + 1), e: point.e, n: point.n, sigma: point.sigma, arc };
}
