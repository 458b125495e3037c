import { useMemo, useState } from 'react';

import type { BoundingBox } from '@/domain/tiles/mercator';
import { fitCamera, type MapCamera, type Viewport, type ViewSize } from '@/domain/tiles/viewport';

export interface ViewportControl {
  camera: MapCamera;
  viewport: Viewport;
  /** A box stays fitted when the size of the view changes. */
  setView: (view: MapCamera | BoundingBox) => void;
  setSize: (size: ViewSize) => void;
}

const WORLD_BOX: BoundingBox = [-130, -45, 155, 65];
const SIZE_BEFORE_LAYOUT: ViewSize = { width: 360, height: 360 };
/** Keeps a fitted box clear of the buttons and the grid labels. */
const FIT_PADDING = 68;
const MAX_FIT_ZOOM = 20;

/** The part of the view that a fitted box occupies. */
export function getFitSize({ width, height }: ViewSize): ViewSize {
  return {
    width: Math.max(width - 2 * FIT_PADDING, width / 3),
    height: Math.max(height - 2 * FIT_PADDING, height / 3),
  };
}

/** The state of one map's view. It shows `defaultBox`, or else the world, until `setView`. */
export function useViewport(defaultBox: BoundingBox | null): ViewportControl {
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const [chosenView, setView] = useState<MapCamera | BoundingBox | null>(null);
  const view = chosenView ?? defaultBox ?? WORLD_BOX;
  const camera = useMemo(
    () => (Array.isArray(view) ? fitCamera(view, getFitSize(size), MAX_FIT_ZOOM) : view),
    [view, size],
  );
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  return { camera, viewport, setView, setSize };
}
