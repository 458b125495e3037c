import { clampValue } from '@/core/numbers';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import type { SiteCamera } from '@/model/projectView';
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
  unprojectPoint,
  type Viewport,
  zoomViewport,
} from '@/reports/drawing/viewport';

export interface SiteView {
  /** Follows a gesture. */
  live: Viewport;
  /** What the map was last laid out for. It is updated when a gesture ends or pauses. */
  drawn: Viewport;
  size: Size;
  /** `fit` keeps the whole site in view and `follow` the position, until the user moves the map. */
  mode: 'free' | 'fit' | 'followRequested' | 'follow';
}

/** In dp per metre: from a continent across the screen to millimetres. */
const SCALE_LIMITS = { min: 5e-5, max: 20_000 };
/** Separates points that are 2 m apart by a finger's width. */
const CLOSE_SCALE = 12;
/** About 100 m across a phone. */
const FOLLOW_SCALE = 4;
const MAX_TARGET_SCALE = 16;
/** As fractions of the view. The map recentres only beyond the first, so most fixes leave it still. */
const MAX_FOLLOW_OFFSET = 0.2;
const TARGET_OFFSET = 0.3;
/** Leaves room for labels, at the top for the scale bar and at the bottom for the buttons. */
const MARGIN = { top: 76, side: 40, bottom: 84 };
const BUTTON_ROW_WIDTH = 316;
const SUBJECT_MARGIN = 24;

function getClearArea({ width, height }: Size): Rectangle {
  const top = Math.min(MARGIN.top, height / 5);
  const bottom = Math.min(MARGIN.bottom, height / 3);
  return { x: MARGIN.side, y: top, width: width - 2 * MARGIN.side, height: height - top - bottom };
}

function getViewCentre(size: Size): ScreenPoint {
  const { x, y, width, height } = getClearArea(size);
  return { x: x + width / 2, y: y + height / 2 };
}

function createViewport({ e, n, scale: requestedScale }: SiteCamera, size: Size): Viewport {
  const scale = clampValue(requestedScale, SCALE_LIMITS.min, SCALE_LIMITS.max);
  return panViewport({ origin: { e, n }, scaleX: scale, scaleY: scale }, getViewCentre(size));
}

export function getCamera(viewport: Viewport, size: Size): SiteCamera {
  return { ...unprojectPoint(viewport, getViewCentre(size)), scale: viewport.scaleX };
}

export function createView(
  camera: SiteCamera,
  size: Size,
  mode: SiteView['mode'] = 'free',
): SiteView {
  const live = createViewport(camera, size);
  return { live, drawn: live, size, mode };
}

export function fitView(bounds: Bounds, size: Size, mode?: SiteView['mode']): SiteView {
  return createView(getCamera(fitViewport(bounds, getClearArea(size)), size), size, mode);
}

export function centreView({ live, size }: SiteView, { e, n }: PlanePoint): SiteView {
  return createView({ e, n, scale: Math.max(live.scaleX, CLOSE_SCALE) }, size);
}

/** One step of a gesture: moves by `shift`, then magnifies by `factor` about `focus`. */
export function moveView(
  view: SiteView,
  shift: ScreenPoint,
  factor: number,
  focus: ScreenPoint,
): SiteView {
  const { scaleX } = view.live;
  const scale = clampValue(scaleX * factor, SCALE_LIMITS.min, SCALE_LIMITS.max);
  return {
    ...view,
    live: zoomViewport(panViewport(view.live, shift), scale / scaleX, focus),
    mode: 'free',
  };
}

export function commitView(view: SiteView): SiteView {
  return view.live === view.drawn ? view : { ...view, drawn: view.live };
}

function isInView({ live, size }: SiteView, point: PlanePoint): boolean {
  return containsPoint({ x: 0, y: 0, ...size }, projectPoint(live, point));
}

/** Moves by fractions of the view. */
export function panView(view: SiteView, { x = 0, y = 0 }: Partial<ScreenPoint>): SiteView {
  const { width, height } = view.size;
  return commitView(moveView(view, { x: x * width, y: y * height }, 1, getViewCentre(view.size)));
}

/** Magnifies about `subject` when that is in view. Following continues. */
export function zoomView(view: SiteView, factor: number, subject?: PlanePoint): SiteView {
  const isFollowing = view.mode === 'follow';
  const focus =
    subject && !isFollowing && isInView(view, subject)
      ? projectPoint(view.live, subject)
      : getViewCentre(view.size);
  return {
    ...commitView(moveView(view, { x: 0, y: 0 }, factor, focus)),
    mode: isFollowing ? 'follow' : 'free',
  };
}

/**
 * A turned screen keeps its centre. The panel of a selection must not move the map under the finger,
 * except to keep `subject` in view.
 */
export function resizeView(view: SiteView, size: Size, subject?: PlanePoint): SiteView {
  const isPanel = size.width === view.size.width || (subject && size.height === view.size.height);
  if (view.mode !== 'free' || !isPanel)
    return createView(getCamera(view.live, view.size), size, view.mode);
  const { x, y } =
    subject && isInView(view, subject) ? projectPoint(view.live, subject) : { x: 0, y: 0 };
  const bottomMargin = x > size.width - BUTTON_ROW_WIDTH ? MARGIN.bottom : SUBJECT_MARGIN;
  const live = panViewport(view.live, {
    x: Math.min(size.width - SUBJECT_MARGIN - x, 0),
    y: Math.min(size.height - bottomMargin - y, 0),
  });
  return { ...view, live, drawn: live, size };
}

/** A request to follow chooses the scale at which `target` just shows. */
export function followPosition(
  view: SiteView,
  { e, n }: PlanePoint,
  target: PlanePoint | null,
): SiteView {
  const { size, mode } = view;
  const camera = getCamera(view.live, size);
  const measureOffset = (point: PlanePoint): number =>
    Math.hypot((point.e - e) / size.width, (point.n - n) / size.height);
  if (mode === 'followRequested') {
    const scale = target
      ? Math.min(TARGET_OFFSET / measureOffset(target), MAX_TARGET_SCALE)
      : clampValue(camera.scale, FOLLOW_SCALE, MAX_TARGET_SCALE);
    return createView({ e, n, scale }, size, 'follow');
  }
  return mode === 'follow' && measureOffset(camera) * camera.scale > MAX_FOLLOW_OFFSET
    ? createView({ ...camera, e, n }, size, mode)
    : view;
}
