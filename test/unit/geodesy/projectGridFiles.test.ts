import proj4 from 'proj4';

import { connectGridFiles } from '@/application/georeference/connectGridFiles';
import { deleteUnusedGridFiles, storeGridFile } from '@/application/georeference/gridFiles';
import { checkJob } from '@/application/jobCheck/checkJob';
import { wrapBytes } from '@/core/byteSource';
import { hasPendingCoordinates } from '@/domain/geodesy/change/recomputePoints';
import { findShiftedGnssFrame } from '@/domain/geodesy/datumShift';
import {
  getDownloadAddress,
  listGridOffers,
  loadGridCatalogue,
} from '@/domain/geodesy/grids/gridCatalogue';
import { identifyGrid, isCalibrationRecommended } from '@/domain/geodesy/identifyGrid';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createBackupFile } from '@/features/backup/createBackupFile';
import { recoverFiles } from '@/features/backup/recoverFiles';
import { describeCoordinateSystem } from '@/formats/referenceNames';
import { listSharedBlobIds } from '@/model/projectBlobs';
import { formatRichText } from '@/quantities/formatQuantity';
import { METRIC_UNITS } from '@/quantities/units';
import { SHARED_SCOPE } from '@/storage/blobStore/blobStore';

import { createMemoryBlobStore } from '../../fakes/storage/memoryBlobStore';
import { openFieldProject } from '../../support/fieldProject';
import { buildObservation } from '../../support/geodesy';
import {
  encodeGtx,
  encodeNtv2,
  encodeTiffGeoid,
  LONDON_GEOID,
  LONDON_SHIFT,
  TP09,
} from '../../support/gridFiles';
import { buildProject, buildProjectContents } from '../../support/records';

const FIX = buildObservation(TP09, { rawHeight: TP09.height, horizontalAccuracy: 0.014 });
const [EASTING, NORTHING] = proj4(
  '+proj=longlat +ellps=airy',
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy',
  [TP09.longitude + 6 / 3600, TP09.latitude - 2 / 3600],
);
const SHIFTED_POSITION = { e: expect.closeTo(EASTING, 3), n: expect.closeTo(NORTHING, 3) };

let site;
beforeEach(async () => {
  const project = buildProject({ georeference: { system: await loadEpsgSystem(27700) } });
  site = await openFieldProject(buildProjectContents({ project }));
  connectGridFiles(site.database.blobStore);
});

const loadGrid = async () => loadProjectGrid((await site.getProject()).georeference);

async function addFile(kind, fileName, bytes) {
  const { georeference } = await site.getProject();
  const outcome = await storeGridFile(site.database.blobStore, georeference, {
    kind,
    fileName,
    source: wrapBytes(bytes),
  });
  if (outcome.ok)
    await site.changeGeoreference({ kind: 'gridFile', gridKind: kind, reference: outcome.value });
  return outcome;
}

async function addBothFiles() {
  await addFile('shift', 'OSTN15_NTv2_OSGBtoETRS (1).GSB', encodeNtv2([LONDON_SHIFT]));
  await addFile('geoid', 'uk_os_OSGM15_GB.tif', encodeTiffGeoid(LONDON_GEOID, 16));
}

describe('Check job', () => {
  async function listAccuracyFindings() {
    const { openFindings } = await checkJob(site.store, site.projectId);
    return openFindings
      .filter(({ kind }) => kind === 'weakTransformation' || kind === 'poorFix')
      .map(({ title, details, advice }) =>
        [title, ...details, advice].map((text) =>
          formatRichText(text, { ...METRIC_UNITS, decimals: 2 }).replace(/\s/g, ' '),
        ),
      );
  }

  test('names the missing grids once for all points', async () => {
    await site.capturePoint('P1', FIX);
    await site.capturePoint('P2', { ...FIX, latitude: FIX.latitude + 1e-4 });
    expect(await listAccuracyFindings()).toEqual([
      [
        '2 points are less accurate than their fixes',
        'The datum shift limits P1 to ±2.00 m in plan.',
        'The geoid limits P1 to ±1.00 m in height.',
        'The points need not be measured again.',
        'Add a shift grid, or calibrate on control.',
      ],
    ]);
    await addBothFiles();
    expect(await listAccuracyFindings()).toEqual([]);
  });

  test("tests the accuracy limit with the calibration's error", async () => {
    await site.capturePoint('P1', FIX);
    await site.calibrateOnMark(
      { ...FIX, horizontalAccuracy: 0.048 },
      { e: TP09.e, n: TP09.n, z: TP09.z },
    );
    const { capture } = await site.getProject();
    const setLimit = (accuracyLimit) =>
      site.store.write(site.projectId, { project: { capture: { ...capture, accuracyLimit } } });
    await setLimit(0.06);
    expect(await listAccuracyFindings()).toEqual([]);
    await setLimit(0.03);
    // 14, 48 and 50 are a Pythagorean triple.
    expect(await listAccuracyFindings()).toEqual([
      expect.arrayContaining(['The calibration limits P1 to ±0.05 m in plan.']),
    ]);
  });
});

