import { resolveStations } from '@/application/geometry/resolveStations';
import { computeCalculation } from '@/calculators/core/computeCalculation';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { createProjectGrid } from '@/domain/geodesy/createProjectGrid';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { loadPrj } from '@/formats/export/shapefile/writePrj';
import { writeExport } from '@/formats/export/writeExport';
import { DEFAULT_POINT_STYLE } from '@/model/layer';
import { DEFAULT_DXF_OPTIONS } from '@/model/projectView';
import { METRIC_UNITS } from '@/quantities/units';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import { buildDataset, buildPoint, buildProject, RECORD_TIME } from './records';
import { buildComputedCalculation } from './traverseChain';

/** One position in UTM zone 56S and on WGS 84, by GeographicLib's GeoConvert. */
export const ORIGIN = {
  e: 334368.63365,
  n: 6250948.34539,
  latitude: -33.8688,
  longitude: 151.2093,
};

/** Each is markup, an escape or a separator in at least one format. */
export const SPECIAL_NAMES = [
  '007',
  '<b>A</b> & ]]>',
  '&lt;',
  `5/8" IR 'cap'`,
  '"quoted", too',
  'two\nlines',
  '0\nEOF',
  '=1+1',
  '50%%d ^J',
  'Ø300 測量',
];

export function offsetOrigin(deltaE, deltaN, values = {}) {
  return { e: ORIGIN.e + deltaE, n: ORIGIN.n + deltaN, ...values };
}

