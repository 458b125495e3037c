/* The layout is that of the ESRI Shapefile Technical Description (1998), and dBASE III for attributes. */

export const SHP_FILE_CODE = 9994;
export const SHP_HEADER_SIZE = 100;
export const SHP_RECORD_HEADER_SIZE = 8;
export const DBF_BLOCK_SIZE = 32;
export const DBF_HEADER_TERMINATOR = 0x0d;

/** The same type with Z is greater by 10, and with measures by 20. */
export const SHAPE_TYPES = { point: 1, polyline: 3, polygon: 5, multiPoint: 8 } as const;
export const Z_TYPE_OFFSET = 10;

export type ShapeKind = keyof typeof SHAPE_TYPES;
