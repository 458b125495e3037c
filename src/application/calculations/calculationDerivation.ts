import { findSourceDataset } from '@/calculators/core/refreshLinks';
import { openCalculation, type OpenedCalculation } from '@/calculators/openCalculation';
import { msg } from '@/core/message';
import { createFailure } from '@/core/outcome';
import { skipUnreadable } from '@/storage/errors';

import type { Derivation } from '../dependencies/derivation';
import type { ProjectReader } from '../projectReader';
import { planCalculation } from './planCalculationSave';
import { refreshCodedLine } from './refreshCodedLine';

/** Null when the calculation is missing, damaged or from a newer release. */
export async function readOpenedCalculation(
  reader: ProjectReader,
  calculationId: string,
): Promise<OpenedCalculation | null> {
  const calculation = await skipUnreadable(reader.getCalculation(calculationId));
  return calculation && openCalculation(calculation);
}

/** The name of the drawing or code whose line a calculation links, when that line is gone. */
async function findMissingLineName(
  reader: ProjectReader,
  { calculation, definition }: OpenedCalculation,
): Promise<string | null> {
  const { sourceLine, codedLine } = calculation.draft;
  if (codedLine && (await refreshCodedLine(reader, calculation, definition)).isLineMissing)
    return codedLine.name;
  if (!sourceLine) return null;
  const datasets = await reader.listDatasets(calculation.projectId);
  return findSourceDataset(sourceLine, datasets) ? null : sourceLine.name;
}

export const calculationDerivation: Derivation = {
  listEntries: (reader, projectId) => reader.listDependencies(projectId),

  async describeEntry(reader, _projectId, id) {
    const { calculation, definition } = (await readOpenedCalculation(reader, id)) ?? {};
    return {
      title: calculation?.title ?? msg('A calculation'),
      path: `calculation/${id}`,
      locatesMarks: definition?.outputKind === 'marks',
    };
  },

  async planRefresh(reader, _projectId, id, options) {
    const openedCalculation = await readOpenedCalculation(reader, id);
    const name = openedCalculation && (await findMissingLineName(reader, openedCalculation));
    if (name !== null)
      return createFailure(
        'brokenLink',
        [],
        msg(
          'Its line in {name} is gone. Open it and choose Calculate to keep the last coordinates.',
          { name },
        ),
      );
    return openedCalculation
      ? planCalculation(reader, openedCalculation, options)
      : createFailure(
          'unreadable',
          [],
          msg('It is damaged, or was saved by a newer version of the app.'),
        );
  },
};
