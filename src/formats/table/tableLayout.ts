import { type AxisOrder, type DecimalSeparator } from '@/quantities/units';

/** In order of preference where several split a file equally well. A space means any white space. */
export const DELIMITERS = ['\t', ';', '|', ',', ' '] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** Twice the fields of the widest dBASE table. */
export const MAX_COLUMN_COUNT = 512;

export const COORDINATE_ROLES = ['easting', 'northing', 'latitude', 'longitude'] as const;

/** The roles that the user can assign. */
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

export type GeographicAxis = 'latitude' | 'longitude';
type AnglePartRole = `${GeographicAxis}${'Minutes' | 'Seconds' | 'Hemisphere'}`;

/** Columns that say how a position was recorded. */
export type RecordRole =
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
  | 'externalReceiver'
  | 'antennaOffset'
  | 'fixType'
  | 'satelliteCount'
  | 'pdop'
  | 'correctionAge';

export type ColumnRole = MainRole | AnglePartRole | RecordRole;

/** The zero-based index of each column that is read. */
export type ColumnMap = Partial<Record<ColumnRole, number>>;

export type Rows = readonly (readonly string[])[];
export type IndexPair = [number, number];

/** What two unlabelled coordinate columns hold, from left to right. */
export type CoordinateOrder = AxisOrder | 'latLon' | 'lonLat';

/** The user's answers. Each replaces what the reader would infer. */
export interface TableOptions {
  delimiter?: Delimiter;
  decimalSeparator?: DecimalSeparator;
  coordinateOrder?: CoordinateOrder;
  /** One of the candidates of the `position` choice. */
  positionIndices?: IndexPair;
  /** Null gives a role no column. */
  assignments?: Partial<Record<MainRole, number | null>>;
  /** Columns without a role that are not kept as attributes. */
  ignoredIndices?: number[];
  /** Rows that look like comments, totals or averages are points. */
  keepsAllRows?: boolean;
}

/** Two coordinate columns that the table does not identify. */
export interface UnlabelledPair {
  indices: IndexPair;
  /** Null until it is answered; the points are then read provisionally. */
  order: CoordinateOrder | null;
  canBeDegrees: boolean;
}

/** Columns between which the header and the values do not decide. */
export type ColumnChoice = { isAnswered: boolean } & (
  | { subject: 'position'; candidates: IndexPair[] }
  | { subject: 'name' | 'height' | 'code'; candidates: number[] }
);

export interface ColumnInference {
  /** Provisional while a choice or the order of `unlabelledPair` is open. */
  columns: ColumnMap;
  unlabelledPair: UnlabelledPair | null;
  choices: ColumnChoice[];
}

/** What a table leaves open, and the cells that illustrate it. */
export interface TableAmbiguities extends Omit<ColumnInference, 'columns'> {
  header: readonly string[] | null;
  /** The first rows that hold values. */
  sampleRows: Rows;
  /** A value such as `134,164` whose separator the rest of the table does not explain. */
  ambiguousNumber: string | null;
}

export interface ColumnSummary {
  /** The first value; empty when the column has none. */
  example: string;
  use: ColumnRole | 'attribute' | 'unused';
}

/** How a table, or the attribute table of a GIS file, was read. */
export interface TableLayout extends ColumnInference, TableAmbiguities {
  /** Null when the cells do not come from delimited text. */
  delimiter: Delimiter | null;
  decimalSeparator: DecimalSeparator;
  /** One for every column. */
  summaries: ColumnSummary[];
  /** Positions come from the features of a GIS file, and not from columns. */
  hasOwnGeometry: boolean;
  /** Whether `keepsAllRows` would read more rows. */
  hasSkippedRows?: boolean;
}

export const SHOWN_ROW_COUNT = 3;

/**
 * The options that give the column at `index` another use. A role that had the column takes the
 * previous column of `use` when both are coordinates, so E and N swap in one step.
 */
export function assignColumn(
  { columns, summaries }: TableLayout,
  options: TableOptions,
  index: number,
  use: MainRole | 'attribute' | 'unused',
): TableOptions {
  const previousRole = MAIN_ROLES.find((role) => columns[role] === index);
  const [wasCoordinate, isCoordinate] = [previousRole, use].map((value) =>
    COORDINATE_ROLES.some((role) => role === value),
  );
  const assignments = { ...options.assignments };
  // A change to another column must not confirm the provisional order of the coordinates.
  if (wasCoordinate || isCoordinate) {
    for (const role of COORDINATE_ROLES) assignments[role] = columns[role] ?? null;
  }
  if (previousRole) assignments[previousRole] = null;
  if (use !== 'attribute' && use !== 'unused') {
    if (previousRole && wasCoordinate && isCoordinate)
      assignments[previousRole] = columns[use] ?? null;
    assignments[use] = index;
  }
  const ignoredIndices = summaries.flatMap((summary, other) =>
    summary.use === 'unused' && other !== index ? other : [],
  );
  if (use === 'unused') ignoredIndices.push(index);
  return { assignments, ignoredIndices };
}
