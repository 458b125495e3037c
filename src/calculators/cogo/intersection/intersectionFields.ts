import type { Fields, InputOf } from '@/calculators/core/fields';

const OFFSET_FIELD = {
  kind: 'length',
  hint: 'Left is negative',
  isOptional: true,
  section: 'Parallel offsets',
} as const;

export const INTERSECTION_FIELDS = {
  method: {
    kind: 'choice',
    label: 'Method',
    options: [
      { value: 'bearing-bearing', label: 'Bearing–bearing' },
      { value: 'bearing-distance', label: 'Bearing–distance' },
      { value: 'distance-distance', label: 'Distance–distance' },
      { value: 'line-line', label: 'Line–line' },
    ],
  },
  pointA: { kind: 'point', label: 'Point A' },
  bearingA: {
    kind: 'bearing',
    label: 'Bearing from A',
    visibleWhen: { method: ['bearing-bearing', 'bearing-distance'] },
  },
  distanceA: {
    kind: 'length',
    label: 'Distance from A',
    sign: 'positive',
    visibleWhen: { method: ['distance-distance'] },
  },
  endA: { kind: 'point', label: 'Line from A to', visibleWhen: { method: ['line-line'] } },
  pointB: { kind: 'point', label: 'Point B' },
  bearingB: {
    kind: 'bearing',
    label: 'Bearing from B',
    visibleWhen: { method: ['bearing-bearing'] },
  },
  distanceB: {
    kind: 'length',
    label: 'Distance from B',
    sign: 'positive',
    visibleWhen: { method: ['bearing-distance', 'distance-distance'] },
  },
  endB: { kind: 'point', label: 'Line from B to', visibleWhen: { method: ['line-line'] } },
  offsetA: {
    ...OFFSET_FIELD,
    label: 'Offset of the line from A',
    visibleWhen: { method: ['bearing-bearing', 'bearing-distance', 'line-line'] },
  },
  offsetB: {
    ...OFFSET_FIELD,
    label: 'Offset of the line from B',
    visibleWhen: { method: ['bearing-bearing', 'line-line'] },
  },
} as const satisfies Fields;

export type IntersectionInput = InputOf<typeof INTERSECTION_FIELDS>;
