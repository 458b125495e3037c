import { readFileSync } from 'node:fs';

import { ProjectDriver } from './projectDriver';
import { buildPoint } from './records';

/** A sloping kerb that is a semicircle of radius 10 about (110, 200), a sloping fence, eight trees and a manhole. */
export const CODED_SHOTS = [
  [100, 200, 10, 'KERB'],
  [110, 210, 10.5, 'KERB OC'],
  [120, 200, 11, 'KERB'],
  [100, 180, 9, 'FENCE'],
  [130, 185, 9.4, 'FENCE'],
  [160, 180, 9.9, 'FENCE END'],
  ...Array.from({ length: 8 }, (_, index) => [
    100 + 9 * index,
    160,
    8,
    `TREE 0.${index + 1} ${index + 1}`,
  ]),
  [140, 205, 12, 'MH 1.5'],
  [150, 195, 11.234, 'GR'],
];

/** A stored project on a local grid. Each shot is `[e, n, z, code]`, and they are named P1, P2 and so on. */
export async function createShotProject(shots, projectValues = {}) {
  const driver = await ProjectDriver.create(projectValues);
  const put = shots.map(([e, n, z = null, code = null], index) =>
    buildPoint(driver.projectId, `P${index + 1}`, { e, n, z, code }),
  );
  await driver.writeChanges({ points: { put } });
  return driver;
}

export async function readFont(name) {
  const weight = name === 'bold' ? '600SemiBold' : '400Regular';
  return readFileSync(`node_modules/@expo-google-fonts/fira-sans/${weight}/FiraSans_${weight}.ttf`);
}
