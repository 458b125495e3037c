import { dequal } from 'dequal/lite';

import type { JobOptions } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { changesNumbers, reinterpretOnGrid } from '@/domain/geodesy/change/reinterpretRecords';
import { computeMedianElevation } from '@/domain/geodesy/initializeGeoreference';
import type { ChangeSet } from '@/model/changeSet';
import type { SpatialPoint } from '@/model/geometry';
import type { CalibrationPair, Georeference } from '@/model/georeference';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { reduceObservedPoints } from './planCalibrationRefresh';
import type { GridTransform } from './transformDraft';

const MAX_SAMPLE_COUNT = 100;

/**
 * Reinterprets the calibration marks and the site height that were misread with `oldPoints`, the
 * grid points before `transform`. `reader` already has the new georeference.
 */
export async function planGeoreferenceReinterpretation(
  reader: ProjectReader,
  oldProject: { id: string; georeference: Georeference },
  oldPoints: readonly SpatialPoint[],
  { convertPoint, reinterpretation, grid }: GridTransform,
  jobOptions?: JobOptions,
): Promise<ChangeSet> {
  if (!changesNumbers(reinterpretation)) return {};
  const reinterpretPosition = ({ e, n, z }: SpatialPoint): SpatialPoint | null => {
    const position = reinterpretOnGrid({ e, n, z }, reinterpretation, grid);
    return position && !convertPoint?.({ e, n }) ? position : null;
  };
  const project = await readProject(reader, oldProject.id);
  const georeference = { ...project.georeference };
  for (const key of ['calibration', 'calibrationDraft'] as const) {
    const calibration = georeference[key];
    // The mark that identifies a grid is added in its true unit.
    const oldIds = new Set(oldProject.georeference[key]?.pairs.map(({ id }) => id));
    const reinterpretPair = (pair: CalibrationPair): CalibrationPair => {
      const { id, e, n, z } = pair;
      return e !== null && n !== null && oldIds.has(id)
        ? { ...pair, ...reinterpretPosition({ e, n, z }) }
        : pair;
    };
    if (calibration)
      georeference[key] = { ...calibration, pairs: calibration.pairs.map(reinterpretPair) };
  }
  const { siteHeight } = georeference;
  const elevation = computeMedianElevation(
    sampleItems(
      oldPoints.filter(({ z }) => z),
      MAX_SAMPLE_COUNT,
    ).flatMap((point) => reinterpretPosition(point) ?? []),
  );
  if (siteHeight?.reference === 'seaLevel' && elevation !== null) {
    const value = siteHeight.value * reinterpretation.unitRatio;
    // A site height from a fix already fits the new elevations.
    if (Math.abs(value - elevation) < Math.abs(siteHeight.value - elevation))
      georeference.siteHeight = { ...siteHeight, value };
  }
  if (dequal(georeference, project.georeference)) return {};
  const put = await reduceObservedPoints(reader, project.id, georeference, jobOptions);
  return { project: { georeference }, points: { put } };
}
