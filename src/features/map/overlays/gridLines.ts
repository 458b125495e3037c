import type { Feature, FeatureCollection } from 'geojson';

import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { type Bounds, computeBounds } from '@/domain/geometry/plane';
import { unwrapLongitude } from '@/domain/tiles/mercator';
import {
  computeMetresPerPixel,
  convertFromPixel,
  convertToPixel,
  type Pixel,
  type Viewport,
} from '@/domain/tiles/viewport';
import type { PlanePoint } from '@/model/geometry';
import type { Units } from '@/quantities/units';
import { listTicks } from '@/reports/drawing/ticks';

import {
  convertToCoordinates,
  createCollection,
  createFeature,
  createPointFeature,
} from './geoJson';

interface GridFeatures {
  lines: FeatureCollection;
  labels: FeatureCollection;
}

const NO_GRID: GridFeatures = { lines: createCollection([]), labels: createCollection([]) };

/** Beyond this the view spans more than a projection's area of use. */
const MAX_METRES_PER_PIXEL = 1000;
/** The width of an easting's label. */
const MIN_SPACING_PIXELS = 80;
const MAX_LINE_COUNT = 200;
const SEGMENT_COUNT = 6;
const LABEL_INSET_PIXELS = 6;
/** Clear of the corner where the two rows of labels meet, and of the scale bar. */
const LABEL_CLEARANCE_PIXELS = 40;

/** Grid bounds of the view; null when the view is too wide for the grid or outside it. */
export function computeGridBounds(viewport: Viewport, grid: ProjectGrid): Bounds | null {
  if (computeMetresPerPixel(viewport) > MAX_METRES_PER_PIXEL) return null;
  const samples: PlanePoint[] = [];
  for (const x of [0, viewport.width / 2, viewport.width]) {
    for (const y of [0, viewport.height / 2, viewport.height]) {
      const { latitude, longitude } = convertFromPixel(viewport, { x, y });
      const point = grid.convertToGrid({ latitude, longitude: unwrapLongitude(longitude, 0) });
      if (point) samples.push(point);
    }
  }
  return computeBounds(samples);
}

/** Adds `fraction` of the width and of the height to each side. */
export function expandBounds({ minE, minN, maxE, maxN }: Bounds, fraction: number): Bounds {
  const marginE = (maxE - minE) * fraction;
  const marginN = (maxN - minN) * fraction;
  return { minE: minE - marginE, minN: minN - marginN, maxE: maxE + marginE, maxN: maxN + marginN };
}

/** Where `line` crosses the top edge (eastings) or the left edge (northings) of the view. */
function findLabelPixel(
  line: GeographicPosition[],
  axis: 'E' | 'N',
  viewport: Viewport,
): Pixel | null {
  const [across, along] = axis === 'E' ? (['y', 'x'] as const) : (['x', 'y'] as const);
  const edgeLength = axis === 'E' ? viewport.width : viewport.height;
  const pixels = line.map((position) => convertToPixel(viewport, position));
  for (let index = 1; index < pixels.length; index++) {
    const [from, to] = [pixels[index - 1], pixels[index]];
    const fraction = (LABEL_INSET_PIXELS - from[across]) / (to[across] - from[across]);
    if (!(fraction >= 0 && fraction <= 1)) continue;
    const pixel = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    const clearance = Math.min(pixel[along], edgeLength - pixel[along]);
    return clearance >= LABEL_CLEARANCE_PIXELS ? pixel : null;
  }
  return null;
}

/**
 * Lines at round eastings and northings in the project's unit, and a label for each visible one.
 * The lines extend one view beyond each edge, so that a drag does not run off them.
 */
export function buildGridFeatures(
  viewport: Viewport,
  grid: ProjectGrid | null,
  units: Units,
): GridFeatures {
  const viewBounds = grid && computeGridBounds(viewport, grid);
  if (!viewBounds) return NO_GRID;
  const bounds = expandBounds(viewBounds, 1);
  const minStep = MIN_SPACING_PIXELS * computeMetresPerPixel(viewport);

  const traceLine = (axis: 'E' | 'N', value: number): GeographicPosition[] =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT)
      .flatMap(
        (fraction) =>
          grid.convertToGeographic(
            axis === 'E'
              ? { e: value, n: bounds.minN + (bounds.maxN - bounds.minN) * fraction }
              : { e: bounds.minE + (bounds.maxE - bounds.minE) * fraction, n: value },
          ) ?? [],
      )
      .map(({ latitude, longitude }) => ({
        latitude,
        longitude: unwrapLongitude(longitude, viewport.centre.longitude),
      }));

  const lines: Feature[] = [];
  const labels: Feature[] = [];
  for (const axis of ['E', 'N'] as const) {
    const range = { min: bounds[`min${axis}`], max: bounds[`max${axis}`], minStep };
    // A projection diverges far from its area of use.
    if (!((range.max - range.min) / minStep <= MAX_LINE_COUNT)) return NO_GRID;
    for (const tick of listTicks(range, 'length', units)) {
      const line = traceLine(axis, tick.value);
      if (line.length < 2) continue;
      lines.push(
        createFeature({ type: 'LineString', coordinates: line.map(convertToCoordinates) }),
      );
      const pixel = findLabelPixel(line, axis, viewport);
      if (!pixel) continue;
      const label = `${axis} ${tick.label}`;
      labels.push(createPointFeature(convertFromPixel(viewport, pixel), { axis, label }));
    }
  }
  return { lines: createCollection(lines), labels: createCollection(labels) };
}
