import { planDeletion } from '@/application/deletion/planDeletion';
import { planRestoration } from '@/application/deletion/planRestoration';
import { planImport } from '@/application/import/planImport';
import { planPointEdit } from '@/application/points/planPointEdit';
import { createPoint, isPlotted } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';

import { readContents } from '../../support/importFile';
import { buildNote } from '../../support/records';
import { SITE_ORIGIN } from '../site';

async function planEdit({ store, snapshot, pickItem }, createEdit) {
  const point = pickItem(snapshot.points.filter(isPlotted));
  return (
    point && {
      changes: await planPointEdit(store, point, createEdit(point)),
      targetIds: [point.id],
    }
  );
}

export async function addPoint({ store, projectId, random, pickItem, createName }) {
  const point = createPoint({
    projectId,
    name: createName('P'),
    code: pickItem([null, 'GND']),
    e: null,
    n: null,
    source: 'typed',
    createdAt: 1,
  });
  const [e, n] = [SITE_ORIGIN.e, SITE_ORIGIN.n].map(
    (origin) => origin + random.nextUniform(950, 1100),
  );
  return {
    changes: await planPointEdit(store, point, {
      position: { kind: 'grid', e, n, z: pickItem([null, 51]) },
    }),
  };
}

export function movePoint(context) {
  return planEdit(context, ({ e, n, z }) => ({
    position: { kind: 'grid', e: e + context.random.nextUniform(-2, 2), n, z },
  }));
}

export function editElevation(context) {
  return planEdit(context, ({ e, n }) => ({
    position: {
      kind: 'grid',
      e,
      n,
      z: context.pickItem([null, context.random.nextUniform(49, 53)]),
    },
  }));
}

export function recodePoint(context) {
  return planEdit(context, () => ({ code: context.pickItem([null, 'GND', 'TREE']) }));
}

export function renamePoint(context) {
  return planEdit(context, () => ({ name: context.createName('R') }));
}

export function addNote({ projectId, createName }) {
  return {
    changes: { notes: { put: [buildNote(projectId, { title: createName('Note') })] } },
    isUnreviewed: true,
  };
}

export async function deleteRecord({ store, projectId, snapshot, pickItem }) {
  const [requestKey, listKey] = pickItem([
    ['pointIds', 'points'],
    ['pointIds', 'points'],
    ['calculationIds', 'calculations'],
    ['noteIds', 'notes'],
  ]);
  const record = pickItem(snapshot[listKey]);
  if (!record) return null;
  const changes = await planDeletion(store, projectId, {
    [requestKey]: [record.id],
    deletesStoredPoints: pickItem([true, false]),
  });
  return { changes, targetIds: [record.id] };
}

export async function restoreDeletion({ store, snapshot, pickItem }) {
  const deletion = pickItem(snapshot.deletions);
  if (!deletion) return null;
  const changes = await planRestoration(store, deletion.id);
  // A restored sight locates its computed point again, which the deletion had detached.
  const { pointings, setups } = changes.records ?? {};
  const locatedIds = [
    ...(pointings?.put ?? []).map(({ pointId }) => pointId),
    ...(setups?.put ?? []).map(({ stationPointId }) => stationPointId),
  ];
  const targetIds = snapshot.points
    .filter(({ id, source }) => source === 'computed' && locatedIds.includes(id))
    .map(({ id }) => id);
  return { changes, targetIds };
}

export async function importWithReplace({ store, projectId, snapshot, pickItem, createName }) {
  const point = pickItem(snapshot.points.filter(isPlotted));
  if (!point) return null;
  const [e, n] = [point.e + 3, point.n].map((metres) =>
    (metres / METRES_PER_UNIT[snapshot.project.units.lengthUnit]).toFixed(4),
  );
  const contents = readContents(
    `name,easting,northing\n${point.name},${e},${n}\n${createName('I')},${e},${Number(n) + 9}\n`,
  );
  const answers = { readOptions: {}, duplicateAction: 'replace' };
  const { changes } = await planImport(store, {
    projectId,
    fileName: 'points.csv',
    contents,
    answers,
    time: 1,
  });
  return { changes, targetIds: [point.id] };
}

export function changeSettings({ snapshot: { project }, pickItem }) {
  const toleranceKey = pickItem(Object.keys(project.tolerances));
  const values = pickItem([
    { units: { ...project.units, lengthUnit: pickItem(['m', 'ft']) } },
    { tolerances: { ...project.tolerances, [toleranceKey]: project.tolerances[toleranceKey] * 2 } },
  ]);
  return { changes: { project: values }, isUnreviewed: true };
}

export function updateAll() {
  return { changes: null };
}
