import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { listUnknownCodes } from '@/domain/fieldCodes/drawingQueries';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { computeDistance } from '@/domain/geometry/plane';
import type { MeasuredLevel } from '@/domain/jobCheck/measuredLevel';
import { STAKED_POINT_CODE } from '@/domain/stakeout/pointOrder';
import type { Pointing } from '@/model/fieldBook';
import {
  getFollowedId,
  getKnownLevel,
  hasIndependentLevel,
  isPlotted,
  type SurveyPoint,
} from '@/model/point';

import type { JobState } from './jobState';

export interface LevelShot extends MeasuredLevel {
  /** That of its point. */
  id: string;
  source: 'setup' | 'gnss' | 'calculation' | 'import';
  /** Empty unless `source` is `setup`. */
  pointings: readonly Pointing[];
  /** It is not a survey mark, a check on one or a staked peg. */
  isDetail: boolean;
  /** Its code puts it on the ground, and its level is accurate enough to compare. */
  isGround: boolean;
}

/** Metres. The levels of a phone's own GPS are too rough to show a mistake. */
const MAX_LEVEL_SIGMA = 0.1;
const DEFAULT_LEVEL_SIGMA = 0.005;
/** A longer pause starts a GNSS session, which may have another base. */
const MAX_SESSION_GAP_MS = 4 * 3600 * 1000;
/** An unknown code on fewer points describes an object, or is a typing error. */
const MIN_UNKNOWN_CODE_COUNT = 5;
/** Metres. A shot this near to a backsight is a check on it. */
const SAME_MARK_DISTANCE = 0.1;

type ShotValues = Pick<LevelShot, 'source' | 'sequenceId'> &
  Partial<Pick<LevelShot, 'bookedHeight' | 'sigma' | 'pointings'> & { isMark: boolean }>;

const NO_POINTINGS: readonly Pointing[] = [];

/** The current, measured levels in order of observation, except those of `omittedIds`. */
export function* listLevelShots(
  { points, book, calculations, drawing, staleness }: JobState,
  omittedIds: ReadonlySet<string>,
): Job<LevelShot[]> {
  const rareCodes = new Set(
    listUnknownCodes(drawing).flatMap(({ code, pointCount }) =>
      pointCount < MIN_UNKNOWN_CODE_COUNT ? code : [],
    ),
  );
  const sequences = new Map<string, LevelShot[]>();
  const addShot = (
    point: SurveyPoint,
    {
      source,
      sequenceId,
      bookedHeight = null,
      sigma = DEFAULT_LEVEL_SIGMA,
      pointings = NO_POINTINGS,
      isMark = false,
    }: ShotValues,
  ): void => {
    const { id, name, e, n } = point;
    const z = getKnownLevel(point);
    if (e === null || n === null || z === null || hasIndependentLevel(point)) return;
    const { entries, unknownCodes } = parseCode(drawing.library, point.code);
    const hasGroundCode =
      entries.length > 0
        ? entries.some(({ fieldCode }) => fieldCode.surfaceRole !== 'excluded')
        : !rareCodes.has(unknownCodes[0]);
    const isDetail = !isMark && point.code !== STAKED_POINT_CODE;
    appendToGroup(sequences, sequenceId, {
      id,
      name,
      e,
      n,
      z,
      sigma,
      source,
      sequenceId,
      bookedHeight,
      pointings,
      featureCode: entries[0]?.fieldCode.code ?? unknownCodes[0] ?? '',
      isOnBreakline: entries.some(({ fieldCode }) => fieldCode.surfaceRole === 'breakline'),
      isDetail,
      isGround:
        hasGroundCode &&
        isDetail &&
        sigma <= MAX_LEVEL_SIGMA &&
        !omittedIds.has(id) &&
        !staleness.pointIds.has(id),
    });
  };

  const stationIds = new Set(book.map(({ setup }) => setup.stationPointId));
  for (const records of book) {
    const reduction = getSetupReduction(records);
    const targets = reduction.ok ? reduction.value.targets : [];
    const sequenceId = records.setup.id;
    const addTarget = (index: number): void => {
      const { pointings } = targets[index];
      const { pointId, role, targetHeight: bookedHeight, offset } = pointings[0];
      const point = points.findById(pointId);
      const usesTargetHeight = offset?.kind !== 'remoteHeight' && offset?.kind !== 'twoPrism';
      if (
        !point ||
        !isPlotted(point) ||
        !usesTargetHeight ||
        getFollowedId(point.positionOrigin) !== sequenceId
      )
        return;
      const isMark =
        role === 'foresight' ||
        stationIds.has(pointId) ||
        records.setup.control.some((mark) => computeDistance(mark, point) < SAME_MARK_DISTANCE);
      addShot(point, { source: 'setup', sequenceId, bookedHeight, pointings, isMark });
    };
    yield* scaleProgress(repeatInSlices(targets.length, addTarget), 0, 0);
  }

  const radiationIds = new Set(
    calculations.flatMap(({ id, type }) => (type === 'radiation' ? id : [])),
  );
  let session = { id: '', time: -Infinity };
  yield* repeatInSlices(points.all.length, (index) => {
    const point = points.all[index];
    const { id, source, observation, createdAt } = point;
    const originId = getFollowedId(point.positionOrigin);
    if (source === 'gnss' && observation) {
      session = {
        id: Math.abs(createdAt - session.time) > MAX_SESSION_GAP_MS ? id : session.id,
        time: createdAt,
      };
      const sigma =
        observation.verticalAccuracy ?? 2 * (observation.horizontalAccuracy ?? Infinity);
      addShot(point, {
        source,
        sequenceId: session.id,
        bookedHeight: observation.poleHeight,
        sigma,
      });
    } else if (source === 'imported') addShot(point, { source: 'import', sequenceId: source });
    else if (originId && radiationIds.has(originId))
      addShot(point, { source: 'calculation', sequenceId: originId });
  });
  return ([] as LevelShot[]).concat(...sequences.values());
}
