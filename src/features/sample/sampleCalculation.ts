import { createCalculation } from '@/application/calculations/createCalculation';
import { planCalculation } from '@/application/calculations/planCalculationSave';
import { planLevelStorage } from '@/application/calculations/planLevelStorage';
import { planPointStorage } from '@/application/calculations/planPointStorage';
import { PendingProject } from '@/application/pendingProject';
import type { CalculatorDefinition, DraftTexts, RowTexts } from '@/calculators/core/definition';
import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import type { Fields } from '@/calculators/core/fields';
import { findCalculator } from '@/calculators/registry';
import { formatLabel, type Message } from '@/core/message';
import { requireValue } from '@/core/outcome';
import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { createSnapshot, type PlottedPoint } from '@/model/point';
import type { EntryFormat } from '@/quantities/units';

import { findByName, listPlottedPoints, requireSuccess, type SampleStep } from './sampleStep';

interface SampleCalculation {
  type: string;
  title: Message;
  /**
   * The input in metres and `ddd.mmss`. A string in a point field is the name of a project point, and
   * in a point set a comma-separated list of codes. `true` in a dataset field links the project's
   * first dataset of that kind.
   */
  texts: DraftTexts;
  /** Stores the output points in the project, with this code. */
  storedCode?: string;
}

const ENTRY_FORMAT: EntryFormat = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };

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
function createSampleDraft(
  { fields }: CalculatorDefinition,
  texts: DraftTexts,
  points: readonly PlottedPoint[],
  datasets: readonly DatasetSummary[],
): Draft {
  const draft = createDraft(fields, ENTRY_FORMAT, linkPoints(fields, texts, points));
  for (const [key, text] of Object.entries(texts)) {
    const field = fields[key];
    if (field.kind === 'pointSet' && typeof text === 'string') {
      draft.values[key] = { type: 'pointSet', points: [], query: { codes: text.split(',') } };
    } else if (field.kind === 'dataset') {
      const { id, name, revision } = requireValue(
        datasets.find(({ kind }) => kind === field.datasetKind),
        key,
      );
      draft.values[key] = { type: 'dataset', link: { datasetId: id, name, revision } };
    }
  }
  return draft;
}

/** Computes a calculation, and stores its points and levels. */
export function addCalculation(sample: SampleCalculation): SampleStep {
  const { type, texts, storedCode } = sample;
  return async (context) => {
    const title = formatLabel(sample.title);
    const { reader, projectId, times } = context;
    const definition = requireValue(findCalculator(type), `Calculator "${type}"`);
    const datasets = await reader.listDatasets(projectId);
    const draft = createSampleDraft(definition, texts, await listPlottedPoints(context), datasets);
    const calculation = createCalculation(definition, { projectId, title, draft });
    const { id } = calculation;
    const project = new PendingProject(reader).addChanges(
      requireSuccess(await planCalculation(reader, { calculation, definition }), title),
    );
    project.addChanges(await planLevelStorage(project, id));
    if (storedCode)
      project.addChanges(
        await planPointStorage(project, id, {
          omittedKeys: [],
          nameText: '',
          code: storedCode,
          conflictPolicy: 'skip',
          updatesEarlierPoints: false,
        }),
      );
    const savedCalculation = requireValue(await project.getCalculation(id), title);
    return project
      .addChanges({ calculations: { put: [{ ...savedCalculation, ...times }] } })
      .getChanges();
  };
}
