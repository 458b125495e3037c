import { COORDINATE_KINDS } from '@/domain/network/network';
import {
  getFollowedId,
  getKnownLevel,
  hasIndependentLevel,
  isPlotted,
  type OutputLink,
} from '@/model/point';

import { canReplaceGivenValue, type ProjectModelInput } from './modelInput';
import type { NetworkBuilder } from './NetworkBuilder';
import { type Control, getControlKey } from './networkModel';
import { hasSurveyedLevel, hasSurveyedPosition } from './networkSources';

/** Vertical ÷ horizontal accuracy, for a receiver that reports only the latter. */
const VERTICAL_ACCURACY_RATIO = 2;

export function listControl(
  builder: NetworkBuilder,
  { sources, grid, downstreamIds }: ProjectModelInput,
): Control[] {
  const positions: Control[] = [];
  /** In order of preference: levels on the project's datum, other GNSS heights, and an assumed level of 0. */
  const levelGroups: Control[][] = [[], [], []];
  builder.points.forEach(({ horizontal, vertical }, index) => {
    const point = sources.points.findById(builder.markIds[index]);
    const addLevel = (rank: number, z: number, sigma: number | null): unknown =>
      levelGroups[rank].push({ index, dimension: 'vertical', position: { z }, sigma });
    const isGiven = (link: OutputLink | null): boolean => !downstreamIds.has(getFollowedId(link));
    const typedLevel = builder.typedLevels.get(index);
    if (typedLevel !== undefined) addLevel(typedLevel === 0 ? 2 : 0, typedLevel, null);
    if (!point || !isPlotted(point)) return;
    const { e, n, z, observation, positionOrigin, levelOrigin } = point;
    const accuracy = observation?.horizontalAccuracy || null;
    const hasGivenPosition = observation !== null || isGiven(positionOrigin);
    if (horizontal && hasGivenPosition)
      positions.push({ index, dimension: 'horizontal', position: { e, n }, sigma: accuracy });
    const hasGivenLevel = hasIndependentLevel(point)
      ? isGiven(levelOrigin)
      : hasGivenPosition && !positionOrigin?.isDesign;
    if (!vertical || z === null || !hasGivenLevel || typedLevel !== undefined) return;
    if (observation && accuracy && !levelOrigin)
      addLevel(
        grid.isHeightOnDatum(observation.heightReference) ? 0 : 1,
        z,
        observation.verticalAccuracy || VERTICAL_ACCURACY_RATIO * accuracy,
      );
    else if (builder.referenceIndices.has(index))
      addLevel(getKnownLevel(point) === null ? 2 : 0, z, null);
  });
  // Two assumed levels are not on one datum.
  levelGroups[2].splice(1);
  const isReference = ({ index }: Control): boolean => builder.referenceIndices.has(index);
  const levels = levelGroups.find((group) => group.some(isReference)) ?? [];
  // A benchmark can be on a site datum, so a run from one is not tied to the GNSS points that it passes.
  const hasBenchmark = levels.some(({ sigma }) => sigma === null);
  return positions.concat(hasBenchmark ? levels.filter(isReference) : levels);
}

/** Control that cannot follow the adjustment is fixed instead of weighted. */
export function addControl(
  builder: NetworkBuilder,
  { index, dimension, position, sigma }: Control,
  input: ProjectModelInput,
): void {
  const { datum, controlSigma } = builder.sources.settings;
  const key = getControlKey(builder.markIds[index], dimension);
  const point = input.sources.points.findById(builder.markIds[index]);
  const canFollow =
    !point ||
    canReplaceGivenValue(point, dimension, input) ||
    (dimension === 'vertical' && hasSurveyedLevel(point, input.sources));
  const isWeighted = canFollow && (datum === 'weighted' || (datum === 'fixed' && sigma !== null));
  if (!builder.excludedKeys.has(key))
    Object.assign(
      builder.points[index],
      position,
      isWeighted ? {} : { [dimension]: datum === 'free' ? 'datum' : 'fixed' },
    );
  [position.e, position.n, position.z].forEach((value, axis) => {
    if (isWeighted && value !== undefined)
      builder.addObservation(
        {
          kind: COORDINATE_KINDS[axis],
          from: index,
          to: index,
          value,
          sigma: sigma ?? controlSigma,
        },
        { key },
      );
  });
}

/** The points that the adjustment shifts, but that cannot follow it. */
export function listUnmovedNames(
  { points, markIds }: NetworkBuilder,
  control: readonly Control[],
  input: ProjectModelInput,
): string[] {
  const { sources } = input;
  const levelIndices = new Set(
    control.flatMap(({ index, dimension }) => (dimension === 'vertical' ? index : [])),
  );
  return points.flatMap(({ name, horizontal, vertical }, index) => {
    const point = sources.points.findById(markIds[index]);
    if (!point) return [];
    const keepsPosition =
      (horizontal ?? 'fixed') !== 'fixed' &&
      !hasSurveyedPosition(point, sources) &&
      !canReplaceGivenValue(point, 'horizontal', input);
    const keepsLevel =
      levelIndices.has(index) &&
      vertical !== 'fixed' &&
      !hasSurveyedLevel(point, sources) &&
      !canReplaceGivenValue(point, 'vertical', input);
    return keepsPosition || keepsLevel ? name : [];
  });
}
