import { formatLabel, type Label, type RichText } from '@/core/message';
import type { FieldPath, Warning } from '@/core/outcome';
import { type Quantity, type QuantityKind } from '@/core/quantity';

import type { SpatialPoint } from './geometry';
import type { Sketch } from './sketch';

/** An unrounded number in base units, a text, or null for an empty cell. */
export type Cell = number | Label | null;

export function formatTextCell(cell: Cell): string {
  return typeof cell === 'number' ? String(cell) : formatLabel(cell ?? '');
}

export interface Column {
  /** ASCII snake_case name, without a unit. The CSV header appends the unit. */
  key: string;
  label: Label;
  /** Renderers swap an `easting` and the `northing` after it in a northing-first project. */
  kind: QuantityKind | 'text';
}

export interface ReportValue extends Column {
  value: Cell;
}

export interface ReportTable {
  /** ASCII snake_case name; identifies the rows in a CSV that holds several tables. */
  key: string;
  title: Label;
  /** The first column identifies the row and stays fixed while the others scroll. */
  columns: Column[];
  rows: Cell[][];
}

export interface Check {
  /** ASCII snake_case name of the CSV column that holds `pass` or `fail`. */
  key: string;
  label: Label;
  isPassed: boolean;
  /** For example "1:20001, within 1:5000". */
  detail: RichText;
}

/** A computed position that the user can store as a project point. */
export interface OutputPoint extends SpatialPoint {
  /** Identifies the output across recomputations, for example the `rowId` of its input row. */
  key: string;
  name: string;
  code: string | null;
  /** Set for a peg, whose `z` is a design level and not a measurement. */
  isDesign?: true;
  /** The user typed `name`, so it is kept even if the calculator's outputs are unnamed. */
  hasTypedName?: true;
  /** `name` states a chainage that can change under one `key`, so the name of a stored point follows it. */
  hasChainageName?: true;
  /** `key` and `name` state a chainage. A stored point at this location takes both when its key is gone. */
  hasChainageKey?: true;
}

/** A computed elevation that the user can write to the project point called `name`. */
export interface OutputLevel {
  key: string;
  name: string;
  z: number;
  /** The run starts or closes here, so `z` was given and not measured. */
  isBenchmark?: true;
  /** A later reading of the same name that disagrees with `z`. */
  conflictingZ?: number;
}

/** A change to the draft, for example to `['legs', 1, 'distance']`. */
export type DraftEdit =
  | { type: 'setText'; path: FieldPath; text: string }
  | { type: 'insertRow'; tableKey: string; rowIndex: number; cells: Record<string, string> };

/** Advice on the input. The user applies its edits with one tap and can undo them. */
export interface Suggestion {
  title: RichText;
  detail: RichText;
  edits: DraftEdit[];
}

export interface Passage {
  /** ASCII snake_case name of the CSV column. */
  key: string;
  title: Label;
  text: RichText;
}

export interface WorkingStep {
  title: RichText;
  /** In symbols. */
  formula: RichText;
  /** The right side of `formula`, with its numbers. */
  substitution: RichText;
  result: Quantity;
}

/** The computation as a textbook sets it out. It is shown on screen and never exported. */
export interface Working {
  tables: ReportTable[];
  steps: WorkingStep[];
}

/** The stored result of a calculation. The screen, CSV, PDF, plan and CAD exports all render it. */
export interface Report {
  /** The answer, in large type. Values after the first are shown in pairs. */
  headline: ReportValue[];
  /** Secondary single values. */
  values: ReportValue[];
  /**
   * The keys of `headline` and `values` in the order of their CSV columns, if that differs. Other
   * `values` follow them, and other `headline` values have no column.
   */
  csvOrder?: string[];
  checks: Check[];
  warnings: Warning[];
  suggestions: Suggestion[];
  sketches: Sketch[];
  tables: ReportTable[];
  /** Prose that the user can copy, such as a parcel description. */
  passages: Passage[];
  points: OutputPoint[];
  levels: OutputLevel[];
  /** The method in one or two sentences, for whoever checks the result. */
  method: Label;
  working?: Working;
}
