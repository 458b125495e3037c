import { DEFAULT_MATCH_RADIUS } from '@/calculators/buildings/asBuiltFields';
import { appendToGroup, sampleItems } from '@/core/lists';
import { findMaximum } from '@/core/statistics';
import { createNeighbourFinder } from '@/domain/buildings/proximity';
import { areCoincident } from '@/domain/geometry/coincidence';
import type { PointSetValue } from '@/model/draft';
import { createSnapshot, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { createQueryMatcher, getLeadingCode } from '@/model/pointQuery';

const MAX_SAMPLE_COUNT = 1000;
const NEIGHBOUR_COUNT = 5;
const AS_BUILT_CODE = /(^|[-_])(ab|asb|as.?built)$/i;
const STAKED_PEG_CODE = /^(stk|staked)$/i;

function getGroupCode({ code }: SurveyPoint): string {
  return getLeadingCode(code ?? '').toUpperCase();
}

/** Higher for a point that is more likely to be a measurement than a design position. */
function scoreMeasurement(point: SurveyPoint): number {
  return (
    4 * Number(AS_BUILT_CODE.test(getGroupCode(point))) +
    2 * Number(Boolean(point.observation)) +
    Number(/^\d+$/.test(point.name))
  );
}

/** A query when the code selects exactly `members`, so that later shots join the set. */
function createGroupSet(
  members: readonly PlottedPoint[],
  points: readonly PlottedPoint[],
): PointSetValue {
  const query = { codes: [getGroupCode(members[0])] };
  const isExact =
    query.codes[0] !== '' && points.filter(createQueryMatcher(query, '')).length === members.length;
  return { type: 'pointSet', points: members.map(createSnapshot), ...(isExact && { query }) };
}

/**
 * The two groups of points, by code, with the most close pairs between them. When the calculation
 * `buildingId` has stored points, the design group is among those. Null when no points pair.
 */
export function findAsBuiltSets(
  points: readonly PlottedPoint[],
  buildingId: string | null,
  controlIds: ReadonlySet<string>,
): { designPoints: PointSetValue; measuredPoints: PointSetValue } | null {
  const isOutput = (point: SurveyPoint): boolean =>
    point.positionOrigin?.calculationId === buildingId;
  const outputs = points.filter(isOutput);
  const designCandidates =
    outputs.length > 0
      ? outputs
      : points.filter((point) => !STAKED_PEG_CODE.test(getGroupCode(point)));
  const measuredCandidates = points.filter(
    (point) => !isOutput(point) && !controlIds.has(point.id),
  );
  const findNeighbours = createNeighbourFinder(measuredCandidates);
  const pairsByCodes = new Map<string, [PlottedPoint, PlottedPoint][]>();
  for (const design of sampleItems(designCandidates, MAX_SAMPLE_COUNT)) {
    for (const index of findNeighbours(design, NEIGHBOUR_COUNT, DEFAULT_MATCH_RADIUS)) {
      const measured = measuredCandidates[index];
      const codes = [design, measured].map(getGroupCode);
      const order =
        scoreMeasurement(measured) - scoreMeasurement(design) ||
        measured.createdAt - design.createdAt;
      // A point at exactly the design position is another copy of the design.
      if (
        !areCoincident(design, measured) &&
        (outputs.length > 0 || (codes[0] !== codes[1] && order >= 0))
      )
        appendToGroup(pairsByCodes, codes.join(' '), [design, measured]);
    }
  }
  if (pairsByCodes.size === 0) return null;
  const [[design, measured]] = findMaximum([...pairsByCodes.values()], (pairs) =>
    // Pegs are staked before the work is built, so they are chosen only when nothing else pairs.
    STAKED_PEG_CODE.test(getGroupCode(pairs[0][1])) ? 0 : pairs.length,
  );
  const selectGroup = (candidates: readonly PlottedPoint[], member: PlottedPoint): PointSetValue =>
    createGroupSet(
      candidates.filter((point) => getGroupCode(point) === getGroupCode(member)),
      points,
    );
  return {
    designPoints: selectGroup(designCandidates, design),
    measuredPoints: selectGroup(measuredCandidates, measured),
  };
}
