import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { DEFAULT_POINT_STYLE } from '@/model/layer';
import { DEFAULT_SHEET_OPTIONS } from '@/model/planSheet';
import { layoutSketch } from '@/reports/drawing/layoutSketch';
import { projectPoint } from '@/reports/drawing/viewport';
import { drawPlanView } from '@/reports/plan/drawPlanView';
import { frameSheets } from '@/reports/plan/frameSheets';

import { parseDxfEntities } from '../../support/dxfEntities';
import { exportSite } from '../../support/exportSite';
import { createRandom } from '../../support/random';
import { buildPoint } from '../../support/records';
import { METRIC_DISPLAY_FORMAT as format } from '../../support/reports';

/** Scattered points, tight clusters and coincident pairs. Point i is named Pi and has the level 1000 + i. */
function buildCloud(seed, count) {
  const { nextUniform } = createRandom(seed);
  let [e, n] = [0, 0];
  return Array.from({ length: count }, (_, index) => {
    const spread = [0, 1, 4, 15][Math.floor(nextUniform(0, 7))];
    if (spread === undefined) [e, n] = [nextUniform(0, 150), nextUniform(0, 100)];
    else [e, n] = [e + spread * nextUniform(-1, 1), n + spread * nextUniform(-1, 1)];
    return buildPoint('site', `P${index}`, { e, n, z: 1000 + index });
  });
}

function findOwnerIndex(text) {
  const [, name, level] = /^(?:P(\d+)|(1\d{3})\.0+)$/.exec(text) ?? [];
  return Number(name ?? level - 1000);
}

function readGraphics({ texts, paths }, viewport, points) {
  return {
    anchors: points.map((point) => projectPoint(viewport, point)),
    labels: texts.map(({ text, x, y, fontSize }) => ({
      text,
      x,
      y: y - 0.345 * fontSize,
      height: fontSize,
    })),
    leaders: paths
      .filter(({ stroke }) => stroke === 'construction')
      .flatMap(({ data }) => [...data.matchAll(/M(\S+) (\S+)L(\S+) ([^M]+)/g)])
      .map(([, x1, y1, x2, y2]) => [
        { x: +x1, y: +y1 },
        { x: +x2, y: +y2 },
      ]),
  };
}

function drawPlan(points, changedOptions) {
  const contents = {
    points: points.map((point) => ({ point, style: DEFAULT_POINT_STYLE })),
    parts: [],
  };
  const options = { ...DEFAULT_SHEET_OPTIONS, hasGrid: false, ...changedOptions };
  const area = { x: 0, y: 0, width: 900, height: 700 };
  const [viewport] = completeJob(frameSheets(contents, options, area, 'm')).value.viewports;
  const view = completeJob(drawPlanView(contents, { viewport, area }, options, { format }));
  expect(view.texts.length + view.omittedLabelCount + view.omittedLevelCount).toBe(points.length);
  return readGraphics(view, viewport, points);
}

const RENDERERS = {
  'the names of a plan': (points) => drawPlan(points, { levels: 'none' }),
  'the levels of a turned plan': (points) => drawPlan(points, { names: 'none', upBearing: 37 }),
  'a sketch': (points) => {
    const shapes = points.map(({ e, n, name }) => ({
      type: 'marker',
      role: 'result',
      e,
      n,
      label: name,
    }));
    const layout = layoutSketch(
      { title: '', frame: { type: 'project' }, shapes },
      { width: 700, maxHeight: 600, format },
    );
    return readGraphics(layout, layout.viewport, points);
  },
  'a DXF': async (points) => {
    const entities = parseDxfEntities((await exportSite('dxf', { points })).value).filter(
      (entity) => entity[8][0].startsWith('POINTS-'),
    );
    const listEntities = (expectedType) => entities.filter(({ type }) => type === expectedType);
    return {
      anchors: points.map(({ e, n }) => ({ x: e, y: n })),
      labels: listEntities('TEXT').map((text) => ({
        text: text[1][0],
        x: +text[11],
        y: +text[21],
        height: +text[40],
      })),
      leaders: listEntities('LWPOLYLINE').map((line) =>
        [0, 1].map((index) => ({ x: +line[10][index], y: +line[20][index] })),
      ),
    };
  },
};

test.each(Object.entries(RENDERERS))(
  'in %s, no label is nearer another point than its own without a leader',
  async (_name, renderPoints) => {
    const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
    const totals = { labelCount: 0, leaderCount: 0 };
    const property = fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 2, max: 90 }),
      async (seed, count) => {
        const { anchors, labels, leaders } = await renderPoints(buildCloud(seed, count));
        const pointLabels = labels.filter(({ text }) => anchors[findOwnerIndex(text)]);
        const misplacedLabels = pointLabels.filter((label) => {
          const anchor = anchors[findOwnerIndex(label.text)];
          const hasLeader = leaders.some(
            ([start, end]) =>
              measureDistance(start, anchor) < 0.01 &&
              measureDistance(end, label) < 0.5 * label.height * label.text.length,
          );
          return (
            !hasLeader &&
            anchors.some(
              (other) => measureDistance(other, label) < measureDistance(anchor, label) - 1e-5,
            )
          );
        });
        expect(misplacedLabels).toEqual([]);
        totals.labelCount += pointLabels.length;
        totals.leaderCount += leaders.length;
      },
    );
    await fc.assert(property, { seed: 15, numRuns: 30 });
    expect(totals.labelCount).toBeGreaterThan(500);
    expect(totals.leaderCount).toBeGreaterThan(3);
  },
);
