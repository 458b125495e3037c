import type { CalculatorDefinition, DraftTexts, RowTexts } from '@/calculators/core/definition';
import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import type { Fields } from '@/calculators/core/fields';
import { requireValue } from '@/core/outcome';
import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { createSnapshot, type PlottedPoint } from '@/model/point';
import type { EntryFormat } from '@/quantities/units';

export interface SampleCalculation {
  type: string;
  title: string;
  /**
   * The input in metres and `ddd.mmss`. A string in a point field is the name of a project point, in
   * a point set a comma-separated list of codes, and in a dataset field a calculation's title.
   */
  texts: DraftTexts;
  /** Stores the output points in the project. `name` renames a sole output. */
  storeAs?: { name?: string; code: string };
}

const ENTRY_FORMAT: EntryFormat = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };

function findByName<Item extends { name: string }>(items: readonly Item[], name: string): Item {
  return requireValue(
    items.find((item) => item.name === name),
    `Sample record "${name}"`,
  );
}

function linkPoints(
  fields: Fields,
  texts: DraftTexts,
  points: readonly PlottedPoint[],
): DraftTexts {
  const linkedTexts = { ...texts };
  for (const [key, text] of Object.entries(texts)) {
    const field = requireValue(fields[key], `Field "${key}"`);
    if (field.kind === 'point' && typeof text === 'string') {
      linkedTexts[key] = createLinkedPoint(createSnapshot(findByName(points, text)), ENTRY_FORMAT);
    } else if (field.kind === 'table' && Array.isArray(text)) {
      linkedTexts[key] = text.map((row) => linkPoints(field.columns, row, points) as RowTexts);
    }
  }
  return linkedTexts;
}

/** The draft that a user gets by typing `texts` and picking the points and datasets that it names. */
export function createSampleDraft(
  { fields }: CalculatorDefinition,
  texts: DraftTexts,
  points: readonly PlottedPoint[],
  datasets: readonly DatasetSummary[],
): Draft {
  const draft = createDraft(fields, ENTRY_FORMAT, linkPoints(fields, texts, points));
  for (const [key, text] of Object.entries(texts)) {
    if (typeof text !== 'string') continue;
    if (fields[key].kind === 'pointSet') {
      const codes = text.split(',');
      const members = points.filter(({ code }) => code !== null && codes.includes(code));
      draft.values[key] = { type: 'pointSet', points: members.map(createSnapshot) };
    } else if (fields[key].kind === 'dataset') {
      const { id, name, revision } = findByName(datasets, text);
      draft.values[key] = { type: 'dataset', link: { datasetId: id, name, revision } };
    }
  }
  return draft;
}
