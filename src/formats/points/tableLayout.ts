import type { AxisOrder, DecimalSeparator } from '@/quantities/units';

/** In order of preference where several split a file equally well. A space means any white space. */
export const DELIMITERS = ['\t', ';', '|', ',', ' '] as const;

export type Delimiter = (typeof DELIMITERS)[number];

/** The columns that the user can reassign. */
export const MAIN_ROLES = [
  'name',
  'easting',
  'northing',
  'height',
  'code',
  'latitude',
  'longitude',
] as const;

export type MainRole = (typeof MAIN_ROLES)[number];

export type ColumnRole =
  | MainRole
  | 'system'
  | 'unit'
  | 'time'
  | 'source'
  | 'heightReference'
  | 'rawHeight'
  | 'poleHeight'
  | 'horizontalAccuracy'
  | 'verticalAccuracy'
  | 'sampleCount'
  | 'spread'
  | 'externalReceiver';

/** The zero-based index of each column that is read. */
export type ColumnMap = Partial<Record<ColumnRole, number>>;

/** What two unlabelled coordinate columns hold, from left to right. */
export type CoordinateOrder = AxisOrder | 'latLon' | 'lonLat';

/** The user's answers. Each replaces what the reader would infer. */
export interface TableOptions {
  delimiter?: Delimiter;
  decimalSeparator?: DecimalSeparator;
  coordinateOrder?: CoordinateOrder;
  /** The answer for an earlier file. It applies only where the axis order is the sole doubt. */
  rememberedOrder?: AxisOrder | null;
  columns?: ColumnMap;
  /** With `columns`, which then omit them: the coordinate columns that are still unlabelled. */
  pairIndices?: [number, number];
}

/** Two coordinate columns that the file does not identify. */
export interface UnlabelledPair {
  indices: [number, number];
  /** Null until it is answered; the points are then read provisionally. */
  order: CoordinateOrder | null;
  canBeDegrees: boolean;
}

/** How a delimited file was read. */
export interface TableLayout {
  delimiter: Delimiter;
  decimalSeparator: DecimalSeparator;
  header: string[] | null;
  /** The first rows that hold coordinates. */
  sampleRows: string[][];
  columns: ColumnMap;
  unlabelledPair: UnlabelledPair | null;
  /** A value such as `134,164` whose separator the rest of the file does not explain. */
  ambiguousNumber: string | null;
}

/**
 * The options that give `role` the column at `index`. The role that had that column takes the
 * previous column of `role`, so E and N swap in one step.
 */
export function reassignColumn(
  { columns: previous, unlabelledPair }: TableLayout,
  role: MainRole,
  index: number | undefined,
): Pick<TableOptions, 'columns' | 'pairIndices'> {
  const otherRole = MAIN_ROLES.find((other) => index !== undefined && previous[other] === index);
  const columns = { ...previous, ...(otherRole && { [otherRole]: previous[role] }), [role]: index };
  const isInPair = (value = -1): boolean => unlabelledPair?.indices.includes(value) ?? false;
  if (isInPair(index) || isInPair(previous[role])) return { columns, pairIndices: undefined };
  // A change to another column must not confirm the provisional order of the pair.
  for (const other of MAIN_ROLES) if (isInPair(columns[other])) columns[other] = undefined;
  return { columns, pairIndices: unlabelledPair?.indices };
}
