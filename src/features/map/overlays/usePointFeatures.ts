import type { Feature, FeatureCollection } from 'geojson';
import { useMemo, useState } from 'react';

import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Bounds } from '@/domain/geometry/plane';
import { convertToPixel, type Viewport } from '@/domain/tiles/viewport';
import type { SurveyPoint } from '@/model/point';
import { TARGET_SIZE } from '@/ui/theme';

import { locatePoint } from '../projectBox';
import { createCollection, createFeature, createPointFeature } from './geoJson';
import { computeGridBounds, expandBounds } from './gridLines';
import { buildPointIndex, selectPoints, updatePointIndex } from './pointIndex';

/** More dots than this merge on a phone's screen. */
const MAX_DRAWN_POINT_COUNT = 750;
/** The part of the view's size by which drawn points extend past each edge. */
const VIEW_MARGIN = 0.3;
const UNBOUNDED: Bounds = { minE: -Infinity, minN: -Infinity, maxE: Infinity, maxN: Infinity };

/** Returns a function that converts each point at most once. It gives no feature for no position. */
function createFeatureCache(grid: ProjectGrid | null): (point: SurveyPoint) => Feature[] {
  const cache = new WeakMap<SurveyPoint, Feature[]>();
  return (point) => {
    let features = cache.get(point);
    if (!features) {
      const position = locatePoint(point, grid);
      const properties = { pointId: point.id, label: point.name };
      features = position ? [createPointFeature(position, properties)] : [];
      cache.set(point, features);
    }
    return features;
  };
}

/** The points to draw in `viewport`. Their number is bounded, however large the project is. */
export function usePointFeatures(
  points: readonly SurveyPoint[],
  target: SurveyPoint | undefined,
  grid: ProjectGrid | null,
  viewport: Viewport,
): { data: FeatureCollection; isSampled: boolean } {
  const [previousIndex, setIndex] = useState(() => buildPointIndex(points));
  const index = updatePointIndex(previousIndex, points);
  if (index !== previousIndex) setIndex(index);

  const getFeatures = useMemo(() => createFeatureCache(grid), [grid]);
  return useMemo(() => {
    const viewBounds = grid && computeGridBounds(viewport, grid);
    const bounds = viewBounds ? expandBounds(viewBounds, VIEW_MARGIN) : UNBOUNDED;
    const selection = selectPoints(index, bounds, MAX_DRAWN_POINT_COUNT);
    const targetFeatures = (target ? getFeatures(target) : []).map(({ geometry }) =>
      createFeature(geometry, { label: target?.name, isTarget: true }),
    );
    const features = selection.points.filter((point) => point !== target).flatMap(getFeatures);
    // A sample stands for several points, so it has no name and cannot be pressed.
    const sampleFeatures = selection.samples
      .flatMap(getFeatures)
      .map(({ geometry }) => createFeature(geometry));
    return {
      data: createCollection(targetFeatures.concat(features, sampleFeatures)),
      isSampled: sampleFeatures.length > 0,
    };
  }, [index, target, grid, viewport, getFeatures]);
}

/** The drawn point that is nearest to a tap at `position`, within a touch target. */
export function findPressedPointId(
  data: FeatureCollection,
  viewport: Viewport,
  position: GeographicPosition,
): string | null {
  const tap = convertToPixel(viewport, position);
  let nearest = { pointId: null, distance: TARGET_SIZE / 2 };
  for (const { geometry, properties } of data.features) {
    if (geometry.type !== 'Point') continue;
    const [longitude, latitude] = geometry.coordinates;
    const { x, y } = convertToPixel(viewport, { latitude, longitude });
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (distance < nearest.distance) nearest = { pointId: properties?.pointId, distance };
  }
  return nearest.pointId;
}
