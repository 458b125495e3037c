import { computeCalculation } from '@/calculators/core/computeCalculation';
import { buildDatasetChanges } from '@/calculators/core/datasetChanges';
import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import { planStoredLevels, planStoredPoints } from '@/calculators/propagation/storeOutputs';
import { findCalculator } from '@/calculators/registry';
import { completeJob, type Job, type JobOptions, runJob } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Calculation } from '@/model/calculation';
import { DEFAULT_CAPTURE_SETTINGS } from '@/model/captureSettings';
import type { Calibration, Georeference } from '@/model/georeference';
import { createId } from '@/model/id';
import type { GnssObservation } from '@/model/observation';
import { createPoint, isPlotted, type SurveyPoint } from '@/model/point';
import { createProject, type Project } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { METRIC_UNITS } from '@/quantities/units';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import { CONSTRUCTION_SAMPLES } from './constructionSamples';
import { CONTROL_SAMPLES } from './controlSamples';
import { createSampleDraft, type SampleCalculation } from './sampleCalculation';
import { SAMPLE_NOTES } from './sampleNotes';
import {
  BENCHMARK,
  CAPTURED_POINTS,
  type SamplePoint,
  SITE_ORIGIN,
  TYPED_POINTS,
} from './samplePoints';

const UTM_GEOREFERENCE: Georeference = {
  system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } },
  site: { latitude: -33.87, longitude: 151.2 },
  siteHeight: { value: 35, reference: 'seaLevel' },
};
const POLE_HEIGHT = 2;
/** EGM96 above the ellipsoid at the site, in metres. */
const GEOID_HEIGHT = 22.422;

function moveToGrid(point: SamplePoint): SamplePoint {
  return { ...point, e: SITE_ORIGIN.e + point.e, n: SITE_ORIGIN.n + point.n };
}

/** The RTK fix that reduces to `point`. */
function createObservation(point: SamplePoint, grid: ProjectGrid, time: number): GnssObservation {
  return {
    ...requireValue(grid.convertToGeographic(point), 'position'),
    rawHeight: requireValue(point.z, 'point.z') + GEOID_HEIGHT + POLE_HEIGHT,
    heightReference: 'ellipsoid',
    poleHeight: POLE_HEIGHT,
    horizontalAccuracy: 0.014,
    verticalAccuracy: 0.022,
    mocked: false,
    fixTime: time,
    sampleCount: 1,
    spread: null,
  };
}

/** Ties GNSS heights to the benchmark, without which stakeout gives no cut or fill. */
function createCalibration(grid: ProjectGrid, time: number): Calibration {
  const pair = {
    id: createId(),
    name: BENCHMARK.name,
    observedPointId: null,
    observation: createObservation(moveToGrid(BENCHMARK), grid, time),
    e: null,
    n: null,
    z: BENCHMARK.z,
    usesHorizontal: false,
    usesVertical: true,
  };
  return { pairs: [pair], horizontalModel: 'automatic', verticalModel: 'shift' };
}

function buildPoints({ id: projectId, createdAt }: Project, grid: ProjectGrid): SurveyPoint[] {
  const typedPoints = TYPED_POINTS.map((point) =>
    createPoint({ ...moveToGrid(point), projectId, createdAt, source: 'typed' }),
  );
  const capturedPoints = CAPTURED_POINTS.map((point) => {
    const observation = createObservation(moveToGrid(point), grid, createdAt);
    const position = grid.reduceObservation(observation);
    return createPoint({
      ...point,
      ...position,
      observation,
      projectId,
      createdAt,
      source: 'gnss',
    });
  });
  return [...typedPoints, ...capturedPoints];
}

/** Computes `sample` in the project, and adds it with its dataset, points and levels. */
function addCalculation(
  contents: ProjectContents,
  { type, title, texts, storeAs }: SampleCalculation,
  { getCombinedFactor }: ProjectGrid,
): ProjectContents {
  const { project, calculations, points, datasets } = contents;
  const definition = requireValue(findCalculator(type), `Calculator "${type}"`);
  const draft = createSampleDraft(definition, texts, points.filter(isPlotted), datasets);
  const context = { tolerances: project.tolerances, getCombinedFactor };
  const datasetsById = new Map(datasets.map((dataset) => [dataset.id, dataset]));
  const outcome = completeJob(computeCalculation(definition, draft, context, datasetsById));
  if (!outcome.ok) {
    const [{ code, path }] = outcome.errors;
    throw new Error(`Sample "${title}" fails with ${code} at ${path.join('.')}`);
  }
  // Lists show the latest first, so descending times keep the order of the job.
  const time = project.createdAt - calculations.length;
  const calculation: Calculation = {
    id: createId(),
    projectId: project.id,
    type,
    title,
    status: 'computed',
    inputVersion: definition.inputVersion,
    draft,
    result: outcome.result,
    createdAt: time,
    updatedAt: time,
  };
  const { report } = outcome.result;
  const request = {
    projectId: project.id,
    calculationId: calculation.id,
    points: createPagedPoints([points]).list,
    inputPointIds: listLinkedPointIds(definition.fields, draft),
    time: project.createdAt,
  };
  const outputs = storeAs ? report.points.map((point) => ({ ...point, ...storeAs })) : [];
  const pointVersions = [
    ...points,
    ...planStoredPoints(outputs, 'skip', request).points,
    ...planStoredLevels(report.levels, request),
  ];
  return {
    ...contents,
    calculations: [...calculations, calculation],
    points: [...new Map(pointVersions.map((point) => [point.id, point])).values()],
    datasets: datasets.concat(buildDatasetChanges(calculation, outcome.dataset, []).put ?? []),
  };
}

function* computeContents(project: Project, grid: ProjectGrid): Job<ProjectContents> {
  const notes = SAMPLE_NOTES.map((note, index) => {
    const time = project.createdAt - index;
    return { ...note, id: createId(), projectId: project.id, createdAt: time, updatedAt: time };
  });
  const points = buildPoints(project, grid);
  let contents: ProjectContents = { project, notes, points, calculations: [], datasets: [] };
  const samples = [...CONTROL_SAMPLES, ...CONSTRUCTION_SAMPLES];
  for (const [index, sample] of samples.entries()) {
    yield index / samples.length;
    contents = addCalculation(contents, sample, grid);
  }
  return contents;
}

/** Computes the sample project from its field data, with new ids. It writes nothing. */
export async function buildSampleProject(
  time: number,
  options?: JobOptions,
): Promise<ProjectContents> {
  const calibration = createCalibration(await loadProjectGrid(UTM_GEOREFERENCE), time);
  const georeference = { ...UTM_GEOREFERENCE, calibration };
  const project: Project = {
    ...createProject('Sample: Lot 12 depot', METRIC_UNITS, time),
    georeference,
    capture: { ...DEFAULT_CAPTURE_SETTINGS, poleHeight: POLE_HEIGHT, stakeTolerance: 0.02 },
  };
  return runJob(computeContents(project, await loadProjectGrid(georeference)), options);
}
