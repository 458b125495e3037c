import { dequal } from 'dequal/lite';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

import { intersectsBounds } from '@/domain/geometry/bounds';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import type { SiteCamera } from '@/model/projectView';
import type { Size } from '@/reports/drawing/drawing';
import { unprojectRectangle } from '@/reports/drawing/viewport';

import { centreView, commitView, createView, fitView, resizeView, type SiteView } from './siteView';

const REDRAW_DELAY_MS = 200;

export type SetSiteView = Dispatch<SetStateAction<SiteView>>;

/** Where a map opens: on the position, on a point or area, at a stored camera, or else on the whole site. */
export interface ViewStart {
  followsPosition?: boolean;
  focus?: PlanePoint;
  bounds?: Bounds | null;
  camera?: SiteCamera | null;
}

function createInitialView(
  { followsPosition, focus, bounds, camera }: ViewStart,
  size: Size,
  siteBounds: Bounds,
): SiteView {
  const fittedView = fitView(siteBounds, size, followsPosition ? 'followRequested' : 'fit');
  if (focus) return centreView(fittedView, focus);
  if (bounds) return fitView(bounds, size);
  const storedView = camera && createView(camera, size);
  // A change of grid moves the site away from a stored camera.
  const showsSite =
    storedView &&
    intersectsBounds(unprojectRectangle(storedView.live, { x: 0, y: 0, ...size }), siteBounds);
  return showsSite ? storedView : fittedView;
}

/** `subject` is the selected position, which stays visible when the view shrinks. */
export function useSiteView(
  start: ViewStart,
  size: Size,
  siteBounds: Bounds,
  subject?: PlanePoint,
): [SiteView, SetSiteView] {
  const [view, setView] = useState(() => createInitialView(start, size, siteBounds));
  const [fittedBounds, setFittedBounds] = useState(siteBounds);
  const { live, drawn } = view;

  if (view.mode === 'fit' && (view.size !== size || !dequal(fittedBounds, siteBounds))) {
    setFittedBounds(siteBounds);
    setView(fitView(siteBounds, size, 'fit'));
  } else if (view.size !== size) setView(resizeView(view, size, subject));

  useEffect(() => {
    if (live === drawn) return;
    const timer = setTimeout(() => setView(commitView), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [live, drawn]);

  return [view, setView];
}