test("identifying the grid uses the project's shift grid, which a phone's fix cannot improve", async () => {
  await addBothFiles();
  const fix = { ...FIX, horizontalAccuracy: 3 };
  const { georeference } = await site.getProject();
  const [candidate] = (await identifyGrid(fix, [EASTING, NORTHING], georeference)).candidates;
  expect(candidate).toMatchObject({ entry: { epsgCode: 27700 }, distance: expect.closeTo(0, 3) });
  expect(isCalibrationRecommended(candidate, fix)).toBe(false);
});

test('accuracy includes the datum shift and the geoid until a calibration replaces them', async () => {
  await site.capturePoint('P1', FIX);
  // EPSG states 2 m for its transformation 1314, and 1 m for EGM96.
  expect((await loadGrid()).getAccuracy(FIX)).toEqual({
    horizontal: expect.closeTo(2, 3),
    vertical: expect.closeTo(1, 3),
  });
  await site.calibrateOnMark(
    { ...FIX, horizontalAccuracy: 0.048, verticalAccuracy: 0.015 },
    { e: TP09.e, n: TP09.n, z: TP09.z },
  );
  expect((await loadGrid()).getAccuracy(FIX)).toEqual({
    horizontal: expect.closeTo(0.05, 6),
    vertical: expect.closeTo(0.025, 6),
  });
});

test('adding grids moves observed points, restores the accuracy, and names them in exports', async () => {
  await site.capturePoint('P1', FIX);
  await addBothFiles();
  connectGridFiles(site.database.blobStore);
  const grid = await loadGrid();
  expect(await site.getPoint('P1')).toMatchObject({
    ...SHIFTED_POSITION,
    z: expect.closeTo(20.557, 6),
  });
  expect(grid.convertToGeographic({ e: EASTING, n: NORTHING }).latitude).toBeCloseTo(
    TP09.latitude,
    8,
  );
  expect(grid.getAccuracy(FIX)).toEqual({ horizontal: 0.014, vertical: 0.02 });
  expect(['ellipsoid', 'seaLevel'].map(grid.getHeightDatumName)).toEqual(['ODN', 'EGM96']);
  expect(['ellipsoid', 'seaLevel'].map(grid.isHeightOnDatum)).toEqual([true, false]);
  expect(describeCoordinateSystem(grid)).toMatch(
    /EPSG:27700.*OSTN15 from ETRS89.*OSGM15 from ETRS89/,
  );
  expect(listSharedBlobIds(await site.getProject())).toHaveLength(2);
});

test('a file that starts at the receiver’s frame is applied forwards', async () => {
  const lattice = { ...LONDON_SHIFT, getValues: () => [-2, 6] };
  await addFile('shift', 'reversed.gsb', encodeNtv2([lattice], { axes: [6378137, 6377563.396] }));
  expect((await loadGrid()).convertToGrid(FIX)).toEqual(SHIFTED_POSITION);
});

test.each([
  ['missing', () => createMemoryBlobStore()],
  [
    'damaged',
    (blobStore) => ({ ...blobStore, openBlob: async () => wrapBytes(encodeGtx(LONDON_GEOID)) }),
  ],
])(
  'with %s files a fix is stored without coordinates, and gets them with the files',
  async (reason, createBlobStore) => {
    await addBothFiles();
    connectGridFiles(createBlobStore(site.database.blobStore));
    await site.capturePoint('P1', FIX);
    expect(await site.getPoint('P1')).toMatchObject({
      e: null,
      n: null,
      z: null,
      observation: FIX,
    });
    expect((await loadGrid()).listGridErrors()).toMatchObject([
      { name: 'OSTN15', reason },
      { name: 'OSGM15', reason },
    ]);
    await addBothFiles();
    expect(await site.getPoint('P1')).toMatchObject(SHIFTED_POSITION);
  },
);

test('lost files come back from an older backup, and later points then get coordinates', async () => {
  await addBothFiles();
  const project = await site.getProject();
  const stores = { store: site.store, blobStore: site.database.blobStore };
  const { content } = (await createBackupFile(stores, [project.id], 1)).value.file;
  const backup = Buffer.concat(await Promise.all(content.map((part) => part.readBytes())));
  stores.blobStore = createMemoryBlobStore();
  connectGridFiles(stores.blobStore);
  await site.capturePoint('P1', FIX);
  const isPending = async () =>
    hasPendingCoordinates([await site.getPoint('P1')], await loadGrid());
  expect(await isPending()).toBe(false);

  expect((await recoverFiles(stores, project, wrapBytes(backup))).value).toBe(2);
  expect(await isPending()).toBe(true);
  await site.changeGeoreference({ kind: 'recompute' });
  expect(await site.getPoint('P1')).toMatchObject({
    ...SHIFTED_POSITION,
    z: expect.closeTo(20.557, 6),
  });
  expect(await isPending()).toBe(false);
});

