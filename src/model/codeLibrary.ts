import * as z from 'zod/mini';

import { LAYER_COLORS, LINE_TYPES, POINT_SYMBOLS } from './layer';

export const MAX_CODE_COUNT = 5000;

/** A tree takes its trunk and spread after its code, and a manhole its dips. */
export const FEATURE_KINDS = ['point', 'line', 'tree', 'manhole'] as const;
export const SURFACE_ROLES = ['ground', 'breakline', 'excluded'] as const;
export const COMMAND_TYPES = [
  'begin',
  'end',
  'close',
  'continue',
  'beginCurve',
  'endCurve',
  'onCurve',
  'circle',
  'rectangle',
  'rightTurn',
  'parallel',
  'raise',
  'join',
  'recall',
  'size',
] as const;

const fieldCodeSchema = z.object({
  /** One word in upper case, as is each alias and each spelling of a command. */
  code: z.string(),
  /** Other codes that are drawn in the same way. Each names its own strings. */
  aliases: z.array(z.string()),
  description: z.string(),
  kind: z.enum(FEATURE_KINDS),
  /** The codes of one layer have one `color` and one `lineType`. */
  layer: z.string(),
  color: z.enum(LAYER_COLORS),
  lineType: z.enum(LINE_TYPES),
  symbol: z.enum(POINT_SYMBOLS),
  surfaceRole: z.enum(SURFACE_ROLES),
  /** An attribute without choices takes any text. */
  attributes: z.array(z.object({ name: z.string(), choices: z.array(z.string()) })),
});

/** A project has at most one, and uses the default library while it has none. */
export const codeLibrarySchema = z.object({
  id: z.literal('library'),
  codes: z.array(fieldCodeSchema),
  /** The spellings of each command. The app writes the first that is not also a code. */
  commands: z.record(z.enum(COMMAND_TYPES), z.array(z.string())),
});

export type FeatureKind = (typeof FEATURE_KINDS)[number];
export type SurfaceRole = (typeof SURFACE_ROLES)[number];
export type CommandType = (typeof COMMAND_TYPES)[number];
export type FieldCode = z.infer<typeof fieldCodeSchema>;
export type CodeLibrary = z.infer<typeof codeLibrarySchema>;
