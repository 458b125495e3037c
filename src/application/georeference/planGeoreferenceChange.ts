import { type JobOptions } from '@/core/job';
import { countRecords } from '@/domain/geodesy/change/convertRecords';
import { changesNumbers, type Reinterpretation } from '@/domain/geodesy/change/reinterpretRecords';
import type { ChangeSet } from '@/model/changeSet';
import { applyLengthUnit, type Units } from '@/quantities/units';

import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import type { GeoreferenceEdit } from './georeferenceEdit';
import { planCalibrationRefresh } from './planCalibrationRefresh';
import { planCodeConversion } from './planCodeConversion';
import { planGridTransform } from './planGridTransform';
import {
  type GeoreferencePreview,
  previewGeoreferenceChange,
  type SuggestedUnits,
  suggestReinterpretation,
} from './previewGeoreferenceChange';

export interface GeoreferenceAnswers {
  /** Grid points and datasets keep their place on the ground. By default they keep their numbers. */
  shouldConvert?: boolean;
  /** By default, the preview's `suggestedUnits`. */
  acceptedUnits?: SuggestedUnits;
  /** By default, the result of `suggestReinterpretation`. */
  reinterpretation?: Reinterpretation;
}

interface GeoreferenceChangeRequest extends GeoreferenceAnswers {
  edit: GeoreferenceEdit;
  /** A preview of `edit`, which is reused unless the project has changed since. */
  preview?: GeoreferencePreview;
}

function applySuggestedUnits(units: Units, { lengthUnit, axisOrder }: SuggestedUnits): Units {
  const orderedUnits = { ...units, axisOrder: axisOrder ?? units.axisOrder };
  return lengthUnit ? applyLengthUnit(orderedUnits, lengthUnit) : orderedUnits;
}

/** Changes the system, the datum shift or the calibration, with every coordinate that depends on it. */
export async function planGeoreferenceChange(
  reader: ProjectReader,
  projectId: string,
  request: GeoreferenceChangeRequest,
  jobOptions?: JobOptions,
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  const preview =
    request.preview?.project.updatedAt === project.updatedAt
      ? request.preview
      : await previewGeoreferenceChange(reader, projectId, request.edit, jobOptions);
  const {
    shouldConvert = false,
    acceptedUnits = preview.suggestedUnits,
    reinterpretation = suggestReinterpretation(preview, shouldConvert),
  } = request;

  const { georeference, grid, recomputation, conversion, addedPoint } = preview;
  const pendingProject = new PendingProject(reader).addChanges({
    project: { georeference, units: applySuggestedUnits(project.units, acceptedUnits) },
    points: { put: recomputation.points.concat(addedPoint ?? []) },
  });
  const convertPoint = shouldConvert && countRecords(conversion) > 0 ? preview.convertPoint : null;
  const transform = { convertPoint, reinterpretation, grid };
  if (convertPoint || changesNumbers(reinterpretation)) {
    pendingProject.addChanges(
      await planGridTransform(pendingProject, preview, transform, jobOptions),
    );
    // A control point that moved takes its calibration mark along.
    pendingProject.addChanges(await planCalibrationRefresh(pendingProject, projectId, jobOptions));
  }
  return pendingProject
    .addChanges(await planCodeConversion(reader, pendingProject, projectId, transform))
    .getChanges();
}
