import { useEffect, useState } from 'react';

import type { Bounds, PlanePoint } from '@/domain/geometry/plane';
import {
  containsPoint,
  type Rectangle,
  type ScreenPoint,
  type Size,
} from '@/reports/drawing/drawing';
import {
  fitViewport,
  panViewport,
  projectPoint,
  zoomViewport,
  type Viewport,
} from '@/reports/drawing/viewport';

export interface PlanViewport {
  /** Follows a gesture. */
  live: Viewport;
  /** What the plan was last laid out for. It catches up when a gesture ends or pauses. */
  drawn: Viewport;
  /** One step of a gesture: moves by `shift`, then magnifies by `factor` about `focus`. */
  moveView(shift: ScreenPoint, factor: number, focus: ScreenPoint): void;
  commitView(): void;
  fitBounds(bounds: Bounds): void;
  /** Moves by the given fractions of the view, and magnifies about the selection or the centre. */
  stepView(step: { x?: number; y?: number; factor?: number }): void;
  centrePoint(point: PlanePoint): void;
}

/** In dp per metre: from a continent across the screen to millimetres. */
const SCALE_LIMITS = { min: 5e-5, max: 20_000 };
/** Separates points that are 2 m apart by a finger's width. */
const CLOSE_SCALE = 12;
const REDRAW_DELAY_MS = 150;
/** Leaves room for labels, and at the bottom for the buttons. */
const MARGIN = { top: 44, side: 40, bottom: 84 };

function getClearArea({ width, height }: Size): Rectangle {
  const { top, side, bottom } = MARGIN;
  return { x: side, y: top, width: width - 2 * side, height: Math.max(height - top - bottom, 1) };
}

function getCentre({ x, y, width, height }: Rectangle): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

function zoomWithinLimits(viewport: Viewport, factor: number, focus: ScreenPoint): Viewport {
  const scale = Math.min(Math.max(viewport.scaleX * factor, SCALE_LIMITS.min), SCALE_LIMITS.max);
  return zoomViewport(viewport, scale / viewport.scaleX, focus);
}

/** Pans by the least amount that brings `point` into `area`. */
function revealPoint(viewport: Viewport, point: PlanePoint, area: Rectangle): Viewport {
  const { x, y } = projectPoint(viewport, point);
  return panViewport(viewport, {
    x: Math.min(Math.max(x, area.x), area.x + area.width) - x,
    y: Math.min(Math.max(y, area.y), area.y + area.height) - y,
  });
}

function centreViewport(viewport: Viewport, point: PlanePoint, area: Rectangle): Viewport {
  const centre = getCentre(area);
  const centred = revealPoint(viewport, point, { ...centre, width: 0, height: 0 });
  return zoomViewport(centred, Math.max(CLOSE_SCALE / viewport.scaleX, 1), centre);
}

/**
 * The view starts on `initialBounds`, or on `subject`, the selected position. A visible subject
 * stays visible when the view shrinks to make room for its details.
 */
export function usePlanViewport(
  size: Size,
  initialBounds: Bounds,
  subject?: PlanePoint,
): PlanViewport {
  const area = getClearArea(size);
  const [state, setState] = useState(() => {
    const fitted = fitViewport(initialBounds, area);
    const live = subject ? centreViewport(fitted, subject, area) : fitted;
    return { live, drawn: live, size };
  });
  const { live, drawn } = state;
  const isInView = (point: PlanePoint): boolean =>
    containsPoint({ x: 0, y: 0, ...state.size }, projectPoint(live, point));
  const showViewport = (viewport: Viewport): void =>
    setState({ live: viewport, drawn: viewport, size });
  if (state.size !== size)
    showViewport(subject && isInView(subject) ? revealPoint(live, subject, area) : live);

  useEffect(() => {
    if (live === drawn) return;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, drawn: live })),
      REDRAW_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [live, drawn]);

  return {
    live,
    drawn,
    moveView: (shift, factor, focus) =>
      setState((current) => ({
        ...current,
        live: zoomWithinLimits(panViewport(current.live, shift), factor, focus),
      })),
    commitView: () => setState((current) => ({ ...current, drawn: current.live })),
    fitBounds: (bounds) => showViewport(fitViewport(bounds, area)),
    stepView({ x = 0, y = 0, factor = 1 }) {
      const moved = panViewport(live, { x: x * size.width, y: y * size.height });
      const focus = subject && isInView(subject) ? projectPoint(moved, subject) : getCentre(area);
      showViewport(zoomWithinLimits(moved, factor, focus));
    },
    centrePoint: (point) => showViewport(centreViewport(live, point, area)),
  };
}
