import { type BoundingBox, measureBoundingBox } from '@/domain/tiles/mercator';
import { formatFixed } from '@/quantities/formatNumber';
import type { LengthUnit } from '@/quantities/units';

import { chooseDistanceUnit } from './distanceUnit';

export function formatByteCount(byteCount: number): string {
  if (byteCount <= 999e3) return `${Math.ceil(byteCount / 1e3)} kB`;
  return `${formatFixed(byteCount / 1e6, byteCount < 10e6 ? 1 : 0)} MB`;
}

/** For example "1.2 × 1.5 km". */
export function formatAreaSize(bbox: BoundingBox, lengthUnit: LengthUnit): string {
  const { width, height } = measureBoundingBox(bbox);
  const longerSide = Math.max(width, height);
  const { size, symbol } = chooseDistanceUnit(longerSide, lengthUnit);
  const decimals = longerSide / size < 20 ? 1 : 0;
  return `${formatFixed(width / size, decimals)} × ${formatFixed(height / size, decimals)} ${symbol}`;
}
