import type { PointEdit } from '@/application/points/planPointEdit';
import { formatLabel, type Label, msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { type HeightReference } from '@/model/observation';
import { type PointAttribute, type SurveyPoint } from '@/model/point';
import { formatEntry } from '@/quantities/formatEntry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

export const COORDINATE_FIELDS = {
  e: { label: msg('E'), kind: 'length', isOptional: false },
  n: { label: msg('N'), kind: 'length', isOptional: false },
  z: { label: msg('Elevation'), kind: 'length', isOptional: true },
  latitude: { label: msg('Latitude'), kind: 'latitude', isOptional: false },
  longitude: { label: msg('Longitude'), kind: 'longitude', isOptional: false },
  rawHeight: { label: msg('Height'), kind: 'length', isOptional: true },
} satisfies Record<string, { label: Label; kind: EntryKind; isOptional: boolean }>;

export type CoordinateKey = keyof typeof COORDINATE_FIELDS;

export interface PointFormValues extends Record<CoordinateKey, string> {
  name: string;
  code: string;
  attributes: PointAttribute[];
  mode: 'grid' | 'geographic';
  heightReference: HeightReference;
}

const MODE_KEYS: Record<PointFormValues['mode'], CoordinateKey[]> = {
  grid: ['e', 'n', 'z'],
  geographic: ['latitude', 'longitude', 'rawHeight'],
};

function getCoordinate(point: SurveyPoint, key: CoordinateKey): number | null {
  return key === 'e' || key === 'n' || key === 'z'
    ? point[key]
    : (point.observation?.[key] ?? null);
}

export function getFormValues(point: SurveyPoint, format: EntryFormat): PointFormValues {
  const formatCoordinate = (key: CoordinateKey): string => {
    const value = getCoordinate(point, key);
    const { kind } = COORDINATE_FIELDS[key];
    if (value === null) return '';
    return kind === 'length'
      ? formatTrimmed(value / METRES_PER_UNIT[format.lengthUnit], 4)
      : formatEntry(value, kind, format);
  };
  const [e, n, z] = MODE_KEYS.grid.map(formatCoordinate);
  const [latitude, longitude, rawHeight] = MODE_KEYS.geographic.map(formatCoordinate);
  const isGeographic = point.observation !== null && (point.source === 'typed' || point.e === null);
  return {
    name: point.name,
    code: point.code ?? '',
    attributes: point.attributes ?? [],
    mode: isGeographic ? 'geographic' : 'grid',
    heightReference: point.observation?.heightReference ?? 'projectDatum',
    e,
    n,
    z,
    latitude,
    longitude,
    rawHeight,
  };
}

/** Messages for the coordinates of the active mode. */
export function validateCoordinates(
  values: PointFormValues,
  format: EntryFormat,
): Partial<Record<CoordinateKey, string>> {
  const errors: Partial<Record<CoordinateKey, string>> = {};
  for (const key of MODE_KEYS[values.mode]) {
    const { kind, isOptional } = COORDINATE_FIELDS[key];
    const parseResult = parseEntry(values[key], kind, format);
    if (!parseResult.ok && !(isOptional && parseResult.code === 'blank'))
      errors[key] = formatLabel(parseResult.message);
  }
  return errors;
}

/** Reads valid form values. A coordinate whose text is unchanged keeps its unrounded value. */
export function readPointEdit(
  point: SurveyPoint,
  values: PointFormValues,
  format: EntryFormat,
): PointEdit {
  const initialValues = getFormValues(point, format);
  const [first, second, height] = MODE_KEYS[values.mode].map((key) => {
    if (values[key] === initialValues[key]) return getCoordinate(point, key);
    const parseResult = parseEntry(values[key], COORDINATE_FIELDS[key].kind, format);
    return parseResult.ok ? parseResult.value : null;
  });
  const attributes = values.attributes
    .map(([name, value]): PointAttribute => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const properties = {
    name: values.name.trim(),
    code: values.code.trim() || null,
    attributes: attributes.length > 0 ? attributes : undefined,
  };
  if (values.mode === 'grid')
    return { ...properties, position: { kind: 'grid', e: first, n: second, z: height } };
  const [latitude, longitude] = [
    requireValue(first, 'latitude'),
    requireValue(second, 'longitude'),
  ];
  return {
    ...properties,
    position: {
      kind: 'geographic',
      latitude,
      longitude,
      rawHeight: height,
      heightReference: values.heightReference,
    },
  };
}
