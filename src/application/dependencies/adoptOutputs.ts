import { completeJob } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { parsePositionKey } from '@/domain/buildings/nameDrawingMarks';
import { matchByProximity } from '@/domain/buildings/proximity';
import { type GroupedPosition, matchPositions } from '@/domain/geometry/matchRevision';
import type { PlanePoint } from '@/model/geometry';
import type { OutputSet } from '@/model/outputSet';
import { getFollowedId, isPlotted, type OutputLink, type SurveyPoint } from '@/model/point';
import type { OutputPoint } from '@/model/report';

import { followsOutputName, type OutputLookup, SAME_LOCATION_TOLERANCE } from './storedOutputs';

/** The link and position of a point whose output key no longer exists. */
type Orphan = OutputLink & PlanePoint;
type OutputIdentity = Pick<OutputLink, 'key' | 'code'>;

interface AdoptionRequest {
  lookup: OutputLookup;
  followers: readonly SurveyPoint[];
  outputSet: OutputSet | undefined;
  /** Those of the result that `lookup` replaces, where it is still known. */
  previousOutputs?: readonly OutputIdentity[];
}

/** Returns the candidate for each of `orphans`, at its index. */
type OutputMatcher = (
  orphans: Orphan[],
  outputs: OutputPoint[],
  request: AdoptionRequest,
) => (OutputPoint | undefined)[];

/** Whether the name depends on the order of the entities in a drawing, and so identifies nothing. */
function hasPositionKey({ key }: OutputIdentity): boolean {
  return parsePositionKey(key) !== null;
}

/** A row that was deleted and typed again has a new key and the same name. */
const matchByName: OutputMatcher = (orphans, outputs) => {
  const outputsByName = new Map<string | undefined, OutputPoint[]>();
  for (const output of outputs)
    if (!hasPositionKey(output)) appendToGroup(outputsByName, output.name, output);
  return orphans.map((orphan) =>
    hasPositionKey(orphan) ? undefined : outputsByName.get(orphan.name)?.shift(),
  );
};

/** A key that states a chainage or a position changes with the unit or grid. */
const matchByLocation: OutputMatcher = (orphans, outputs) => {
  const isSameKind = (orphan: Orphan, output: OutputPoint): boolean =>
    orphan.name === output.name ||
    followsOutputName(orphan, output) ||
    (hasPositionKey(orphan) && hasPositionKey(output));
  return completeJob(matchByProximity(orphans, outputs, SAME_LOCATION_TOLERANCE)).map(
    (output, index) => (output && isSameKind(orphans[index], output) ? output : undefined),
  );
};

/**
 * Matches numbered marks in the coordinates of their drawing, which no placement changes. It needs all
 * the earlier marks, or else an unchanged neighbour would count as new.
 */
const matchByRevision: OutputMatcher = (
  orphans,
  _,
  { lookup, outputSet, previousOutputs = [] },
) => {
  const storedOutputs = outputSet?.knownKeys.map((key) => ({ key })) ?? [];
  const orphansByKey = new Map(orphans.filter(hasPositionKey).map((item) => [item.key, item]));
  const earlierOutputs = [previousOutputs, storedOutputs].find((outputs) =>
    outputs.some(({ key }) => orphansByKey.has(key)),
  );
  if (!earlierOutputs) return [];
  const listMarks = (outputs: readonly OutputIdentity[]): (GroupedPosition & OutputIdentity)[] => {
    const codes = outputs.map(
      ({ key, code }) => code ?? (lookup.points.get(key) ?? orphansByKey.get(key))?.code,
    );
    // Marks are sorted by code, so one whose code is unknown takes that of the mark before it.
    let code = codes.find(Boolean);
    return outputs.flatMap(({ key }, index) => {
      const position = parsePositionKey(key);
      code = codes[index] ?? code;
      return position ? { ...position, key, group: `${position.prefix} ${code}` } : [];
    });
  };
  const [before, after] = [earlierOutputs, [...lookup.points.values()]].map(listMarks);
  const matchIndex = matchPositions(before, after);
  const newKeys = new Map(before.map(({ key }, index) => [key, after[matchIndex(index)]?.key]));
  return orphans.map(({ key }) => lookup.points.get(newKeys.get(key) ?? ''));
};

/** The outputs that have been neither stored nor declined. */
export function findNewOutputs({
  lookup,
  followers,
  outputSet,
}: AdoptionRequest): Set<OutputPoint> {
  const knownKeys = new Set(outputSet?.knownKeys);
  for (const { positionOrigin } of followers)
    if (positionOrigin?.calculationId === lookup.id) knownKeys.add(positionOrigin.key);
  return new Set([...lookup.points.values()].filter(({ key }) => !knownKeys.has(key)));
}

/** The new output that replaces each followed key that no longer exists. No output replaces two keys. */
export function adoptOutputs(request: AdoptionRequest): Map<string, OutputPoint> {
  const { lookup, followers } = request;
  const orphansByKey = new Map<string, Orphan>();
  for (const { positionOrigin: origin, e, n } of followers.filter(isPlotted)) {
    if (origin && getFollowedId(origin) === lookup.id && !lookup.points.has(origin.key))
      orphansByKey.set(origin.key, { ...origin, e, n });
  }
  if (orphansByKey.size === 0) return new Map();
  const freeOutputs = findNewOutputs(request);
  const adoptedOutputs = new Map<string, OutputPoint>();
  for (const matchOutputs of [matchByName, matchByLocation, matchByRevision]) {
    const orphans = [...orphansByKey.values()].filter(({ key }) => !adoptedOutputs.has(key));
    if (orphans.length === 0 || freeOutputs.size === 0) break;
    matchOutputs(orphans, [...freeOutputs], request).forEach((output, index) => {
      if (output && freeOutputs.delete(output)) adoptedOutputs.set(orphans[index].key, output);
    });
  }
  return adoptedOutputs;
}
