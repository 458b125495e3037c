import type { Fields, InputOf } from '@/calculators/core/fields';
import type { SightPrecision } from '@/domain/cogo/freeStation';

import { ELEVATION_COLUMN_FIELD, SLOPE_COLUMN_FIELDS, WITH_HEIGHTS } from '../setupFields';

/** A 5″ construction total station, sighting a pole on ordinary site control. */
export const DEFAULT_PRECISION: SightPrecision = {
  direction: 5 / 3600,
  distance: 0.003,
  distancePpm: 2,
  point: 0.005,
};

const WITH_DISTANCES = { visibleWhen: { method: ['free'] } } as const;
const PRECISION_FIELD = { sign: 'positive', isOptional: true, section: 'Precision (1σ)' } as const;

export const FREE_STATION_FIELDS = {
  method: {
    kind: 'choice',
    label: 'Method',
    hint: 'A free station takes two or more points with distances. A resection takes three directions.',
    options: [
      { value: 'free', label: 'Free station' },
      { value: 'resection', label: 'Resection' },
    ],
  },
  sights: {
    kind: 'table',
    label: 'Sights',
    rowLabel: 'Sight',
    minRows: 2,
    maxRows: 20,
    columns: {
      point: { kind: 'point', usesElevation: true, label: 'Known point' },
      direction: { kind: 'angle', label: 'Direction', hint: 'the clockwise circle reading' },
      distance: {
        kind: 'length',
        label: 'Distance',
        sign: 'positive',
        isOptional: true,
        ...WITH_DISTANCES,
      },
      ...SLOPE_COLUMN_FIELDS,
      elevation: ELEVATION_COLUMN_FIELD,
    },
  },
  hasHeights: {
    kind: 'toggle',
    label: 'Zenith angles and heights',
    ...WITH_DISTANCES,
    section: 'Heights',
  },
  instrumentHeight: {
    kind: 'length',
    label: 'Instrument height',
    hint: 'Blank gives the elevation of the instrument itself',
    ...WITH_HEIGHTS,
    section: 'Heights',
  },
  directionSigma: {
    kind: 'angle',
    label: 'Direction precision',
    hint: 'Blank is 5″ (1.5 mgon)',
    ...PRECISION_FIELD,
  },
  distanceSigma: {
    kind: 'length',
    label: 'Distance precision',
    hint: 'Blank is 3 mm (0.010 ft). 2 ppm is added.',
    ...PRECISION_FIELD,
    ...WITH_DISTANCES,
  },
  pointSigma: {
    kind: 'length',
    label: 'Control and centring precision',
    hint: 'Blank is 5 mm (0.016 ft)',
    ...PRECISION_FIELD,
  },
} as const satisfies Fields;

export type FreeStationInput = InputOf<typeof FREE_STATION_FIELDS>;
