import type { PlanePoint } from '@/model/geometry';
import type { UtmZone } from '@/model/georeference';

import type { GeographicPosition, ProjectGrid, ScaleFactors } from './projectGrid';
import { convertFromUtm, convertToUtm } from './utm';
import { findUtmZone } from './utmZone';

export type CoordinateInput =
  | { kind: 'geographic'; position: GeographicPosition }
  | { kind: 'utm'; zone: UtmZone; point: PlanePoint }
  | { kind: 'grid'; point: PlanePoint };

/** One position in every form; null for a form that it does not have. */
export interface ConvertedCoordinates {
  position: GeographicPosition | null;
  /** In the zone of the input, or else the standard zone of the position. */
  utm: { zone: UtmZone; point: PlanePoint } | null;
  gridPoint: PlanePoint | null;
  /** Of the project's grid, in degrees. */
  convergence: number | null;
  factors: ScaleFactors | null;
}

/** The position of an input that does not depend on the project's grid; otherwise null. */
export function getInputPosition(input: CoordinateInput): GeographicPosition | null {
  if (input.kind === 'grid') return null;
  return input.kind === 'utm' ? convertFromUtm(input.point, input.zone) : input.position;
}

function convertToStandardUtm(position: GeographicPosition): ConvertedCoordinates['utm'] {
  const zone = findUtmZone(position);
  const point = zone && convertToUtm(position, zone);
  return zone && point && { zone, point };
}

/** `elevation`, in metres, affects only the height factor. */
export function convertCoordinates(
  input: CoordinateInput,
  elevation: number | null,
  grid: ProjectGrid,
): ConvertedCoordinates {
  const position =
    input.kind === 'grid' ? grid.convertToGeographic(input.point) : getInputPosition(input);
  const gridPoint = input.kind === 'grid' ? input.point : position && grid.convertToGrid(position);
  return {
    position,
    utm: position && (input.kind === 'utm' ? input : convertToStandardUtm(position)),
    gridPoint,
    convergence: position && gridPoint && grid.getConvergence(position),
    factors: gridPoint && grid.getScaleFactors({ ...gridPoint, z: elevation }),
  };
}
