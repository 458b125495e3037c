import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { createId } from '@/model/id';

import { pickPosition, planDrawingImport, planLineCalculation } from '../../support/mapCommands';
import { SITE_ORIGIN } from '../site';

/** A slab and two piles, in either order and each time in slightly other positions. */
export async function importDrawing(context) {
  const { random, pickItem } = context;
  const formatPosition = ([e, n]) =>
    `10 ${(SITE_ORIGIN.e + e + random.nextUniform(0, 1)).toFixed(3)} 20 ${SITE_ORIGIN.n + n}`;
  const entities = [
    `LWPOLYLINE 8 SLAB 70 1 ${[
      [0, 0],
      [40, 0],
      [40, 30],
      [0, 30],
    ]
      .map(formatPosition)
      .join(' ')}`,
    ...[10, 20].map((e) => `CIRCLE 8 PILES ${formatPosition([e, 15])} 40 0.3`),
  ];
  return {
    changes: await planDrawingImport(context, pickItem([entities, [...entities].reverse()])),
  };
}

/** Taps the first side of an imported, computed or coded line, at one of `fractions` of its chord. */
async function pickLine(context, fractions) {
  const { snapshot, pickItem } = context;
  const importedLines = snapshot.datasets.flatMap(({ content }) => content.lines ?? []);
  const computedLines = snapshot.calculations.flatMap(
    ({ result }) => result?.geometry?.lines[0] ?? [],
  );
  const codedLines = listCodedLines(await readCodedDrawing(context.store, context.projectId));
  const [start, end] =
    pickItem([...importedLines, ...computedLines, ...codedLines])?.vertices ?? [];
  const fraction = pickItem(fractions);
  return (
    end &&
    pickPosition(
      context,
      start.e + (end.e - start.e) * fraction,
      start.n + (end.n - start.n) * fraction,
    )
  );
}

export async function storeSnap(context) {
  const { store, projectId, createName } = context;
  const pick = await pickLine(context, [0, 0.25, 0.5]);
  return (
    pick && {
      changes: await planPickStorage(store, projectId, createId(), {
        ...pick,
        name: createName('M'),
      }),
      isUnreviewed: true,
    }
  );
}

export async function calculateFromLine(context) {
  const line = (await pickLine(context, [0.25]))?.line;
  if (!line) return null;
  const type = line.line.isClosed ? context.pickItem(['area', 'offset-line']) : 'offset-line';
  const outcome = await planLineCalculation(
    context,
    line,
    type,
    { offset: '1' },
    context.createName(type),
  );
  return outcome?.ok ? { changes: outcome.value, isUnreviewed: true } : null;
}
