import { findSourceDataset } from '@/calculators/core/refreshLinks';
import { openCalculation, type OpenedCalculation } from '@/calculators/openCalculation';
import { msg } from '@/core/message';
import { createFailure } from '@/core/outcome';
import { skipUnreadable } from '@/storage/errors';

import type { Derivation } from '../dependencies/derivation';
import type { ProjectReader } from '../projectReader';
import { planCalculation } from './planCalculationSave';

/** Null when the calculation is missing, damaged or from a newer release. */
export async function readOpenedCalculation(
  reader: ProjectReader,
  calculationId: string,
): Promise<OpenedCalculation | null> {
  const calculation = await skipUnreadable(reader.getCalculation(calculationId));
  return calculation && openCalculation(calculation);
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

  async planRefresh(reader, projectId, id, options) {
    const openedCalculation = await readOpenedCalculation(reader, id);
    const sourceLine = openedCalculation?.calculation.draft.sourceLine;
    if (sourceLine && !findSourceDataset(sourceLine, await reader.listDatasets(projectId)))
      return createFailure(
        'brokenLink',
        [],
        msg(
          'Its line in {name} is gone. Open it and choose Calculate to keep the last coordinates.',
          { name: sourceLine.name },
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
