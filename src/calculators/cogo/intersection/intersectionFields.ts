import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

const OFFSET_FIELD = {
  kind: 'length',
  hint: msg('Left is negative'),
  isOptional: true,
  section: msg('Parallel offsets'),
} as const;

export const INTERSECTION_FIELDS = {
  method: {
    kind: 'choice',
    label: msg('Method'),
    options: [
      { value: 'bearing-bearing', label: msg('Bearing–bearing') },
      { value: 'bearing-distance', label: msg('Bearing–distance') },
      { value: 'distance-distance', label: msg('Distance–distance') },
      { value: 'line-line', label: msg('Line–line') },
    ],
  },
  pointA: { kind: 'point', label: msg('Point A') },
  bearingA: {
    kind: 'bearing',
    label: msg('Bearing from A'),
    visibleWhen: { method: ['bearing-bearing', 'bearing-distance'] },
  },
  distanceA: {
    kind: 'length',
    label: msg('Distance from A'),
    sign: 'positive',
    visibleWhen: { method: ['distance-distance'] },
  },
  endA: { kind: 'point', label: msg('Line from A to'), visibleWhen: { method: ['line-line'] } },
  pointB: { kind: 'point', label: msg('Point B') },
  bearingB: {
    kind: 'bearing',
    label: msg('Bearing from B'),
    visibleWhen: { method: ['bearing-bearing'] },
  },
  distanceB: {
    kind: 'length',
    label: msg('Distance from B'),
    sign: 'positive',
    visibleWhen: { method: ['bearing-distance', 'distance-distance'] },
  },
  endB: { kind: 'point', label: msg('Line from B to'), visibleWhen: { method: ['line-line'] } },
  offsetA: {
    ...OFFSET_FIELD,
    label: msg('Offset of the line from A'),
    visibleWhen: { method: ['bearing-bearing', 'bearing-distance', 'line-line'] },
  },
  offsetB: {
    ...OFFSET_FIELD,
    label: msg('Offset of the line from B'),
    visibleWhen: { method: ['bearing-bearing', 'line-line'] },
  },
} as const satisfies Fields;

export type IntersectionInput = InputOf<typeof INTERSECTION_FIELDS>;
