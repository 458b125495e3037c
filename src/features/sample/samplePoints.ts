import { computeSinCos } from '@/core/angles';
import { computePolarPoint } from '@/domain/geometry/plane';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';

/** In UTM zone 56S. The coordinates in this file are metres from it. */
export const SITE_ORIGIN: PlanePoint = { e: 334_300, n: 6_250_900 };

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

function createShot(name: string, code: string, position: PlanePoint, height = 0): SamplePoint {
  return { name, code, ...position, z: computeGroundLevel(position) + height };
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
    return createShot(`P${ring.firstNumber + index}`, ring.code, position, ring.height * scale);
  });
}

export const BENCHMARK: SamplePoint = { name: 'BM1', code: 'BM', e: 62.4, n: 4.3, z: 32.267 };

/** Published control and design coordinates. */
export const TYPED_POINTS: SamplePoint[] = [
  { name: 'CP1', code: 'CONTROL', e: -8.214, n: 0.562, z: 31.06 },
  BENCHMARK,
  { name: 'IP1', code: 'ROAD', e: 34, n: 21, z: null },
  { name: 'IP2', code: 'ROAD', e: 26, n: 70, z: null },
  { name: 'IP3', code: 'ROAD', e: 47, n: 118, z: null },
  { name: 'IP4', code: 'ROAD', e: 44, n: 158, z: null },
];

/** Points captured with an RTK rover. */
export const CAPTURED_POINTS: SamplePoint[] = [
  createShot('C1', 'PEG', { e: 7.482, n: 13.906 }),
  createShot('C2', 'PEG', { e: 1.108, n: 159.761 }),
  createShot('C3', 'PEG', { e: 15.449, n: 175.39 }),
  createShot('C4', 'PEG', { e: 109.354, n: 179.503 }),
  createShot('C5', 'PEG', { e: 122.371, n: 18.914 }),
  createShot('MH1', 'MANHOLE 1.85', { e: 56.8, n: 76.4 }),
  createShot('K1', 'KERB', { e: 38.848, n: 150.617 }),
  createShot('K2', 'KERB OC', { e: 42.759, n: 166.909 }),
  createShot('K3', 'KERB', { e: 50.037, n: 151.302 }),
  ...GROUND_POSITIONS.map((position, index) => createShot(`G${index + 1}`, 'GROUND', position)),
  createShot('TR1', 'TREE 0.6 9', { e: 14.2, n: 88.4 }),
  createShot('TR2', 'TREE 0.4 6', { e: 12.6, n: 99.7 }),
  createShot('CH20-STK', 'STAKED', { e: 30.769, n: 40.741 }),
  createShot('CH40-STK', 'STAKED', { e: 28.096, n: 60.527 }),
  createShot('CH60-STK', 'STAKED', { e: 30.862, n: 80.259 }),
  ...listStockpileShots({
    code: 'TOE',
    firstNumber: 1,
    count: 10,
    halfLength: 12,
    halfWidth: 7.5,
    height: 0,
  }),
  ...listStockpileShots({
    code: 'TOP',
    firstNumber: 11,
    count: 4,
    halfLength: 6,
    halfWidth: 2,
    height: 3.6,
  }),
];
