import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { refreshCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import {
  type Conversion,
  convertRecords,
  countRecords,
  type GridRecords,
} from '@/domain/geodesy/change/convertRecords';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import type { GridConversion } from '@/domain/geodesy/change/gridConversion';
import { type Recomputation, recomputePoints } from '@/domain/geodesy/change/recomputePoints';
import {
  changesNumbers,
  findReinterpretation,
  NO_REINTERPRETATION,
  type Reinterpretation,
} from '@/domain/geodesy/change/reinterpretRecords';
import { initializeFromPoints } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import type { ProjectSummary } from '@/model/project';
import { type AxisOrder, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { applyGeoreferenceEdit, type EditResult, type GeoreferenceEdit } from './georeferenceEdit';
import { createProjectConversion, selectGridRecords } from './gridRecords';

/** Settings of a grid or a plan that can be applied to the project with it. */
export interface SuggestedUnits {
  lengthUnit?: LengthUnit | null;
  axisOrder?: AxisOrder | null;
}

/** What an edit would do, and the questions that it raises. */
export interface GeoreferencePreview extends EditResult {
  /** The project as it was read. */
  project: ProjectSummary;
  grid: ProjectGrid;
  recomputation: Recomputation;
  gridRecords: GridRecords;
  convertPoint: GridConversion;
  conversion: Conversion;
  /** Holds only the settings that differ from the project's. */
  suggestedUnits: SuggestedUnits;
  changesSystem: boolean;
  endsCalibration: boolean;
}

export async function previewGeoreferenceChange(
  reader: ProjectReader,
  projectId: string,
  edit: GeoreferenceEdit,
  jobOptions?: JobOptions,
): Promise<GeoreferencePreview> {
  const project = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const datasets = await readRecords(await reader.listDatasets(projectId), reader.getDataset);
  const editResult = applyGeoreferenceEdit(project, points, edit);
  const georeference = refreshCalibration(
    initializeFromPoints(editResult.georeference, points.all),
    points,
  );
  const previousGrid = await loadProjectGrid(project.georeference);
  const grid = await loadProjectGrid(georeference);
  const entries = await reader.listDependencies(projectId);
  const gridRecords = selectGridRecords(points.all, datasets, entries);
  const convertPoint = createProjectConversion(
    { georeference: project.georeference, grid: previousGrid },
    { georeference, grid },
  );

  function* computeEffects(): Job<Pick<GeoreferencePreview, 'recomputation' | 'conversion'>> {
    return {
      recomputation: yield* scaleProgress(recomputePoints(points.all, grid), 0, 0.4),
      conversion: yield* scaleProgress(convertRecords(gridRecords, convertPoint), 0.4, 1),
    };
  }

  const { units } = project;
  const lengthUnit = findLengthUnit(editResult.metresPerUnit ?? NaN);
  const otherAxisOrder = units.axisOrder === 'en' ? 'ne' : 'en';
  const setsFirstZone = previousGrid.code === '' && georeference.system.kind === 'utm';
  return {
    ...editResult,
    ...(await runJob(computeEffects(), jobOptions)),
    georeference,
    project,
    grid,
    gridRecords,
    convertPoint,
    suggestedUnits: {
      lengthUnit: lengthUnit === units.lengthUnit ? null : lengthUnit,
      axisOrder: editResult.hasSwappedAxes ? otherAxisOrder : null,
    },
    changesSystem:
      !setsFirstZone && !isSameSystem(project.georeference.system, georeference.system),
    endsCalibration: previousGrid.isCalibrated && !grid.isCalibrated,
  };
}

/** The grid records that are taken to be in the new grid already. */
export function getKeptRecords(preview: GeoreferencePreview, shouldConvert: boolean): GridRecords {
  return shouldConvert ? preview.conversion.unconvertible : preview.gridRecords;
}

/** How the numbers of the kept records must be read to lie on the new grid. */
export function suggestReinterpretation(
  preview: GeoreferencePreview,
  shouldConvert: boolean,
): Reinterpretation {
  const { project, georeference, grid, metresPerUnit = 1 } = preview;
  const { lengthUnit } = project.units;
  const isSameGrid = isSameSystem(project.georeference.system, georeference.system);
  if (isSameGrid && preview.hasSwappedAxes === undefined) return NO_REINTERPRETATION;
  return findReinterpretation(
    getKeptRecords(preview, shouldConvert),
    findLengthUnit(metresPerUnit) === lengthUnit ? 1 : metresPerUnit / METRES_PER_UNIT[lengthUnit],
    grid,
    georeference.site ? grid.convertToGrid(georeference.site) : null,
  );
}

/** Whether the change has any effect to show or question to ask. */
export function needsGeoreferenceReview(preview: GeoreferencePreview): boolean {
  const { recomputation, conversion, suggestedUnits } = preview;

  return (
    recomputation.points.length + countRecords(conversion) > 0 ||
    Boolean(suggestedUnits.lengthUnit ?? suggestedUnits.axisOrder) ||
    changesNumbers(suggestReinterpretation(preview, false)) ||
    (preview.changesSystem &&
      (preview.endsCalibration || countRecords(conversion.unconvertible) > 0))
  );
}
