import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import type { RichText } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import type { Bounds } from '@/domain/geometry/plane';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset, DatasetSummary } from '@/model/dataset';
import { createId } from '@/model/id';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName } from '@/model/pointNames';
import type { Project } from '@/model/project';
import { applyLengthUnit, type LengthUnit } from '@/quantities/units';

import { checkPositions, findProjectBounds, type NamedPosition } from './checkPositions';
import { convertDatasets, type NamedPayload } from './convertDatasets';
import { convertPoints } from './convertPoints';
import { listNotes, listWarnings } from './describeImport';
import type { FileContents, UnreadItem } from './fileContents';
import { type ImportAnswers, loadDeclaredSystem, resolveSettings } from './importSettings';
import { type Converter, loadConverter } from './loadConverter';
import { type NameResolution, resolveNames } from './resolveNames';

export interface ImportRequest {
  fileName: string;
  contents: FileContents;
  answers: ImportAnswers;
  project: Project;
  projectPoints: PointList;
  projectDatasets: readonly DatasetSummary[];
  time: number;
}

/** Everything that an import would do, in project coordinates. */
export interface ImportPlan {
  converter: Converter;
  projectBounds: Bounds | null;
  names: NameResolution;
  datasets: Dataset[];
  warnings: Warning[];
  notes: RichText[];
  unreadItems: UnreadItem[];
  /** The file's unit, when a project without points is in another. */
  suggestedUnit: LengthUnit | null;
  /** The one write that applies the plan. */
  changes: ChangeSet;
}

function buildDatasets(payloads: NamedPayload[], request: ImportRequest): Dataset[] {
  const keys = new Set(request.projectDatasets.map(({ kind, name }) => `${kind} ${name}`));
  return payloads.map((payload) => {
    const name = findSuffixedName(payload.name, (other) => keys.has(`${payload.kind} ${other}`));
    keys.add(`${payload.kind} ${name}`);
    return {
      ...payload,
      name,
      id: createId(),
      projectId: request.project.id,
      revision: createId(),
      calculationId: null,
      createdAt: request.time,
    };
  });
}

/** The first vertex of each line, alignment and surface. */
function listStartPositions(dataset: Dataset): NamedPosition[] {
  const { name } = dataset;
  if (dataset.kind === 'alignment') return [{ ...dataset.content.elements[0], name }];
  if (dataset.kind === 'surface') {
    const [e, n] = dataset.content.coordinates;
    return [{ e, n, name }];
  }
  return dataset.content.lines.map((line, index) => ({
    ...line.vertices[0],
    name: line.name || `Line ${index + 1}`,
  }));
}

function findSuggestedUnit(
  { project, projectPoints }: ImportRequest,
  { settings }: Converter,
): LengthUnit | null {
  const { isGeographic, openQuestions, metresPerUnit } = settings;
  if (projectPoints.all.length > 0 || isGeographic || openQuestions.includes('unit')) return null;
  const unit = findLengthUnit(metresPerUnit);
  return unit === project.units.lengthUnit ? null : unit;
}

function* buildPlan(request: ImportRequest, converter: Converter): Job<ImportPlan> {
  const { fileName, contents, answers, project, projectPoints, time } = request;
  const unreadItems = contents.unreadItems.slice();
  const record = { projectId: project.id, createdAt: time };
  const pointJob = convertPoints(converter, contents.points, record, unreadItems);
  const converted = yield* scaleProgress(pointJob, 0, 0.5);
  const nameJob = resolveNames(converted, projectPoints, answers.duplicateAction ?? 'rename');
  const names = yield* scaleProgress(nameJob, 0.5, 0.65);
  const { points } = names;
  const lineworkName = fileName.replace(/(.)\.\w+$/, '$1');
  const datasetJob = convertDatasets(converter, contents, lineworkName, unreadItems);
  const datasets = buildDatasets(yield* scaleProgress(datasetJob, 0.65, 0.9), request);

  const projectBounds = findProjectBounds(projectPoints.all, project.georeference, converter.grid);
  const positions = [...points.filter(isPlotted), ...datasets.flatMap(listStartPositions)];
  const flags = yield* scaleProgress(checkPositions(positions, projectBounds, converter), 0.9, 1);
  const order = contents.layout?.unlabelledPair?.order;
  const suggestedUnit = findSuggestedUnit(request, converter);
  return {
    converter,
    suggestedUnit,
    projectBounds,
    names,
    datasets,
    warnings: flags.concat(listWarnings(contents, points, converter, project)),
    notes: listNotes(contents, names, converter, project),
    unreadItems: unreadItems.sort((a, b) => (a.lineNumber ?? 0) - (b.lineNumber ?? 0)),
    changes: {
      project: {
        georeference: initializeSiteHeight(converter.georeference, points),
        importAxisOrder: order === 'en' || order === 'ne' ? order : project.importAxisOrder,
        ...(suggestedUnit &&
          answers.shouldApplyUnit && { units: applyLengthUnit(project.units, suggestedUnit) }),
      },
      points: { put: points },
      datasets: { put: datasets },
    },
  };
}

/** Computes the changes of an import without writing them. */
export async function planImport(
  request: ImportRequest,
  options?: JobOptions,
): Promise<ImportPlan> {
  const { contents, answers, project } = request;
  const { declaredSystem } = contents;
  const usesGrid = !(answers.isGeographic ?? contents.isGeographic);
  const system = declaredSystem && usesGrid ? await loadDeclaredSystem(declaredSystem) : null;
  const settings = resolveSettings(contents, system, project, answers);
  const converter = await loadConverter(contents, settings, project.georeference);
  return runJob(buildPlan(request, converter), options);
}
