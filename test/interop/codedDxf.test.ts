import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory } from '../native/commands';
import { exportProjectDxf } from '../support/projectDrawings';
import { CODED_SHOTS, createShotProject } from '../support/projectExports';
import { assertNear, readFeatures } from './tools';

const TOLERANCE = 1e-4;

test('ogrinfo reads the 3D lines, arcs, line types and symbols of a coded survey', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'coded.dxf');
  writeFileSync(filePath, await exportProjectDxf(await createShotProject(CODED_SHOTS)));
  const features = readFeatures(filePath, [
    ...['--config', 'DXF_INLINE_BLOCKS', 'FALSE'],
    ...['-sql', 'SELECT Layer, BlockName, OGR_STYLE AS pen FROM entities'],
  ]);
  const listLines = (name) =>
    features.filter(({ layer, geometryType }) => layer === name && geometryType === 'LINESTRING');
  const assertCircular = ({ positions }, centreE, centreN, radius) => {
    assert.ok(positions.length > 20);
    assertNear(
      positions.map(([e, n]) => Math.hypot(e - centreE, n - centreN)),
      positions.map(() => radius),
      TOLERANCE,
    );
  };

  const [fence] = listLines('FENCE');
  assertNear(fence.positions.flat(), [100, 180, 9, 130, 185, 9.4, 160, 180, 9.9], TOLERANCE);
  assert.match(fence.pen, /p:"[\d.]+g [\d.]+g 0g [\d.]+g"/);
  assertCircular(listLines('KERB')[0], 110, 200, 10);
  assertNear(listLines('KERB-3D')[0].positions.at(-1), [120, 200, 11], TOLERANCE);
  assertCircular(listLines('TREES').at(-1), 163, 160, 4);
  const manhole = features.find(({ blockname }) => blockname === 'SURVEY-CROSSED-CIRCLE');
  assert.equal(manhole.layer, 'DRAINAGE');
  assertNear(manhole.positions[0], [140, 205, 12], TOLERANCE);
});
