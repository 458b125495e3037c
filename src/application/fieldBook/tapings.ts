import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { computeTapedOutputs } from '@/domain/fieldBook/taping';
import type { ChangeSet } from '@/model/changeSet';
import type { DependencyEntry } from '@/model/dependency';
import type { Taping } from '@/model/fieldBook';
import { createId } from '@/model/id';
import { findNextName } from '@/model/pointNames';

import type { Derivation } from '../dependencies/derivation';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { derivesFrom } from './planPointing';
import { buildControlEntry, createBookedPoint, readControl, refreshControl } from './usedControl';

export interface TapingRequest extends Pick<Taping, 'code' | 'lastCode' | 'measurement'> {
  /** The taping to correct. By default one is added. */
  tapingId?: string;
  pointIds: [string, string];
  /** Of the first new point. Others count up from it. */
  firstName: string;
}

/** Pass the result to `planReview`, which moves or removes the points of a corrected taping. */
export async function planTaping(
  reader: ProjectReader,
  projectId: string,
  { tapingId, pointIds, firstName, code, lastCode, measurement }: TapingRequest,
): Promise<Outcome<ChangeSet>> {
  const inputs = await readProjectInputs(reader, projectId);
  const previous = (await reader.listRecords(projectId, 'tapings')).find(
    ({ id }) => id === tapingId,
  );
  for (const point of previous ? pointIds.flatMap((id) => inputs.points.findById(id) ?? []) : []) {
    if (await derivesFrom(reader, projectId, point, requireValue(tapingId, 'tapingId'))) {
      const message = msg('{name} comes from these taped points. Choose another point.', {
        name: point.name,
      });
      return createFailure('cycle', ['points'], message);
    }
  }
  const pointCount = measurement.kind === 'faces' ? measurement.faces.length : 1;
  const points = previous?.points.slice(0, pointCount) ?? [];
  const keptCount = points.length;
  const isTaken = (name: string): boolean => inputs.points.findByName(name) !== undefined;
  for (
    let name = firstName.trim();
    points.length < pointCount;
    name = findNextName(name, isTaken)
  ) {
    if (name === '') return createFailure('blank', ['name'], msg('Enter a name'));
    if (isTaken(name))
      return createFailure('name', ['name'], msg('{name} already exists', { name }));
    points.push({ pointId: createId(), name });
  }
  const { id = createId(), createdAt = Date.now() } = previous ?? {};
  const taping = {
    ...readControl(pointIds, inputs),
    id,
    code,
    ...(lastCode && { lastCode }),
    points,
    measurement,
    createdAt,
  };
  const outcome = computeTapedOutputs(taping);
  if (!outcome.ok) return outcome;
  const put = outcome.value
    .slice(keptCount)
    .map((output) => createBookedPoint(projectId, id, output, output.name, Date.now()));
  return createSuccess({ points: { put }, records: { tapings: { put: [taping] } } });
}

const entries = new WeakMap<Taping, DependencyEntry>();

function buildTapingEntry(taping: Taping): DependencyEntry {
  const outcome = computeTapedOutputs(taping);
  const entry = buildControlEntry(taping, outcome.ok ? outcome.value : null);
  entries.set(taping, entry);
  return entry;
}

export const tapingDerivation: Derivation = {
  listEntries: async (reader, projectId) =>
    (await reader.listRecords(projectId, 'tapings')).map(
      (taping) => entries.get(taping) ?? buildTapingEntry(taping),
    ),
  describeEntry: async () => ({
    title: msg('Taped points'),
    path: 'field-book',
    locatesMarks: true,
  }),
  async planRefresh(reader, projectId, id) {
    const taping = requireValue(
      (await reader.listRecords(projectId, 'tapings')).find((item) => item.id === id),
      'taping',
    );
    const pointIds = taping.control.map(({ pointId }) => pointId);
    const control = refreshControl(taping, pointIds, await readProjectInputs(reader, projectId));
    if (!control.ok) return control;
    const refreshedTaping = { ...taping, ...control.value };
    const outcome = computeTapedOutputs(refreshedTaping);
    return outcome.ok
      ? createSuccess({ records: { tapings: { put: [refreshedTaping] } } })
      : outcome;
  },
};
