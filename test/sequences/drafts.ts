import {
  createExampleDraft,
  createLinkedDataset,
  createLinkedPoint,
} from '@/calculators/core/draft';
import { setCoordinateText } from '@/calculators/core/editDraft';
import { mapDraft } from '@/calculators/core/mapDraft';
import { createId } from '@/model/id';
import { createPoint, createSnapshot, isPlotted } from '@/model/point';

import { SITE_ORIGIN } from './site';

/** Selects the options that show `field`. */
function revealField(fields, values, field) {
  for (const [key, [value]] of Object.entries(field.visibleWhen ?? {})) {
    values[key] = value;
    revealField(fields, values, fields[key]);
  }
}

/**
 * The example of `definition` on the site. Most of its typed points become new project points, and
 * some are replaced by existing ones, which chains the calculations.
 */
export function createLinkedDraft(definition, { random, pickItem, snapshot, createName }) {
  const { fields } = definition;
  const exampleDraft = createExampleDraft(definition);
  const plottedPoints = snapshot.points.filter(isPlotted);
  const derivedPoints = plottedPoints.filter(
    (point) => point.positionOrigin ?? point.levelOrigin ?? point.observation,
  );
  const newPoints = [];
  const draft = mapDraft(fields, exampleDraft, (value) => {
    if (value.type !== 'point' || value.e === '') return value;
    const position = { e: SITE_ORIGIN.e + Number(value.e), n: SITE_ORIGIN.n + Number(value.n) };
    const selector = random.nextUniform();
    if (selector < 0.15) return { ...value, e: String(position.e), n: String(position.n) };
    const existingPoint =
      selector > 0.7 &&
      newPoints.length < 2 &&
      (pickItem(derivedPoints) ?? pickItem(plottedPoints));
    const z = value.z ? Number(value.z) : pickItem([null, 50]);
    const values = {
      projectId: snapshot.project.id,
      name: createName('K'),
      code: 'GND',
      ...position,
      z,
      source: 'typed',
      createdAt: 1,
    };
    if (!existingPoint) newPoints.push(createPoint(values));
    return createLinkedPoint(
      createSnapshot(existingPoint || newPoints.at(-1)),
      exampleDraft.format,
    );
  });
  const values = { ...draft.values };
  for (const [key, field] of Object.entries(fields)) {
    const dataset =
      field.kind === 'dataset' &&
      pickItem(snapshot.datasets.filter(({ kind }) => kind === field.datasetKind));
    if (
      !(dataset || field.kind === 'pointSet') ||
      random.nextUniform() < (field.section ? 0.9 : 0.3)
    )
      continue;
    const query = pickItem([undefined, { codes: ['GND'] }, { codes: [] }]);
    values[key] = dataset
      ? createLinkedDataset(dataset)
      : {
          type: 'pointSet',
          points: [...derivedPoints, ...newPoints].map(createSnapshot),
          ...(query && { query }),
        };
    revealField(fields, values, field);
  }
  if (definition.type === 'level-book') {
    for (const { cells } of values.readings.rows.slice(1, -1))
      cells.name = (pickItem(derivedPoints) ?? pickItem(snapshot.points))?.name ?? '';
  }
  return { draft: { ...draft, values }, newPoints };
}

function listCellEdits(field, cells, key, { random, pickItem, snapshot }) {
  const value = cells[key];
  const createEdit = (createValue) => () => (cells[key] = createValue());
  if (field.kind === 'choice')
    return random.nextUniform() < 0.2 ? [createEdit(() => pickItem(field.options).value)] : [];
  if (field.kind === 'text')
    return ['name', 'code'].includes(key)
      ? [createEdit(() => pickItem(snapshot.points)?.name ?? '')]
      : [];
  if (field.kind === 'point')
    return value.link && field.elevation
      ? [createEdit(() => setCoordinateText(value, 'z', pickItem(['', '61'])))]
      : [];
  if (typeof value !== 'string' || !/^-?\d+/.test(value)) return [];
  return [
    createEdit(() => value.replace(/\d+/, (digits) => Number(digits) + random.nextInteger(1, 3))),
  ];
}

/** Makes one change that a user could type: a number, a name, a choice, or a row added, retyped or deleted. */
export function editValues(fields, values, context) {
  const edits = Object.entries(fields).flatMap(([key, field]) => {
    if (field.kind !== 'table') return listCellEdits(field, values, key, context);
    const { rows } = values[key];
    if (rows.length < 2) return [];
    const index = context.random.nextInteger(0, rows.length - 1);
    const { cells } = rows[index];
    return [
      () => rows.splice(index, 1),
      () =>
        rows.splice(index, context.random.nextInteger(0, 1), {
          rowId: createId(),
          cells: { ...cells },
        }),
      ...Object.entries(field.columns).flatMap(([columnKey, column]) =>
        listCellEdits(column, cells, columnKey, context),
      ),
    ];
  });
  context.pickItem(edits)?.();
}
