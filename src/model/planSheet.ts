import * as z from 'zod/mini';

import { type Label, msg } from '@/core/message';

import { layerOverrideSchema } from './layer';

/** The long and short sides in millimetres. */
export const SHEET_PAPERS = {
  a4: { name: 'A4', sides: [297, 210] },
  a3: { name: 'A3', sides: [420, 297] },
  a2: { name: 'A2', sides: [594, 420] },
  a1: { name: 'A1', sides: [841, 594] },
  letter: { name: msg('Letter'), sides: [279.4, 215.9] },
  legal: { name: msg('Legal'), sides: [355.6, 215.9] },
  tabloid: { name: msg('11 × 17 in'), sides: [431.8, 279.4] },
  archC: { name: msg('18 × 24 in'), sides: [609.6, 457.2] },
  ansiD: { name: msg('22 × 34 in'), sides: [863.6, 558.8] },
  archD: { name: msg('24 × 36 in'), sides: [914.4, 609.6] },
} satisfies Record<string, { name: Label; sides: [number, number] }>;

export type SheetPaper = keyof typeof SHEET_PAPERS;

export const SHEET_PAPER_IDS = Object.keys(SHEET_PAPERS) as SheetPaper[];

export const TITLE_FIELD_KEYS = [
  'title',
  'firm',
  'client',
  'surveyor',
  'number',
  'revision',
  'date',
  'levelDatum',
  'notes',
] as const;

export const sheetOptionsSchema = z.object({
  paper: z.enum(SHEET_PAPER_IDS),
  orientation: z.enum(['landscape', 'portrait']),
  /** 500 for 1:500, and 480 for 1 in = 40 ft. Null fits the site on one sheet. */
  scaleDenominator: z.nullable(z.number().check(z.positive())),
  /** The bearing that points up the sheet, in degrees. Null chooses the best fit. */
  upBearing: z.nullable(z.number()),
  extent: z.enum(['all', 'points']),
  /** While this layer is drawn, the sheet frames it in place of `extent`. */
  extentLayer: z.optional(z.pick(layerOverrideSchema, { figureId: true, name: true })),
  /** `marks` are the points that are not detail shots. */
  names: z.enum(['none', 'marks', 'all']),
  levels: z.enum(['none', 'spot', 'all']),
  boundaryDistances: z.enum(['none', 'ground', 'grid']),
  hasGrid: z.boolean(),
  /** A computed surface has no contours across unsurveyed ground at its edge. */
  trimsContours: z.boolean(),
  /** Where the sheet differs from its defaults. */
  layerOverrides: z.array(layerOverrideSchema),
  titleFields: z.partialRecord(z.enum(TITLE_FIELD_KEYS), z.string()),
});

export type TitleFieldKey = (typeof TITLE_FIELD_KEYS)[number];
export type SheetOptions = z.infer<typeof sheetOptionsSchema>;

export const DEFAULT_SHEET_OPTIONS: SheetOptions = {
  paper: 'a3',
  orientation: 'landscape',
  scaleDenominator: null,
  upBearing: null,
  extent: 'all',
  names: 'marks',
  levels: 'all',
  boundaryDistances: 'ground',
  hasGrid: true,
  trimsContours: true,
  layerOverrides: [],
  titleFields: {},
};
