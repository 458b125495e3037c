import { computeDraft } from '@/application/calculations/computeDraft';
import { planCalculationSave } from '@/application/calculations/planCalculationSave';
import { planLevelStorage } from '@/application/calculations/planLevelStorage';
import { planPointStorage } from '@/application/calculations/planPointStorage';
import type { StoreChoice } from '@/application/calculations/planStoredPoints';
import { readProjectInputs } from '@/application/dependencies/projectInputs';
import { PendingProject } from '@/application/pendingProject';
import { convertToContents, createEmptyReader } from '@/application/unsavedProject';
import { planPegUpgrade } from '@/application/upgrade/planFieldUpgrade';
import { findCalculator } from '@/calculators/registry';
import { type JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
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

/** Computes `sample` with the commands that the screens call, and stores its points and levels. */
async function addCalculation(
  pendingProject: PendingProject,
  project: Project,
  sample: SampleCalculation,
  times: Pick<Calculation, 'createdAt' | 'updatedAt'>,
): Promise<void> {
  const { type, title, texts, storeAs } = sample;
  const definition = requireValue(findCalculator(type), `Calculator "${type}"`);
  const { points, datasets } = await readProjectInputs(pendingProject, project.id);
  const identity = { id: createId(), projectId: project.id };
  const typedDraft = createSampleDraft(definition, texts, points.all.filter(isPlotted), datasets);
  const { draft, outcome } = await computeDraft(
    pendingProject,
    { ...identity, draft: typedDraft },
    definition,
  );
  if (!outcome.ok) {
    const [{ code, path }] = outcome.errors;
    throw new Error(`Sample "${title}" fails with ${code} at ${path.join('.')}`);
  }
  const { inputVersion } = definition;
  const calculation: Calculation = {
    ...identity,
    type,
    title,
    status: 'computed',
    inputVersion,
    draft,
    result: outcome.result,
    ...times,
  };
  pendingProject.addChanges(
    await planCalculationSave(pendingProject, calculation, outcome.dataset),
  );
  pendingProject.addChanges(await planLevelStorage(pendingProject, identity.id));
  if (!storeAs) return;
  const choice: StoreChoice = {
    omittedKeys: [],
    nameText: storeAs.name ?? '',
    code: storeAs.code,
    conflictPolicy: 'skip',
    updatesEarlierPoints: false,
  };
  pendingProject.addChanges(await planPointStorage(pendingProject, identity.id, choice));
}

async function computeContents(project: Project, options?: JobOptions): Promise<ProjectContents> {
  const notes = SAMPLE_NOTES.map((note, index) => {
    const time = project.createdAt - index;
    return { ...note, id: createId(), projectId: project.id, createdAt: time, updatedAt: time };
  });
  const points = buildPoints(project, await loadProjectGrid(project.georeference));
  const pendingProject = new PendingProject(createEmptyReader(project)).addChanges({
    notes: { put: notes },
    points: { put: points },
  });
  const passCheckpoint = createCheckpoint(options);
  const samples = [...CONTROL_SAMPLES, ...CONSTRUCTION_SAMPLES];
  for (const [index, sample] of samples.entries()) {
    await passCheckpoint(index / samples.length);
    // Lists show the last updated first, so descending `updatedAt` keeps the order of the job.
    await addCalculation(pendingProject, project, sample, {
      createdAt: project.createdAt - 2 * samples.length + index,
      updatedAt: project.createdAt - index,
    });
  }
  pendingProject.addChanges(await planPegUpgrade(pendingProject, project.id));
  return convertToContents(project, pendingProject.getChanges());
}

/** Computes the sample project from its field data, with new ids. It writes nothing. */
export async function buildSampleProject(
  time: number,
  options?: JobOptions,
): Promise<ProjectContents> {
  const calibration = createCalibration(await loadProjectGrid(UTM_GEOREFERENCE), time);
  const georeference = { ...UTM_GEOREFERENCE, calibration };
  const project: Project = {
    ...createProject(t('Sample: Lot 12 depot'), METRIC_UNITS, time),
    georeference,
    capture: { ...DEFAULT_CAPTURE_SETTINGS, poleHeight: POLE_HEIGHT, stakeTolerance: 0.02 },
  };
  return computeContents(project, options);
}
