import { planCalibrationRefresh } from '@/application/georeference/planCalibrationRefresh';
import { identifyGrid } from '@/domain/geodesy/identifyGrid';
import { isGridUndecided } from '@/domain/geodesy/initializeGeoreference';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { DEFAULT_GEOREFERENCE } from '@/model/georeference';

import { observeSite, openFieldProject } from '../../support/fieldProject';
import { buildObservation, UTM_37S } from '../../support/geodesy';
import {
  buildDataset,
  buildPoint,
  buildProject,
  buildProjectContents,
} from '../../support/records';
import { getSitePoint } from '../../support/site';

const US_FOOT = 1200 / 3937;
/** A mark in Manhattan, and its coordinates in US survey feet on EPSG:2263. */
const MARK_FIX = buildObservation({ latitude: 40.7484, longitude: -73.9857 });
const MARK = { e: 988212.237, n: 211939.279, z: 50 };

const matchInMetres = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([axis, feet]) => [axis, expect.closeTo(feet * US_FOOT, 5)]),
  );

function openMetricProject(pointValues, datasetValues = []) {
  const project = buildProject({ georeference: DEFAULT_GEOREFERENCE });
  const points = Object.entries(pointValues).map(([name, values]) =>
    buildPoint(project.id, name, values),
  );
  const datasets = datasetValues.map((values) => buildDataset(project.id, values));
  return openFieldProject(buildProjectContents({ project, points, datasets }));
}

const EDIT_BUILDERS = {
  'Change system': async () => ({ kind: 'system', system: await loadEpsgSystem(2263) }),
  async 'Identify the grid'({ e, n }) {
    const { candidates } = await identifyGrid(MARK_FIX, [e, n]);
    const candidate = candidates.find(({ entry }) => entry.epsgCode === 2263);
    return {
      kind: 'identifiedSystem',
      candidate,
      observation: MARK_FIX,
      shouldCalibrate: true,
      markName: '',
    };
  },
};

describe.each(Object.entries(EDIT_BUILDERS))('%s', (_, buildEdit) => {
  test.each([
    ['in order', MARK],
    ['swapped', { ...MARK, e: MARK.n, n: MARK.e }],
  ])('reads numbers from a plan in feet, typed %s, as feet', async (_order, values) => {
    const assumedValues = { e: 1000, n: 1000, z: 10 };
    const site = await openMetricProject({ CP1: values, ASSUMED: assumedValues });
    await site.changeGeoreference(await buildEdit(values));
    expect(await site.getPoint('CP1')).toMatchObject(matchInMetres(MARK));
    expect(await site.getPoint('ASSUMED')).toMatchObject(assumedValues);
    expect((await site.getProject()).units.lengthUnit).toBe('us-ft');
  });

  test('leaves coordinates that are right in metres', async () => {
    const site = await openMetricProject({
      CP1: { e: MARK.e * US_FOOT, n: MARK.n * US_FOOT, z: MARK.z * US_FOOT },
    });
    await site.changeGeoreference(await buildEdit(MARK));
    expect(await site.getPoint('CP1')).toMatchObject(matchInMetres(MARK));
  });
});

test('swapping the axes of linework mirrors its arcs', async () => {
  const vertices = [
    { e: MARK.n, n: MARK.e, bulge: 0.5 },
    { e: MARK.n + 100, n: MARK.e },
  ];
  const content = { lines: [{ name: 'Kerb', layer: '', isClosed: false, vertices }] };
  const site = await openMetricProject({}, [{ name: 'Kerbs', kind: 'linework', content }]);
  await site.changeGeoreference(await EDIT_BUILDERS['Change system']());
  expect(
    (await site.store.getDataset(site.getDatasetId('Kerbs'))).content.lines[0].vertices,
  ).toEqual([
    { ...matchInMetres({ e: MARK.e, n: MARK.n }), bulge: -0.5 },
    matchInMetres({ e: MARK.e, n: MARK.n + 100 }),
  ]);
});

describe('a mark that was filled from a control point', () => {
  async function calibrateOnControl(typedValues) {
    const site = await openFieldProject();
    const { id, e, n, z } = await site.getPoint('A2');
    await site.capturePoint('P1', observeSite(5, 5, 48));
    await site.calibrateOnMark(observeSite(20, 0, 49), {
      controlPointId: id,
      e,
      n,
      z,
      ...typedValues,
    });
    expect(await planCalibrationRefresh(site.store, site.projectId)).toEqual({});
    await site.editPoint('A2', { ...getSitePoint(20.9, 0), z: 51.25 });
    await site.runCommand(planCalibrationRefresh);
    return site.getPoint('P1');
  }

  test('follows a correction of that point', async () => {
    expect(await calibrateOnControl()).toMatchObject({ e: expect.closeTo(334_405.9, 3), z: 50.25 });
  });

  test('keeps a level that was typed over, and still follows in position', async () => {
    expect(await calibrateOnControl({ z: 61 })).toMatchObject({
      e: expect.closeTo(334_405.9, 3),
      z: 60,
    });
  });
});

test('the grid is undecided only for map grid coordinates under automatic UTM', () => {
  expect([
    isGridUndecided(DEFAULT_GEOREFERENCE, [getSitePoint(0, 0)]),
    isGridUndecided(DEFAULT_GEOREFERENCE, [{ e: 100_000, n: 100_500 }]),
    isGridUndecided({ system: UTM_37S }, [getSitePoint(0, 0)]),
  ]).toEqual([true, false, false]);
});
