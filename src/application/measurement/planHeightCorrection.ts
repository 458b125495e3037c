import { type JobOptions, runJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import {
  applyHeightCorrection,
  correctHeights,
  type CorrectionSelector,
  correctMarks,
  createCorrectionSelector,
  type HeightCorrection,
  listCandidateMarks,
} from '@/domain/gnss/correctHeights';
import type { CaptureSettings } from '@/model/captureSettings';
import type { ChangeSet } from '@/model/changeSet';
import type { Deletion } from '@/model/deletion';
import { type CalibrationPair, type Georeference } from '@/model/georeference';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Project } from '@/model/project';
import type { StakedPeg } from '@/model/stakedPeg';
import { editDeletedItem } from '@/storage/records/pages';

import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { mapDeletedPegs } from '../stakeout/deletedPegs';

export interface HeightCorrectionRequest {
  pointIds: readonly string[];
  correction: HeightCorrection;
  /** The calibration marks that were recorded with the replaced value have the same error. */
  correctsMarks?: boolean;
  /** So do the other points recorded with it. By default, true when a calibration mark is corrected. */
  correctsOtherPoints?: boolean;
  /** So does the live setting. By default, true when a mark or the latest capture is corrected. */
  correctsSettings?: boolean;
}

/** Everything that was recorded with a wrong setting, with the defaults of the request resolved. */
export interface HeightCorrectionScope {
  /** Height marks that share the replaced value, and that the user must rule on. */
  candidateMarks: CalibrationPair[];
  /** Captured points that share it, other than those requested. */
  otherPointCount: number;
  correctsOtherPoints: boolean;
  /** The corrected values of the live settings that share it. */
  settings: Partial<CaptureSettings>;
  correctsSettings: boolean;
  pointIds: ReadonlySet<string>;
  selectCorrection: CorrectionSelector;
  georeference: Georeference;
}

/** A mark and the stored point that it was taken from are always corrected together. */
export function findCorrectionScope(
  { georeference, capture }: Project,
  { all }: PointList,
  request: HeightCorrectionRequest,
): HeightCorrectionScope {
  const { correction } = request;
  const pointIds = new Set(request.pointIds);
  const points = all.filter(({ id }) => pointIds.has(id));
  const observations = points.flatMap(({ observation }) => observation ?? []);
  const selectCorrection = createCorrectionSelector(observations, correction);
  const candidateMarks = listCandidateMarks(georeference, points, selectCorrection);
  const marks = request.correctsMarks ? candidateMarks : [];
  for (const { observedPointId } of marks) if (observedPointId) pointIds.add(observedPointId);
  const isMarkCorrected = ({ id, observedPointId }: CalibrationPair): boolean =>
    marks.some((mark) => mark.id === id) || pointIds.has(observedPointId ?? '');
  const correctsCalibration =
    correctMarks(georeference, isMarkCorrected, selectCorrection) !== georeference;

  const captures = all.filter(({ source }) => source === 'gnss');
  const otherPoints = captures.filter(
    ({ id, observation }) => !pointIds.has(id) && observation && selectCorrection(observation),
  );
  const correctsOtherPoints = request.correctsOtherPoints ?? correctsCalibration;
  if (correctsOtherPoints) for (const { id } of otherPoints) pointIds.add(id);

  const { poleHeight, receiverHeightReference } = capture;
  return {
    candidateMarks,
    otherPointCount: otherPoints.length,
    correctsOtherPoints,
    settings: {
      ...(selectCorrection({ poleHeight }) && { poleHeight: correction.poleHeight }),
      ...(selectCorrection({ heightReference: receiverHeightReference ?? undefined }) && {
        receiverHeightReference: correction.heightReference,
      }),
    },
    correctsSettings:
      request.correctsSettings ?? (correctsCalibration || pointIds.has(captures.at(-1)?.id ?? '')),
    pointIds,
    selectCorrection,
    georeference: correctMarks(georeference, isMarkCorrected, selectCorrection),
  };
}

function correctPeg(peg: StakedPeg, selectCorrection: CorrectionSelector): StakedPeg {
  const { measurement, isSuperseded } = peg;
  if (measurement.kind !== 'gnss' || isSuperseded) return peg;
  const correction = selectCorrection(measurement.observation) ?? {};
  const observation = applyHeightCorrection(measurement.observation, correction);
  return { ...peg, measurement: { ...measurement, observation } };
}

/** Corrects the captured points of Recently deleted and their pegs. Restoring them reduces them again. */
async function listCorrectedDeletions(
  reader: ProjectReader,
  projectId: string,
  selectCorrection: CorrectionSelector,
): Promise<Deletion[]> {
  const correctPoint = (point: SurveyPoint): SurveyPoint => {
    const { source, observation } = point;
    const correction = source === 'gnss' && observation && selectCorrection(observation);
    return correction
      ? editDeletedItem(point, { observation: applyHeightCorrection(observation, correction) })
      : point;
  };
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  return deletions.flatMap(({ contents, ...summary }) => {
    const points = contents.points.map(correctPoint);
    if (points.every((point, index) => point === contents.points[index])) return [];
    const recordPages = mapDeletedPegs(contents.recordPages, (peg) =>
      editDeletedItem(peg, correctPeg(peg, selectCorrection)),
    );
    return { ...summary, contents: { ...contents, points, recordPages } };
  });
}

/** Corrects a pole height or a kind of height in points, their pegs, marks and the live settings. */
export async function planHeightCorrection(
  reader: ProjectReader,
  projectId: string,
  request: HeightCorrectionRequest,
  jobOptions?: JobOptions,
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const {
    pointIds,
    selectCorrection,
    georeference,
    settings,
    correctsSettings,
    correctsOtherPoints,
  } = findCorrectionScope(project, points, request);
  const changesCalibration = georeference !== project.georeference;
  const job = correctHeights(
    changesCalibration ? points.all : points.all.filter(({ id }) => pointIds.has(id)),
    ({ id, observation }) =>
      (pointIds.has(id) && observation && selectCorrection(observation)) || {},
    await loadProjectGrid(georeference),
  );
  const pegs = (await reader.listRecords(projectId, 'stakedPegs'))
    .filter(({ pointId, isSuperseded }) => !isSuperseded && pointIds.has(pointId))
    .map((peg) => correctPeg(peg, selectCorrection));
  const deletions = correctsOtherPoints
    ? await listCorrectedDeletions(reader, projectId, selectCorrection)
    : [];
  return {
    project: {
      ...(changesCalibration && { georeference }),
      ...(correctsSettings && { capture: { ...project.capture, ...settings } }),
    },
    points: { put: await runJob(job, jobOptions) },
    records: { stakedPegs: { put: pegs } },
    deletions: { put: deletions },
  };
}
