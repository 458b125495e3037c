import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { t } from '@/core/message';
import type { Warning } from '@/core/outcome';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { type Bounds, computeDiagonal, computeDistance } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import { isPlotted, type SurveyPoint } from '@/model/point';
import { formatNameList } from '@/quantities/formatText';

import { isSystemSet } from './importSettings';

export interface NamedPosition extends PlanePoint {
  name: string;
}

/** Farther than control is usually brought from. A larger site gets a larger limit. */
const MIN_FAR_DISTANCE_METRES = 10_000;
const FAR_DISTANCE_PER_DIAGONAL = 5;
const SAMPLE_SIZE = 500;
/** A grid's area of use has a margin of tens of kilometres, so one test serves a whole cell. */
const AREA_CELL_METRES = 1000;
const POSITIONS_PER_STEP = 200;

/** The box between the quartiles of each axis, which stray points do not stretch. */
function findCoreBounds(positions: readonly PlanePoint[]): Bounds | null {
  if (positions.length === 0) return null;
  const sample = sampleItems(positions, SAMPLE_SIZE);
  const eastings = Float64Array.from(sample, ({ e }) => e).sort();
  const northings = Float64Array.from(sample, ({ n }) => n).sort();
  const low = Math.floor((sample.length + 1) / 4);
  const high = sample.length - 1 - low;
  return { minE: eastings[low], maxE: eastings[high], minN: northings[low], maxN: northings[high] };
}

/** Where the project lies before the import: its points, or else its site. */
export function findProjectBounds(
  points: readonly SurveyPoint[],
  { site }: Georeference,
  grid: ProjectGrid,
): Bounds | null {
  const sitePoint = site && grid.convertToGrid(site);
  return findCoreBounds(points.filter(isPlotted)) ?? findCoreBounds(sitePoint ? [sitePoint] : []);
}

export function measureBoundsDistance(bounds: Bounds, point: PlanePoint): number {
  const e = Math.min(Math.max(point.e, bounds.minE), bounds.maxE);
  const n = Math.min(Math.max(point.n, bounds.minN), bounds.maxN);
  return computeDistance(point, { e, n });
}

/** Whether the grid can tell that a point is outside its area of use. */
export function hasKnownArea({ system }: Georeference, grid: ProjectGrid): boolean {
  return isSystemSet(system) && !grid.needsCalibration;
}

function createAreaTest(grid: ProjectGrid): (point: PlanePoint) => boolean {
  const resultsByCell = new Map<string, boolean>();
  return (point) => {
    const key = `${Math.floor(point.e / AREA_CELL_METRES)} ${Math.floor(point.n / AREA_CELL_METRES)}`;
    const isInside = resultsByCell.get(key) ?? grid.convertToGeographic(point) !== null;
    resultsByCell.set(key, isInside);
    return isInside;
  };
}

/** Flags what lands outside the grid's area, or far from the project or the rest of the file. */
export function* checkPositions(
  positions: readonly NamedPosition[],
  projectBounds: Bounds | null,
  { georeference, grid }: { georeference: Georeference; grid: ProjectGrid },
): Job<Warning[]> {
  const bounds = projectBounds ?? findCoreBounds(positions);
  if (!bounds) return [];
  const diagonal = computeDiagonal(bounds);
  const limit = Math.max(MIN_FAR_DISTANCE_METRES, FAR_DISTANCE_PER_DIAGONAL * diagonal);
  const isInArea = hasKnownArea(georeference, grid) ? createAreaTest(grid) : (): boolean => true;
  const isNear = (point: PlanePoint): boolean => measureBoundsDistance(bounds, point) <= limit;
  const outsidePositions: NamedPosition[] = [];
  const farPositions: NamedPosition[] = [];
  for (let index = 0; index < positions.length; index++) {
    if (index % POSITIONS_PER_STEP === 0) yield index / positions.length;
    if (!isInArea(positions[index])) outsidePositions.push(positions[index]);
    else if (!isNear(positions[index])) farPositions.push(positions[index]);
  }

  function describeFlagged(flaggedPositions: NamedPosition[]): string {
    const swappedPosition = { e: flaggedPositions[0].n, n: flaggedPositions[0].e };
    const isWholeFile = !projectBounds && flaggedPositions.length === positions.length;
    const advice =
      isInArea(swappedPosition) && (isWholeFile || isNear(swappedPosition))
        ? t('Easting and northing look swapped')
        : t('Check the column order, the unit and the coordinate system');
    return `${formatNameList(flaggedPositions.map(({ name }) => name))}. ${advice}`;
  }
  const warnings: Warning[] = [];
  if (outsidePositions.length > 0) {
    const message = t('Outside the area of {name}: {flagged}', {
      name: grid.name,
      flagged: describeFlagged(outsidePositions),
    });
    warnings.push({ code: 'outsideArea', message });
  }
  if (farPositions.length > 0) {
    const kilometres = Math.round(measureBoundsDistance(bounds, farPositions[0]) / 1000);

    const message = t(
      'Far from {hasProjectBounds, select, true {the project} other {the rest of the file}} ({kilometres} km): {flagged}',
      {
        hasProjectBounds: Boolean(projectBounds),
        kilometres,
        flagged: describeFlagged(farPositions),
      },
    );
    warnings.push({ code: 'far', message });
  }
  return warnings;
}
