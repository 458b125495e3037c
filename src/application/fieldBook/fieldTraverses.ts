import { completeReport } from '@/calculators/core/computeCalculation';
import { createDraft } from '@/calculators/core/draft';
import type { InputPoint } from '@/calculators/core/fields';
import { findAngleBlunders } from '@/calculators/traverses/angleTraverse/angleBlunders';
import { ANGLE_TRAVERSE_FIELDS } from '@/calculators/traverses/angleTraverse/angleTraverseFields';
import { buildAngleTraverseReport } from '@/calculators/traverses/angleTraverse/angleTraverseReport';
import { sortByKey } from '@/core/lists';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import {
  adjustRoute,
  listAdjustedStations,
  listRouteControlIds,
  type RouteAdjustment,
  type RouteRow,
} from '@/domain/fieldBook/adjustRoute';
import { findTraverseRoutes, type SameMark } from '@/domain/fieldBook/findTraverseRoutes';
import { findControlPoint } from '@/domain/fieldBook/orientInstrument';
import type { BookedSetup } from '@/domain/traverse/reduction';
import type { AdjustmentRule } from '@/domain/traverse/traverse';
import type { ChangeSet } from '@/model/changeSet';
import type { AdjustedTraverse } from '@/model/fieldBook';
import { createId } from '@/model/id';
import type { PointList } from '@/model/pointList';
import type { Project } from '@/model/project';
import { type Report, type Suggestion } from '@/model/report';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { readProjectInputs } from '../dependencies/projectInputs';
import { isSameValue } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { planDeletedRelease, planStationAdoption, planStationRelease } from './adjustedStations';
import type { PointingCorrection } from './planFieldBookCorrection';
import { type FieldBook, readFieldBook } from './readFieldBook';
import { readControl } from './usedControl';

export interface BlunderSuggestion extends Pick<Suggestion, 'title' | 'detail'> {
  /** The setup that holds the reading. */
  setupId: string | null;
  /** Null unless the suggestion is a typing error in one pointing. */
  correction: PointingCorrection | null;
}

/** A traverse of the field book, as it closes now. */
export interface FieldTraverse {
  traverse: AdjustedTraverse;
  /** The record is stored, so its stations follow it. */
  isApplied: boolean;
  stationNames: string[];
  outcome: Outcome<{ report: Report; suggestions: BlunderSuggestion[] }>;
}

function resolveSuggestion(
  { title, detail, edits: [edit] }: Suggestion,
  rows: RouteRow[],
  format: EntryFormat,
): BlunderSuggestion {
  if (edit?.type !== 'setText') return { title, detail, setupId: null, correction: null };
  const [, rowIndex, columnKey] = edit.path;
  const { backsight, foresight } = rows[Number(rowIndex)];
  const { pointings } = columnKey === 'backsightLeft' ? (backsight ?? foresight) : foresight;
  const [pointing] = pointings;
  const { setupId } = pointing;
  const parseResult = parseEntry(edit.text, columnKey === 'distance' ? 'length' : 'angle', format);
  const key = columnKey === 'distance' || columnKey === 'zenith' ? columnKey : 'direction';
  const reading = rows[Number(rowIndex)].readings[columnKey as keyof BookedSetup];
  const isAsBooked =
    pointings.length === 1 && parseResult.ok && isSameValue(pointing[key], reading);
  const correction = isAsBooked
    ? { setupId, pointingIds: [pointing.id], values: { [key]: parseResult.value } }
    : null;
  return { title, detail, setupId, correction };
}

/** Parallel legs explain a misclosure equally well, but a distance that was measured back is right. */
function changesConfirmedDistance({ edits: [edit] }: Suggestion, rows: RouteRow[]): boolean {
  return (
    edit?.type === 'setText' &&
    edit.path[2] === 'distance' &&
    rows[Number(edit.path[1])].isReciprocal === true
  );
}

function listSuggestions(
  { result, rows }: RouteAdjustment,
  { units, tolerances }: Project,
): BlunderSuggestion[] {
  const format: EntryFormat = {
    angleFormat: units.angleFormat,
    lengthUnit: units.lengthUnit,
    decimalSeparator: '.',
  };
  const formatReading = (value: number | null, kind: EntryKind): string =>
    value === null ? '' : formatEntry(value, kind, format);
  const setups = rows.map(({ readings }) => ({
    backsightLeft: formatReading(readings.backsightLeft, 'angle'),
    angle: formatReading(readings.angle, 'angle'),
    zenith: formatReading(readings.zenith, 'angle'),
    distance: formatReading(readings.distance, 'length'),
  }));
  return findAngleBlunders(
    result,
    createDraft(ANGLE_TRAVERSE_FIELDS, format, { setups }),
    tolerances,
  )
    .filter((suggestion) => !changesConfirmedDistance(suggestion, rows))
    .map((suggestion) => resolveSuggestion(suggestion, rows, format));
}

