import { applyDraftEdit } from '@/calculators/core/editDraft';
import type { JobOptions } from '@/core/job';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';

import { readOpenedCalculation } from '../calculations/calculationDerivation';
import { planCalculation } from '../calculations/planCalculationSave';
import { planPointingCorrection, planSetupCorrection } from '../fieldBook/planFieldBookCorrection';
import { readSetupRecords } from '../fieldBook/readFieldBook';
import { planCalibrationEdit } from '../georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '../georeference/planGeoreferenceChange';
import { planHeightCorrection } from '../measurement/planHeightCorrection';
import { planNetworkFix } from '../network/planNetworkFix';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import type { FindingCorrection } from './finding';

/** Runs the command that `correction` stands for. Pass the result to `planReview`. */
export async function planFindingCorrection(
  reader: ProjectReader,
  projectId: string,
  correction: FindingCorrection,
  options?: JobOptions,
): Promise<Outcome<ChangeSet>> {
  switch (correction.kind) {
    case 'pointing':
      return planPointingCorrection(reader, projectId, correction);
    case 'network':
      return planNetworkFix(reader, projectId, correction.fix);
    case 'targetHeight': {
      const { setupId, pointingIds, value: targetHeight } = correction;
      return planPointingCorrection(reader, projectId, {
        setupId,
        pointingIds,
        values: { targetHeight },
      });
    }
    case 'poleHeight': {
      const { pointIds, value: poleHeight } = correction;
      const request = { pointIds, correction: { poleHeight }, correctsOtherPoints: false };
      return createSuccess(await planHeightCorrection(reader, projectId, request, options));
    }
    case 'instrumentHeight':
      return planSetupCorrection(reader, projectId, {
        setupId: correction.setupId,
        instrumentHeight: correction.value,
      });
    case 'prismConstant': {
      const { setupId, value: prismConstant } = correction;
      const { setup } = await readSetupRecords(reader, projectId, setupId);
      return planSetupCorrection(reader, projectId, {
        setupId,
        corrections: { ...setup.corrections, prismConstant },
      });
    }
    case 'mark': {
      const { setupId, bookedId, pointId } = correction;
      return planSetupCorrection(reader, projectId, {
        setupId,
        replacementIds: new Map([[bookedId, pointId]]),
      });
    }
    case 'draft': {
      const { calculation, definition } = requireValue(
        await readOpenedCalculation(reader, correction.calculationId),
        'calculation',
      );
      const draft = correction.edits.reduce(
        (editedDraft, edit) => applyDraftEdit(definition.fields, editedDraft, edit),
        calculation.draft,
      );
      return planCalculation(
        reader,
        { calculation: { ...calculation, draft }, definition },
        options,
      );
    }
    case 'calibrationMark': {
      const edit = {
        kind: 'useMark',
        pairId: correction.pairId,
        values: { [correction.usage]: false },
      } as const;
      const project = new PendingProject(reader).addChanges(
        await planCalibrationEdit(reader, projectId, edit),
      );
      project.addChanges(
        await planGeoreferenceChange(
          project,
          projectId,
          { edit: { kind: 'calibration' } },
          options,
        ),
      );
      return createSuccess(project.getChanges());
    }
  }
}
