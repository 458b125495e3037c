import { msg } from '@/core/message';

import type { Fields, InputOf } from '../core/fields';

export const WITH_HEIGHTS = { isOptional: true, visibleWhen: { hasHeights: [true] } } as const;

export const SETUP_FIELDS = {
  station: { kind: 'point', label: msg('Station'), elevation: 'optional' },
  orientation: {
    kind: 'choice',
    label: msg('Backsight'),
    options: [
      { value: 'point', label: msg('Point') },
      { value: 'bearing', label: msg('Bearing') },
      { value: 'none', label: msg('None') },
    ],
    hint: msg('With no backsight, directions are grid bearings'),
  },
  backsight: {
    kind: 'point',
    label: msg('Backsight point'),
    visibleWhen: { orientation: ['point'] },
  },
  backsightBearing: {
    kind: 'bearing',
    label: msg('Bearing to the backsight'),
    visibleWhen: { orientation: ['bearing'] },
  },
} as const satisfies Fields;

export const INSTRUMENT_SECTION = msg('Heights and circle reading');

export const INSTRUMENT_FIELDS = {
  backsightReading: {
    kind: 'angle',
    label: msg('Reading on the backsight'),
    hint: msg('Leave blank if the circle is zeroed on it'),
    isOptional: true,
    visibleWhen: { orientation: ['point', 'bearing'] },
    section: INSTRUMENT_SECTION,
  },
  hasHeights: {
    kind: 'toggle',
    label: msg('Zenith angles and heights'),
    section: INSTRUMENT_SECTION,
  },
  instrumentHeight: {
    kind: 'length',
    label: msg('Instrument height'),
    ...WITH_HEIGHTS,
    section: INSTRUMENT_SECTION,
  },
} as const satisfies Fields;

export const SLOPE_COLUMN_FIELDS = {
  zenith: {
    kind: 'angle',
    label: msg('Zenith'),
    hint: msg('with one, the distance is a slope distance'),
    sign: 'positive',
    ...WITH_HEIGHTS,
  },
  targetHeight: {
    kind: 'length',
    label: msg('Target height'),
    hint: msg('blank repeats the one above'),
    ...WITH_HEIGHTS,
  },
} as const satisfies Fields;

export const ELEVATION_COLUMN_FIELD = {
  kind: 'length',
  label: msg('Elevation'),
  hint: msg('blank uses that of the project point'),
  ...WITH_HEIGHTS,
} as const;

export type SetupInput = InputOf<typeof SETUP_FIELDS & typeof INSTRUMENT_FIELDS>;