function describeTraverse(
  traverse: AdjustedTraverse,
  isApplied: boolean,
  book: FieldBook,
  points: PointList,
  project: Project,
): FieldTraverse {
  const { stationIds, backsightId, closingId, closingSight } = traverse.route;
  const stationNames = stationIds.map((id) => points.findById(id)?.name ?? '?');
  const adjustment = adjustRoute(traverse, book);
  if (!adjustment.ok) return { traverse, isApplied, stationNames, outcome: adjustment };
  const findInputPoint = (id: string | null): InputPoint | null => {
    const point = findControlPoint(traverse, id);
    return point
      ? {
          ...point,
          name: points.findById(point.pointId)?.name ?? point.name,
          code: null,
          sigma: null,
        }
      : null;
  };
  const form = {
    start: requireValue(findInputPoint(stationIds[0]), 'start'),
    backsight: findInputPoint(backsightId),
    close: findInputPoint(closingId),
    closingReference: findInputPoint(closingSight?.knownId ?? null),
    stationPrefix: '',
    setups: adjustment.value.rows.map((_, index) => ({
      rowId: String(index),
      name: stationNames[index + 1] ?? null,
    })),
  };
  const report = completeReport(
    buildAngleTraverseReport(adjustment.value.result, form, project),
    adjustment.warnings,
  );
  const suggestions = listSuggestions(adjustment.value, project);
  return { traverse, isApplied, stationNames, outcome: createSuccess({ report, suggestions }) };
}

/** An adjusted traverse, as it closes now. */
export async function readFieldTraverse(
  reader: ProjectReader,
  projectId: string,
  traverse: AdjustedTraverse,
): Promise<FieldTraverse> {
  const book = await readFieldBook(reader, projectId);
  return describeTraverse(
    traverse,
    true,
    book,
    await reader.getPoints(projectId),
    await readProject(reader, projectId),
  );
}

/** The adjusted traverses, then those that the setups also hold. */
export async function listFieldTraverses(
  reader: ProjectReader,
  projectId: string,
  {
    sameMark = null,
    rule = 'bowditch',
  }: { sameMark?: SameMark | null; rule?: AdjustmentRule } = {},
): Promise<FieldTraverse[]> {
  const project = await readProject(reader, projectId);
  const inputs = await readProjectInputs(reader, projectId);
  const book = await readFieldBook(reader, projectId);
  const storedTraverses = await reader.listRecords(projectId, 'traverses');
  const newTraverses = findTraverseRoutes(book, inputs.points, sameMark).map((route) => ({
    ...readControl(listRouteControlIds(route), inputs),
    id: createId(),
    route,
    rule,
    createdAt: Date.now(),
  }));
  return [
    ...storedTraverses,
    ...sortByKey(newTraverses, ({ route }) => -route.stationIds.length),
  ].map((traverse, index) =>
    describeTraverse(traverse, index < storedTraverses.length, book, inputs.points, project),
  );
}

/** Pass the result to `planReview`, which moves the stations and their side shots. */
export async function planTraverseAdjustment(
  reader: ProjectReader,
  projectId: string,
  traverse: AdjustedTraverse,
): Promise<Outcome<ChangeSet>> {
  const outcome = adjustRoute(traverse, await readFieldBook(reader, projectId));
  if (!outcome.ok) return outcome;
  const project = new PendingProject(reader).addChanges({
    records: { traverses: { put: [traverse] } },
  });
  const stations = listAdjustedStations(traverse, outcome.value);
  return createSuccess(
    project
      .addChanges(await planStationAdoption(project, projectId, traverse.id, stations))
      .getChanges(),
  );
}

/** Pass the result to `planReview`, which moves the points back to where they were measured. */
export async function planTraverseRemoval(
  reader: ProjectReader,
  projectId: string,
  traverseId: string,
): Promise<ChangeSet> {
  const changes = await planStationRelease(reader, projectId, traverseId);
  return {
    ...changes,
    ...(await planDeletedRelease(reader, projectId, [traverseId])),
    records: { ...changes.records, traverses: { removeIds: [traverseId] } },
  };
}
