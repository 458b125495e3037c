import type { Feature } from 'geojson';
import { type ReactElement, useEffect, useMemo } from 'react';

import { computeSinCos } from '@/core/angles';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import type { Fix } from '@/domain/gnss/fix';
import { offsetPosition, unwrapLongitude } from '@/domain/tiles/mercator';
import { useCurrentFix } from '@/features/location/useLiveFix';

import {
  convertToCoordinates,
  createCollection,
  createFeature,
  createPointFeature,
} from './geoJson';
import { Overlay } from './Overlay';

const CIRCLE_SEGMENT_COUNT = 72;

function buildFeatures(position: Fix, target: GeographicPosition | null): Feature[] {
  const features: Feature[] = [];
  const radius = position.horizontalAccuracy;
  if (radius) {
    const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
      const { sin, cos } = computeSinCos((360 * index) / CIRCLE_SEGMENT_COUNT);
      return convertToCoordinates(offsetPosition(position, radius * cos, radius * sin));
    });
    features.push(createFeature({ type: 'Polygon', coordinates: [ring] }));
  }
  if (target) {
    const end = [unwrapLongitude(target.longitude, position.longitude), target.latitude];
    features.push(
      createFeature({ type: 'LineString', coordinates: [convertToCoordinates(position), end] }),
    );
  }
  return [...features, createPointFeature(position)];
}

interface PositionOverlayProps {
  target: GeographicPosition | null;
  /** Called with the position after each fix, and after each render of the map. */
  onPosition: (position: Fix) => void;
}

/** The live marker: the only part of the map that subscribes to each fix. */
export function PositionOverlay({ target, onPosition }: PositionOverlayProps): ReactElement {
  const position = useCurrentFix();
  const data = useMemo(
    () => createCollection(position ? buildFeatures(position, target) : []),
    [position, target],
  );
  useEffect(() => {
    if (position) onPosition(position);
  }, [position, onPosition]);
  return <Overlay id="position" data={data} />;
}
