import { requireValue } from '@/core/outcome';
import {
  createTypedObservation,
  type GnssObservation,
  type HeightReference,
} from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { formatEntry } from '@/quantities/formatEntry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

export const COORDINATE_FIELDS = {
  e: { label: 'E', kind: 'length', isOptional: false },
  n: { label: 'N', kind: 'length', isOptional: false },
  z: { label: 'Elevation', kind: 'length', isOptional: true },
  latitude: { label: 'Latitude', kind: 'latitude', isOptional: false },
  longitude: { label: 'Longitude', kind: 'longitude', isOptional: false },
  rawHeight: { label: 'Height', kind: 'length', isOptional: true },
} satisfies Record<string, { label: string; kind: EntryKind; isOptional: boolean }>;

export type CoordinateKey = keyof typeof COORDINATE_FIELDS;

export interface PointFormValues extends Record<CoordinateKey, string> {
  name: string;
  code: string;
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
      errors[key] = parseResult.message;
  }
  return errors;
}

/**
 * Applies valid form values. A coordinate whose text is unchanged keeps its unrounded value. An
 * edited position no longer follows its observation or calculation, and an edited height no longer
 * follows its level run. It detaches the position too only if `isHeightComputed` with it, since the
 * next update would overwrite it. The caller reduces a changed observation to the grid.
 */
export function applyFormValues(
  point: SurveyPoint,
  values: PointFormValues,
  format: EntryFormat,
  isHeightComputed: boolean,
): SurveyPoint {
  const initialValues = getFormValues(point, format);
  const keys = MODE_KEYS[values.mode];
  const editFlags = keys.map((key) => values[key] !== initialValues[key]);
  const [first, second, height] = keys.map((key, index) => {
    if (!editFlags[index]) return getCoordinate(point, key);
    const parseResult = parseEntry(values[key], COORDINATE_FIELDS[key].kind, format);
    return parseResult.ok ? parseResult.value : null;
  });
  const isGrid = values.mode === 'grid';
  const isMoved = editFlags[0] || editFlags[1];
  const isHeightEdited =
    editFlags[2] || (!isGrid && values.heightReference !== initialValues.heightReference);

  const named = { ...point, name: values.name.trim(), code: values.code.trim() || null };
  if (!isMoved && !isHeightEdited) return named;
  const edited: SurveyPoint = {
    ...named,
    source: isMoved ? 'typed' : point.source,
    positionOrigin: isMoved || isHeightComputed ? null : point.positionOrigin,
    levelOrigin: isHeightEdited ? null : point.levelOrigin,
  };
  const kept = isMoved ? null : point.observation;
  if (isGrid) {
    const observation: GnssObservation | null = kept && {
      ...kept,
      rawHeight: height,
      heightReference: 'projectDatum',
      poleHeight: 0,
      verticalAccuracy: null,
    };
    return { ...edited, e: first, n: second, z: height, observation };
  }
  const position = {
    latitude: requireValue(first, 'latitude'),
    longitude: requireValue(second, 'longitude'),
  };
  const observation: GnssObservation = {
    ...(kept ?? createTypedObservation(position, height)),
    poleHeight: point.observation?.poleHeight ?? 0,
    rawHeight: height,
    heightReference: values.heightReference,
  };
  return { ...edited, observation };
}
