export const POINTS_CSV_HEADER = [
  'name',
  'code',
  'easting',
  'northing',
  'elevation',
  'latitude',
  'longitude',
  'zone',
  'timestamp',
] as const;

/** The attributes of the points follow these columns. */
export const FULL_CSV_HEADER = [
  ...POINTS_CSV_HEADER,
  'unit',
  'coordinate_system',
  'height_datum',
  'source',
  'raw_height',
  'raw_height_reference',
  'pole_height',
  'horizontal_accuracy',
  'vertical_accuracy',
  'fix_count',
  'fix_spread',
  'external_receiver',
  'warnings',
  'receiver_horizontal_accuracy',
  'receiver_vertical_accuracy',
  'antenna_offset',
  'fix_type',
  'satellite_count',
  'pdop',
  'correction_age',
] as const;

/** The number of leading columns that this app wrote; 0 for the header of another program. */
export function countOwnColumns(header: readonly string[] | null): number {
  const differingIndex = FULL_CSV_HEADER.findIndex((name, index) => header?.[index] !== name);
  const count = differingIndex < 0 ? FULL_CSV_HEADER.length : differingIndex;
  return count < POINTS_CSV_HEADER.length ? 0 : count;
}
