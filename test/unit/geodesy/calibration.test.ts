import fc from 'fast-check';

import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { previewGeoreferenceChange } from '@/application/georeference/previewGeoreferenceChange';
import { createAlignment, createLineShape } from '@/domain/alignment/alignment';
import { checkCalibration } from '@/domain/geodesy/calibration/checkCalibration';
import { EMPTY_CALIBRATION } from '@/domain/geodesy/calibration/fitCalibration';
import { getEditedCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import {
  isCalibrationApplied,
  replaceCalibration,
  replaceSystem,
} from '@/domain/geodesy/change/editGeoreference';
import { initializeFromPoints } from '@/domain/geodesy/initializeGeoreference';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { DEFAULT_GEOREFERENCE } from '@/model/georeference';
import { createTypedObservation } from '@/model/observation';

import { openFieldProject } from '../../support/fieldProject';
import {
  buildObservation,
  buildPair,
  NAIROBI,
  NAIROBI_ARC_1960,
  NAIROBI_WGS84_UTM,
  RECTANGLE_CORNERS,
  UTM_37S,
} from '../../support/geodesy';
import {
  buildDataset,
  buildPoint,
  buildProject,
  buildProjectContents,
} from '../../support/records';
import { expectNear } from './expectNear';

const LOCAL = { system: { kind: 'local' } };

async function calibrateSite(base, pairs, models = {}) {
  const georeference = replaceCalibration(base, { ...EMPTY_CALIBRATION, ...models, pairs });
  const grid = await loadProjectGrid(georeference);
  const check = checkCalibration(georeference, grid);
  return { georeference, grid, check, warningCodes: check.warnings.map(({ code }) => code) };
}

/** A corner's coordinates on a site grid whose bearings are `rotation` degrees more than true. */
function computeSitePoint({ east, north }, rotation = 0, scale = 1) {
  const bearing = Math.atan2(east, north) + (rotation * Math.PI) / 180;
  const distance = scale * Math.hypot(east, north);
  return { e: 1000 + distance * Math.sin(bearing), n: 5000 + distance * Math.cos(bearing) };
}

function buildCornerPairs(rotation, scale, observationValues = {}) {
  return RECTANGLE_CORNERS.map((corner) =>
    buildPair(
      buildObservation(corner, { rawHeight: 1000, ...observationValues }),
      computeSitePoint(corner, rotation, scale),
    ),
  );
}

describe('horizontal calibration', () => {
  test('one mark gives a local grid true north and ground distances, and no check', async () => {
    expect((await loadProjectGrid(LOCAL)).needsCalibration).toBe(true);
    const { grid, check, warningCodes } = await calibrateSite(
      LOCAL,
      buildCornerPairs().slice(0, 1),
    );
    expectNear(grid.convertToGrid(RECTANGLE_CORNERS[2]), { e: 1300, n: 5400 });
    expect(grid.getCombinedFactor({ e: 1300, n: 5400, z: null })).toBeNull();
    expect(check.maxHorizontalResidual).toBeNull();
    expect(warningCodes).toEqual(['unoriented']);
  });

  test('three marks recover any rotation and scale, in both directions', async () => {
    const rotations = fc.integer({ min: -179, max: 179 });
    const scales = fc.constantFrom(1, 0.9996, 1.0003);
    const property = fc.asyncProperty(rotations, scales, async (rotation, scale) => {
      const { grid, check } = await calibrateSite(
        LOCAL,
        buildCornerPairs(rotation, scale).slice(0, 3),
      );
      const corner = RECTANGLE_CORNERS[3];
      const point = computeSitePoint(corner, rotation, scale);
      expectNear(grid.convertToGrid(corner), point);
      expect(grid.convertToGeographic(point).latitude).toBeCloseTo(corner.latitude, 8);
      expect(check.horizontal.rotation).toBeCloseTo(rotation, 4);
      expect(grid.getConvergence(RECTANGLE_CORNERS[0])).toBeCloseTo(-rotation, 4);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('a wrong mark is flagged, and becomes a check when it is switched off', async () => {
    const pairs = buildCornerPairs(30);
    pairs[2].e += 0.5;
    expect((await calibrateSite(LOCAL, pairs)).warningCodes).toContain('outlier');
    pairs[2] = { ...pairs[2], usesHorizontal: false };
    const { check, warningCodes } = await calibrateSite(LOCAL, pairs);
    expect(warningCodes).toEqual([]);
    expect(check.maxHorizontalResidual).toBeLessThan(0.001);
    expect(check.residuals[2].e).toBeCloseTo(-0.5, 3);
  });

  test('the noise of two phone fixes does not rotate an oriented grid', async () => {
    const { e, n } = NAIROBI_WGS84_UTM;
    const buildPhonePair = (position, point) =>
      buildPair(buildObservation(position, { horizontalAccuracy: 3 }), point);
    const pairs = [
      buildPhonePair(NAIROBI, { e, n }),
      buildPhonePair({ ...NAIROBI, latitude: NAIROBI.latitude + 0.0003 }, { e: e + 3, n: n + 33 }),
    ];
    expect((await calibrateSite(DEFAULT_GEOREFERENCE, pairs)).check.horizontal.model).toBe('shift');
    const forcedCalibration = await calibrateSite(DEFAULT_GEOREFERENCE, pairs, {
      horizontalModel: 'rigid',
    });
    expect(forcedCalibration.warningCodes).toContain('weak-rotation');
  });

  test('the same mark twice gives a shift, and a shift of 315 m is questioned', async () => {
    const pairs = [0, 1].map(() => buildPair(buildObservation(NAIROBI), NAIROBI_ARC_1960));
    const { grid, warningCodes } = await calibrateSite(DEFAULT_GEOREFERENCE, pairs, {
      horizontalModel: 'similarity',
    });
    expectNear(grid.convertToGrid(NAIROBI), NAIROBI_ARC_1960);
    expect(warningCodes).toEqual(['large-shift']);
  });

  test('a mark ties a system that has no known datum shift', async () => {
    const wuhan = { latitude: 30.6, longitude: 114.3 };
    const point = { e: 528771, n: 3386665 };
    const { grid } = await calibrateSite({ system: await loadEpsgSystem(4547) }, [
      buildPair(buildObservation(wuhan), point),
    ]);
    expect(grid.needsCalibration).toBe(false);
    expectNear(grid.convertToGrid(wuhan), point);
  });
});

describe('vertical calibration', () => {
  const observeHeight = (rawHeight, values) =>
    buildObservation(NAIROBI, { rawHeight, poleHeight: 2, ...values });

  test('a benchmark corrects heights, and leaves positions and stated heights alone', async () => {
    const { grid } = await calibrateSite(DEFAULT_GEOREFERENCE, [
      buildPair(observeHeight(1662), { z: 100 }),
    ]);
    expect(grid.reduceObservation(observeHeight(1665.5)).z).toBeCloseTo(103.5, 6);
    expect(grid.reduceObservation(observeHeight(105, { heightReference: 'projectDatum' })).z).toBe(
      103,
    );
    expect(grid.isHeightOnDatum('ellipsoid')).toBe(true);
    expect(grid.isCalibrated).toBe(false);
    expectNear(grid.convertToGrid(NAIROBI), NAIROBI_WGS84_UTM);
    // An assumed level of 100 is still 1660 m above the ellipsoid.
    const { heightFactor } = grid.getScaleFactors({ ...NAIROBI_WGS84_UTM, z: 100 });
    expect(heightFactor).toBeCloseTo(6356774 / (6356774 + 1660), 8);
  });

  test('calibrating a receiver on the project datum does not change a typed level', async () => {
    const observation = observeHeight(102.04, { heightReference: 'projectDatum' });
    const { grid } = await calibrateSite(DEFAULT_GEOREFERENCE, [
      buildPair(observation, { z: 100 }),
    ]);
    expect(grid.reduceObservation(observation).z).toBeCloseTo(100, 6);
    expect(grid.reduceObservation(createTypedObservation(NAIROBI, 50)).z).toBe(50);
  });

  test('a plane needs three benchmarks', async () => {
    const pairs = RECTANGLE_CORNERS.map((corner) =>
      buildPair(buildObservation(corner, { rawHeight: 50, heightReference: 'seaLevel' }), {
        z: 51 + corner.east * 1e-4 - corner.north * 5e-5,
      }),
    );
    const models = { verticalModel: 'plane' };
    const { grid } = await calibrateSite(DEFAULT_GEOREFERENCE, pairs.slice(0, 3), models);
    expect(grid.reduceObservation(pairs[3].observation).z).toBeCloseTo(50.98, 4);
    expect(
      (await calibrateSite(DEFAULT_GEOREFERENCE, pairs.slice(0, 2), models)).warningCodes,
    ).toEqual(['no-plane']);
  });

  test('a corrected pole height of a captured mark shows as a change to apply', async () => {
    const pair = buildPair(observeHeight(1662), { z: 100, observedPointId: 'mark' });
    const { georeference } = await calibrateSite(DEFAULT_GEOREFERENCE, [pair]);
    const isAppliedWith = (observation) =>
      isCalibrationApplied(
        georeference,
        getEditedCalibration(georeference, { findById: () => ({ observation }) }),
      );
    expect(isAppliedWith(observeHeight(1662))).toBe(true);
    expect(isAppliedWith(observeHeight(1662, { poleHeight: 1.8 }))).toBe(false);
  });
});

describe('changing the georeference', () => {
  const previous = { system: UTM_37S, site: { latitude: -1.29, longitude: 36.82 } };
  const link = { calculationId: 'levels', key: '1' };
  const observation = buildObservation(NAIROBI, { rawHeight: 1680, heightReference: 'seaLevel' });
  const controlPoint = { e: 257700, n: 9857100 };
  const points = [
    buildPoint('site', 'Observed', { ...NAIROBI_WGS84_UTM, z: 1680, observation }),
    buildPoint('site', 'Levelled', {
      ...NAIROBI_WGS84_UTM,
      z: 1681.234,
      observation,
      levelOrigin: link,
    }),
    buildPoint('site', 'Control', { ...controlPoint, z: 1679, positionOrigin: link }),
    buildPoint('site', 'Assumed', { e: 1000, n: 1000 }),
  ];

  async function planChange(edit, datasets = [], georeference = previous) {
    const project = buildProject({ id: 'site', georeference });
    const { store } = await openFieldProject(buildProjectContents({ project, points, datasets }));
    return {
      ...(await previewGeoreferenceChange(store, 'site', edit)),
      buildChanges: (shouldConvert) =>
        planGeoreferenceChange(store, 'site', { edit, shouldConvert }),
    };
  }

  test('observed points are recomputed, and grid points and datasets are converted or kept', async () => {
    const line = {
      name: '',
      layer: '',
      isClosed: false,
      vertices: [{ ...controlPoint, bulge: 0.5 }],
    };
    const datasets = [
      buildDataset('site', { content: { coordinates: [257700, 9857100, 1679], triangles: [] } }),
      buildDataset('site', { kind: 'linework', content: { lines: [line] } }),
      buildDataset('site', { name: 'On assumed coordinates' }),
    ];
    const plan = await planChange(
      { kind: 'system', system: await loadEpsgSystem(21037) },
      datasets,
    );
    expect(plan.recomputation.maxDistance).toBeCloseTo(314.6, 1);
    expect(plan.conversion.unconvertible).toMatchObject({
      points: [{}],
      datasets: [{ name: 'On assumed coordinates' }],
    });

    const unconvertedChanges = await plan.buildChanges(false);
    expect(unconvertedChanges.points.put.map(({ name }) => name)).toEqual(['Observed', 'Levelled']);
    expect(unconvertedChanges.datasets).toBeUndefined();
    expectNear(unconvertedChanges.points.put[0], NAIROBI_ARC_1960);

    // From cs2cs.
    const [e, n] = [expect.closeTo(257602.9563, 3), expect.closeTo(9857399.264, 3)];
    const convertedChanges = await plan.buildChanges(true);
    const [surface, linework] = datasets.map(({ id }) =>
      convertedChanges.datasets.put.find((dataset) => dataset.id === id),
    );
    expect(convertedChanges.points.put[2]).toMatchObject({ e, n, z: 1679 });
    expect(surface.content.coordinates).toEqual([e, n, 1679]);
    expect(surface.revision).not.toBe(datasets[0].revision);
    expect(linework.content.lines[0].vertices).toEqual([{ e, n, bulge: 0.5 }]);
  });

  test('an alignment keeps its chainages and still ends on the same place', async () => {
    const content = createAlignment({
      elements: [{ ...controlPoint, bearing: 90, ...createLineShape(1000) }],
    });
    const system = { kind: 'utm', zone: { number: 36, hemisphere: 'S' } };
    const plan = await planChange({ kind: 'system', system }, [
      buildDataset('site', { kind: 'alignment', content }),
    ]);
    const { elements, scaleFactor } = plan.conversion.datasets[0].content;
    // cs2cs puts the end 1001.5208 m east and 2.3674 m south of the start.
    expect(elements[0]).toMatchObject({ e: expect.closeTo(925557.4749, 3), length: 1000 });
    expect(elements[0].bearing).toBeCloseTo((Math.atan2(1001.5208, -2.3674) * 180) / Math.PI, 4);
    expect(scaleFactor * 1000).toBeCloseTo(Math.hypot(1001.5208, 2.3674), 3);
  });

  test('a calibration changes neither a levelled elevation nor its own known mark', async () => {
    const pairs = [buildPair(observation, { ...controlPoint, z: 1679 })];
    const calibrationDraft = { ...EMPTY_CALIBRATION, pairs };
    const plan = await planChange({ kind: 'calibration' }, [], { ...previous, calibrationDraft });
    expect((await plan.buildChanges(true)).points.put.map(({ name, z }) => [name, z])).toEqual([
      ['Observed', 1679],
      ['Levelled', 1681.234],
    ]);
  });

  test('returning to automatic UTM from a system of another continent restores the zone', async () => {
    const distant = initializeFromPoints(
      replaceSystem(previous, await loadEpsgSystem(6428)),
      points,
    );
    expect(
      (await planChange({ kind: 'system', system: distant.system })).recomputation
        .lostPositionCount,
    ).toBe(2);
    expect(
      initializeFromPoints(replaceSystem(distant, DEFAULT_GEOREFERENCE.system), points).system,
    ).toEqual(UTM_37S);
  });

  test('another system also switches off the horizontal pairs of an unapplied edit', async () => {
    const pairs = [buildPair(observation, { ...controlPoint, z: 1679 })];
    const georeference = { ...previous, calibrationDraft: { ...EMPTY_CALIBRATION, pairs } };
    const { calibrationDraft } = replaceSystem(georeference, await loadEpsgSystem(21037));
    expect(calibrationDraft.pairs).toMatchObject([{ usesHorizontal: false, usesVertical: true }]);
  });

  test('another system switches the horizontal pairs off and keeps the benchmark', async () => {
    const { georeference } = await calibrateSite(previous, [
      buildPair(observation, { ...controlPoint, z: 1679 }),
    ]);
    const [pair] = replaceSystem(georeference, await loadEpsgSystem(21037)).calibration.pairs;
    expect(pair).toMatchObject({ usesHorizontal: false, usesVertical: true });
    expect(replaceSystem(georeference, LOCAL.system).calibration).toBe(georeference.calibration);
  });
});
