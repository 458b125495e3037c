/**
 * What a number measures. Values are always in metres, square metres, cubic metres or degrees;
 * renderers convert them to the project's units.
 */
export const QUANTITY_KINDS = [
  'easting',
  'northing',
  'length',
  /** A residual or tolerance in metres, shown to at least 4 decimals. */
  'smallLength',
  'chainage',
  'area',
  /** Square metres, shown in hectares or acres. */
  'landArea',
  'volume',
  /** Degrees clockwise from grid north. */
  'bearing',
  'angle',
  /** A small angle in degrees, shown in arc seconds or milligon. */
  'smallAngle',
  /** Latitude or longitude in decimal degrees. */
  'degrees',
  /** The denominator N of 1:N. */
  'ratio',
  /** A value of 3 means 3%. */
  'percent',
  /** A scale factor near 1. */
  'factor',
  'count',
  'number',
] as const;

export type QuantityKind = (typeof QUANTITY_KINDS)[number];

/** An unrounded value. */
export interface Quantity {
  kind: QuantityKind;
  value: number;
}

export function createLength(value: number): Quantity {
  return { kind: 'length', value };
}
