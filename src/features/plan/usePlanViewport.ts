import { type Dispatch, type SetStateAction, useEffect, useMemo, useState } from 'react';

import { clampValue } from '@/core/numbers';
import type { Bounds } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';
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
  type Viewport,
  zoomViewport,
} from '@/reports/drawing/viewport';

interface ViewState {
  /** Follows a gesture. */
  live: Viewport;
  /** What the plan was last laid out for. It catches up when a gesture ends or pauses. */
  drawn: Viewport;
  size: Size;
}

export interface ViewActions {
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
const REDRAW_DELAY_MS = 200;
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
  const scale = clampValue(viewport.scaleX * factor, SCALE_LIMITS.min, SCALE_LIMITS.max);
  return zoomViewport(viewport, scale / viewport.scaleX, focus);
}

/** Pans by the least amount that brings `point` into `area`. */
function revealPoint(viewport: Viewport, point: PlanePoint, area: Rectangle): Viewport {
  const { x, y } = projectPoint(viewport, point);
  return panViewport(viewport, {
    x: clampValue(x, area.x, area.x + area.width) - x,
    y: clampValue(y, area.y, area.y + area.height) - y,
  });
}

function centreViewport(viewport: Viewport, point: PlanePoint, area: Rectangle): Viewport {
  const centre = getCentre(area);
  const centred = revealPoint(viewport, point, { ...centre, width: 0, height: 0 });
  return zoomViewport(centred, Math.max(CLOSE_SCALE / viewport.scaleX, 1), centre);
}

function isInView({ live, size }: ViewState, point: PlanePoint): boolean {
  return containsPoint({ x: 0, y: 0, ...size }, projectPoint(live, point));
}

function createActions(
  setState: Dispatch<SetStateAction<ViewState>>,
  subject?: PlanePoint,
): ViewActions {
  const redrawView = (getViewport: (state: ViewState, area: Rectangle) => Viewport): void =>
    setState((state) => {
      const live = getViewport(state, getClearArea(state.size));
      return { ...state, live, drawn: live };
    });
  return {
    moveView: (shift, factor, focus) =>
      setState((state) => ({
        ...state,
        live: zoomWithinLimits(panViewport(state.live, shift), factor, focus),
      })),
    commitView: () => redrawView(({ live }) => live),
    fitBounds: (bounds) => redrawView((_state, area) => fitViewport(bounds, area)),
    stepView: ({ x = 0, y = 0, factor = 1 }) =>
      redrawView((state, area) => {
        const moved = panViewport(state.live, {
          x: x * state.size.width,
          y: y * state.size.height,
        });
        const focus =
          subject && isInView(state, subject) ? projectPoint(moved, subject) : getCentre(area);
        return zoomWithinLimits(moved, factor, focus);
      }),
    centrePoint: (point) => redrawView(({ live }, area) => centreViewport(live, point, area)),
  };
}

/**
 * The view starts on `initialBounds`, or on `subject`, the selected position. A visible subject
 * stays visible when the view shrinks to make room for its details. The actions keep their identity
 * during a gesture.
 */
export function usePlanViewport(
  size: Size,
  initialBounds: Bounds,
  subject?: PlanePoint,
): [ViewState, ViewActions] {
  const area = getClearArea(size);
  const [state, setState] = useState(() => {
    const fitted = fitViewport(initialBounds, area);
    const live = subject ? centreViewport(fitted, subject, area) : fitted;
    return { live, drawn: live, size };
  });
  const { live, drawn } = state;
  if (state.size !== size) {
    const resized = subject && isInView(state, subject) ? revealPoint(live, subject, area) : live;
    setState({ live: resized, drawn: resized, size });
  }
  const actions = useMemo(() => createActions(setState, subject), [subject]);
  useEffect(() => {
    if (live === drawn) return;
    const timer = setTimeout(actions.commitView, REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [live, drawn, actions]);
  return [state, actions];
}
