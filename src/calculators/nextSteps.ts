import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { createSnapshot, type PlottedPoint } from '@/model/point';

import type { DraftTexts } from './core/definition';
import { createDraft, createLinkedDataset, isFieldVisible } from './core/draft';
import type { Field, Fields } from './core/fields';
import { CROSSFALL_FIELDS, DESIGN_LEVEL_KEYS } from './roads/alignmentFields';
import { CENTRELINE_FIELDS } from './roads/centrelineSource';
import { ROAD_TYPE } from './roads/roadViews';

/** A computed calculation, with what it has added to the project. */
export interface StepSource {
  type: string;
  draft: Draft;
  dataset: DatasetSummary | undefined;
  /** The project points that it stored or levelled. */
  points: readonly PlottedPoint[];
  /** The draft of the Alignment pegs calculation that those points came from. */
  pegDraft?: Draft;
}

/** A calculator that continues from the result of another. */
export interface NextStep {
  type: string;
  /** What the source must have produced. It fills the first visible field that can take it. */
  input?: 'dataset' | 'points' | 'corners';
  texts?: DraftTexts;
  /** Fields that both calculators declare with the same meaning. */
  copiedKeys?: readonly string[];
  /** Fields that are copied from `StepSource.pegDraft`. */
  pegKeys?: readonly string[];
}

const SECTION_DESIGN_KEYS = [
  ...Object.keys({ ...CENTRELINE_FIELDS, ...CROSSFALL_FIELDS }),
  'depth',
];

const ROAD_STEP: NextStep = { type: ROAD_TYPE, input: 'dataset', texts: { source: 'alignment' } };

const ALIGNMENT_STEPS: readonly NextStep[] = [
  { type: 'alignment-pegs', input: 'dataset' },
  { type: 'chainage-offset', input: 'dataset' },
  { type: 'cut-sheet', input: 'dataset' },
  { type: 'cross-sections', input: 'dataset', texts: { centreline: 'alignment' } },
  { type: 'surface-sections', input: 'dataset' },
];

/** By the type of the source, in the order of the work on site. */
export const NEXT_STEPS: Readonly<Record<string, readonly NextStep[] | undefined>> = {
  deed: [{ type: 'area', input: 'corners' }],
  curve: [
    { type: 'vertical-curve', input: 'dataset' },
    ROAD_STEP,
    { type: 'chainage-offset', input: 'dataset' },
  ],
  'vertical-curve': [ROAD_STEP, ...ALIGNMENT_STEPS],
  alignment: ALIGNMENT_STEPS,
  'alignment-pegs': [{ type: 'level-book', input: 'points' }],
  'level-book': [
    {
      type: 'cut-sheet',
      input: 'points',
      pegKeys: [...Object.keys(CENTRELINE_FIELDS), ...DESIGN_LEVEL_KEYS],
    },
    {
      type: 'cross-sections',
      input: 'points',
      texts: { centreline: 'alignment', source: 'points' },
      pegKeys: SECTION_DESIGN_KEYS,
    },
    { type: 'surface', input: 'points' },
  ],
  'cut-sheet': [
    {
      type: 'cross-sections',
      copiedKeys: [...SECTION_DESIGN_KEYS, 'source', 'points'],
    },
  ],
  surface: [
    { type: 'surface-volume', input: 'dataset', texts: { source: 'saved' } },
    { type: 'surface-sections', input: 'dataset' },
  ],
};

export function listNextSteps({ type, dataset, points }: StepSource): NextStep[] {
  const hasInput = {
    dataset: dataset !== undefined,
    points: points.length > 0,
    corners: points.length > 0,
  };
  return (NEXT_STEPS[type] ?? []).filter(({ input }) => !input || hasInput[input]);
}

/** The draft has the format of the source, so that copied text keeps its value. */
export function createStepDraft(fields: Fields, step: NextStep, source: StepSource): Draft {
  const pegDraft = step.pegKeys && source.pegDraft;
  const [sourceDraft, keys] = pegDraft ? [pegDraft, step.pegKeys] : [source.draft, step.copiedKeys];
  const draft = createDraft(fields, sourceDraft.format, step.texts);
  const { values } = draft;
  for (const key of keys ?? []) values[key] = sourceDraft.values[key];
  const findKey = (isMatch: (field: Field) => boolean): string | undefined =>
    Object.keys(fields).find(
      (key) => isMatch(fields[key]) && isFieldVisible(fields[key], { fields, values }),
    );
  if (step.input === 'dataset' && source.dataset) {
    const { kind } = source.dataset;
    const key = findKey((field) => field.kind === 'dataset' && field.datasetKind === kind);
    if (key) values[key] = createLinkedDataset(source.dataset);
  }
  if (step.input === 'points') {
    const key = findKey((field) => field.kind === 'pointSet');
    if (key) values[key] = { type: 'pointSet', points: source.points.map(createSnapshot) };
  }
  return draft;
}
