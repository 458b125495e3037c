export const LENGTH_UNITS = ['m', 'ft', 'us-ft'] as const;
export const LAND_AREA_UNITS = ['ha', 'acre'] as const;
export const VOLUME_UNITS = ['m3', 'yd3'] as const;
export const ANGLE_FORMATS = ['dms', 'decimal', 'gon', 'quadrant'] as const;
export const AXIS_ORDERS = ['en', 'ne'] as const;
/** `1234.56`, `1+234.56` and `12+34.56`. */
export const CHAINAGE_FORMATS = ['plain', 'kilometre', 'hundred'] as const;

/** `24.542` and `24' 6 1/2"`. */
export const FOOT_FORMATS = ['decimal', 'inches'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type AngleFormat = (typeof ANGLE_FORMATS)[number];
export type AxisOrder = (typeof AXIS_ORDERS)[number];
export type ChainageFormat = (typeof CHAINAGE_FORMATS)[number];
export type DecimalSeparator = '.' | ',';

export interface Units {
  lengthUnit: LengthUnit;
  landAreaUnit: (typeof LAND_AREA_UNITS)[number];
  volumeUnit: (typeof VOLUME_UNITS)[number];
  angleFormat: AngleFormat;
  axisOrder: AxisOrder;
  chainageFormat: ChainageFormat;
  /** For lengths in feet; decimal when absent. Coordinates and chainages are always decimal. */
  footFormat?: (typeof FOOT_FORMATS)[number];
}

/** Everything that decides how typed text is read. It is stored with the text. */
export interface EntryFormat {
  angleFormat: AngleFormat;
  lengthUnit: LengthUnit;
  /** That of the stored text, which is a comma only in a draft of format version 1. */
  decimalSeparator: DecimalSeparator;
}

/** Everything that decides how a value is shown. */
export interface DisplayFormat extends Units {
  decimals: number;
}

export const METRIC_UNITS: Units = {
  lengthUnit: 'm',
  landAreaUnit: 'ha',
  volumeUnit: 'm3',
  angleFormat: 'dms',
  axisOrder: 'en',
  chainageFormat: 'plain',
};

export const METRES_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  ft: 0.3048,
  'us-ft': 1200 / 3937,
};

export const LENGTH_UNIT_SYMBOLS: Record<LengthUnit, string> = {
  m: 'm',
  ft: 'ft',
  'us-ft': 'US ft',
};

export const INCHES_PER_FOOT = 12;
export const DEGREES_PER_GON = 0.9;
export const SQUARE_METRES_PER_HECTARE = 10000;
const SQUARE_FEET_PER_ACRE = 43560;

/** Metres in the foot that acres, yards and a typed `ft` mean when the unit is `lengthUnit`. */
export function getFootLength(lengthUnit: LengthUnit): number {
  return METRES_PER_UNIT[lengthUnit === 'us-ft' ? 'us-ft' : 'ft'];
}

/** Square metres in one acre. */
export function getAcreArea(lengthUnit: LengthUnit): number {
  return SQUARE_FEET_PER_ACRE * getFootLength(lengthUnit) ** 2;
}

/** A change between metres and feet also changes the units of land area and volume. */
export function applyLengthUnit(units: Units, lengthUnit: LengthUnit): Units {
  if ((lengthUnit === 'm') === (units.lengthUnit === 'm')) return { ...units, lengthUnit };
  return lengthUnit === 'm'
    ? { ...units, lengthUnit, landAreaUnit: 'ha', volumeUnit: 'm3' }
    : { ...units, lengthUnit, landAreaUnit: 'acre', volumeUnit: 'yd3' };
}

/** Returns the easting and northing items in display order. */
export function orderAxes<Item>(axisOrder: AxisOrder, easting: Item, northing: Item): [Item, Item] {
  return axisOrder === 'en' ? [easting, northing] : [northing, easting];
}
