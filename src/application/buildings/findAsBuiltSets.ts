import { DEFAULT_MATCH_RADIUS } from '@/calculators/buildings/asBuiltFields';
import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup, sampleItems } from '@/core/lists';
import { mapInSlices, repeatInSlices } from '@/core/slices';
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

/** The `candidates` with the code of `member`. It is a query if that selects no others, so that later shots join. */
function* createGroupSet(
  member: PlottedPoint,
  candidates: readonly PlottedPoint[],
  points: readonly PlottedPoint[],
): Job<PointSetValue> {
  const code = getGroupCode(member);
  const query = { codes: [code] };
  const snapshots = yield* mapInSlices(candidates, (point) =>
    getGroupCode(point) === code ? createSnapshot(point) : null,
  );
  const members = snapshots.filter((snapshot) => snapshot !== null);
  const matches = yield* mapInSlices(points, createQueryMatcher(query, ''));
  const isExact = code !== '' && matches.filter(Boolean).length === members.length;
  return { type: 'pointSet', points: members, ...(isExact && { query }) };
}

/**
 * The two groups of points, by code, with the most close pairs between them. When the calculation
 * `buildingId` has stored points, the design group is among those. Null when no points pair.
 */
export function* findAsBuiltSets(
  points: readonly PlottedPoint[],
  buildingId: string | null,
  controlIds: ReadonlySet<string>,
): Job<{ designPoints: PointSetValue; measuredPoints: PointSetValue } | null> {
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
  const samples = sampleItems(designCandidates, MAX_SAMPLE_COUNT);
  const findSamples = createNeighbourFinder(samples);
  const pairsByCodes = new Map<string, PlottedPoint[][]>();
  const pairingJob = repeatInSlices(measuredCandidates.length, (pointIndex) => {
    const point = measuredCandidates[pointIndex];
    for (const index of findSamples(point, NEIGHBOUR_COUNT, DEFAULT_MATCH_RADIUS)) {
      const sample = samples[index];
      const order =
        scoreMeasurement(point) - scoreMeasurement(sample) || point.createdAt - sample.createdAt;
      // Where design and as-built points alternate, the samples can all be as-built.
      const pair = outputs.length > 0 || order >= 0 ? [sample, point] : [point, sample];
      const codes = pair.map(getGroupCode);
      const canPair =
        outputs.length > 0 || (codes[0] !== codes[1] && !STAKED_PEG_CODE.test(codes[0]));
      // A point at exactly the design position is another copy of the design.
      if (canPair && !areCoincident(sample, point))
        appendToGroup(pairsByCodes, codes.join(' '), pair);
    }
  });
  yield* scaleProgress(pairingJob, 0, 0.8);
  if (pairsByCodes.size === 0) return null;
  const [[design, measured]] = findMaximum([...pairsByCodes.values()], (pairs) =>
    // Pegs are staked before the work is built, so they are chosen only when nothing else pairs.
    STAKED_PEG_CODE.test(getGroupCode(pairs[0][1])) ? 0 : pairs.length,
  );
  return {
    designPoints: yield* scaleProgress(createGroupSet(design, designCandidates, points), 0.8, 0.8),
    measuredPoints: yield* scaleProgress(
      createGroupSet(measured, measuredCandidates, points),
      0.9,
      0.9,
    ),
  };
}
