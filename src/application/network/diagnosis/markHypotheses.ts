import { includeIf, sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import { createShiftPattern } from '@/domain/network/estimateBias';
import {
  COORDINATE_KINDS,
  hasPlanPosition,
  type Network,
  type NetworkPosition,
} from '@/domain/network/network';
import type { PlanePoint } from '@/model/geometry';

import { getControlKey, type NetworkSight } from '../networkModel';
import {
  type DiagnosisContext,
  type Explanation,
  type Hypothesis,
  type NetworkFix,
} from './finding';

/** Metres. A sight that lands this near to a mark was taken to it. */
const MARK_MATCH_DISTANCE = 0.15;
/** Metres. A larger shift of a point is not linear in its observations. */
const MAX_LINEAR_SHIFT = 1;

type Mark = PlanePoint & { id: string; name: string };

/** The mark, other than the points `omittedIndices`, for which `computeMiss` is least and small. */
function findMark(
  { model, positions }: Pick<DiagnosisContext, 'model' | 'positions'>,
  omittedIndices: readonly number[],
  computeMiss: (mark: PlanePoint) => number,
): Mark | undefined {
  const { network, markIds, projectPoints } = model;
  const networkIds = new Set(markIds);
  const isNear = <Item extends NetworkPosition>(mark: Item): mark is Item & PlanePoint =>
    hasPlanPosition(mark) && computeMiss(mark) < MARK_MATCH_DISTANCE;
  const marks: Mark[] = [
    ...markIds
      .flatMap((id, index) =>
        omittedIndices.includes(index)
          ? []
          : { ...positions[index], id, name: network.points[index].name },
      )
      .filter(isNear),
    ...projectPoints.filter(isNear).filter(({ id }) => !networkIds.has(id)),
  ];
  return sortByKey(marks, computeMiss)[0];
}

function createNameFix(setupId: string, bookedId: string, { id, name }: Mark): NetworkFix {
  return {
    label: msg('Change to {name}', { name }),
    pointings: [],
    setups: [{ setupId, replacementIds: new Map([[bookedId, id]]) }],
  };
}

/** The whole of `sight` is wrong, because it went to another mark. */
export function createWrongTargetHypothesis(
  { setup, pointings, indices }: NetworkSight,
  context: DiagnosisContext,
): Hypothesis {
  const {
    model: { network, sources },
    adjustment,
    positions,
  } = context;
  const { from: fromIndex, to: toIndex } = network.observations[indices.direction];
  const [from, to] = [fromIndex, toIndex].map((index) => network.points[index].name);
  const [station, target] = [fromIndex, toIndex].map((index) => ({
    e: positions[index].e ?? 0,
    n: positions[index].n ?? 0,
  }));
  const testedIndices = Object.values(indices).filter(
    (index) => adjustment.residuals[index]?.standardized != null,
  );
  const locateTarget = (sizes: number[]): PlanePoint => {
    const [turn = 0, stretch = 0] = [indices.direction, indices.horizontalDistance ?? -1].map(
      (index) => sizes[testedIndices.indexOf(index)],
    );
    return computePolarPoint(
      station,
      computeBearing(station, target) + turn,
      computeDistance(station, target) + stretch,
    );
  };
  const explainSizes = (sizes: number[]): Explanation => {
    const size = computeDistance(target, locateTarget(sizes));
    return {
      kind: 'observation',
      title: msg('Sight {from} to {to} misses the mark', { from, to }),
      detail: msg(
        'It lands {size} from {to}. Check that mark and its coordinates, or measure it again.',
        { size: createLength(size), to },
      ),
      size,
      pointIndices: [toIndex, fromIndex],
      setupId: setup.id,
      observationKeys: Object.values(indices).map((index) => sources[index].key),
    };
  };
  const hypothesis: Hypothesis = {
    key: `${pointings[0].id}/target`,
    patterns: testedIndices.map((index) => new Map([[index, 1]])),
    prior: 0.05,
    size: 'unknown',
    explainSizes,
  };
  const listVariants = (sizes: number[]): Hypothesis[] => {
    const landing = locateTarget(sizes);
    const hasDistance = indices.horizontalDistance !== undefined;
    // A direction alone passes close to many side shots, so only given points can match it.
    const projectPoints = hasDistance
      ? context.model.projectPoints
      : context.model.projectPoints.filter(({ positionOrigin }) => !positionOrigin);
    const mark = findMark(
      { positions, model: { ...context.model, projectPoints } },
      [fromIndex, toIndex],
      (candidate) =>
        computeDistance(
          candidate,
          hasDistance
            ? landing
            : computePolarPoint(
                station,
                computeBearing(station, landing),
                computeDistance(station, candidate),
              ),
        ),
    );
    if (!mark || computeDistance(target, landing) < 2 * MARK_MATCH_DISTANCE) return [];
    const explanation: Explanation = {
      ...explainSizes(sizes),
      kind: 'wrongName',
      title: msg('From {from}, the mark booked as {to} looks like {name}', {
        from,
        to,
        name: mark.name,
      }),
      detail: msg('The sight lands on {name}, {size} from {to}.', {
        name: mark.name,
        size: createLength(computeDistance(mark, target)),
        to,
      }),
      fix: isShotOrForesight(pointings[0])
        ? null
        : createNameFix(setup.id, pointings[0].pointId, mark),
    };
    return [
      {
        ...hypothesis,
        prior: hasDistance ? 0.2 : 0.01,
        size: 'confirmed',
        explainSizes: () => explanation,
      },
    ];
  };
  return { ...hypothesis, listVariants };
}

/** The setup of `sights` stood at `position`, and not on its station. */
export function explainWrongStation(
  sights: readonly NetworkSight[],
  position: PlanePoint,
  size: number,
  context: Pick<DiagnosisContext, 'model' | 'positions'>,
): Explanation {
  const { network, sources } = context.model;
  const [{ setup, indices }] = sights;
  const { from } = network.observations[indices.direction];
  const station = network.points[from].name;
  const mark =
    size > 2 * MARK_MATCH_DISTANCE
      ? findMark(context, [from], (candidate) => computeDistance(candidate, position))
      : undefined;
  return {
    kind: mark ? 'wrongName' : 'observation',
    title: mark
      ? msg('The station booked as {station} looks like {name}', { station, name: mark.name })
      : msg('The instrument was not over {station}', { station }),
    detail: msg('Its sights put it {size} from {station}.', { size: createLength(size), station }),
    size,
    pointIndices: [from],
    setupId: setup.id,
    observationKeys: sights.flatMap((sight) =>
      Object.values(sight.indices).map((index) => sources[index].key),
    ),
    fix: mark ? createNameFix(setup.id, setup.stationPointId, mark) : null,
  };
}

/** The observations put the control point `pointIndex` at `shift` from its given E and N, or its given level. */
export function explainWrongControl(
  pointIndex: number,
  shift: readonly number[],
  context: Pick<DiagnosisContext, 'model' | 'positions'>,
): Explanation {
  const { network, markIds } = context.model;
  const { name, e, n, z } = network.points[pointIndex];
  const size = Math.hypot(...shift);
  const position = { e: (e ?? 0) + shift[0], n: (n ?? 0) + shift[1] };
  const isLevel = shift.length === 1;
  const mark =
    !isLevel && size > 2 * MARK_MATCH_DISTANCE
      ? findMark(context, [pointIndex], (candidate) => computeDistance(candidate, position))
      : undefined;
  return {
    kind: mark ? 'wrongName' : 'control',
    title: mark
      ? msg('The mark booked as {name} looks like {otherName}', { name, otherName: mark.name })
      : msg('Control point {name} disagrees by {size}', { name, size: createLength(size) }),
    detail: isLevel
      ? msg(
          'The observations give it a level of {level}. Check its value, and whether the mark has moved.',
          { level: createLength((z ?? 0) + shift[0]) },
        )
      : msg(
          'The observations put it at E {e}, N {n}. Check its coordinates, and whether the mark has moved.',
          { e: createLength(position.e), n: createLength(position.n) },
        ),
    size,
    pointIndices: [pointIndex],
    observationKeys: [getControlKey(markIds[pointIndex], isLevel ? 'vertical' : 'horizontal')],
  };
}

export function listObservationIndices({ observations }: Network, pointIndex: number): number[] {
  return [...observations.keys()].filter((index) => {
    const { from, to, backsight } = observations[index];
    return from === pointIndex || to === pointIndex || backsight === pointIndex;
  });
}

/** Keeps `hypothesis` only if its estimated shift is small enough to be right. */
function limitShift(hypothesis: Hypothesis): Hypothesis {
  return {
    ...hypothesis,
    prior: 0,
    listVariants: (sizes) => includeIf(Math.hypot(...sizes) < MAX_LINEAR_SHIFT, hypothesis),
  };
}

/** A fixed or weighted point has moved, or has a wrong coordinate. */
export function listControlHypotheses(pointIndex: number, context: DiagnosisContext): Hypothesis[] {
  const {
    model: { network, markIds, sources },
    adjustment,
  } = context;
  const indices = listObservationIndices(network, pointIndex);
  return (['horizontal', 'vertical'] as const).flatMap((dimension) => {
    const axes = dimension === 'vertical' ? [2] : [0, 1];
    const coordinateIndices = indices.filter((index) =>
      axes.some((axis) => network.observations[index].kind === COORDINATE_KINDS[axis]),
    );
    if (network.points[pointIndex][dimension] !== 'fixed' && coordinateIndices.length === 0)
      return [];
    const otherIndices = indices.filter((index) => !coordinateIndices.includes(index));
    const hypothesis: Hypothesis = {
      key: getControlKey(markIds[pointIndex], dimension),
      patterns: axes.map((axis) => createShiftPattern(adjustment, otherIndices, pointIndex, axis)),
      prior: 0.5,
      size: 'unknown',
      explainSizes: (sizes) => ({
        ...explainWrongControl(pointIndex, sizes, context),
        ...(coordinateIndices.length > 0 && {
          observationKeys: coordinateIndices.map((index) => sources[index].key),
        }),
      }),
    };
    return dimension === 'vertical' ? hypothesis : limitShift(hypothesis);
  });
}

/** The instrument was badly centred in the occupation of `sights`. */
export function createCentringHypothesis(
  sights: readonly NetworkSight[],
  context: DiagnosisContext,
): Hypothesis {
  const { model, adjustment, positions } = context;
  const indices = sights.flatMap((sight) => Object.values(sight.indices));
  const { from } = model.network.observations[indices[0]];
  return limitShift({
    key: `${sights[0].setup.id}/station`,
    patterns: [0, 1].map((axis) => createShiftPattern(adjustment, indices, from, axis)),
    prior: 0.2,
    size: 'unknown',
    explainSizes: ([e, n]) =>
      explainWrongStation(
        sights,
        { e: (positions[from].e ?? 0) + e, n: (positions[from].n ?? 0) + n },
        Math.hypot(e, n),
        context,
      ),
  });
}
