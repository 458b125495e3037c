import { hasTypedGridValues } from '@/calculators/core/hasTypedGridValues';
import { findCalculator } from '@/calculators/registry';
import { type JobOptions, runJob } from '@/core/job';
import { includeIf } from '@/core/lists';
import { refreshCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import type { GridRecords } from '@/domain/geodesy/change/convertRecords';
import {
  type Reinterpretation,
  reinterpretRecords,
} from '@/domain/geodesy/change/reinterpretRecords';
import type { ChangeSet } from '@/model/changeSet';
import { applyLengthUnit, type Units } from '@/quantities/units';

import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import type { GeoreferenceEdit } from './georeferenceEdit';
import { reduceObservedPoints } from './planCalibrationRefresh';
import {
  type GeoreferencePreview,
  getKeptRecords,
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

/**
 * Detaches the moved records of calculations that hold typed coordinates or bearings, which would
 * put them back on the previous grid. Any other calculation follows its linked inputs.
 */
async function detachFromTypedSources(
  reader: ProjectReader,
  { points, datasets }: GridRecords,
): Promise<GridRecords> {
  const sourceIds = new Set([
    ...points.flatMap(({ positionOrigin }) => positionOrigin?.calculationId ?? []),
    ...datasets.flatMap(({ calculationId }) => calculationId ?? []),
  ]);
  const sources = await readRecords(
    [...sourceIds].map((id) => ({ id })),
    reader.getCalculation,
  );
  for (const { id, type, draft } of sources) {
    const fields = findCalculator(type)?.fields;
    if (fields && !hasTypedGridValues(fields, draft)) sourceIds.delete(id);
  }
  return {
    points: points.map((point) =>
      sourceIds.has(point.positionOrigin?.calculationId ?? '')
        ? { ...point, positionOrigin: null }
        : point,
    ),
    datasets: datasets.map((dataset) =>
      sourceIds.has(dataset.calculationId ?? '') ? { ...dataset, calculationId: null } : dataset,
    ),
  };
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

  const keptRecords = getKeptRecords(preview, shouldConvert);
  const groups = [
    await runJob(reinterpretRecords(keptRecords, reinterpretation, preview.grid), jobOptions),
    ...includeIf(shouldConvert, preview.conversion),
  ];
  const movedRecords = await detachFromTypedSources(reader, {
    points: groups.flatMap(({ points }) => points),
    datasets: groups.flatMap(({ datasets }) => datasets),
  });

  // A control point that moved takes its calibration mark along.
  const georeference = refreshCalibration(preview.georeference, {
    findById: (pointId) => movedRecords.points.find(({ id }) => id === pointId),
  });
  const observedPoints =
    georeference === preview.georeference
      ? preview.recomputation.points
      : await reduceObservedPoints(reader, projectId, georeference, jobOptions);
  return {
    project: { georeference, units: applySuggestedUnits(project.units, acceptedUnits) },
    points: { put: observedPoints.concat(movedRecords.points, preview.addedPoint ?? []) },
    datasets: { put: movedRecords.datasets },
  };
}
