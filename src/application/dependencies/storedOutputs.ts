import { requireValue } from '@/core/outcome';
import { computeDistance } from '@/domain/geometry/plane';
import type { DependencyEntry } from '@/model/dependency';
import type { PlanePoint } from '@/model/geometry';
import {
  createPoint,
  getFollowedId,
  hasIndependentLevel,
  isPlotted,
  type OutputLink,
  type SurveyPoint,
} from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { type OutputLevel, type OutputPoint } from '@/model/report';

/** A stored point follows its output only for a change above this, in metres. */
const MIN_MOVEMENT = 1e-6;

/** In metres. Within the width of a peg, a measured level still describes the position. */
export const SAME_LOCATION_TOLERANCE = 0.025;

const CONFLICT_SUFFIX = /(_\d+)+$/;

/** The outputs of one result, by key. */
export interface OutputLookup {
  id: string;
  points: ReadonlyMap<string, OutputPoint>;
  levels: ReadonlyMap<string, OutputLevel>;
}

export function createOutputLookup({
  id,
  outputs,
  levels,
}: Pick<DependencyEntry, 'id' | 'outputs' | 'levels'>): OutputLookup {
  return {
    id,
    points: new Map(outputs.map((output) => [output.key, output])),
    levels: new Map(levels.map((level) => [level.key, level])),
  };
}

export function isSameValue(first: number | null, second: number | null): boolean {
  return first === null || second === null
    ? first === second
    : Math.abs(first - second) <= MIN_MOVEMENT;
}

export function isSameLocation(point: SurveyPoint, position: PlanePoint): boolean {
  return isPlotted(point) && computeDistance(point, position) <= SAME_LOCATION_TOLERANCE;
}

function isRecoded({ code }: OutputLink, output: OutputPoint): boolean {
  return code !== undefined && code !== output.code;
}

/** A number identifies its point and stays. A chainage describes the position, so it must change. */
export function followsOutputName(link: OutputLink, output: OutputPoint): boolean {
  if (link.hasChainageName) return true;
  return output.hasChainageKey ? link.key !== output.key : output.hasChainageName === true;
}

/**
 * The name of `point` with the name of `output` in place of the one that it last followed, before
 * conflicts are resolved. Null when it keeps its name, as it does once the user has replaced that part.
 */
export function findRevisedName(
  { name, positionOrigin: link }: SurveyPoint,
  output: OutputPoint,
): string | null {
  if (!link?.name || link.name === output.name || !followsOutputName(link, output)) return null;
  // A merge adds the suffix of a point to its link and output too.
  const [pointName, oldName, newName] = [name, link.name, output.name].map((text) =>
    text.replace(CONFLICT_SUFFIX, ''),
  );
  return oldName !== newName && pointName.endsWith(oldName)
    ? pointName.slice(0, -oldName.length) + output.name
    : null;
}

/** Whether `point` follows a position of `lookup` that has changed or no longer exists. */
export function hasOutdatedPosition(point: SurveyPoint, lookup: OutputLookup): boolean {
  const origin = point.positionOrigin;
  if (!origin || getFollowedId(origin) !== lookup.id) return false;
  const output = lookup.points.get(origin.key);
  if (!output || isRecoded(origin, output) || findRevisedName(point, output)) return true;
  const isLevelCurrent = hasIndependentLevel(point) || isSameValue(point.z, output.z);
  return !(isSameValue(point.e, output.e) && isSameValue(point.n, output.n) && isLevelCurrent);
}

/** Undefined when the row is gone, or has been renamed and so is now of another point. */
export function findFollowedLevel(
  { key, name }: OutputLink,
  lookup: OutputLookup,
): OutputLevel | undefined {
  const level = lookup.levels.get(key);
  return level && getNameKey(level.name) === getNameKey(name ?? level.name) ? level : undefined;
}

/** Whether `point` follows a level of `lookup` that has changed or no longer exists. */
export function hasOutdatedLevel({ levelOrigin, z }: SurveyPoint, lookup: OutputLookup): boolean {
  if (!levelOrigin || getFollowedId(levelOrigin) !== lookup.id) return false;
  const level = findFollowedLevel(levelOrigin, lookup);
  return !level || !isSameValue(z, level.z);
}

