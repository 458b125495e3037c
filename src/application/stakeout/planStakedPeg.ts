import { dequal } from 'dequal/lite';

import type { AssessedPeg } from '@/calculators/stakeout/pegReport';
import { requireValue } from '@/core/outcome';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeDistance } from '@/domain/geometry/plane';
import { getStakedName, STAKED_POINT_CODE } from '@/domain/stakeout/pointOrder';
import { findStationDistance, type StakeTarget } from '@/domain/stakeout/stakeTarget';
import type { ChangeSet } from '@/model/changeSet';
import type { PlanePoint } from '@/model/geometry';
import { createId } from '@/model/id';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName } from '@/model/pointNames';
import type { Project } from '@/model/project';
import {
  type DesignLink,
  type PegMeasurement,
  type RoadLink,
  type StakedPeg,
} from '@/model/stakedPeg';

import { readFieldBook } from '../fieldBook/readFieldBook';
import { buildShotChanges, reduceShot, type Shot } from '../measurement/planCapture';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { comparePeg } from './comparePeg';
import { createTargetReader } from './createTargetReader';
import { listSupersededPointings, planStakedPointing, type StakedPointing } from './stakedPointing';

export interface StakedPegRequest {
  /** A target whose geometry is already loaded saves reading it again. */
  design: DesignLink | StakeTarget;
  measurement: Extract<PegMeasurement, { kind: 'gnss' }> | StakedPointing;
  /** Stores a further peg for a design that has one. By default the earlier peg is superseded. */
  keepsEarlierPeg?: boolean;
}

/** What `planStakedPeg` would store. */
export interface StakedPegPreview {
  project: Project;
  /** Null for a total station. */
  shot: Shot | null;
  peg: Omit<StakedPeg, 'id' | 'pointId' | 'measurement'> & Pick<StakedPegRequest, 'measurement'>;
  comparison: AssessedPeg;
  earlierPeg: StakedPeg | null;
  earlierComparison: AssessedPeg | null;
}

/** Metres. Where the design has no one position, a shot this near to a peg is of that peg. */
const SAME_PEG_DISTANCE = 0.5;

/** What fixes the position of a peg across a road, apart from its offset. */
function identifyRoadPart(link: RoadLink | undefined): unknown[] {
  return link && link.part !== 'centreline' ? [link.part, link.side, link.stringId] : [];
}

function isSameDesign(first: DesignLink, second: DesignLink): boolean {
  if (first.kind !== 'line' || second.kind !== 'line') return dequal(first, second);
  const chainageDifference = (first.station?.chainage ?? 0) - (second.station?.chainage ?? 0);
  return (
    Math.hypot(chainageDifference, first.offset - second.offset) < LENGTH_TOLERANCE &&
    !first.station === !second.station &&
    dequal(first.line, second.line) &&
    dequal(identifyRoadPart(first.road), identifyRoadPart(second.road))
  );
}

function findEarlierPeg(
  pegs: readonly StakedPeg[],
  points: PointList,
  { link, design }: StakeTarget,
  position: PlanePoint | null,
): StakedPeg | null {
  const candidates = pegs.filter((peg) => !peg.isSuperseded && isSameDesign(peg.design, link));
  const isSamePeg = ({ design: earlierLink, pointId }: StakedPeg): boolean => {
    if (design.kind === 'point') return true;
    if (design.kind === 'line' && earlierLink.kind === 'line' && earlierLink.station) {
      const distance = findStationDistance(design.line, earlierLink.station);
      return Math.abs((distance ?? NaN) - (design.distance ?? NaN)) < SAME_PEG_DISTANCE;
    }
    const point = points.findById(pointId);
    return Boolean(
      position && point && isPlotted(point) && computeDistance(point, position) < SAME_PEG_DISTANCE,
    );
  };
  return candidates.reverse().find(isSamePeg) ?? null;
}

export async function previewStakedPeg(
  reader: ProjectReader,
  projectId: string,
  { design, measurement }: StakedPegRequest,
): Promise<StakedPegPreview> {
  const project = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const shot =
    measurement.kind === 'gnss' ? await reduceShot(project, measurement.observation) : null;
  const grid = shot?.grid ?? (await loadProjectGrid(project.georeference));
  const target =
    'link' in design
      ? design
      : requireValue(await createTargetReader(reader, points, grid)(design), 'design');
  const peg = {
    measurement,
    design: target.link,
    name: target.name,
    isSuperseded: false,
    tolerance: project.capture.stakeTolerance,
    levelTolerance: project.capture.levelTolerance,
    createdAt: shot?.point.createdAt ?? Date.now(),
  };
  const context = {
    target,
    grid,
    book: await readFieldBook(reader, projectId),
    units: project.units,
  };
  const comparison = comparePeg(peg, context);
  const pegs = await reader.listRecords(projectId, 'stakedPegs');
  const earlierPeg = findEarlierPeg(pegs, points, target, comparison.staked);
  return {
    project,
    shot,
    peg: { ...peg, name: comparison.name },
    comparison,
    earlierPeg,
    earlierComparison: earlierPeg && comparePeg(earlierPeg, context),
  };
}

/** The readings of a pointing are stored in the field book alone. */
function getStoredMeasurement(measurement: PegMeasurement): PegMeasurement {
  if (measurement.kind === 'gnss') return measurement;
  const { kind, setupId, pointingId } = measurement;
  return { kind, setupId, pointingId };
}

/** Stores a peg and its point. The point of a peg that it supersedes moves to the new position. */
export async function planStakedPeg(
  reader: ProjectReader,
  projectId: string,
  request: StakedPegRequest,
): Promise<ChangeSet> {
  // A calculation would supply only a design level, which is not stored.
  const preview = await previewStakedPeg(
    { ...reader, getCalculation: async () => null },
    projectId,
    request,
  );
  const earlierPeg = request.keepsEarlierPeg ? null : preview.earlierPeg;
  const points = await reader.getPoints(projectId);
  const earlierPoint = earlierPeg && points.findById(earlierPeg.pointId);
  const id = earlierPoint?.id ?? createId();
  const name = findSuffixedName(
    getStakedName(preview.peg.name),
    (candidate) => (points.findByName(candidate)?.id ?? id) !== id,
  );
  const values = { id, name, code: STAKED_POINT_CODE, attributes: earlierPoint?.attributes };
  const { measurement } = request;
  const pegs: StakedPeg[] = [
    { ...preview.peg, measurement: getStoredMeasurement(measurement), id: createId(), pointId: id },
  ];
  if (earlierPeg) pegs.push({ ...earlierPeg, isSuperseded: true });
  const changes =
    measurement.kind === 'gnss'
      ? buildShotChanges(preview.project, requireValue(preview.shot, 'shot'), values)
      : await planStakedPointing(reader, projectId, measurement, values);
  const pointings = [
    ...(earlierPoint ? await listSupersededPointings(reader, projectId, id) : []),
    ...(changes.records?.pointings?.put ?? []),
  ];
  return {
    ...changes,
    records: { ...changes.records, pointings: { put: pointings }, stakedPegs: { put: pegs } },
  };
}
