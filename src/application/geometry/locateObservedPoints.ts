import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { SurveyPoint } from '@/model/point';

import type { ProjectGeometry } from './listProjectGeometry';

/** The map updates its index by the identity of each point. */
const locatedPoints = new WeakMap<SurveyPoint, { grid: ProjectGrid; point: SurveyPoint }>();

/**
 * Only the observed points of `geometry`, at their positions on `grid`, which is not the project's.
 * The result is for drawing: its coordinates must not be shown, measured or stored.
 */
export function locateObservedPoints(
  geometry: ProjectGeometry,
  grid: ProjectGrid,
): ProjectGeometry {
  const locatePoint = (source: SurveyPoint | undefined): SurveyPoint | undefined => {
    if (!source?.observation) return undefined;
    if (locatedPoints.get(source)?.grid !== grid)
      locatedPoints.set(source, {
        grid,
        point: { ...source, ...grid.convertToGrid(source.observation) },
      });
    return locatedPoints.get(source)?.point;
  };
  const { points } = geometry;
  return {
    ...geometry,
    points: {
      all: points.all.flatMap((point) => locatePoint(point) ?? []),
      findById: (id) => locatePoint(points.findById(id)),
      findByName: (name) => locatePoint(points.findByName(name)),
      listUpdated: (updates) =>
        points.listUpdated(updates).flatMap((point) => locatePoint(point) ?? []),
    },
    figures: [],
    readView: async () => ({ parts: [], isThinned: false, omittedPositions: [] }),
  };
}
