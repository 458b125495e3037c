import { msg } from '@/core/message';
import { createFailure, createSuccess } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import { findControlPoint } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction, type SetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { getTargetId } from '@/domain/fieldBook/sets';
import { listSightChecks } from '@/domain/fieldBook/sightChecks';
import type { DependencyEntry } from '@/model/dependency';
import { getStationName, type SetupRecords } from '@/model/fieldBook';

import type { Derivation } from '../dependencies/derivation';
import { readProjectInputs } from '../dependencies/projectInputs';
import { readProject } from '../readRecords';
import { readFieldBook, readSetupRecords } from './readFieldBook';
import { buildControlEntry, refreshSetup } from './usedControl';

const entries = new WeakMap<SetupRecords, DependencyEntry>();

/** A backsight that was restored from Recently deleted is not yet among the control. */
function hasUnreadBacksight({ setup }: SetupRecords, { backsights }: SetupReduction): boolean {
  const readsBacksights = setup.method === 'backsights' || setup.method === 'freeStation';
  return (
    readsBacksights && backsights.some((sight) => !findControlPoint(setup, getTargetId(sight)))
  );
}

function buildSetupEntry(records: SetupRecords): DependencyEntry {
  const reduction = getSetupReduction(records);
  const isReduced = reduction.ok && !hasUnreadBacksight(records, reduction.value);
  const entry = buildControlEntry(records.setup, isReduced ? reduction.value.outputs : null);
  entries.set(records, entry);
  return entry;
}

/** The outputs derive from the records, so correcting a pointing makes its point stale at once. */
export const setupDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const passCheckpoint = createCheckpoint();
    const setupEntries: DependencyEntry[] = [];
    for (const records of await readFieldBook(reader, projectId)) {
      const cachedEntry = entries.get(records);
      setupEntries.push(cachedEntry ?? buildSetupEntry(records));
      if (!cachedEntry) await passCheckpoint();
    }
    return setupEntries;
  },
  async describeEntry(reader, projectId, id) {
    const { setup } = await readSetupRecords(reader, projectId, id);
    const name = getStationName(setup, await reader.getPoints(projectId));
    return { title: msg('Setup on {name}', { name }), path: `setup/${id}`, locatesMarks: true };
  },
  async hasFailedCheck(reader, projectId, id) {
    const records = await readSetupRecords(reader, projectId, id);
    const { tolerances } = await readProject(reader, projectId);
    return listSightChecks(records, await reader.getPoints(projectId), tolerances).some(
      ({ isPassed }) => !isPassed,
    );
  },
  async planRefresh(reader, projectId, id) {
    const outcome = refreshSetup(
      await readSetupRecords(reader, projectId, id),
      await readProjectInputs(reader, projectId),
    );
    if (!outcome.ok) return outcome;
    const reduction = getSetupReduction(outcome.value);
    if (!reduction.ok) return reduction;
    return hasUnreadBacksight(outcome.value, reduction.value)
      ? createFailure(
          'brokenLink',
          [],
          msg('A backsight point has been deleted. Restore it, or choose another.'),
        )
      : createSuccess({ records: { setups: { put: [outcome.value.setup] } } });
  },
};
