import { normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import {
  applySimilarity,
  createSimilarity,
  fitSimilarity,
  getRotation,
} from '@/domain/geometry/similarity';
import type { Leg } from '@/domain/traverse/traverse';
import { type PlanePoint, type Vertex } from '@/model/geometry';

export interface Monument extends PlanePoint {
  /** Index of the corner in the deed's path. */
  cornerIndex: number;
  /** Takes part in the fit; otherwise it is only compared. */
  isHeld: boolean;
}

export interface Placement {
  /** The deed's path on the grid. */
  path: Vertex[];
  /** Grid bearing minus record bearing, in degrees. */
  rotation: number;
}

/** The straight line between two monuments, with distances on the basis of the record. */
export interface LineComparison {
  fromCornerIndex: number;
  toCornerIndex: number;
  record: Leg;
  measured: Leg;
  /** Measured minus record bearing, after the rotation of the fit. */
  bearingDifference: number;
}

/**
 * Moves the record figure onto the held monuments without changing its shape; the scale is fixed at
 * `scaleFactor`. One monument keeps the record bearings, and more also rotate the figure.
 */
export function placeDeed(
  path: readonly Vertex[],
  monuments: readonly Monument[],
  scaleFactor: number,
): Outcome<Placement> {
  const pairs = monuments
    .filter((monument) => monument.isHeld)
    .map((monument) => ({ source: path[monument.cornerIndex], target: monument }));
  if (pairs.length === 0)
    return createFailure('noMonument', ['monuments'], msg('Use at least one monument in the fit'));
  const similarity =
    pairs.length === 1
      ? createSimilarity(pairs[0], 0, scaleFactor)
      : fitSimilarity(pairs, scaleFactor);
  if (!similarity) {
    return createFailure(
      'coincidentMonuments',
      ['monuments'],
      msg('The monuments in the fit must be at different positions'),
    );
  }
  return createSuccess({
    path: path.map((vertex) => ({ ...vertex, ...applySimilarity(similarity, vertex) })),
    rotation: getRotation(similarity),
  });
}

/** Compares the lines between consecutive monuments around the boundary. */
export function compareMonuments(
  path: readonly Vertex[],
  monuments: readonly Monument[],
  rotation: number,
  scaleFactor: number,
): LineComparison[] {
  const sortedMonuments = [...monuments].sort(
    (first, second) => first.cornerIndex - second.cornerIndex,
  );
  return (sortedMonuments.length > 2 ? sortedMonuments : sortedMonuments.slice(0, -1)).map(
    (from, index) => {
      const to = sortedMonuments[(index + 1) % sortedMonuments.length];
      const [recordFrom, recordTo] = [path[from.cornerIndex], path[to.cornerIndex]];
      const record = {
        bearing: computeBearing(recordFrom, recordTo),
        distance: computeDistance(recordFrom, recordTo),
      };
      const measuredLine = {
        bearing: computeBearing(from, to),
        distance: computeDistance(from, to) / scaleFactor,
      };
      return {
        fromCornerIndex: from.cornerIndex,
        toCornerIndex: to.cornerIndex,
        record,
        measured: measuredLine,
        bearingDifference: normalizeSignedAngle(measuredLine.bearing - record.bearing - rotation),
      };
    },
  );
}
