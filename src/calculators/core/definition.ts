import type { Job } from '@/core/job';
import type { Label } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import type { CodedGround } from '@/domain/fieldCodes/codedGround';
import type { DatasetPayload } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { Geometry } from '@/model/geometry';
import type { Migrations } from '@/model/migrations';
import type { Tolerances } from '@/model/project';
import type { Report, Suggestion } from '@/model/report';
import type { EntryFormat } from '@/quantities/units';

import type { DistanceScale } from './distanceScale';
import {
  type Fields,
  type InputOf,
  type InputPoint,
  type PartialInputOf,
  type RowPreviews,
} from './fields';

export interface CalculationContext {
  tolerances: Tolerances;
  scale: DistanceScale;
  /** The notation and unit in which the input was typed. */
  format: EntryFormat;
  /** For a calculator's one point set with `usesCode`. The result becomes stale when this changes. */
  readCodedGround(points: readonly InputPoint[]): Job<CodedGround>;
  /** The horizontal error, in metres, that all observed points share; null when it is unknown. */
  readTransformationAccuracy(): number | null;
}

export interface PointTexts {
  name?: string;
  e?: string;
  n?: string;
  z?: string;
}

export type RowTexts = Record<string, string | boolean | PointTexts>;

/** Field values as a user would type them. Omitted fields keep their defaults. */
export type DraftTexts = Record<string, string | boolean | PointTexts | RowTexts[]>;

/** A sketch in project coordinates is drawn from `geometry`, with dimensions added. */
export type ReportContent = Pick<Report, 'headline' | 'method'> &
  Partial<Omit<Report, 'warnings'>> & { geometry?: Geometry };

export interface CalculatorDefinition<Schema extends Fields = Fields, Result = unknown> {
  /** Stored with each calculation and used in file names: lowercase with hyphens. */
  type: string;
  label: Label;
  /** One line in the New menu on what the tool is for. */
  summary: Label;
  inputVersion: number;
  /** The entry at key N converts a draft of input version N to version N + 1. */
  inputMigrations?: Migrations<Draft>;
  fields: Schema;
  /**
   * `marks` are physical points that were measured: a new result corrects their coordinates, so they
   * keep their levels. Any other output is a location, and loses a measured level when it moves.
   * `unnamed` locations have only a description, and take the next point numbers when stored.
   */
  outputKind?: 'marks' | 'unnamed';
  /**
   * `choice` shows the grid or ground switch and prints the factor. `factor` supplies the factor
   * without a switch, for a tool that reports both values. Otherwise the scale is the identity.
   */
  usesScale?: 'choice' | 'factor';
  /** Returns a `Job` when the work can exceed about 100 ms without a JIT. */
  computeResult(
    input: InputOf<Schema>,
    context: CalculationContext,
  ): Outcome<Result> | Job<Outcome<Result>>;
  /** Omitted lists are empty. The outcome's warnings and the scale factor are added afterwards. */
  buildReport(result: Result, input: InputOf<Schema>, context: CalculationContext): ReportContent;
  /** For advice that needs the text as typed. `draft` has no blank rows, so indices match `input`. */
  findSuggestions?(
    result: Result,
    input: InputOf<Schema>,
    context: CalculationContext,
    draft: Draft,
  ): Suggestion[];
  /** The alignment or surface that other tools can use once this calculation is computed. */
  buildDataset?(result: Result): DatasetPayload | null;
  previewRows?(input: PartialInputOf<Schema>): RowPreviews;
  /** A worked example in metres and `ddd.mmss` that needs no project points or datasets. */
  example: { title: Label; texts: DraftTexts };
}

/** Infers the input and result types of a definition. */
export function defineCalculator<const Schema extends Fields, Result>(
  definition: CalculatorDefinition<Schema, Result>,
): CalculatorDefinition<Schema, Result> {
  return definition;
}
