import type { FieldCode } from '@/model/codeLibrary';

/** The header of each column, then the other headers that are read as it. */
export const LIBRARY_COLUMNS = {
  code: ['code', 'feature code', 'field code', 'code name'],
  aliases: ['aliases', 'alias'],
  description: ['description', 'desc', 'full name', 'feature name', 'name'],
  kind: ['type', 'kind', 'geometry', 'feature type', 'entity type'],
  layer: ['layer', 'layer name'],
  color: ['colour', 'color'],
  lineType: ['line_style', 'line type'],
  symbol: ['symbol'],
  surfaceRole: ['surface', 'surface role'],
  attributes: ['attributes'],
} satisfies Record<keyof FieldCode, string[]>;

export type LibraryColumn = keyof typeof LIBRARY_COLUMNS;

export const LIBRARY_COLUMN_KEYS = Object.keys(LIBRARY_COLUMNS) as LibraryColumn[];

/** The type of a row that spells the command named in its description. */
export const COMMAND_ROW_TYPE = 'command';

/** These separate attributes and choices in a cell, so no name or choice holds one. */
export const ATTRIBUTE_SEPARATOR_PATTERN = /[;=|]/;
