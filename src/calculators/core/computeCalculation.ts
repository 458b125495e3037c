import type { Job } from '@/core/job';
import { bindJobLanguage, ENGLISH } from '@/core/language';
import { type Failure, type FieldPath, type Warning } from '@/core/outcome';
import type { DrawingChunk } from '@/domain/fieldCodes/codedDrawing';
import { selectCodedGround } from '@/domain/fieldCodes/codedGround';
import { type CalculationResult, type UsedContext } from '@/model/calculation';
import type { Dataset, DatasetPayload } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { EMPTY_GEOMETRY } from '@/model/geometry';
import type { DraftEdit, Report } from '@/model/report';

import type { CalculationContext, CalculatorDefinition } from './definition';
import { IDENTITY_SCALE } from './distanceScale';
import { isBlankRow } from './draft';
import { getRows } from './editDraft';
import type { Fields, InputOf } from './fields';
import { parseInput } from './parseInput';
import { describeScale } from './reportParts';
import {
  listPointUsage,
  omitUnusedElevations,
  type ProjectContext,
  resolveScale,
  trackTolerances,
} from './usedContext';

export interface Computation {
  ok: true;
  /** The domain result, which is not stored. */
  value: unknown;
  result: CalculationResult;
  dataset: DatasetPayload | null;
}

function removeBlankRows(fields: Fields, draft: Draft): Draft {
  const values = { ...draft.values };
  for (const [key, field] of Object.entries(fields)) {
    if (field.kind !== 'table') continue;
    const rows = getRows(draft, key).filter((row) => !isBlankRow(field, row));
    values[key] = { type: 'table', rows };
  }
  return { ...draft, values };
}

/** Converts a path into the parsed input, which has no blank rows, to a path into `draft`. */
function mapToDraftPath(fields: Fields, draft: Draft, path: FieldPath): FieldPath {
  const [key, inputIndex, ...rest] = path;
  const field = fields[key];
  if (field?.kind !== 'table' || typeof inputIndex !== 'number') return path;
  const rows = getRows(draft, String(key));
  const filledIndices = rows.flatMap((row, index) => (isBlankRow(field, row) ? [] : [index]));
  return [key, filledIndices[inputIndex] ?? rows.length, ...rest];
}

function mapToDraftEdit(fields: Fields, draft: Draft, edit: DraftEdit): DraftEdit {
  if (edit.type === 'setText') return { ...edit, path: mapToDraftPath(fields, draft, edit.path) };
  const [, rowIndex] = mapToDraftPath(fields, draft, [edit.tableKey, edit.rowIndex]);
  return { ...edit, rowIndex: rowIndex as number };
}

/** Fills the lists that `content` omits. */
export function completeReport(
  content: ReturnType<CalculatorDefinition['buildReport']>,
  warnings: Warning[],
): Report {
  return {
    headline: content.headline,
    values: content.values ?? [],
    checks: content.checks ?? [],
    warnings,
    suggestions: content.suggestions ?? [],
    sketches: content.sketches ?? [],
    tables: content.tables ?? [],
    passages: content.passages ?? [],
    points: content.points ?? [],
    levels: content.levels ?? [],
    method: content.method,
    ...(content.csvOrder && { csvOrder: content.csvOrder }),
    ...(content.working && { working: content.working }),
  };
}

/** `datasets` holds the datasets that the draft links, by id. */
function* computeDraft(
  definition: CalculatorDefinition,
  draft: Draft,
  project: ProjectContext,
  datasets?: ReadonlyMap<string, Dataset>,
  codedChunks: readonly DrawingChunk[] = [],
): Job<Computation | Failure> {
  const { fields } = definition;
  const parseResult = parseInput(fields, draft, datasets);
  if (parseResult.errors.length > 0) return { ok: false, errors: parseResult.errors };

  const readValues: Pick<UsedContext, 'codedGroundHash' | 'transformationAccuracy'> = {};
  const usedContext = {
    tolerances: {},
    ...resolveScale(definition, parseResult.input, draft.distanceBasis, project),
  };
  const scale = usedContext.scale ?? IDENTITY_SCALE;
  const usage = listPointUsage(fields, draft, scale.combinedFactor !== null);
  const input = omitUnusedElevations(fields, parseResult.input, usage) as InputOf<Fields>;
  const context: CalculationContext = {
    tolerances: trackTolerances(project.tolerances, usedContext.tolerances),
    scale,
    format: draft.format,
    *readCodedGround(points) {
      const ground = yield* selectCodedGround(
        codedChunks,
        new Set(points.map(({ pointId }) => pointId)),
      );
      readValues.codedGroundHash = ground.hash;
      return ground;
    },
    readTransformationAccuracy() {
      if (project.transformationAccuracy === undefined) return 0;
      return (readValues.transformationAccuracy = project.transformationAccuracy);
    },
  };
  const outcomeOrJob = definition.computeResult(input, context);
  const outcome = 'ok' in outcomeOrJob ? outcomeOrJob : yield* outcomeOrJob;
  if (!outcome.ok) {
    const errors = outcome.errors.map((error) => ({
      ...error,
      path: mapToDraftPath(fields, draft, error.path),
    }));
    return { ok: false, errors };
  }

  const { value, warnings } = outcome;
  const content = definition.buildReport(value, input, context);
  const suggestions = [
    ...(content.suggestions ?? []),
    ...(definition.findSuggestions?.(value, input, context, removeBlankRows(fields, draft)) ?? []),
  ];
  const report: Report = {
    ...completeReport(content, warnings),
    values: [
      ...(content.values ?? []),
      ...(definition.usesScale === 'choice' && usedContext.scale ? describeScale(scale) : []),
    ],

    suggestions: suggestions.map((suggestion) => ({
      ...suggestion,
      edits: suggestion.edits.map((edit) => mapToDraftEdit(fields, draft, edit)),
    })),
  };
  const dataset = definition.buildDataset?.(value) ?? null;
  return {
    ok: true,
    value,
    result: {
      report,
      geometry: content.geometry ?? EMPTY_GEOMETRY,
      context: { ...usedContext, ...readValues },
      usage,
    },
    dataset,
  };
}

/**
 * Takes a draft to its report. The result is the same in every interface language, so that an update
 * after a change of language renames no point.
 */
export function computeCalculation(
  ...parameters: Parameters<typeof computeDraft>
): Job<Computation | Failure> {
  return bindJobLanguage(ENGLISH, computeDraft(...parameters));
}