test('a calibrated project is still named calibrated while its files are missing', async () => {
  await addBothFiles();
  await site.calibrateOnMark(FIX, { e: TP09.e, n: TP09.n, z: TP09.z });
  connectGridFiles(createMemoryBlobStore());
  const grid = await loadGrid();
  expect(describeCoordinateSystem(grid)).toContain('calibrated to site');
  expect(grid.getHeightDatumName('ellipsoid')).toBe('Site datum');
  expect(grid.reduceObservation(FIX)).toEqual({ e: null, n: null, z: null });
  expect(grid.convertToGeographic(TP09)).toBeNull();
});

test('a position outside the grids has no coordinates', async () => {
  await addBothFiles();
  const [grid, fix] = [await loadGrid(), { ...FIX, latitude: 53 }];
  expect(grid.reduceObservation(fix)).toEqual({ e: null, n: null, z: null });
  expect(grid.listGridErrors(fix).map(({ reason }) => reason)).toEqual(['outside', 'outside']);
});

test('a damaged tile gives no height', async () => {
  const bytes = encodeTiffGeoid(LONDON_GEOID, 16);
  bytes[14] ^= 1;
  await addFile('geoid', 'geoid.tif', bytes);
  const grid = await loadGrid();
  expect([grid.reduceObservation(FIX).z, grid.listGridErrors(FIX)[0].reason]).toEqual([
    null,
    'damaged',
  ]);
});

test.each([
  [
    'unrecognized',
    'shift',
    'page.tif',
    Buffer.from('<!doctype html><title>404 Not Found</title><p>No such file'),
  ],
  ['unrecognized', 'geoid', 'empty.gtx', new Uint8Array()],
  ['wrongKind', 'shift', 'geoid.gtx', encodeGtx(LONDON_GEOID)],
  [
    'wrongDatum',
    'shift',
    'bessel.gsb',
    encodeNtv2([LONDON_SHIFT], { axes: [6377397.155, 6378137] }),
  ],
  ['wrongDatum', 'shift', 'ntf_r93.gsb', encodeNtv2([LONDON_SHIFT])],
  ['wrongArea', 'geoid', 'far.gtx', encodeGtx({ ...LONDON_GEOID, west: 170 })],
])('%s: the %s file %s is refused and not stored', async (code, kind, fileName, bytes) => {
  expect((await addFile(kind, fileName, bytes)).errors).toMatchObject([{ code }]);
  expect(await site.database.blobStore.listBlobIds(SHARED_SCOPE)).toEqual([]);
});

test('another system drops the shift grid, whose file is then freed', async () => {
  await addBothFiles();
  await site.changeGeoreference({ kind: 'system', system: await loadEpsgSystem(25830) });
  await deleteUnusedGridFiles(site.store, site.database.blobStore);
  expect(await site.database.blobStore.listBlobIds(SHARED_SCOPE)).toEqual([
    (await loadGrid()).gridFiles.geoid.blobId,
  ]);
});

test.each([
  [27700, 'shift', 'OSGB36', 'uk_os_OSTN15_NTv2_OSGBtoETRS.tif'],
  [27700, 'geoid', 'ODN', 'uk_os_OSGM15_GB.tif'],
  [6428, 'geoid', 'NAVD88', 'us_noaa_g2018u0.tif'],
  [7856, 'geoid', 'AHD', 'au_ga_AUSGeoid2020_20180201.tif'],
  [28992, 'shift', 'Amersfoort', 'nl_nsgi_rdtrans2018.tif'],
  [2154, 'geoid', 'NGF-IGN69', 'fr_ign_RAF20.tif'],
  [31467, 'geoid', 'DHHN2016', 'de_bkg_gcg2016.tif'],
])('EPSG:%d first offers the %s for %s', async (epsgCode, kind, datumName, fileName) => {
  const [offer] = listGridOffers(
    await loadGridCatalogue(),
    { system: await loadEpsgSystem(epsgCode) },
    kind,
  );
  expect([offer.datumName, getDownloadAddress(offer)]).toEqual([
    datumName,
    `https://cdn.proj.org/${fileName}`,
  ]);
});

test.each([
  [25832, 52, 9, 'ETRS89'],
  [7856, -34, 151, 'GDA2020'],
  [6428, 39.7, -105, 'NAD83(2011)'],
  [27700, 52, -1, null],
])(
  'the remedy for the datum shift of EPSG:%d names its frame',
  async (epsgCode, latitude, longitude, expectedName) => {
    const system = await loadEpsgSystem(epsgCode);
    expect(findShiftedGnssFrame({ system }, { latitude, longitude })).toBe(expectedName);
  },
);
