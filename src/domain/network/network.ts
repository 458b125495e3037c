import type { PlanePoint } from '@/model/geometry';

/** `datum` is adjusted, and its squared corrections are minimised where nothing holds the network. */
export type CoordinateRole = 'fixed' | 'adjusted' | 'datum';

export type Dimension = 'horizontal' | 'vertical';

export interface NetworkPosition {
  e: number | null;
  n: number | null;
  z: number | null;
}

/** A null coordinate is derived. A null role leaves that dimension of the point out. */
export interface NetworkPoint extends NetworkPosition, Record<Dimension, CoordinateRole | null> {
  name: string;
}

/** A vector is three correlated observations: `deltaE`, `deltaN` and `heightDifference`. */
export type ObservationKind =
  | 'direction'
  | 'angle'
  | 'azimuth'
  | 'zenith'
  | 'distance'
  | 'slopeDistance'
  | 'deltaE'
  | 'deltaN'
  | 'heightDifference'
  | 'easting'
  | 'northing'
  | 'height';

export const VECTOR_KINDS = ['deltaE', 'deltaN', 'heightDifference'] as const;
export const COORDINATE_KINDS = ['easting', 'northing', 'height'] as const;

/** Metres, or clockwise degrees, in a Cartesian frame. Points are given by index. */
export interface NetworkObservation {
  kind: ObservationKind;
  from: number;
  /** Equals `from` for an observed coordinate. */
  to: number;
  value: number;
  sigma: number;
  /** Where an angle starts. */
  backsight?: number;
  /** Directions of one set share an orientation. Sets are numbered from 0. */
  setIndex?: number;
  /** Target height minus instrument height, for a slope distance or zenith angle. */
  heightOffset?: number;
  isExcluded?: boolean;
}

/** The covariance matrix of consecutive observations. Its diagonal holds their `sigma` squared. */
export interface CovarianceBlock {
  startIndex: number;
  matrix: number[][];
}

export interface Network {
  points: readonly NetworkPoint[];
  observations: readonly NetworkObservation[];
  covariances: readonly CovarianceBlock[];
  /** When the reference variance scales the precisions. `onFailure` is when it fails the global test. */
  varianceScaling: 'always' | 'never' | 'onFailure';
}

export function isAngular(kind: ObservationKind): boolean {
  return kind === 'direction' || kind === 'angle' || kind === 'azimuth' || kind === 'zenith';
}

export function hasPlanPosition<Position extends Pick<NetworkPosition, 'e' | 'n'>>(
  position: Position,
): position is Position & PlanePoint {
  return position.e !== null && position.n !== null;
}

export function excludeObservations(network: Network, indices: ReadonlySet<number>): Network {
  return {
    ...network,
    observations: network.observations.map((observation, index) =>
      indices.has(index) ? { ...observation, isExcluded: true } : observation,
    ),
  };
}
