import fc from 'fast-check';

import { buildDependencyGraph, findStaleness } from '@/calculators/propagation/dependencyGraph';
import { planUpdate } from '@/calculators/propagation/planUpdate';
import { planStoredLevels, planStoredPoints } from '@/calculators/propagation/storeOutputs';
import { completeJob } from '@/core/job';

import { buildPoint } from '../../support/records';
import {
  buildComputedCalculation,
  buildLink,
  buildPointList,
  buildTraverseChain,
  buildUpdateRequest,
  linkPoint,
} from '../../support/traverseChain';

function analyseProject(project) {
  const request = buildUpdateRequest(project);
  const { changes, blocked } = completeJob(planUpdate(request));
  return {
    staleCount: findStaleness(buildDependencyGraph(request)).staleIds.size,
    positions: Object.fromEntries(changes.points.put.map(({ name, e, n }) => [name, [e, n]])),
    blockedTitles: blocked.map(({ calculation }) => calculation.title).sort(),
  };
}

function movePoint(chain, index, change) {
  chain.points[index] = { ...chain.points[index], ...change };
  return chain;
}

test('a correction reaches every later station, in any order of the calculations', () => {
  const chain = movePoint(buildTraverseChain(4), 0, { n: 5 });
  const property = fc.property(
    fc.shuffledSubarray(chain.calculations, { minLength: 4 }),
    (calculations) => {
      expect(analyseProject({ ...chain, calculations })).toEqual({
        staleCount: 4,
        positions: { S1: [100, 5], S2: [200, 5], S3: [300, 5], S4: [400, 5] },
        blockedTitles: [],
      });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 20 });
});

test('an edited calculation blocks a correction, and its dependents become stale', () => {
  const chain = buildTraverseChain(3);
  chain.calculations[1].status = 'stale';
  expect(analyseProject(chain)).toEqual({ staleCount: 0, positions: {}, blockedTitles: [] });
  expect(analyseProject(movePoint(chain, 0, { n: 5 }))).toEqual({
    staleCount: 3,
    positions: { S1: [100, 5] },
    blockedTitles: ['To S2'],
  });
});

test('a point that the user retyped stays, and only its dependents move', () => {
  const chain = movePoint(buildTraverseChain(3), 2, { n: 1, positionOrigin: null });
  expect(analyseProject(chain)).toEqual({
    staleCount: 1,
    positions: { S3: [300, 1] },
    blockedTitles: [],
  });
});

test('a deleted point changes nothing until a point of its name is added', () => {
  const chain = buildTraverseChain(1);
  chain.points.shift();
  expect(analyseProject(chain)).toEqual({ staleCount: 0, positions: {}, blockedTitles: [] });
  chain.points.push(buildPoint('site', 's0', { e: 0, n: 2 }));
  expect(analyseProject(chain).positions).toEqual({ S1: [100, 2] });
});

test.each([
  ['100', []],
  ['99.9', ['To S0', 'To S1']],
])('a cycle that returns %s m of 100 m moves nothing and blocks %j', (distance, blockedTitles) => {
  const chain = buildTraverseChain(1);
  const { calculation, point } = buildLink(chain.points[1], 'S0', '270', distance);
  chain.calculations.push(calculation);
  movePoint(chain, 0, { e: point.e, positionOrigin: point.positionOrigin });
  const analysis = analyseProject(chain);
  expect(analysis.positions).toEqual({});
  expect(analysis.blockedTitles).toEqual(blockedTitles);
});

test('a calculation that the change breaks is blocked, and the others are updated', () => {
  const chain = buildTraverseChain(1);
  const corners = [
    { e: '0', n: '50' },
    { e: '50', n: '50' },
    linkPoint(chain.points[0]),
    { e: '-50', n: '0' },
  ];
  chain.calculations.push(
    buildComputedCalculation('area', 'Plot', { points: corners.map((point) => ({ point })) }),
  );
  expect(analyseProject(movePoint(chain, 0, { e: 50, n: 50 }))).toEqual({
    staleCount: 2,
    positions: { S1: [150, 50] },
    blockedTitles: ['Plot'],
  });
});

test('a traverse that would move its stations while it fails its tolerance is named', () => {
  const start = buildPoint('site', 'A', { e: 0, n: 0 });
  const end = buildPoint('site', 'B', { e: 200, n: 0 });
  const leg = { bearing: '90', distance: '100' };
  const calculation = buildComputedCalculation('traverse', 'Link', {
    start: linkPoint(start),
    legs: [leg, leg],
    closeOnStart: false,
    close: linkPoint(end),
  });
  const positionOrigin = {
    calculationId: calculation.id,
    key: calculation.result.report.points[0].key,
  };
  const station = buildPoint('site', 'T1', { e: 100, n: 0, positionOrigin });
  const listFailingTitles = (n) => {
    const request = buildUpdateRequest({
      calculations: [calculation],
      points: [start, { ...end, n }, station],
    });
    return completeJob(planUpdate(request)).failing.map(({ title }) => title);
  };
  // 200 m at 1:5000 allows 0.04 m.
  expect(listFailingTitles(0.03)).toEqual([]);
  expect(listFailingTitles(0.05)).toEqual(['Link']);
});

describe('storing outputs', () => {
  const existing = buildPoint('site', 'T1', { e: 1, n: 1, z: 9 });
  const request = {
    projectId: 'site',
    calculationId: 'c',
    points: buildPointList([existing]),
    inputPointIds: new Set(),
    time: 0,
  };
  const outputs = ['t1', 'T2', 'T2'].map((name, index) => ({
    key: `${index}`,
    name,
    code: null,
    e: 10 + index,
    n: 0,
    z: null,
  }));

  test.each([
    [
      'rename',
      [
        ['t1_2', 10, null],
        ['T2', 11, null],
        ['T2_2', 12, null],
      ],
    ],
    [
      'replace',
      [
        ['T1', 10, 9],
        ['T2', 11, null],
        ['T2_2', 12, null],
      ],
    ],
    [
      'skip',
      [
        ['T2', 11, null],
        ['T2_2', 12, null],
      ],
    ],
  ])('resolves clashes by %s', (policy, expectedPoints) => {
    const { points, clashingNames } = planStoredPoints(outputs, policy, request);
    expect(points.map(({ name, e, z }) => [name, e, z])).toEqual(expectedPoints);
    expect(clashingNames).toEqual(['t1']);
  });

  test('storing twice updates the same points', () => {
    const { points } = planStoredPoints(outputs, 'rename', request);
    const repeated = planStoredPoints(outputs, 'rename', {
      ...request,
      points: buildPointList([existing, ...points]),
    });
    expect(repeated).toEqual({ points, clashingNames: [] });
  });

  test('levels go to the points of their names, except the benchmark', () => {
    const levels = [
      { key: 'a', name: 't1', z: 12.5 },
      { key: 'b', name: 'X', z: 3 },
    ];
    expect(planStoredLevels(levels, request)).toEqual([
      { ...existing, z: 12.5, levelOrigin: { calculationId: 'c', key: 'a' } },
    ]);
    expect(planStoredLevels(levels, { ...request, inputPointIds: new Set([existing.id]) })).toEqual(
      [],
    );
  });
});
