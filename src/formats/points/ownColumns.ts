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
] as const;

/** The number of leading columns that this app wrote; 0 for the header of another program. */
export function countOwnColumns(header: readonly string[] | null): number {
  const ownHeader = [FULL_CSV_HEADER, POINTS_CSV_HEADER].find((names) =>
    names.every((name, index) => header?.[index] === name),
  );
  return ownHeader?.length ?? 0;
}
