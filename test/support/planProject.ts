import { buildDataset, buildPoint, buildProject, buildProjectContents } from './records';

/** A local grid with points A and B at opposite corners of a 90 × 120 m site, and a parcel inside. */
export function buildPlanProject() {
  const project = buildProject({ id: 'site', georeference: { system: { kind: 'local' } } });
  const vertices = [
    { e: 1010, n: 2060 },
    { e: 1010, n: 2110, z: 12.5 },
    { e: 1070, n: 2060 },
  ];
  const lines = [{ name: 'Lot 4', layer: 'BOUNDARY', vertices, isClosed: true }];
  return buildProjectContents({
    project,
    points: [
      buildPoint(project.id, 'A', { e: 1000, n: 2000, z: 10 }),
      buildPoint(project.id, 'B', { e: 1090, n: 2120, z: 13 }),
    ],
    datasets: [
      buildDataset(project.id, { kind: 'linework', name: 'site.dxf', content: { lines } }),
    ],
  });
}
