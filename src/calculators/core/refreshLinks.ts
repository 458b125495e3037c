import { dequal } from 'dequal/lite';

import { msg } from '@/core/message';
import { type FieldPath, type InputError } from '@/core/outcome';
import type { DatasetSummary } from '@/model/dataset';
import { type Draft, type PointSetValue, type PointValue, type SourceLine } from '@/model/draft';
import { MISSING_INDEX } from '@/model/lineSnap';
import { createSnapshot, isPlotted, isSameSnapshot, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { createQueryMatcher } from '@/model/pointQuery';
import type { EntryFormat } from '@/quantities/units';

import { createLinkedDataset, createLinkedPoint, isFieldVisible, type Scope } from './draft';
import type { Fields } from './fields';
import { mapDraft } from './mapDraft';

export interface LinkTargets {
  /** The calculation that holds the links. */
  calculationId: string;
  points: PointList;
  datasets: readonly DatasetSummary[];
}

export function listLinkedPointIds(fields: Fields, draft: Draft): Set<string> {
  const pointIds = new Set<string>();
  mapDraft(fields, draft, (value) => {
    if (typeof value !== 'object') return value;
    if (value.type === 'point' && value.link && !value.isDetached) pointIds.add(value.link.pointId);
    if (value.type === 'pointSet') for (const { pointId } of value.points) pointIds.add(pointId);
    return value;
  });
  return pointIds;
}

export function findPlottedPoint(points: PointList, pointId: string): PlottedPoint | null {
  const point = points.findById(pointId);
  return point && isPlotted(point) ? point : null;
}

export function refreshPointSet(
  value: PointSetValue,
  { calculationId, points }: Omit<LinkTargets, 'datasets'>,
): PointSetValue {
  const { type, query, detachedPoints } = value;
  const chosenIds = query
    ? []
    : value.points.map(({ pointId }) => pointId).concat(value.absentIds ?? []);
  const members = query
    ? points.all.filter(createQueryMatcher(query, calculationId))
    : chosenIds.flatMap((id) => findPlottedPoint(points, id) ?? []);
  const absentIds =
    members.length < chosenIds.length
      ? chosenIds.filter((id) => !findPlottedPoint(points, id))
      : [];
  const refreshedValue = {
    type,
    points: members.map(createSnapshot),
    ...(query && { query }),
    ...(absentIds.length > 0 && { absentIds }),
    ...(detachedPoints && { detachedPoints }),
  };
  const isUnchanged =
    members.length === value.points.length &&
    refreshedValue.points.every((point, index) => isSameSnapshot(point, value.points[index])) &&
    dequal({ ...refreshedValue, points: value.points }, value);
  return isUnchanged ? value : refreshedValue;
}

/** A broken link keeps its last snapshot, and `listBrokenLinks` reports it. */
function refreshPoint(value: PointValue, points: PointList, format: EntryFormat): PointValue {
  const point = value.link && !value.isDetached && findPlottedPoint(points, value.link.pointId);
  if (!point) return value;
  const link = createSnapshot(point);
  if (dequal(link, value.link)) return value;
  const linkedValue = createLinkedPoint(link, format);
  const hasOwnElevation =
    value.hasOwnElevation || (value.link?.z === null && value.z.trim() !== '');
  return hasOwnElevation ? { ...linkedValue, z: value.z, hasOwnElevation } : linkedValue;
}

/** Undefined when the line or its layer is gone. */
export function findSourceDataset(
  { datasetId, lineIndex }: SourceLine,
  datasets: readonly DatasetSummary[],
): DatasetSummary | undefined {
  return lineIndex === MISSING_INDEX ? undefined : datasets.find(({ id }) => id === datasetId);
}

/** The corners of a line that is gone stay as typed coordinates. */
function refreshSourceLine(draft: Draft, datasets: readonly DatasetSummary[]): Draft {
  const { sourceLine, ...unlinkedDraft } = draft;
  if (!sourceLine) return draft;
  const revision = findSourceDataset(sourceLine, datasets)?.revision;
  if (revision === undefined) return unlinkedDraft;
  return revision === sourceLine.revision
    ? draft
    : { ...draft, sourceLine: { ...sourceLine, revision } };
}

/** Reads every linked point and dataset again. Returns `draft` itself when none has changed. */
export function refreshLinks(fields: Fields, draft: Draft, targets: LinkTargets): Draft {
  return mapDraft(fields, refreshSourceLine(draft, targets.datasets), (value) => {
    if (typeof value !== 'object') return value;
    if (value.type === 'pointSet') return refreshPointSet(value, targets);
    if (value.type === 'point') return refreshPoint(value, targets.points, draft.format);
    if (value.type !== 'dataset') return value;
    const dataset = targets.datasets.find(({ id }) => id === value.link?.datasetId);
    return dataset && dataset.revision !== value.link?.revision
      ? createLinkedDataset(dataset)
      : value;
  });
}

/** An error for each visible point field whose point was deleted or has no grid position. */
export function listBrokenLinks(
  scope: Scope,
  points: PointList,
  parentPath: FieldPath = [],
): InputError[] {
  return Object.entries(scope.fields).flatMap(([key, field]) => {
    const value = scope.values[key];
    if (typeof value !== 'object' || !isFieldVisible(field, scope)) return [];
    const path = [...parentPath, key];
    if (field.kind === 'table' && value.type === 'table') {
      return value.rows.flatMap(({ cells }, index) =>
        listBrokenLinks({ fields: field.columns, values: cells, parent: scope }, points, [
          ...path,
          index,
        ]),
      );
    }
    if (value.type !== 'point' || !value.link || value.isDetached) return [];
    const { pointId, name } = value.link;
    if (findPlottedPoint(points, pointId)) return [];
    const message = points.findById(pointId)
      ? msg(
          '{name} has no coordinates on this grid. Choose another point, or keep its last coordinates.',
          { name },
        )
      : msg('{name} was deleted. Restore it, choose another point, or keep its last coordinates.', {
          name,
        });
    return [{ code: 'missingPoint', path, message }];
  });
}
