import type { Job } from '@/core/job';
import { computeDistance } from '@/domain/geometry/plane';
import {
  getFollowedId,
  isPlotted,
  MAX_POINT_CODE_LENGTH,
  MAX_POINT_NAME_LENGTH,
  type SurveyPoint,
} from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findNextName, getNameKey } from '@/model/pointNames';
import { truncateText } from '@/quantities/formatText';

import { isSameLocation, setOwnLevel } from '../dependencies/storedOutputs';
import {
  compareDuplicate,
  type DuplicateComparison,
  MAX_ROUNDING_DIFFERENCE,
} from '../points/compareDuplicate';

export type DuplicateAction = 'skip' | 'replace' | 'rename';

export interface NameResolution {
  /** The records to write. One that replaces a project point has that point's `id`. */
  points: SurveyPoint[];
  /** The file's points whose name the project or an earlier point of the file has, by how they differ. */
  duplicates: Record<DuplicateComparison['kind'], DuplicateComparison[]>;
  /** Those that are not identical, and whose name only an earlier point of the file has. */
  repeatedNames: string[];
  /** By `getNameKey`: the new name of the first point of the file with a name that the project has. */
  newNames: Map<string, string>;
  /** Replaced points that lose their elevation, because they move and the file gives none. */
  unlevelledNames: string[];
  /** The number of the project's points that are overwritten. */
  replacedCount: number;
  unnamedCount: number;
  shortenedCount: number;
}

const POINTS_PER_STEP = 500;
/** Leaves room for a suffix such as `_200000`. */
const MAX_STEM_LENGTH = MAX_POINT_NAME_LENGTH - 7;

function shortenPoint(point: SurveyPoint): SurveyPoint {
  const { name, code } = point;
  if (name.length <= MAX_POINT_NAME_LENGTH && (code ?? '').length <= MAX_POINT_CODE_LENGTH) {
    return point;
  }
  return {
    ...point,
    name: truncateText(name, MAX_POINT_NAME_LENGTH).trim(),
    code: code && truncateText(code, MAX_POINT_CODE_LENGTH).trim(),
  };
}

/** The file's value wins where both have an attribute of one name. */
function mergeAttributes(
  previous: SurveyPoint,
  point: SurveyPoint,
): Pick<SurveyPoint, 'attributes'> {
  const attributes = [...new Map([...(previous.attributes ?? []), ...(point.attributes ?? [])])];
  return attributes.length > 0 ? { attributes } : {};
}

/**
 * A point that returns unmoved keeps its record, and so its observation and its calculation. A code
 * or attribute that the file lacks is kept. So is the elevation, while the point is the same mark.
 */
function replacePoint(previous: SurveyPoint, point: SurveyPoint): SurveyPoint {
  const description = { code: point.code ?? previous.code, ...mergeAttributes(previous, point) };
  const distance =
    isPlotted(previous) && isPlotted(point) ? computeDistance(previous, point) : Infinity;
  const isUnmoved =
    distance < MAX_ROUNDING_DIFFERENCE &&
    (point.z === null || Math.abs(point.z - (previous.z ?? Infinity)) < MAX_ROUNDING_DIFFERENCE);
  if (isUnmoved) return { ...previous, ...description };
  const isComputed = getFollowedId(previous.positionOrigin) !== null && !previous.observation;
  if (distance < MAX_ROUNDING_DIFFERENCE && isComputed && !point.observation)
    return { ...setOwnLevel(previous, point.z), ...description };
  // The elevation of a point with an observation derives from that observation.
  const keepsLevel =
    point.z === null && !point.observation && isPlotted(point) && isSameLocation(previous, point);
  const { z, levelOrigin } = keepsLevel ? previous : point;
  return { ...point, ...description, id: previous.id, z, levelOrigin };
}

/**
 * Makes every name unique. `actions` apply alike to a name in the project and to one repeated in
 * the file, and an identical point is ignored. Unnamed points become P1, P2 and so on.
 */
export function* resolveNames(
  sources: readonly SurveyPoint[],
  projectPoints: PointList,
  actions: Record<'sameMark' | 'different', DuplicateAction>,
): Job<NameResolution> {
  const result: NameResolution = {
    points: [],
    duplicates: { identical: [], sameMark: [], different: [] },
    repeatedNames: [],
    newNames: new Map(),
    unlevelledNames: [],
    replacedCount: 0,
    unnamedCount: 0,
    shortenedCount: 0,
  };
  const { points } = result;
  const indicesByKey = new Map<string, number>();
  // A generated name must not take the name of a point later in the file.
  let reservedKeys: Set<string> | undefined;
  // Each series resumes where it stopped, so that n equal names cost n steps and not n².
  const lastNamesBySeries = new Map<string, string>();
  function generateName(seriesStart: string): string {
    const keys = (reservedKeys ??= new Set(
      sources.map((source) => getNameKey(shortenPoint(source).name)),
    ));
    const name = findNextName(
      lastNamesBySeries.get(seriesStart) ?? seriesStart,
      (candidate) => keys.has(getNameKey(candidate)) || !!projectPoints.findByName(candidate),
    );
    lastNamesBySeries.set(seriesStart, name);
    keys.add(getNameKey(name));
    return name;
  }

  for (let index = 0; index < sources.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield index / sources.length;
    const point = shortenPoint(sources[index]);
    if (point !== sources[index]) result.shortenedCount++;
    if (point.name === '') {
      result.unnamedCount++;
      points.push({ ...point, name: generateName('P0') });
      continue;
    }
    const key = getNameKey(point.name);
    const earlierIndex = indicesByKey.get(key);
    const existingPoint = projectPoints.findByName(point.name);
    const duplicate = earlierIndex === undefined ? existingPoint : points[earlierIndex];
    if (!duplicate) {
      indicesByKey.set(key, points.push(point) - 1);
      continue;
    }
    // A latitude and longitude with no accuracy only restate the position.
    const isRestated = point.observation?.horizontalAccuracy === null;
    const comparison = compareDuplicate(
      duplicate,
      isRestated ? { ...point, observation: null } : point,
    );
    result.duplicates[comparison.kind].push(comparison);
    if (comparison.kind === 'identical') continue;
    if (!existingPoint) result.repeatedNames.push(point.name);
    const action = actions[comparison.kind];
    if (action === 'rename') {
      const stem = truncateText(point.name, MAX_STEM_LENGTH).trim().replace(/\s+/g, ' ');
      const name = generateName(`${stem}_1`);
      points.push({ ...point, name });
      if (existingPoint && !result.newNames.has(key)) result.newNames.set(key, name);
    } else if (action === 'replace') {
      const targetIndex = earlierIndex ?? points.length;
      points[targetIndex] = replacePoint(existingPoint ?? duplicate, point);
      indicesByKey.set(key, targetIndex);
      if (existingPoint && earlierIndex === undefined) result.replacedCount++;
      if (existingPoint && existingPoint.z !== null && points[targetIndex].z === null)
        result.unlevelledNames.push(point.name);
    }
  }
  return result;
}
