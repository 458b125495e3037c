import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { computeBounds } from '@/domain/geometry/plane';
import { type BoundingBox, computeBoundingBox } from '@/domain/tiles/mercator';
import type { PlanePoint } from '@/model/geometry';
import { isPlotted, type SurveyPoint } from '@/model/point';

const MAX_SAMPLE_COUNT = 500;

/** Null for a grid point of a project that is not tied to the earth. */
function locatePoint(point: SurveyPoint, grid: ProjectGrid | null): GeographicPosition | null {
  return point.observation ?? (grid && isPlotted(point) ? grid.convertToGeographic(point) : null);
}

/** The corners of the grid bounds of `points`; empty if any corner has no geographic position. */
function locateCorners(points: readonly PlanePoint[], grid: ProjectGrid): GeographicPosition[] {
  const bounds = computeBounds(points);
  if (!bounds) return [];
  const corners = [bounds.minE, bounds.maxE].flatMap((e) =>
    [bounds.minN, bounds.maxN].flatMap((n) => grid.convertToGeographic({ e, n }) ?? []),
  );
  return corners.length === 4 ? corners : [];
}

/** The box around `points` and `otherBox`, found without converting every point. */
export function computeProjectBox(
  points: readonly SurveyPoint[],
  grid: ProjectGrid,
  otherBox: BoundingBox | null = null,
): BoundingBox | null {
  const positions = locateCorners(points.filter(isPlotted), grid);
  const otherPoints = positions.length > 0 ? points.filter((point) => !isPlotted(point)) : points;
  const stride = Math.ceil(otherPoints.length / MAX_SAMPLE_COUNT);
  for (let index = 0; index < otherPoints.length; index += stride) {
    const position = locatePoint(otherPoints[index], grid);
    if (position) positions.push(position);
  }
  if (otherBox) {
    const [west, south, east, north] = otherBox;
    positions.push({ latitude: south, longitude: west }, { latitude: north, longitude: east });
  }
  return computeBoundingBox(positions);
}
