import fc from 'fast-check';

import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { completeJob } from '@/core/job';
import { joinLinePages, pageLinework } from '@/domain/geometry/pageLinework';

import { ProjectDriver } from '../../support/projectDriver';
import { createRandom } from '../../support/random';
import { buildDataset } from '../../support/records';

function buildLines(lineCount, seed, siteSize = 1000) {
  const { nextUniform } = createRandom(seed);
  return Array.from({ length: lineCount }, (_, index) => {
    const [e, n] = [nextUniform(0, siteSize), nextUniform(0, siteSize)];
    const vertices = [
      { e, n },
      { e: e + nextUniform(0, 5), n },
    ];
    return { name: '', layer: index % 500 === 0 ? 'RARE' : 'WALL', vertices, isClosed: false };
  });
}

test('the pages of any linework join to the same linework', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(), fc.constantFrom(0, 1000), (lineCount, seed, siteSize) => {
      const lines = buildLines(lineCount, seed, siteSize);
      const texts = lines.slice(0, 50).map(({ vertices }, index) => ({
        text: `${index}`,
        layer: '',
        ...vertices[0],
        height: 1,
        rotation: 0,
      }));
      const pagedLinework = completeJob(pageLinework({ lines, texts }));
      expect(JSON.stringify(joinLinePages(pagedLinework))).toBe(JSON.stringify({ lines, texts }));
      expect(pagedLinework.pages.filter((page) => page.lines.length > 750)).toEqual([]);
    }),
    { seed: 3, numRuns: 20 },
  );
});

test('a view reads a bounded part of a drawing, and a close view has every line', async () => {
  const lines = buildLines(8000, 1);
  const driver = await ProjectDriver.create({ id: 'p' });
  const dataset = buildDataset('p', { id: 'd', kind: 'linework', content: { lines } });
  await driver.writeChanges({ datasets: { put: [dataset] } });
  await driver.restartApp();
  const { readView } = await listProjectGeometry(driver.store, 'p');

  const overview = await readView({ minE: 0, minN: 0, maxE: 1005, maxN: 1000 }, 3200, 200);
  expect([overview.isThinned, overview.parts.length]).toEqual([true, 3]);
  expect(overview.omittedPositions.length).toBeGreaterThan(150);
  const isNearLine = ({ e, n }) =>
    lines.some(
      ({ vertices: [start, end] }) =>
        Math.abs((start.e + end.e) / 2 - e) < 1.3 && Math.abs(start.n - n) < 1.3,
    );
  expect(overview.omittedPositions.every(isNearLine)).toBe(true);

  const { parts, isThinned } = await readView({ minE: 300, minN: 300, maxE: 400, maxN: 400 }, 3200);
  const isInView = (index) =>
    lines[index].vertices.some(({ e, n }) => e > 300 && e < 400 && n > 300 && n < 400);
  const indices = parts.flatMap(({ lineIndices }) => lineIndices);
  expect(isThinned).toBe(false);
  expect(indices.length).toBeLessThan(4000);
  expect(indices.filter(isInView).sort()).toEqual([...lines.keys()].filter(isInView).sort());

  const inverse = await driver.writeChanges({
    datasets: { put: [{ ...dataset, content: { lines: lines.slice(0, 2) } }] },
  });
  expect(await driver.store.getLinePage('d', 1)).toBeNull();
  await driver.writeChanges(inverse);
  await driver.restartApp();
  expect(JSON.stringify((await driver.store.getDataset('d')).content)).toBe(
    JSON.stringify({ lines }),
  );
});

test('an imported surface is drawn as its outer edge and its hole', async () => {
  const coordinates = Array.from({ length: 16 }, (_, index) => [index % 4, index >> 2, 0]).flat();
  const triangles = [0, 1, 2, 4, 6, 8, 9, 10].flatMap((corner) =>
    [0, 1, 5, 0, 4, 5].map((step) => corner + step),
  );
  const driver = await ProjectDriver.create({ id: 'p' });
  await driver.writeChanges({
    datasets: {
      put: [buildDataset('p', { kind: 'surface', content: { coordinates, triangles } })],
    },
  });
  const { figures, readView } = await listProjectGeometry(driver.store, 'p');
  const [{ geometry }] = (await readView(figures[0].bounds, 1000)).parts;
  expect(geometry.relief.edges.map(({ vertices }) => vertices.length)).toEqual([12, 4]);
});
