import { dequal } from 'dequal/lite';

import type { ProjectContext } from '@/calculators/core/usedContext';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { findControlPoint } from '@/domain/fieldBook/orientInstrument';
import { isBacksight, listOrientingPointings } from '@/domain/fieldBook/reduceInstrumentSetup';
import type { DependencyEntry } from '@/model/dependency';
import { type SetupRecords, type UsedControl } from '@/model/fieldBook';
import { createPoint, getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { OutputPoint } from '@/model/report';

import { createPartialSources } from '../dependencies/recordEntries';
import { createOutputLink } from '../dependencies/storedOutputs';

export interface ControlSource {
  points: Pick<PointList, 'findById'>;
  context: ProjectContext;
}

/** The current values of `pointIds`. It omits a point that is missing or has no coordinates. */
export function readControl(
  pointIds: readonly string[],
  { points, context }: ControlSource,
): UsedControl {
  const control = [...new Set(pointIds)].flatMap((pointId) => {
    const point = points.findById(pointId);
    return point && isPlotted(point)
      ? { pointId, name: point.name, e: point.e, n: point.n, z: point.z }
      : [];
  });
  return {
    control,
    combinedFactor: control.length > 0 ? context.getCombinedFactor(control[0]) : null,
  };
}

/** Fails when a point of `pointIds` that `previous` read is no longer available. */
export function refreshControl(
  previous: UsedControl,
  pointIds: readonly string[],
  source: ControlSource,
): Outcome<UsedControl> {
  const current = readControl(pointIds, source);
  const missingPoint = previous.control.find(
    ({ pointId }) => pointIds.includes(pointId) && !findControlPoint(current, pointId),
  );
  if (!missingPoint) return createSuccess(current);
  const message = msg('Point {name} has been deleted. Restore it, or choose another.', {
    name: missingPoint.name,
  });
  return createFailure('brokenLink', [], message);
}

export function listSetupControlIds(
  { setup, pointings }: SetupRecords,
  points: ControlSource['points'],
): string[] {
  const { id, method, stationPointId, isAdjusted } = setup;
  const backsightIds = pointings.filter(isBacksight).map(({ pointId }) => pointId);
  const orientingIds = listOrientingPointings({ setup, pointings }).flatMap(
    ({ pointId }) => points.findById(pointId)?.id ?? [],
  );
  if (isAdjusted || orientingIds.length > 0) {
    return [stationPointId, ...backsightIds, ...orientingIds].filter(
      (pointId) => getFollowedId(points.findById(pointId)?.positionOrigin ?? null) !== id,
    );
  }
  if (method === 'freeStation') return backsightIds;
  return method === 'backsights' ? [stationPointId, ...backsightIds] : [stationPointId];
}

/** `records` on the current coordinates of its control. An unchanged setup keeps its identity. */
export function refreshSetup(records: SetupRecords, source: ControlSource): Outcome<SetupRecords> {
  const outcome = refreshControl(
    records.setup,
    listSetupControlIds(records, source.points),
    source,
  );
  if (!outcome.ok) return outcome;
  const setup = { ...records.setup, ...outcome.value };
  return createSuccess(dequal(setup, records.setup) ? records : { ...records, setup });
}

/** Null `outputs` mark a record that cannot be computed, so that an update leaves its points as they are. */
export function buildControlEntry(
  { id, control, combinedFactor }: UsedControl & { id: string },
  outputs: OutputPoint[] | null,
): DependencyEntry {
  const sources = createPartialSources(
    control.map(({ pointId }) => pointId),
    { e: control.map(({ e }) => e), n: control.map(({ n }) => n), z: control.map(({ z }) => z) },
  );
  return {
    id,
    isEdited: outputs === null,
    pointSources: [sources],
    datasetSources: [],
    context: {
      tolerances: null,
      scale: { basis: 'ground', combinedFactor },
      scalePoints: control.slice(0, 1),
    },
    outputs: outputs ?? [],
    levels: [],
  };
}

/** The point of `output`, whose `key` is its id. */
export function createBookedPoint(
  projectId: string,
  originId: string,
  output: OutputPoint,
  name: string,
  createdAt: number,
): SurveyPoint {
  const { key: id, code, e, n, z } = output;
  const positionOrigin = createOutputLink(originId, output);
  return createPoint({
    id,
    projectId,
    name,
    code,
    e,
    n,
    z,
    source: 'computed',
    positionOrigin,
    createdAt,
  });
}
