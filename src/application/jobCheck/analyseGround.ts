import { dequal } from 'dequal/lite';

import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { selectCodedGround } from '@/domain/fieldCodes/codedGround';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import {
  type BreaklineCrossing,
  listBreaklineCrossings,
} from '@/domain/jobCheck/breaklineCrossings';
import { hasFailedSight } from '@/domain/jobCheck/diagnoseSetup';
import {
  findClosingError,
  findLevelErrors,
  type LevelError,
  type LevelOffset,
  removeSequenceOffsets,
} from '@/domain/jobCheck/findLevelErrors';
import { buildGroundModel } from '@/domain/jobCheck/groundModel';
import { hasSameBooking, hasSameSequence } from '@/domain/jobCheck/measuredLevel';
import { type Breakline, buildSurface } from '@/domain/surface/buildSurface';
import { VertexSet } from '@/domain/surface/vertexSet';

import { listMisplacedPointIds } from './controlFindings';
import type { WeakFixes } from './fixFindings';
import type { JobState } from './jobState';
import { type LevelShot, listLevelShots } from './listLevelShots';

export interface LevelRun extends LevelOffset {
  /** In order of observation, with the shots among them that are not on the ground. */
  shots: LevelShot[];
  isSpike: boolean;
  isWholeSequence: boolean;
}

export interface GroundAnalysis {
  runs: LevelRun[];
  /** How far the shots of each setup with a failed height check are above the others, by its id. */
  setupOffsets: Map<string, LevelOffset>;
  crossings: BreaklineCrossing[];
}

/** A run that reaches a change of booked height also holds the other shots up to that change. */
function expandError(
  { start, end, offset, sigma }: LevelError,
  groundShots: readonly LevelShot[],
  allShots: readonly LevelShot[],
): LevelRun {
  const [first, last] = [groundShots[start], groundShots[end - 1]];
  const isSpike = first === last;
  let [firstIndex, lastIndex] = [allShots.indexOf(first), allShots.indexOf(last)];
  const isShotOfRun = (shot: LevelShot, index: number): boolean =>
    hasSameBooking(shot, allShots[index]) && allShots[index].isDetail;
  if (!isSpike && !hasSameBooking(first, groundShots[start - 1]))
    while (isShotOfRun(first, firstIndex - 1)) firstIndex--;
  if (!isSpike && !hasSameBooking(last, groundShots[end]))
    while (isShotOfRun(last, lastIndex + 1)) lastIndex++;
  return {
    offset,
    sigma,
    isSpike,
    shots: allShots.slice(firstIndex, lastIndex + 1),
    isWholeSequence:
      !hasSameSequence(first, groundShots[start - 1]) && !hasSameSequence(last, groundShots[end]),
  };
}

function* analyseSurvey(
  allShots: readonly LevelShot[],
  breaklines: readonly Breakline[],
  { drawing, examinations }: JobState,
): Job<GroundAnalysis> {
  // Without repeated positions, each shot's index is that of its vertex in the surface.
  const vertices = new VertexSet(allShots.length);
  const shots: LevelShot[] = [];
  const lineIndicesById = new Map<string, number>();
  const addShot = (index: number): void => {
    const shot = allShots[index];
    if (!shot.isGround || vertices.addVertex(shot.e, shot.n, shot.z) < shots.length) return;
    if (shot.isOnBreakline) lineIndicesById.set(shot.id, shots.length);
    shots.push(shot);
  };
  yield* scaleProgress(repeatInSlices(allShots.length, addShot), 0, 0.05);
  const { surface, conflicts } = yield* scaleProgress(
    buildSurface({ points: shots, breaklines, boundary: null }),
    0.05,
    0.3,
  );
  const codedLines = listCodedLines(drawing);
  const crossings = yield* scaleProgress(listBreaklineCrossings(conflicts, codedLines), 0.3, 0.3);
  for (const { id } of crossings.flatMap(({ ends }) => ends)) lineIndicesById.delete(id);
  const lines = codedLines.flatMap(({ path, fieldCode }) =>
    path && fieldCode.surfaceRole === 'breakline'
      ? [
          [
            ...new Set(
              path.vertices.flatMap(({ node }) => lineIndicesById.get(node.point.id) ?? []),
            ),
          ],
        ]
      : [],
  );
  const model = yield* scaleProgress(buildGroundModel(shots, surface.triangles, lines), 0.3, 0.7);
  const doubtfulIds = examinations.flatMap((examination) =>
    hasFailedSight(examination) ? examination.records.setup.id : [],
  );
  const setupOffsets = yield* scaleProgress(
    removeSequenceOffsets(model, new Set(doubtfulIds)),
    0.7,
    0.72,
  );
  const errors = examinations.flatMap(
    ({ records, drift }) =>
      (drift?.isPlanPassed &&
        drift.heightDifference &&
        findClosingError(model, records.setup.id, drift.heightDifference)) ||
      [],
  );
  errors.push(...(yield* scaleProgress(findLevelErrors(model), 0.72, 1)));
  return {
    setupOffsets,
    runs: errors.map((error) => expandError(error, shots, allShots)),
    crossings,
  };
}

/**
 * Compares each level with its neighbours. Points of `weakIds` only shape the breaklines, and those of
 * `misplacedIds` are left out. Imported points may be a design or an earlier survey, in any order, so
 * they are compared only with each other, for spikes.
 */
function* analyseGround(
  job: JobState,
  weakIds: readonly string[],
  misplacedIds: ReadonlySet<string>,
): Job<GroundAnalysis> {
  const shots = yield* scaleProgress(
    listLevelShots(job, new Set([...weakIds, ...misplacedIds])),
    0,
    0.1,
  );
  const { breaklines } = yield* scaleProgress(
    selectCodedGround(job.drawing.chunks, { has: (id) => !misplacedIds.has(id) }),
    0.1,
    0.15,
  );
  const measuredShots = shots.filter(({ source }) => source !== 'import');
  const importedShots = shots.filter(({ source }) => source === 'import');
  const split = 1 - (0.85 * importedShots.length) / (shots.length || 1);
  const analysis = yield* scaleProgress(analyseSurvey(measuredShots, breaklines, job), 0.15, split);
  if (importedShots.length === 0) return analysis;
  const { runs } = yield* scaleProgress(analyseSurvey(importedShots, breaklines, job), split, 1);
  return { ...analysis, runs: analysis.runs.concat(runs.filter(({ isSpike }) => isSpike)) };
}

/** The drawing keeps its identity for as long as the points and the code library do. */
const analyses = new WeakMap<CodedDrawing, { inputs: unknown[]; analysis: GroundAnalysis }>();

/** `analyseGround`, cached, so that accepting a finding does not triangulate the job again. */
export async function readGroundAnalysis(
  job: JobState,
  { unfixedPoints, poorPoints, accuracyLimit }: WeakFixes,
  options: JobOptions,
): Promise<GroundAnalysis> {
  const { drawing, book, staleness, calculations, project } = job;
  const inputs = [book, staleness, calculations, project.tolerances, accuracyLimit];
  const cachedAnalysis = analyses.get(drawing);
  if (cachedAnalysis && dequal(cachedAnalysis.inputs, inputs)) return cachedAnalysis.analysis;
  const weakIds = unfixedPoints.concat(poorPoints).map(({ id }) => id);
  const analysis = await runJob(
    analyseGround(job, weakIds, new Set(listMisplacedPointIds(job))),
    options,
  );
  analyses.set(drawing, { inputs, analysis });
  return analysis;
}
