import type { Job } from '@/core/job';
import { mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/plane';
import type { SpatialPoint } from '@/model/geometry';
import type { Shape, Sketch } from '@/model/sketch';
import { computeShapeBounds } from '@/reports/drawing/viewport';

/** The record behind a shape that can be picked. */
export type ShapeSource =
  | { type: 'line'; name: string; datasetId: string; lineIndex: number; layerName: string }
  | { type: 'alignment'; name: string; datasetId: string; length: number }
  | { type: 'station'; name: string; calculationId: string; position: SpatialPoint };

export interface LayerShape {
  shape: Shape;
  source?: ShapeSource;
  /** The shape is hidden below this scale, in dp per metre. */
  minScale?: number;
}

export interface PlanItem extends LayerShape {
  bounds: Bounds;
}

interface LayerDescription {
  id: string;
  name: string;
  /** What the layer is or where it comes from, for the layer list. */
  detail: string;
  /** A cut and fill map, whose legend the plan shows. */
  colorMap?: Sketch;
}

export interface PlanLayer extends LayerDescription {
  items: PlanItem[];
  bounds: Bounds;
}

const SHAPES_PER_STEP = 200;

/** Returns no layer when there is nothing to draw. */
export function* createLayers(
  description: LayerDescription,
  shapes: LayerShape[],
): Job<PlanLayer[]> {
  const items: PlanItem[] = [];
  let layerBounds: Bounds | null = null;
  for (let index = 0; index < shapes.length; index++) {
    if (index % SHAPES_PER_STEP === 0) yield index / shapes.length;
    const bounds = computeShapeBounds(shapes[index].shape);
    if (bounds) items.push({ ...shapes[index], bounds });
    layerBounds = mergeBounds(layerBounds, bounds);
  }
  return layerBounds ? [{ ...description, items, bounds: layerBounds }] : [];
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minE <= second.maxE &&
    first.maxE >= second.minE &&
    first.minN <= second.maxN &&
    first.maxN >= second.minN
  );
}
