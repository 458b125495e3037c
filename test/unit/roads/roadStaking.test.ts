import { findCatchPointId } from '@/application/roads/findCatchPointId';
import { alignmentCalculator } from '@/calculators/roads/alignment';
import { interpolateLevel } from '@/domain/earthworks/crossSection';
import { solveDesign } from '@/domain/stakeout/design';
import { createAlignmentStakeLine } from '@/domain/stakeout/stakeLine';
import { findSlopeFault } from '@/domain/stakeout/walkedGround';

import slopeCases from '../../reference/cases/slope-stake.json';
import { observeSite, openFieldProject } from '../../support/fieldProject';
import { computeValid, createStraightRoadTexts, getTableRows } from '../../support/roads';
import { createRoadDesignLink, createRoadTarget } from '../../support/roadStaking';
import { buildSite } from '../../support/site';

function designRoad({ level = 100, width = 6, crossfall = 0, cutSlope = 1.5, fillSlope = 2 } = {}) {
  const strings = [
    { kind: 'lane', name: 'Edge', width: `${width}`, crossfall: `${crossfall}` },
    { kind: 'batter', cutSlope: `${cutSlope}`, fillSlope: `${fillSlope}` },
  ];
  return computeValid(alignmentCalculator, { ...createStraightRoadTexts(level), strings }).dataset
    .content;
}

test.each(slopeCases)(
  'following the guidance from the hinge reaches the catch point of $id',
  ({ input, expected }) => {
    const road = designRoad({
      level: input.hingeElevation,
      width: Math.abs(input.hingeOffset),
      cutSlope: input.cutSlopeRatio,
      fillSlope: input.fillSlopeRatio,
    });
    const { design } = createRoadTarget(road, { part: 'batter', side: input.side, chainage: 100 });
    const ground = input.ground.map(({ offset, elevation }) => ({ offset, level: elevation }));
    let solution = { target: { e: input.hingeOffset } };
    for (let step = 0; step < 60; step++) {
      const { e } = solution.target;
      solution = solveDesign(design, { e, n: 100, z: interpolateLevel(ground, e) });
    }
    expect(solution.target.e).toBeCloseTo(expected.catchOffset, 3);
    expect(solution.slopeStake.isCut).toBe(expected.isCut);
  },
);

test('with no chainage or offset, the design under the pole includes the batters', () => {
  const { design } = createRoadTarget(designRoad({ crossfall: -5 }), {});
  const levels = [
    [2, 105],
    [9, 105],
    [-10, 90],
  ].map(([e, z]) => solveDesign(design, { e, n: 50, z }).target.z);
  expect(levels).toEqual([99.9, 101.7, 97.7].map((level) => expect.closeTo(level, 9)));
});

test('a slope stake has no target without a level', () => {
  const { design } = createRoadTarget(designRoad(), { part: 'batter' });
  expect(solveDesign(design, { e: 9, n: 50, z: null })).toMatchObject({
    target: null,
    missingReason: 'noPoleLevel',
  });
});

test.each([
  [[99, 97, 95], 'diverging'],
  [[96, 95.5, 95], null],
  [[100.5, 98, 97], 'wrongBatter'],
])('ground walked at the levels %j has the fault %s', (levels, expected) => {
  const ground = levels.map((level, index) => ({ offset: -6 - 3 * index, level }));
  const { design } = createRoadTarget(designRoad(), { part: 'batter', side: 'left' });
  const { slopeStake } = solveDesign(design, { e: -12, n: 50, z: levels[2] });
  expect(findSlopeFault(ground, slopeStake, 'left')).toBe(expected);
});

test('a string, a catch stake and its offset stake are separate pegs, with their text', async () => {
  const contents = buildSite();
  const { id, content } = contents.datasets.find(({ name }) => name === 'Road A');
  content.road = designRoad({ width: 4, crossfall: -5 }).road;
  const project = await openFieldProject(contents);
  // At chainage 456 the centreline is at 50.2, and the hinge at 50.
  const createLink = (values) => createRoadDesignLink(id, { chainage: 456, ...values });
  const stakePeg = (values, offset, level) =>
    project.stakePeg(
      createLink(values),
      observeSite(offset, 10, level, { heightReference: 'projectDatum', poleHeight: 0 }),
    );
  await stakePeg({ part: 'string', stringId: content.road.strings[0].id }, 4.01, 52);
  await stakePeg({ part: 'batter' }, 7, 52);
  const request = {
    link: createLink({ part: 'batter' }),
    line: createAlignmentStakeLine(content),
    distance: 10,
  };
  const catchPointId = await findCatchPointId(project.store, project.projectId, request);
  await stakePeg({ part: 'batter', catchPointId, offset: 2 }, 9, 52.3);

  const readRows = async () => getTableRows((await project.readReport()).report, 'pegs');
  expect(await readRows()).toMatchObject([
    {
      design_point: 'Road A 456 Edge R',
      difference: expect.closeTo(0.01, 4),
      cut: expect.closeTo(2, 4),
      stake_text: null,
    },
    {
      design_point: 'Road A 456 CATCH R',
      result: 'pass',
      stake_text: 'C 2.00 @ 3.00 to hinge, 1 in 1.5; Ch 456.00, 7.00 R',
    },
    {
      design_point: 'Road A 456 CATCH R OS2',
      result: 'pass',
      stake_text: 'OS 2.00, C 0.30 to catch; C 2.30 @ 5.00 to hinge, 1 in 1.5; Ch 456.00, 9.00 R',
    },
  ]);
  await project.editPoint((await readRows())[1].staked_point, { z: 52.4 });
  expect((await readRows())[2].stake_text).toContain('F 0.10 to catch');
});
