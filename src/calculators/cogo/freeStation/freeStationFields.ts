import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

import { ELEVATION_COLUMN_FIELD, SLOPE_COLUMN_FIELDS, WITH_HEIGHTS } from '../setupFields';

const WITH_DISTANCES = { visibleWhen: { method: ['free'] } } as const;
const PRECISION_FIELD = {
  sign: 'positive',
  isOptional: true,
  section: msg('Precision (1σ)'),
} as const;

export const FREE_STATION_FIELDS = {
  method: {
    kind: 'choice',
    label: msg('Method'),
    hint: msg(
      'A free station takes two or more points with distances. A resection takes three directions.',
    ),
    options: [
      { value: 'free', label: msg('Free station') },
      { value: 'resection', label: msg('Resection') },
    ],
  },
  sights: {
    kind: 'table',
    label: msg('Sights'),
    rowLabel: msg('Sight'),
    getRowNoun: (count) => msg('{count, plural, one {sight} other {sights}}', { count }),
    minRows: 2,
    maxRows: 20,
    columns: {
      point: { kind: 'point', usesElevation: true, label: msg('Known point') },
      direction: {
        kind: 'angle',
        label: msg('Direction'),
        hint: msg('the clockwise circle reading'),
      },
      distance: {
        kind: 'length',
        label: msg('Distance'),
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
    label: msg('Zenith angles and heights'),
    ...WITH_DISTANCES,
    section: msg('Heights'),
  },
  instrumentHeight: {
    kind: 'length',
    label: msg('Instrument height'),
    hint: msg('Blank gives the elevation of the instrument itself'),
    ...WITH_HEIGHTS,
    section: msg('Heights'),
  },
  directionSigma: {
    kind: 'angle',
    label: msg('Direction precision'),
    hint: msg('Blank is 5″ (1.5 mgon)'),
    ...PRECISION_FIELD,
  },
  distanceSigma: {
    kind: 'length',
    label: msg('Distance precision'),
    hint: msg('Blank is 3 mm (0.010 ft). 2 ppm is added.'),
    ...PRECISION_FIELD,
    ...WITH_DISTANCES,
  },
  pointSigma: {
    kind: 'length',
    label: msg('Control and centring precision'),
    hint: msg('Blank is 5 mm (0.016 ft)'),
    ...PRECISION_FIELD,
  },
} as const satisfies Fields;

export type FreeStationInput = InputOf<typeof FREE_STATION_FIELDS>;
