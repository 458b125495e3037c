import { sortByKey } from '@/core/lists';

import type { Geoid } from '../geoid';
import type { GeographicPosition } from '../projectGrid';
import { type GridFile, isGlobalSubgrid, type Subgrid } from './gridFile';

/** In cells. Absorbs the rounding of a position on the edge of a subgrid. */
const EDGE_TOLERANCE = 1e-5;
const DEGREES_PER_ARC_SECOND = 1 / 3600;
/** About 1 cm. A shift changes by under 1% of a move, so the next step would be under 0.1 mm. */
const CONVERGENCE_DEGREES = 1e-7;
const MAX_ITERATION_COUNT = 10;

interface GridSampler {
  /** Interpolates bilinearly into `values`. False outside the grid, or beside a node with no value. */
  sampleAt(latitude: number, longitude: number): boolean;
  /** `second` stays 0 for a geoid. */
  values: { first: number; second: number };
}

/** One band within one cell. `x` and `y` run from 0 to 1, eastwards and northwards. */
type BilinearPatch = (x: number, y: number) => number;

const ZERO_PATCH: BilinearPatch = () => 0;

function readPatch(
  { readNode, columnCount }: Subgrid,
  bandIndex: number,
  columnIndex: number,
  rowIndex: number,
): BilinearPatch {
  const eastIndex = (columnIndex + 1) % columnCount;
  const southWest = readNode(bandIndex, columnIndex, rowIndex);
  const eastSlope = readNode(bandIndex, eastIndex, rowIndex) - southWest;
  const northSlope = readNode(bandIndex, columnIndex, rowIndex + 1) - southWest;
  const twist = readNode(bandIndex, eastIndex, rowIndex + 1) - southWest - eastSlope - northSlope;
  return (x, y) => southWest + eastSlope * x + (northSlope + twist * x) * y;
}

/** Uses the finest subgrid that holds a position, and reads the nodes again only in another cell. */
function createGridSampler({ kind, subgrids }: GridFile): GridSampler {
  const lattices = sortByKey(
    subgrids,
    ({ columnSpacing, rowSpacing }) => columnSpacing * rowSpacing,
  ).map((subgrid) => ({
    ...subgrid,
    maxColumn: subgrid.columnCount - (isGlobalSubgrid(subgrid) ? 0 : 1),
    maxRow: subgrid.rowCount - 1,
  }));
  const values = { first: 0, second: 0 };
  let firstPatch = ZERO_PATCH;
  let secondPatch = ZERO_PATCH;
  let cellSubgrid: Subgrid | null = null;
  let cellIndex = -1;

  function sampleAt(latitude: number, longitude: number): boolean {
    for (let index = 0; index < lattices.length; index++) {
      const lattice = lattices[index];
      const { columnSpacing, maxColumn, maxRow } = lattice;
      const row = (latitude - lattice.south) / lattice.rowSpacing;
      if (!(row >= -EDGE_TOLERANCE && row <= maxRow + EDGE_TOLERANCE)) continue;
      let column = (longitude - lattice.west) / columnSpacing;
      if (column < -EDGE_TOLERANCE) column += 360 / columnSpacing;
      else if (column > maxColumn + EDGE_TOLERANCE) column -= 360 / columnSpacing;
      if (!(column >= -EDGE_TOLERANCE && column <= maxColumn + EDGE_TOLERANCE)) continue;
      // Truncation also takes a position just outside the south or west edge into the first cell.
      const columnIndex = column < maxColumn ? column | 0 : maxColumn - 1;
      const rowIndex = row < maxRow ? row | 0 : maxRow - 1;
      const nodeIndex = rowIndex * lattice.columnCount + columnIndex;
      if (lattice !== cellSubgrid || nodeIndex !== cellIndex) {
        cellSubgrid = null;
        firstPatch = readPatch(lattice, 0, columnIndex, rowIndex);
        if (kind === 'shift') secondPatch = readPatch(lattice, 1, columnIndex, rowIndex);
        cellSubgrid = lattice;
        cellIndex = nodeIndex;
      }
      const x = column - columnIndex;
      const y = row - rowIndex;
      values.first = firstPatch(x, y);
      values.second = secondPatch(x, y);
      return Number.isFinite(values.first + values.second);
    }
    return false;
  }

  return { sampleAt, values };
}

/** A datum shift by a grid. Each direction gives null outside it, and can throw `GridFileError`. */
export interface GridShift {
  /** From the file's source datum, on which its nodes lie, to its target datum. */
  shiftForward(position: GeographicPosition): GeographicPosition | null;
  shiftInverse(position: GeographicPosition): GeographicPosition | null;
}

export function createGridShift(file: GridFile): GridShift {
  const { sampleAt, values } = createGridSampler(file);
  return {
    shiftForward({ latitude, longitude }) {
      if (!sampleAt(latitude, longitude)) return null;
      return {
        latitude: latitude + values.first * DEGREES_PER_ARC_SECOND,
        longitude: longitude + values.second * DEGREES_PER_ARC_SECOND,
      };
    },
    shiftInverse(position) {
      let { latitude, longitude } = position;
      for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        if (!sampleAt(latitude, longitude)) return null;
        const latitudeStep = position.latitude - values.first * DEGREES_PER_ARC_SECOND - latitude;
        const longitudeStep =
          position.longitude - values.second * DEGREES_PER_ARC_SECOND - longitude;
        latitude += latitudeStep;
        longitude += longitudeStep;
        const squaredStep = latitudeStep * latitudeStep + longitudeStep * longitudeStep;
        if (squaredStep < CONVERGENCE_DEGREES * CONVERGENCE_DEGREES) return { latitude, longitude };
      }
      return null;
    },
  };
}

/** `getHeight` can throw `GridFileError`. */
export function createGridGeoid(file: GridFile): Geoid {
  const { sampleAt, values } = createGridSampler(file);
  return {
    getHeight: ({ latitude, longitude }) => (sampleAt(latitude, longitude) ? values.first : NaN),
  };
}
