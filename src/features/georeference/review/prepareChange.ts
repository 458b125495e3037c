import { readProject } from '@/application/readRecords';
import { type JobOptions, runJob } from '@/core/job';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import {
  buildChangeSet,
  type ChangePlan,
  planGeoreferenceChange,
} from '@/domain/geodesy/change/planGeoreferenceChange';
import { initializeFromPoints } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import type { ProjectSummary } from '@/model/project';
import { applyLengthUnit, type AxisOrder, type LengthUnit, type Units } from '@/quantities/units';
import type { Store } from '@/storage/store';

import type { GeoreferenceEdit } from '../useGeoreferenceWriter';

/** Settings of a grid or a plan that the project may adopt with it. */
export interface SuggestedUnits {
  lengthUnit?: LengthUnit | null;
  axisOrder?: AxisOrder | null;
}

export interface ChangeRequest {
  /** The question that heads the review. */
  title: string;
  undoMessage: string;
  editGeoreference: GeoreferenceEdit;
  suggestedUnits?: SuggestedUnits;
  /** A point in the new grid to store in the same write. */
  addedPoint?: SurveyPoint;
  onApplied?: () => void;
}

export interface PreparedChange {
  request: ChangeRequest;
  /** The project as it was when `plan` was made. */
  project: ProjectSummary;
  plan: ChangePlan;
  /** The parts of the request's offer that differ from the project's settings. */
  suggestedUnits: SuggestedUnits;
  changesSystem: boolean;
  endsCalibration: boolean;
}

export interface ChangeAnswers {
  shouldConvert: boolean;
  acceptedUnits: SuggestedUnits;
}

export async function prepareChange(
  store: Store,
  projectId: string,
  request: ChangeRequest,
  jobOptions: JobOptions,
): Promise<PreparedChange> {
  const project = await readProject(store, projectId);
  const points = (await store.getPoints(projectId)).all;
  const summaries = await store.listDatasets(projectId);
  const datasets = await Promise.all(summaries.map(({ id }) => store.getDataset(id)));
  const georeference = initializeFromPoints(request.editGeoreference(project.georeference), points);
  const previousGrid = await loadProjectGrid(project.georeference);
  const grid = await loadProjectGrid(georeference);
  const job = planGeoreferenceChange({
    georeference,
    previousGrid,
    grid,
    points,
    datasets: datasets.filter((dataset) => dataset !== null),
  });
  const setsFirstZone = previousGrid.code === '' && georeference.system.kind === 'utm';
  const { lengthUnit, axisOrder } = request.suggestedUnits ?? {};
  return {
    request,
    project,
    plan: await runJob(job, jobOptions),
    suggestedUnits: {
      lengthUnit: lengthUnit === project.units.lengthUnit ? null : lengthUnit,
      axisOrder: axisOrder === project.units.axisOrder ? null : axisOrder,
    },
    changesSystem:
      !setsFirstZone && !isSameSystem(project.georeference.system, georeference.system),
    endsCalibration: previousGrid.isCalibrated && !grid.isCalibrated,
  };
}

/** Whether the change has any effect to show or question to ask. */
export function needsReview(change: PreparedChange): boolean {
  const { recomputation, conversion } = change.plan;
  const movedCount =
    recomputation.points.length + conversion.points.length + conversion.datasets.length;
  const unconvertibleCount =
    conversion.unconvertiblePointCount + conversion.unconvertibleDatasetNames.length;
  return (
    movedCount > 0 ||
    Boolean(change.suggestedUnits.lengthUnit ?? change.suggestedUnits.axisOrder) ||
    (change.changesSystem && (change.endsCalibration || unconvertibleCount > 0))
  );
}

function applySuggestedUnits(units: Units, { lengthUnit, axisOrder }: SuggestedUnits): Units {
  const ordered = { ...units, axisOrder: axisOrder ?? units.axisOrder };
  if (!lengthUnit) return ordered;
  return applyLengthUnit(ordered, lengthUnit);
}

export function buildReviewedChanges(change: PreparedChange, answers: ChangeAnswers): ChangeSet {
  const changes = buildChangeSet(change.plan, answers.shouldConvert);
  return {
    ...changes,
    project: {
      ...changes.project,
      units: applySuggestedUnits(change.project.units, answers.acceptedUnits),
    },
    points: { put: changes.points?.put?.concat(change.request.addedPoint ?? []) },
  };
}
