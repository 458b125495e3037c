import {
  formatDrawnPosition,
  getMarkedDrawingId,
  mapMarkTexts,
  parseDrawnPosition,
} from '@/calculators/buildings/markText';
import type { Fields } from '@/calculators/core/fields';
import { mapDraft } from '@/calculators/core/mapDraft';
import type { GridConversion } from '@/domain/geodesy/change/gridConversion';
import { MIN_CHANGE_METRES } from '@/domain/geodesy/change/recomputePoints';
import {
  type Reinterpretation,
  reinterpretOnGrid,
  reinterpretPoint,
} from '@/domain/geodesy/change/reinterpretRecords';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { type Draft, listSetMembers, type PointSetValue, type PointValue } from '@/model/draft';
import type { PlanePoint, Vertex } from '@/model/geometry';
import type { PointList } from '@/model/pointList';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

/** How a change of georeference treats values that were entered as eastings and northings. */
export interface GridTransform {
  /** Null when they keep their numbers. */
  convertPoint: GridConversion | null;
  /** Applies to those that are not converted, and that it puts on `grid`. */
  reinterpretation: Reinterpretation;
  /** Null for assumed coordinates, where `reinterpretation` applies at any position. */
  grid: ProjectGrid | null;
  /** Points and datasets that were entered in their true unit, where no `grid` shows it. */
  keptIds?: ReadonlySet<string>;
}

export type DraftTransform = (fields: Fields, draft: Draft) => Draft | null;

/** Metres. A smaller turn than `MIN_CHANGE_METRES` over this distance leaves a bearing true. */
const ROTATION_BASELINE = 1000;

export function readPointPosition(
  { link, e, n }: PointValue,
  format: EntryFormat,
): PlanePoint | null {
  if (link) return link;
  const [easting, northing] = [e, n].map((text) => parseEntry(text, 'length', format));
  return easting.ok && northing.ok ? { e: easting.value, n: northing.value } : null;
}

function inspectDraft(
  fields: Fields,
  draft: Draft,
): { positions: PlanePoint[]; hasBearing: boolean; hasShift: boolean } {
  const contents = { positions: [] as PlanePoint[], hasBearing: false, hasShift: false };
  mapDraft(fields, draft, (value, field) => {
    const position = field.kind === 'point' && readPointPosition(value as PointValue, draft.format);
    if (position) contents.positions.push(position);
    if (field.kind === 'pointSet')
      contents.positions.push(...listSetMembers(value as PointSetValue).slice(0, 1));
    contents.hasBearing ||= field.kind === 'bearing' && value !== '';
    contents.hasShift ||= 'isEastComponent' in field && value !== '';
    return value;
  });
  return contents;
}

function isRotatedAt(position: PlanePoint, convertPoint: GridConversion): boolean {
  const [start, end] = [position, { e: position.e, n: position.n + ROTATION_BASELINE }].map(
    convertPoint,
  );
  // `convertPoint` returns a calibration mark as it is, which gives no rotation.
  if (!start || !end || start === position) return false;
  return Math.abs(end.e - start.e) > MIN_CHANGE_METRES;
}

function mapPointValues(
  fields: Fields,
  draft: Draft,
  mapValue: (value: PointValue) => PointValue,
  mapPosition: <Point extends Vertex>(point: Point) => Point,
): Draft {
  const { codedLine } = draft;
  const mappedDraft = mapDraft(fields, draft, (value) => {
    if (typeof value !== 'object') return value;
    if (value.type === 'pointSet' && value.detachedPoints)
      return { ...value, detachedPoints: value.detachedPoints.map(mapPosition) };
    return value.type === 'point' ? mapValue(value) : value;
  });
  if (!codedLine) return mappedDraft;
  const shape = { ...codedLine.shape, vertices: codedLine.shape.vertices.map(mapPosition) };
  return { ...mappedDraft, codedLine: { ...codedLine, shape } };
}

function convertPointValue(
  value: PointValue,
  format: EntryFormat,
  convertPoint: GridConversion,
): PointValue {
  const oldPosition = readPointPosition(value, format);
  const position = oldPosition && convertPoint(oldPosition);
  if (!position) return value;
  const [e, n] = [position.e, position.n].map((coordinate) =>
    formatEntry(coordinate, 'length', format),
  );
  return { ...value, e, n, link: value.link && { ...value.link, e: position.e, n: position.n } };
}

/**
 * `draft` with the coordinates that follow no point in `points` on the new grid. A change of unit
 * keeps all of its numbers. Null when it holds a bearing or a shift that is true only on the old grid.
 */
function transformDraft(
  fields: Fields,
  draft: Draft,
  { convertPoint, reinterpretation, grid }: GridTransform,
  points: PointList,
): Draft | null {
  const { positions, hasBearing, hasShift } = inspectDraft(fields, draft);
  if (hasShift && grid) return null;
  if (convertPoint && positions.some((position) => convertPoint(position))) {
    if (hasBearing && positions.some((position) => isRotatedAt(position, convertPoint)))
      return null;
    return mapPointValues(
      fields,
      draft,
      (value) =>
        value.link && !value.isDetached && points.findById(value.link.pointId)
          ? value
          : convertPointValue(value, draft.format, convertPoint),
      (point) => {
        const { e, n } = convertPoint(point) ?? point;
        return { ...point, e, n };
      },
    );
  }
  if (draft.hasStatedUnit) return draft;
  if (grid && !positions.some((position) => reinterpretOnGrid(position, reinterpretation, grid)))
    return draft;
  const lengthUnit = findLengthUnit(
    METRES_PER_UNIT[draft.format.lengthUnit] * reinterpretation.unitRatio,
  );
  if (!lengthUnit) return grid ? null : draft;
  return mapPointValues(
    fields,
    { ...draft, format: { ...draft.format, lengthUnit } },
    (value) => ({
      ...value,
      ...(reinterpretation.swapsAxes && { e: value.n, n: value.e }),
      link: value.link && reinterpretPoint(value.link, reinterpretation),
    }),
    (point) => reinterpretPoint(point, reinterpretation),
  );
}

/** `transformDraft`, which also moves the building marks on the transformed datasets, `datasetIds`. */
export function createDraftTransform(
  transform: GridTransform,
  points: PointList,
  datasetIds: readonly string[],
): DraftTransform {
  const { convertPoint, reinterpretation } = transform;
  return (fields, oldDraft) => {
    const draft = transformDraft(fields, oldDraft, transform, points);
    const drawingId = draft && getMarkedDrawingId(draft);
    if (!drawingId || !datasetIds.includes(drawingId)) return draft;
    return mapMarkTexts(draft, (text) => {
      const oldPosition = parseDrawnPosition(text);
      if (!oldPosition) return text;
      const position =
        convertPoint?.(oldPosition) ?? reinterpretPoint(oldPosition, reinterpretation);
      return formatDrawnPosition(position, draft.format.lengthUnit);
    });
  };
}