export function buildSiteProject(lengthUnit = 'm', values = {}) {
  return buildProject({
    id: 'site',
    units: { ...METRIC_UNITS, lengthUnit },
    georeference: { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
    ...values,
  });
}

/** CP1 at the origin, NOZ with no elevation or code, then a point named and coded with each special name. */
export function buildSitePoints() {
  return [
    buildPoint('site', 'CP1', offsetOrigin(0, 0, { z: 25.1234, code: 'CTRL' })),
    buildPoint('site', 'NOZ', offsetOrigin(10, -5)),
    ...SPECIAL_NAMES.map((name, index) =>
      buildPoint('site', name, offsetOrigin(20 + 9 * index, -10, { z: index - 1, code: name })),
    ),
  ];
}

/** 150 × 200 m, clockwise, with its north-west corner rounded at a radius of 50 m. */
export const PARCEL = {
  name: 'Lot 4',
  layer: 'BOUNDARY',
  isClosed: true,
  vertices: [
    offsetOrigin(0, 0),
    offsetOrigin(0, 150, { bulge: 1 - Math.SQRT2 }),
    offsetOrigin(50, 200),
    offsetOrigin(150, 200),
    offsetOrigin(150, 0),
  ],
};
export const PARCEL_AREA = 150 * 200 - 50 ** 2 * (1 - Math.PI / 4);

export const KERB = {
  name: 'K1',
  layer: 'KERB',
  isClosed: false,
  vertices: [
    offsetOrigin(0, -20, { z: 10 }),
    offsetOrigin(30, -20, { z: 10.5 }),
    offsetOrigin(60, -25, { z: 11.25 }),
  ],
};

export function buildLinework(lines = [PARCEL, KERB]) {
  return buildDataset('site', { kind: 'linework', name: 'Plan', content: { lines } });
}

/** A square pyramid, 20 m wide at level 0 and 6 m high: the contour at level h is 20 (1 − h/6) wide. */
export function buildPyramid() {
  const coordinates = [
    [0, 0, 0],
    [20, 0, 0],
    [20, 20, 0],
    [0, 20, 0],
    [10, 10, 6],
  ].flatMap(([deltaE, deltaN, z]) => [ORIGIN.e + deltaE, ORIGIN.n + deltaN, z]);
  const triangles = [0, 1, 4, 1, 2, 4, 2, 3, 4, 3, 0, 4];
  return buildDataset('site', {
    name: 'Pile',
    content: { coordinates, triangles, contourInterval: 1 },
  });
}

/** 100 m north, then a quarter circle of radius 200 m to the right, which ends 200 m east and 300 m north. */
export function buildRoad() {
  const elements = [
    offsetOrigin(0, 0, { bearing: 0, length: 100, startCurvature: 0, endCurvature: 0 }),
    offsetOrigin(0, 100, {
      bearing: 0,
      length: 100 * Math.PI,
      startCurvature: 0.005,
      endCurvature: 0.005,
    }),
  ];
  const profile = [
    { distance: 0, z: 10, curve: null },
    { distance: 400, z: 14, curve: null },
  ];
  const content = { startChainage: 1000, scaleFactor: 1, elements, equations: [], profile };
  return buildDataset('site', { kind: 'alignment', name: 'Road', content });
}

/** An area with the corners A to D at `offsets` from the origin. */
export function buildArea(title, offsets) {
  const points = offsets.map(([deltaE, deltaN], index) => ({
    point: { name: 'ABCD'[index], e: String(ORIGIN.e + deltaE), n: String(ORIGIN.n + deltaN) },
  }));
  return buildComputedCalculation('area', title, { points });
}

export function buildCrossedArea() {
  return buildArea('Bow tie', [
    [0, 0],
    [40, 30],
    [40, 0],
    [0, 20],
  ]);
}

/** Recomputes with the grid's combined factor, without which the app finds the result stale. */
export function computeOnSiteGrid(calculation) {
  const { georeference, tolerances } = buildSiteProject();
  // Playwright's module loader rejects the dynamic import of the geoid's JSON.
  const { getCombinedFactor } = createProjectGrid(georeference, {
    geoid: { getHeight: () => 22.42 },
    createProjection: null,
  });
  const job = computeCalculation(findCalculator(calculation.type), calculation.draft, {
    tolerances,
    getCombinedFactor,
  });
  return { ...calculation, result: completeJob(job).result };
}

/** A project whose road, `buildRoad()`, is the dataset of its one calculation. */
export function buildComputedRoadContents() {
  const calculation = { ...computeOnSiteGrid(buildCrossedArea()), projectId: 'site' };
  const datasets = [{ ...buildRoad(), calculationId: calculation.id }];
  return { project: buildSiteProject(), calculations: [calculation], datasets };
}

/** The two ways in which the calculation of `buildComputedRoadContents()` becomes stale. */
export const STALENESS_CAUSES = [
  [
    'an edit',
    ({ calculations }) => ({ calculations: { put: [{ ...calculations[0], status: 'stale' }] } }),
  ],
  [
    'a changed scale factor',
    ({ project }) => {
      const siteHeight = { value: 2000, reference: 'seaLevel' };
      return { project: { georeference: { ...project.georeference, siteHeight } } };
    },
  ],
];

/** A computed calculation, or a dataset, as `readFigure` gives it in a project that has `points`. */
export function buildFigure(
  { id, name, title = name, type = null, result, kind, content },
  points,
) {
  const geometry = result?.geometry ?? { lines: [], stations: [] };
  return {
    id,
    name: title,
    calculationType: type,
    time: RECORD_TIME,
    geometry: {
      ...geometry,
      stations: resolveStations(id, geometry.stations, points, points.all, new Set()),
    },
    linework: null,
    alignment: null,
    surface: null,
    ...(kind && { [kind]: content }),
  };
}

/** `figures` are computed calculations and datasets. Returns a function that creates the job. */
export async function prepareExport(
  writerId,
  {
    project = buildSiteProject(),
    points = [],
    figures = [],
    projectPoints = points,
    outputSource = null,
    dxfOptions,
    shouldNumberPoints,
    ...selection
  },
) {
  const grid = await loadProjectGrid(project.georeference);
  const pointList = createPagedPoints([projectPoints]).list;
  const calculations = [...figures, outputSource].filter((record) => record?.result);
  const prj = writerId === 'shapefile' ? await loadPrj(project, grid) : undefined;
  return () =>
    writeExport(
      writerId,
      {
        points,
        projectPoints: pointList,
        figures: figures.map((record) => buildFigure(record, pointList)),
        outputSource: outputSource && { id: outputSource.id, time: RECORD_TIME },
        reports: new Map(calculations.map(({ id, result }) => [id, result.report])),
        ...selection,
      },
      {
        project,
        grid,
        prj,
        shouldNumberPoints,
        time: RECORD_TIME,
        dxfOptions: { ...DEFAULT_DXF_OPTIONS, hasFaces: true, ...dxfOptions },
        getPointStyle: () => DEFAULT_POINT_STYLE,
      },
    );
}

export async function exportSite(writerId, contents) {
  return completeJob((await prepareExport(writerId, contents))());
}
