import { isHorizontalPair } from '@/domain/geodesy/calibration/fitCalibration';
import { type GridRecords, isGridPoint } from '@/domain/geodesy/change/convertRecords';
import { createGridConversion, type GridConversion } from '@/domain/geodesy/change/gridConversion';
import { MIN_CHANGE_METRES } from '@/domain/geodesy/change/recomputePoints';
import { isNearGridZero } from '@/domain/geodesy/createProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { computeDistance } from '@/domain/geometry/plane';
import type { Dataset } from '@/model/dataset';
import type { DependencyEntry } from '@/model/dependency';
import type { PlanePoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import type { SurveyPoint } from '@/model/point';

import { listSourceDatasetIds } from '../dependencies/listSourceDatasetIds';

interface LoadedGeoreference {
  georeference: Georeference;
  grid: ProjectGrid;
}

/** The originals of the placed drawings among `datasets`. They have coordinates of their own. */
export function listOffGridDatasetIds(
  datasets: readonly Dataset[],
  entries: readonly DependencyEntry[],
): Set<string> {
  return listSourceDatasetIds(
    datasets.filter(({ content }) => 'isPlaced' in content),
    entries,
  );
}

export function selectGridRecords(
  points: readonly SurveyPoint[],
  datasets: readonly Dataset[],
  entries: readonly DependencyEntry[],
): GridRecords {
  const offGridIds = listOffGridDatasetIds(datasets, entries);
  return {
    points: points.filter(isGridPoint),
    datasets: datasets.filter(({ id }) => !offGridIds.has(id)),
  };
}

/** Converts a project's own coordinates. It gives null for assumed ones, which were never on `source`. */
export function createProjectConversion(
  source: LoadedGeoreference,
  target: LoadedGeoreference,
): GridConversion {
  const convertThroughPosition = createGridConversion(source.grid, target.grid);
  // The known marks of the calibration define the new grid, so they are already in it.
  const marks = target.georeference.calibration?.pairs.filter(isHorizontalPair) ?? [];
  // The area of a system can include its zero, where a drawing has coordinates of its own.
  const isAssumed = ({ e, n }: PlanePoint): boolean =>
    source.georeference.system.kind !== 'local' &&
    isNearGridZero({ e, n }) &&
    source.grid.getCombinedFactor({ e, n, z: null }) === null;
  return (point) => {
    if (marks.some((mark) => computeDistance(mark, point) < MIN_CHANGE_METRES)) return point;
    return isAssumed(point) ? null : convertThroughPosition(point);
  };
}