export function createOutputLink(
  calculationId: string,
  { key, name, code, isDesign, hasChainageName }: OutputPoint,
): OutputLink {
  return {
    calculationId,
    key,
    name,
    code,
    ...(isDesign && { isDesign }),
    ...(hasChainageName && { hasChainageName }),
  };
}

/** A new point that follows `output`. `code` replaces that of the output. */
export function createFollower(
  projectId: string,
  calculationId: string,
  output: OutputPoint,
  name: string,
  code: string | null,
): SurveyPoint {
  const { e, n, z } = output;
  const positionOrigin = createOutputLink(calculationId, output);
  return createPoint({
    projectId,
    name,
    code: code ?? output.code,
    e,
    n,
    z,
    source: 'computed',
    positionOrigin,
    createdAt: Date.now(),
  });
}

/** The properties of `link` that stay while `point` has a name that derives from an earlier output. */
function getRetainedNaming(
  point: SurveyPoint,
  link: OutputLink,
  output: OutputPoint,
): Partial<OutputLink> {
  const { key, name = output.name } = link;
  if (output.hasChainageKey && key === output.key) return { name };
  if (!findRevisedName(point, output)) return {};
  const isRelocated = link.isRelocated ?? !isSameLocation(point, output);
  return { name, hasChainageName: true, ...(isRelocated && { isRelocated }) };
}

/**
 * Moves `point` to `output`. It keeps a levelled or typed elevation only while it is the same mark. A
 * point that needs a new name stays outdated until `renameFollower`, so that a review lists the name.
 */
export function followOutput(
  point: SurveyPoint,
  calculationId: string,
  output: OutputPoint,
  isMark: boolean,
): SurveyPoint {
  const keepsLevel = hasIndependentLevel(point) && (isMark || isSameLocation(point, output));
  const hasOwnLevel = keepsLevel && point.positionOrigin?.hasOwnLevel;
  const oldLink = point.positionOrigin?.calculationId === calculationId && point.positionOrigin;
  const { givenPosition, isAuxiliary } = oldLink || {};
  return {
    ...point,
    e: output.e,
    n: output.n,
    z: keepsLevel ? point.z : output.z,
    code:
      point.positionOrigin && isRecoded(point.positionOrigin, output) ? output.code : point.code,
    positionOrigin: {
      ...createOutputLink(calculationId, output),
      ...(hasOwnLevel && { hasOwnLevel }),
      ...(givenPosition && { givenPosition }),
      ...(isAuxiliary && { isAuxiliary }),
      ...(oldLink && getRetainedNaming(point, oldLink, output)),
    },
    levelOrigin: keepsLevel ? point.levelOrigin : null,
  };
}

/** Gives `point` the name `name`, which derives from that of `output`. */
export function renameFollower(point: SurveyPoint, output: OutputPoint, name: string): SurveyPoint {
  const {
    hasChainageName: _hasChainageName,
    isRelocated: _isRelocated,
    ...link
  } = requireValue(point.positionOrigin, 'positionOrigin');
  const positionOrigin = { ...link, ...createOutputLink(link.calculationId, output) };
  return { ...point, name, positionOrigin };
}

/** Gives `point` the elevation `z`, which its calculation then leaves as it is. */
export function setOwnLevel(point: SurveyPoint, z: number | null): SurveyPoint {
  const { positionOrigin } = point;
  return {
    ...point,
    z,
    levelOrigin: null,
    positionOrigin: positionOrigin && { ...positionOrigin, hasOwnLevel: true },
  };
}

/** Keeps the values that `point` has from `calculationId` as they are. */
export function detachPoint(point: SurveyPoint, calculationId: string): SurveyPoint {
  const detachLink = (link: OutputLink | null): OutputLink | null =>
    link?.calculationId === calculationId ? { ...link, isDetached: true } : link;
  return {
    ...point,
    positionOrigin: detachLink(point.positionOrigin),
    levelOrigin: detachLink(point.levelOrigin),
  };
}
