import { computeSinCos } from '@/core/angles';
import { computePolarPoint } from '@/domain/geometry/plane';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';

/** In UTM zone 56S. The literal coordinates in this file are metres from it. */
const SITE_ORIGIN: PlanePoint = { e: 334_300, n: 6_250_900 };

export interface SamplePoint extends SpatialPoint {
  name: string;
  code: string;
}

/** Along the boundary, then across the lot. */
const GROUND_POSITIONS: PlanePoint[] = [
  { e: 5.3, n: 63.5 },
  { e: 2.9, n: 118.6 },
  { e: 2.79, n: 167.34 },
  { e: 8.04, n: 173.06 },
  { e: 72.1, n: 177.88 },
  { e: 113.91, n: 123.4 },
  { e: 118.2, n: 70.5 },
  { e: 56.3, n: 16.03 },
  { e: 44.6, n: 51.2 },
  { e: 101.3, n: 83.4 },
  { e: 73.9, n: 84.8 },
  { e: 23.7, n: 117.9 },
  { e: 21.2, n: 144.5 },
  { e: 92.8, n: 161.7 },
];
const STOCKPILE_CENTRE: PlanePoint = { e: 79.1, n: 62.3 };
const STOCKPILE_BEARING = 72;

/** A slope that rises to the north-north-east, with a slight twist. */
function computeGroundLevel({ e, n }: PlanePoint): number {
  return 30.54 + 0.0194 * e + 0.0353 * n + 0.9 * Math.sin((e - 79) / 38) * Math.sin((n - 62) / 45);
}

function moveToGrid(point: SamplePoint): SamplePoint {
  return { ...point, e: SITE_ORIGIN.e + point.e, n: SITE_ORIGIN.n + point.n };
}

function createShot(name: string, code: string, position: PlanePoint, height = 0): SamplePoint {
  return moveToGrid({ name, code, ...position, z: computeGroundLevel(position) + height });
}

/** A ground shot at `offset` metres from the grid position `reference`. */
export function createOffsetShot(
  name: string,
  code: string,
  reference: PlanePoint,
  offset: PlanePoint,
): SamplePoint {
  const e = reference.e - SITE_ORIGIN.e + offset.e;
  return createShot(name, code, { e, n: reference.n - SITE_ORIGIN.n + offset.n });
}

function numberShots(
  firstNumber: number,
  rows: [code: string, e: number, n: number][],
): SamplePoint[] {
  return rows.map(([code, e, n], index) => createShot(String(firstNumber + index), code, { e, n }));
}

/** Shots round an uneven ellipse about the stockpile's centre, `height` above the ground. */
function listStockpileShots(ring: {
  code: string;
  firstNumber: number;
  count: number;
  halfLength: number;
  halfWidth: number;
  height: number;
}): SamplePoint[] {
  return Array.from({ length: ring.count }, (_, index) => {
    const { sin, cos } = computeSinCos((360 * index) / ring.count);
    const scale = 1 + 0.04 * Math.sin(index * 2.4);
    const [along, across] = [ring.halfLength * cos * scale, ring.halfWidth * sin * scale];
    const axisPoint = computePolarPoint(STOCKPILE_CENTRE, STOCKPILE_BEARING, along);
    const position = computePolarPoint(axisPoint, STOCKPILE_BEARING + 90, across);
    const code = index === ring.count - 1 ? `${ring.code} CLS` : ring.code;
    return createShot(`P${ring.firstNumber + index}`, code, position, ring.height * scale);
  });
}

export const CONTROL_MARKS: SamplePoint[] = [
  moveToGrid({ name: 'CP1', code: 'CONTROL', e: -8.214, n: 0.562, z: 31.06 }),
  moveToGrid({ name: 'BM1', code: 'BM', e: 62.4, n: 4.3, z: 32.267 }),
];

/** Published control and design coordinates. */
export const TYPED_POINTS: SamplePoint[] = [
  ...CONTROL_MARKS,
  moveToGrid({ name: 'IP1', code: 'ROAD', e: 34, n: 21, z: null }),
  moveToGrid({ name: 'IP2', code: 'ROAD', e: 26, n: 70, z: null }),
  moveToGrid({ name: 'IP3', code: 'ROAD', e: 47, n: 118, z: null }),
  moveToGrid({ name: 'IP4', code: 'ROAD', e: 44, n: 158, z: null }),
];

export const SITE_STATIONS: SamplePoint[] = [
  createShot('S1', 'STN', { e: 54.207, n: 93.618 }),
  createShot('S2', 'STN', { e: 97.412, n: 101.823 }),
];

/** Total-station shots from S1. */
export const FRONTAGE_SHOTS: SamplePoint[] = numberShots(101, [
  ['KERB', 126.58, 14.09],
  ['KERB', 64.11, 11.37],
  ['KERB BC', 8.71, 8.95],
  ['KERB', 4.39, 10.52],
  ['KERB EC', 2.45, 14.68],
  ['KERB', -0.71, 86.93],
  ['KERB BC', -3.89, 159.54],
  ['KERB', 1.35, 173.93],
  ['KERB EC', 15.22, 180.4],
  ['KERB', 112.04, 184.63],
  ['TREE 0.6 9', 14.2, 88.4],
  ['TREE 0.4 6', 12.6, 106.7],
  ['TREE 0.8 12', 18.3, 157.2],
  ['MH 1.85', 56.8, 76.4],
  ['MH 2.10', 58.4, 36.1],
]);

/** Total-station shots from S2. */
export const COMPOUND_SHOTS: SamplePoint[] = numberShots(201, [
  ['FENCE', 72.27, 26.13],
  ['FENCE', 71.62, 42.41],
  ['FENCE', 98.21, 45.92],
  ['FENCE', 111.41, 40.22],
  ['FENCE CLS', 112.11, 27.91],
  ['BLD', 80.12, 30.44],
  ['BLD', 79.86, 36.43],
  ['BLD', 94.84, 37.09],
  ['BLD CLS', 95.1, 31.09],
  ['PP OHL', 127.3, 24.6],
  ['PP OHL', 122.1, 90.2],
  ['PP OHL', 116.6, 158.9],
]);

/** Piles that were driven a few centimetres from the columns among `points`. */
export function listPileShots(points: readonly PlottedPoint[]): SamplePoint[] {
  return points
    .filter(({ code }) => code === 'COL')
    .map((column, index) => {
      const offset = computePolarPoint(
        { e: 0, n: 0 },
        137 * index,
        0.035 + 0.025 * Math.sin(2 * index),
      );
      return createOffsetShot(String(301 + index), 'PILE', column, offset);
    });
}

/** Points captured with an RTK rover. */
export const CAPTURED_POINTS: SamplePoint[] = [
  createShot('M1', 'PEG', { e: 7.482, n: 13.906 }),
  createShot('M2', 'PEG', { e: 1.108, n: 159.761 }),
  createShot('M3', 'PEG', { e: 15.449, n: 175.39 }),
  createShot('M4', 'PEG', { e: 109.354, n: 179.503 }),
  createShot('M5', 'PEG', { e: 122.371, n: 18.914 }),
  ...GROUND_POSITIONS.map((position, index) => createShot(`G${index + 1}`, 'GROUND', position)),
  ...listStockpileShots({
    code: 'TOE',
    firstNumber: 1,
    count: 10,
    halfLength: 12,
    halfWidth: 7.5,
    height: 0,
  }),
  ...listStockpileShots({
    code: 'TB',
    firstNumber: 11,
    count: 4,
    halfLength: 6,
    halfWidth: 2,
    height: 3.6,
  }),
];
