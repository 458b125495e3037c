import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { mapWithJobs, repeatInSlices } from '@/core/slices';
import { indexLineRotations } from '@/domain/labels/lineRotations';
import { OccupancyGrid } from '@/domain/labels/occupancyGrid';
import { type LabelRules, placeLabel } from '@/domain/labels/placeLabel';
import { interpolateScreenPoint, type ScreenPoint } from '@/domain/labels/screenPlane';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';

import { DxfDrawing } from './DxfDrawing';

export interface DxfPointLabel {
  position: Vertex;
  /** That of the point. */
  layer: string;
  suffix: string;
  text: string;
  isHidden?: boolean;
}

/** Labels are placed in units of which a capital letter is this many high. */
const CAP_HEIGHT = 8;
/** The advance of a digit in CAD's default fonts is a little less, in text heights. */
const CHARACTER_WIDTH = 0.85;
const MARKER_EXTENT = 2;
const MARKER_CLEARANCE = MARKER_EXTENT + 3.1;
/** A site can be too large for one occupancy grid, so each square tile of this size has its own. */
const TILE_SIZE = 1500;
/** A tile also knows the points this far beyond its edges. */
const TILE_MARGIN = 200;
const RULES: LabelRules = { leaderLengths: [14, 26], spacing: 0 };
/** With a suffix, it holds the labels that are hidden or have no room, and is frozen. */
const HIDDEN_LAYER = 'OTHER';

/** `end`, moved towards `start` until it is within `TILE_MARGIN` of it. */
function limitSegment(start: ScreenPoint, end: ScreenPoint): ScreenPoint {
  return interpolateScreenPoint(
    start,
    end,
    Math.min(TILE_MARGIN / Math.hypot(end.x - start.x, end.y - start.y), 1),
  );
}

/** Places each label nearer its own point than any other, or else with a leader. */
export function* drawDxfLabels(
  drawing: DxfDrawing,
  labels: readonly DxfPointLabel[],
  positions: readonly PlanePoint[],
  codedLines: readonly Polyline[],
): Job<void> {
  const { textHeight } = drawing;
  const scale = CAP_HEIGHT / textHeight;
  const projectPosition = ({ e, n }: PlanePoint): ScreenPoint => ({ x: e * scale, y: -n * scale });
  const findRotation = yield* indexLineRotations(codedLines, projectPosition);
  const getTileStart = (value: number): number => Math.floor(value / TILE_SIZE) * TILE_SIZE;
  const getTileKey = (x: number, y: number): string => `${getTileStart(x)} ${getTileStart(y)}`;

  const drawHiddenLabel = ({ position: { e, n, z }, suffix, text }: DxfPointLabel): void => {
    const rise = suffix === '-NAME' ? 0.2 : suffix === '-ELEV' ? -1.2 : -2.6;
    drawing.addText(
      drawing.getLayer(HIDDEN_LAYER, suffix, { isFrozen: true }),
      { e: e + 0.7 * textHeight, n: n + rise * textHeight, z },
      text,
    );
    drawing.markAnnotation();
  };
  const drawLabel = (label: DxfPointLabel, grid: OccupancyGrid): void => {
    const { position, layer, suffix, text } = label;
    const size = { width: text.length * CHARACTER_WIDTH * CAP_HEIGHT, height: CAP_HEIGHT + 1 };
    const target = {
      type: 'marker',
      anchor: projectPosition(position),
      clearance: MARKER_CLEARANCE,
      rotation: findRotation(position),
    } as const;
    const placement = !label.isHidden && placeLabel(target, size, grid, RULES);
    if (!placement) return drawHiddenLabel(label);
    const layerName = drawing.getLayer(layer, suffix);
    const unprojectPosition = ({ x, y }: ScreenPoint): Vertex => ({
      e: x / scale,
      n: -y / scale,
      z: position.z,
    });
    drawing.addText(layerName, unprojectPosition(placement.centre), text, {
      rotation: 0 - placement.rotation,
      align: 'centre',
      verticalAlign: 'middle',
    });
    drawing.markAnnotation();
    if (!placement.leader) return;
    drawing.addPlanPolyline(
      layerName,
      { vertices: placement.leader.map(unprojectPosition), isClosed: false },
      position.z ?? 0,
    );
    drawing.markAnnotation();
  };

  const markersByTile = new Map<string, ScreenPoint[]>();
  const labelsByTile = new Map<string, DxfPointLabel[]>();
  const markerJob = repeatInSlices(positions.length, (index) => {
    const marker = projectPosition(positions[index]);
    for (
      let x = getTileStart(marker.x - TILE_MARGIN);
      x <= marker.x + TILE_MARGIN;
      x += TILE_SIZE
    ) {
      for (
        let y = getTileStart(marker.y - TILE_MARGIN);
        y <= marker.y + TILE_MARGIN;
        y += TILE_SIZE
      )
        appendToGroup(markersByTile, getTileKey(x, y), marker);
    }
  });
  const labelJob = repeatInSlices(labels.length, (index) => {
    const { x, y } = projectPosition(labels[index].position);
    appendToGroup(labelsByTile, getTileKey(x, y), labels[index]);
  });
  const segmentsByTile = new Map<string, ScreenPoint[][]>();
  const lineJob = repeatInSlices(codedLines.length, (index) =>
    codedLines[index].vertices.map(projectPosition).forEach((vertex, vertexIndex, vertices) =>
      appendToGroup(
        segmentsByTile,
        getTileKey(vertex.x, vertex.y),
        vertices
          .slice(Math.max(vertexIndex - 1, 0), vertexIndex + 2)
          .map((end) => limitSegment(vertex, end)),
      ),
    ),
  );
  for (const job of [markerJob, labelJob, lineJob]) yield* scaleProgress(job, 0, 0);
  yield* mapWithJobs([...labelsByTile], ([key, tileLabels]) => {
    const { x, y } = projectPosition(tileLabels[0].position);
    const grid = new OccupancyGrid({
      x: getTileStart(x),
      y: getTileStart(y),
      width: TILE_SIZE,
      height: TILE_SIZE,
    });
    for (const marker of markersByTile.get(key) ?? []) grid.reserveSquare(marker, MARKER_EXTENT);
    for (const segments of segmentsByTile.get(key) ?? []) grid.addLine(segments);
    return repeatInSlices(tileLabels.length, (index) => drawLabel(tileLabels[index], grid));
  });
}
