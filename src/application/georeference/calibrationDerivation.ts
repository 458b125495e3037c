import { dequal } from 'dequal/lite';

import { msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { isGridPoint } from '@/domain/geodesy/change/convertRecords';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { PointSources } from '@/model/dependency';
import type { CalibrationPair } from '@/model/georeference';
import { getKnownLevel } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { Derivation } from '../dependencies/derivation';
import { readProjectInputs } from '../dependencies/projectInputs';
import { createEntryBuilder, createPartialSources } from '../dependencies/recordEntries';
import { CALIBRATION_ID } from '../dependencies/staleness';
import { readProject } from '../readRecords';
import { planCalibrationRefresh } from './planCalibrationRefresh';

const buildEntry = createEntryBuilder(CALIBRATION_ID);

/** The values that `pair` has from its control point. */
function listControlSources(pair: CalibrationPair, points: PointList): PointSources[] {
  const point = points.findById(pair.controlPointId ?? '');
  if (!point || !isGridPoint(point)) return [];
  const { e, n, z, typedValues = [] } = pair;
  const columns = {
    ...(!typedValues.includes('position') && { e: [e], n: [n] }),
    ...(!typedValues.includes('level') && { z: [z === getKnownLevel(point) ? point.z : z] }),
  };
  return [createPartialSources([point.id], columns)];
}

/** An observed point follows the calibration, so it is a source only while its observation differs. */
function listObservedSources(
  pair: CalibrationPair,
  points: PointList,
  grid: ProjectGrid,
): PointSources[] {
  const point = points.findById(pair.observedPointId ?? '');
  if (!point?.observation || dequal(point.observation, pair.observation)) return [];
  const { e, n, z } = grid.reduceObservation(pair.observation);
  return [createPartialSources([point.id], { e: [e], n: [n], z: [z] })];
}

export const calibrationDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const { calibration } = (await readProject(reader, projectId)).georeference;
    if (!calibration) return [];
    const { points, grid } = await readProjectInputs(reader, projectId);
    const sources = calibration.pairs.flatMap((pair) => [
      ...listControlSources(pair, points),
      ...listObservedSources(pair, points, grid),
    ]);
    return [buildEntry(sources)];
  },
  describeEntry: async () => ({
    title: msg('Site calibration'),
    path: 'calibration',
    locatesMarks: true,
  }),
  planRefresh: async (reader, projectId, _, options) =>
    createSuccess(await planCalibrationRefresh(reader, projectId, options)),
};
