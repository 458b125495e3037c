import { type Polyline, type SpatialPoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';

export interface VertexAddress {
  datasetId: string;
  lineIndex: number;
  vertexIndex: number;
}

/** A position picked on the plan: a project point, a vertex of linework or a computed station. */
export interface PlanPick extends SpatialPoint {
  type: 'position';
  /** Equal for two picks of the same thing. */
  key: string;
  name: string;
  code: string | null;
  point: PlottedPoint | null;
  vertex?: VertexAddress;
  calculationId?: string;
}

interface LineTarget {
  key: string;
  name: string;
  datasetId: string;
  polyline: Polyline;
}

export interface SegmentTarget extends LineTarget {
  type: 'segment';
  lineIndex: number;
  segmentIndex: number;
}

export interface AlignmentTarget extends LineTarget {
  type: 'alignment';
  length: number;
}

export type PlanTarget = PlanPick | SegmentTarget | AlignmentTarget;

export function createPointPick(point: PlottedPoint): PlanPick {
  const { id, name, code, e, n, z } = point;
  return { type: 'position', key: id, name, code, e, n, z, point };
}

export function isPick(target: PlanTarget): target is PlanPick {
  return target.type === 'position';
}

/** Deselects a selected target. A second position joins the first; anything else starts again. */
export function updateSelection(
  selection: readonly PlanTarget[],
  target: PlanTarget,
): PlanTarget[] {
  if (selection.some(({ key }) => key === target.key))
    return selection.filter(({ key }) => key !== target.key);
  return selection.length === 1 && isPick(selection[0]) && isPick(target)
    ? [selection[0], target]
    : [target];
}
