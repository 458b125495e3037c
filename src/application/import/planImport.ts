import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { type RichText, t } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import { scalePointCode } from '@/domain/fieldCodes/scaleCode';
import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import type { Bounds } from '@/domain/geometry/plane';
import type { FileContents, UnreadItem } from '@/formats/import/fileContents';
import type { ChangeSet } from '@/model/changeSet';
import type { CodeLibrary } from '@/model/codeLibrary';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Project } from '@/model/project';
import { applyLengthUnit, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { planUnitChange } from '../codes/planUnitChange';
import { readCodeLibrary } from '../codes/readCodedDrawing';
import { planLineRelinking } from '../geometry/planLineRelinking';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { checkPositions, findProjectBounds, type NamedPosition } from './checkPositions';
import { convertDatasets, type NamedPayload } from './convertDatasets';
import { convertPoints } from './convertPoints';
import { listNotes, listPlaceholderPoints, listWarnings } from './describeImport';
import { type ImportAnswers, resolveSettings } from './importSettings';
import { type Converter, loadConverter } from './loadConverter';
import { loadDeclaredSystem } from './loadDeclaredSystem';
import { type LayerResolution, resolveLayers } from './resolveLayers';
import { type NameResolution, resolveNames } from './resolveNames';

export interface ImportRequest {
  projectId: string;
  fileName: string;
  contents: FileContents;
  answers: ImportAnswers;
  time: number;
}

interface ImportContext extends ImportRequest {
  project: Project;
  projectPoints: PointList;
  library: CodeLibrary;
}

/** Everything that an import would do, in project coordinates. */
export interface ImportPlan {
  converter: Converter;
  projectBounds: Bounds | null;
  names: NameResolution;
  layers: LayerResolution;
  warnings: Warning[];
  notes: RichText[];
  unreadItems: UnreadItem[];
  /** The file's unit, when a project without points is in another. */
  suggestedUnit: LengthUnit | null;
  /** Whether it overwrites points or datasets, so that its consequences need a review. */
  replacesRecords: boolean;
  /** The one write that applies the plan. */
  changes: ChangeSet;
}

/** The first vertex of each line, alignment and surface. */
function listStartPositions(dataset: NamedPayload): NamedPosition[] {
  const { name } = dataset;
  if (dataset.kind === 'alignment') return [{ ...dataset.content.elements[0], name }];
  if (dataset.kind === 'surface') {
    const [e, n] = dataset.content.coordinates;
    return [{ e, n, name }];
  }
  const { lines, blocks = [], instances = [] } = dataset.content;
  return [
    ...lines.map((line, index) => ({
      ...line.vertices[0],
      name: line.name || t('Line {number}', { number: index + 1 }),
    })),
    ...instances.map(({ e, n, blockIndex }) => ({ e, n, name: blocks[blockIndex].name })),
  ];
}

function findSuggestedUnit(
  { project, projectPoints }: ImportContext,
  { settings }: Converter,
): LengthUnit | null {
  const { isGeographic, openQuestions, metresPerUnit } = settings;
  if (projectPoints.all.length > 0 || isGeographic || openQuestions.includes('unit')) return null;
  const unit = findLengthUnit(metresPerUnit);
  return unit === project.units.lengthUnit ? null : unit;
}

/** Without its extension, and without the " (1)" that a browser adds to a second download. */
function getLineworkName(fileName: string): string {
  return fileName.replace(/(.)\.\w+$/, '$1').replace(/(.) \(\d+\)$/, '$1');
}

type Conversion = Pick<ImportPlan, 'projectBounds' | 'names' | 'warnings' | 'unreadItems'> & {
  payloads: NamedPayload[];
};

function* convertContents(context: ImportContext, converter: Converter): Job<Conversion> {
  const { fileName, contents, answers, project, projectPoints, library, time } = context;
  const unreadItems = contents.unreadItems.slice();
  const record = { projectId: project.id, createdAt: time };
  const pointJob = convertPoints(converter, contents.points, record, unreadItems);
  const convertedPoints = yield* scaleProgress(pointJob, 0, 0.5);
  const nameJob = resolveNames(convertedPoints, projectPoints, {
    sameMark: answers.sameMarkAction ?? 'rename',
    different: answers.duplicateAction ?? 'rename',
  });
  const names = yield* scaleProgress(nameJob, 0.5, 0.6);
  const codeJob = mapInSlices(names.points, (point) =>
    redirectPointCode(library, point, names.newNames),
  );
  names.points = yield* scaleProgress(codeJob, 0.6, 0.65);
  const datasetJob = convertDatasets(converter, contents, getLineworkName(fileName), unreadItems);
  const payloads = yield* scaleProgress(datasetJob, 0.65, 0.9);

  const projectBounds = findProjectBounds(projectPoints.all, project.georeference, converter.grid);
  const positions = [...names.points.filter(isPlotted), ...payloads.flatMap(listStartPositions)];
  const flags = yield* scaleProgress(checkPositions(positions, projectBounds, converter), 0.9, 1);
  return {
    projectBounds,
    names,
    payloads,
    warnings: flags.concat(listWarnings(contents, names.points, converter, project)),
    unreadItems: unreadItems.sort((a, b) => (a.lineNumber ?? 0) - (b.lineNumber ?? 0)),
  };
}

function planProjectChanges(
  { contents, answers, project }: ImportContext,
  { converter, names, suggestedUnit }: Pick<ImportPlan, 'converter' | 'names' | 'suggestedUnit'>,
): ChangeSet['project'] {
  const order = contents.layout?.unlabelledPair?.order;
  return {
    georeference: initializeSiteHeight(converter.georeference, names.points),
    importAxisOrder: order === 'en' || order === 'ne' ? order : project.importAxisOrder,
    ...(suggestedUnit &&
      answers.shouldApplyUnit && { units: applyLengthUnit(project.units, suggestedUnit) }),
  };
}

/** Computes the changes of an import without writing them. */
export async function planImport(
  reader: ProjectReader,
  request: ImportRequest,
  options?: JobOptions,
): Promise<ImportPlan> {
  const { projectId, contents, answers, time } = request;
  const project = await readProject(reader, projectId);
  const library = await readCodeLibrary(reader, projectId);
  const context = {
    ...request,
    project,
    library,
    projectPoints: await reader.getPoints(projectId),
  };
  const { declaredSystem } = contents;
  const usesGrid = !(answers.isGeographic ?? contents.isGeographic);
  const system =
    declaredSystem && usesGrid
      ? await loadDeclaredSystem(declaredSystem, project.georeference.system)
      : null;
  const settings = resolveSettings(contents, system, project, answers);
  const converter = await loadConverter(contents, settings, project.georeference);

  const suggestedUnit = findSuggestedUnit(context, converter);
  const lengthUnit = (answers.shouldApplyUnit && suggestedUnit) || project.units.lengthUnit;
  // The distances in codes are in the file's unit, when that is one that surveys are measured in.
  const codeUnit = (!settings.isGeographic && findLengthUnit(settings.metresPerUnit)) || lengthUnit;
  const factor = METRES_PER_UNIT[codeUnit] / METRES_PER_UNIT[lengthUnit];
  const placeholders = new Set(listPlaceholderPoints(contents));
  const points = await runJob(
    mapInSlices(contents.points, (point) =>
      scalePointCode(library, placeholders.has(point) ? { ...point, height: null } : point, factor),
    ),
  );

  const { payloads, ...conversion } = await runJob(
    convertContents({ ...context, contents: { ...contents, points } }, converter),
    options,
  );
  const action = answers.duplicateLayerAction ?? 'rename';
  const layers = await resolveLayers(reader, payloads, { projectId, time, action });
  const plan = {
    ...conversion,
    converter,
    layers,
    suggestedUnit,
  };
  const pendingProject = new PendingProject(reader).addChanges(
    await planUnitChange(reader, projectId, { lengthUnit }),
  );
  pendingProject.addChanges(await planLineRelinking(pendingProject, layers.datasets));
  return {
    ...plan,
    replacesRecords:
      plan.names.replacedCount > 0 || (action === 'replace' && layers.existingNames.length > 0),
    notes: listNotes(contents, plan, project),
    changes: {
      ...pendingProject.getChanges(),
      project: planProjectChanges(context, plan),
      points: { put: plan.names.points },
      datasets: { put: layers.datasets },
    },
  };
}
