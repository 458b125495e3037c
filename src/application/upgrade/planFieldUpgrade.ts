import { createControlLink } from '@/domain/geodesy/calibration/linkedPairs';
import { isGridPoint } from '@/domain/geodesy/change/convertRecords';
import { STAKED_POINT_CODE } from '@/domain/stakeout/pointOrder';
import type { ChangeSet } from '@/model/changeSet';
import type { CalibrationPair } from '@/model/georeference';
import type { PointList } from '@/model/pointList';
import type { StakedPeg } from '@/model/stakedPeg';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** Metres. A point of a mark's name that lies farther from it is another mark, not a correction. */
const MAX_CORRECTION = 10;

/** Version 1 copied the name and values of a control point into a mark. */
function linkControlPoint(pair: CalibrationPair, points: PointList): CalibrationPair {
  const point = points.findByName(pair.name);
  if (pair.controlPointId || !point || !isGridPoint(point)) return pair;
  const selectValue = (axis: 'e' | 'n' | 'z'): number | null =>
    Math.abs((pair[axis] ?? NaN) - (point[axis] ?? NaN)) <= MAX_CORRECTION
      ? point[axis]
      : pair[axis];
  const link = createControlLink(
    { e: selectValue('e'), n: selectValue('n'), z: selectValue('z') },
    point,
  );
  return { ...pair, ...link };
}

/** Links each calibration mark to its control point. One that was corrected since makes it stale. */
export async function planCalibrationUpgrade(
  reader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const georeference = { ...(await readProject(reader, projectId)).georeference };
  const points = await reader.getPoints(projectId);
  for (const key of ['calibration', 'calibrationDraft'] as const) {
    const calibration = georeference[key];
    if (!calibration) continue;
    georeference[key] = {
      ...calibration,
      pairs: calibration.pairs.map((pair) => linkControlPoint(pair, points)),
    };
  }
  return { project: { georeference } };
}

/** The same on every device, so that a merge recognizes the peg. */
export function getUpgradedPegId(pointId: string): string {
  return `peg-${pointId}`;
}

/**
 * Version 1 knew that a point was staked by a point named NAME-STK, NAME-STK_2 and so on. Each
 * becomes a peg that supersedes the one before.
 */
export async function planPegUpgrade(reader: ProjectReader, projectId: string): Promise<ChangeSet> {
  if ((await reader.listRecords(projectId, 'stakedPegs')).length > 0) return {};
  const { capture } = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const pegs: StakedPeg[] = [];
  const lastPegsByDesignId = new Map<string, StakedPeg>();
  for (const { id, name, code, observation, createdAt } of points.all) {
    if (code !== STAKED_POINT_CODE || !observation) continue;
    const designPoint = points.findByName(/^(.+)-STK(_\d+)?$/.exec(name)?.[1] ?? '');
    if (!designPoint) continue;
    const earlierPeg = lastPegsByDesignId.get(designPoint.id);
    if (earlierPeg) earlierPeg.isSuperseded = true;
    const peg: StakedPeg = {
      id: getUpgradedPegId(id),
      measurement: { kind: 'gnss', observation },
      design: { kind: 'point', pointId: designPoint.id },
      name: designPoint.name,
      pointId: id,
      isSuperseded: false,
      tolerance: capture.stakeTolerance,
      levelTolerance: null,
      createdAt,
    };
    pegs.push(peg);
    lastPegsByDesignId.set(designPoint.id, peg);
  }
  return { records: { stakedPegs: { put: pegs } } };
}
