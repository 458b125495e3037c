import type { Fields, InputOf } from '../core/fields';

export const WITH_HEIGHTS = { isOptional: true, visibleWhen: { hasHeights: [true] } } as const;

export const SETUP_FIELDS = {
  station: { kind: 'point', label: 'Station', elevation: 'optional' },
  orientation: {
    kind: 'choice',
    label: 'Backsight',
    options: [
      { value: 'point', label: 'Point' },
      { value: 'bearing', label: 'Bearing' },
      { value: 'none', label: 'None' },
    ],
    hint: 'With no backsight, directions are grid bearings',
  },
  backsight: { kind: 'point', label: 'Backsight point', visibleWhen: { orientation: ['point'] } },
  backsightBearing: {
    kind: 'bearing',
    label: 'Bearing to the backsight',
    visibleWhen: { orientation: ['bearing'] },
  },
} as const satisfies Fields;

export const INSTRUMENT_SECTION = 'Heights and circle reading';

export const INSTRUMENT_FIELDS = {
  backsightReading: {
    kind: 'angle',
    label: 'Reading on the backsight',
    hint: 'Leave blank if the circle is zeroed on it',
    isOptional: true,
    visibleWhen: { orientation: ['point', 'bearing'] },
    section: INSTRUMENT_SECTION,
  },
  hasHeights: { kind: 'toggle', label: 'Zenith angles and heights', section: INSTRUMENT_SECTION },
  instrumentHeight: {
    kind: 'length',
    label: 'Instrument height',
    ...WITH_HEIGHTS,
    section: INSTRUMENT_SECTION,
  },
} as const satisfies Fields;

export const SLOPE_COLUMN_FIELDS = {
  zenith: {
    kind: 'angle',
    label: 'Zenith',
    hint: 'with one, the distance is a slope distance',
    sign: 'positive',
    ...WITH_HEIGHTS,
  },
  targetHeight: {
    kind: 'length',
    label: 'Target height',
    hint: 'blank repeats the one above',
    ...WITH_HEIGHTS,
  },
} as const satisfies Fields;

export const ELEVATION_COLUMN_FIELD = {
  kind: 'length',
  label: 'Elevation',
  hint: 'blank uses that of the project point',
  ...WITH_HEIGHTS,
} as const;

export type SetupInput = InputOf<typeof SETUP_FIELDS & typeof INSTRUMENT_FIELDS>;
