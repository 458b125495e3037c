import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { adjustNetwork } from '@/domain/network/adjustNetwork';
import { readGama } from '@/formats/gama/readGama';
import { writeGama } from '@/formats/gama/writeGama';

import cases from '../../reference/cases/network.json';
import { buildReferenceNetwork } from '../../support/referenceNetwork';

function readBody(body, networkAttributes = '') {
  return completeJob(
    readGama(
      `<gama-local><network ${networkAttributes}><points-observations direction-stdev="10" distance-stdev="2 3">\n${body}</points-observations></network></gama-local>`,
    ),
  );
}

test('every reference network keeps its result when it is written and read', () => {
  for (const { input, expected } of cases) {
    const text = completeJob(writeGama(buildReferenceNetwork(input), 'A & <B>'));
    const { points, degreesOfFreedom } = completeJob(
      adjustNetwork(completeJob(readGama(text)).value),
    ).value;
    expect(degreesOfFreedom).toBe(expected.degreesOfFreedom);
    for (const { id, e, h, sdE, sdH } of expected.points) {
      const point = points.find(({ name }) => name === id);
      expect(e === undefined ? point.z : point.e).toBeCloseTo(e ?? h, 4);
      expect(e === undefined ? point.sigma.z : point.sigma.e).toBeCloseTo(sdE ?? sdH, 4);
    }
  }
});

test('axes, handedness, d-m-s and default standard deviations are converted', () => {
  const { points, observations } = readBody(
    `<point id="A" x="10" y="20" z="3" fix="xy" adj="Z"/><point id="B" adj="xyz"/>
     <obs from="A" from_dh="1.5">
       <direction to="B" val="100"/><direction to="B" val="10-30-00" stdev="36"/>
       <s-distance to="B" val="2000" to_dh="2"/><z-angle to="B" val="300" stdev="10"/>
     </obs>
     <height-differences><dh from="A" to="B" val="1" dist="4"/></height-differences>`,
    'axes-xy="sw" angles="right-handed"',
  ).value;
  expect(points[0]).toEqual({
    name: 'A',
    e: -20,
    n: -10,
    z: 3,
    horizontal: 'fixed',
    vertical: 'datum',
  });
  expect(observations.map(({ value, sigma }) => [value, Number(sigma.toFixed(9))])).toEqual([
    [270, 0.0009],
    [349.5, 0.01],
    [2000, 0.008],
    [90, 0.0009],
    [1, 0.02],
  ]);
  expect(observations[2].heightOffset).toBe(0.5);
});

test.each([
  ['<obs from="A"><distance to="B" val="1,5"/></obs>', 'Line 2: “val” is not a number'],
  ['<obs><distance to="B" val="1"/></obs>', 'Line 2: “from” is missing'],
  [
    '<obs from="A"><azimuth to="B" val="1"/></obs>',
    'Line 2: The observation needs a standard deviation above 0',
  ],
  [
    '<obs from="A"><distance to="A" val="1"/></obs>',
    'Line 2: The observation starts and ends at the same point',
  ],
  [
    '<obs from="A"><distance to="B" val="1"/><cov-mat dim="2" band="0">1 1</cov-mat></obs>',
    'Line 2: The covariance matrix does not match its observations',
  ],
  ['<coordinates><point id="A" x="1"/></coordinates>', 'Line 2: “y” is missing'],
  [
    '<point id="A" fix="xy"/><obs from="A"><distance to="B" val="1"/></obs>',
    'Fixed point A lacks a coordinate',
  ],
  ['<obs>', 'The file is damaged or incomplete near line 2'],
  ['', 'The file has no observations'],
])('%s is refused', (body, expectedMessage) => {
  expect(formatLabel(readBody(body).errors[0].message)).toBe(expectedMessage);
});
