import { appendToGroup, diffLists } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { type InstrumentSetup, type Pointing, type SetupRecords } from '@/model/fieldBook';

import type { ProjectReader } from '../projectReader';

/** The setups of a project in order of creation. An unchanged one keeps its identity between reads. */
export type FieldBook = readonly SetupRecords[];

interface FieldBookCache {
  setups: readonly InstrumentSetup[];
  pointings: readonly Pointing[];
  groups: Map<string, readonly Pointing[]>;
  book: FieldBook;
}

const NO_POINTINGS: readonly Pointing[] = [];
const recordsBySetup = new WeakMap<InstrumentSetup, SetupRecords>();
/** Only one project is open at a time. */
let cache: FieldBookCache = { setups: [], pointings: [], groups: new Map(), book: [] };

export function groupBySetup(pointings: readonly Pointing[]): Map<string, Pointing[]> {
  const groups = new Map<string, Pointing[]>();
  for (const pointing of pointings) appendToGroup(groups, pointing.setupId, pointing);
  return groups;
}

/** Regroups, in `cache.groups`, the setups whose pointings differ from `cache`. Returns their ids. */
function updateGroups(pointings: readonly Pointing[]): Set<string> {
  const { removed, added } = diffLists(cache.pointings, pointings);
  const { groups } = cache;
  const changedIds = new Set(removed.concat(added).map(({ setupId }) => setupId));
  if (removed.length === 0 && added[0] === pointings[cache.pointings.length]) {
    for (const [setupId, group] of groupBySetup(added))
      groups.set(setupId, (groups.get(setupId) ?? NO_POINTINGS).concat(group));
    return changedIds;
  }
  const changedGroups = groupBySetup(pointings.filter(({ setupId }) => changedIds.has(setupId)));
  for (const setupId of changedIds) {
    const group = changedGroups.get(setupId);
    if (group) groups.set(setupId, group);
    else groups.delete(setupId);
  }
  return changedIds;
}

function getSetupRecords(setup: InstrumentSetup): SetupRecords {
  const pointings = cache.groups.get(setup.id) ?? NO_POINTINGS;
  const cachedRecords = recordsBySetup.get(setup);
  if (cachedRecords?.pointings === pointings) return cachedRecords;
  const records = { setup, pointings };
  recordsBySetup.set(setup, records);
  return records;
}

/** The last setup is the one that is booked, so a merge must not put another crew's after it. */
function moveOwnSetupLast(setups: readonly InstrumentSetup[]): readonly InstrumentSetup[] {
  const ownSetup = setups.at(-1)?.crewName && setups.filter(({ crewName }) => !crewName).at(-1);
  return ownSetup ? [...setups.filter((setup) => setup !== ownSetup), ownSetup] : setups;
}

export async function readFieldBook(reader: ProjectReader, projectId: string): Promise<FieldBook> {
  const [setups, pointings] = await Promise.all([
    reader.listRecords(projectId, 'setups'),
    reader.listRecords(projectId, 'pointings'),
  ]);
  if (setups === cache.setups && pointings === cache.pointings) return cache.book;
  const changedIds = updateGroups(pointings);
  const currentSetup = setups === cache.setups && cache.book.at(-1)?.setup;
  // Booking changes only the current setup, so a shot visits no other.
  const book =
    currentSetup && changedIds.size === 1 && changedIds.has(currentSetup.id)
      ? cache.book.slice(0, -1).concat(getSetupRecords(currentSetup))
      : moveOwnSetupLast(setups).map(getSetupRecords);
  cache = { ...cache, setups, pointings, book };
  return book;
}

export async function readSetupRecords(
  reader: ProjectReader,
  projectId: string,
  setupId: string,
): Promise<SetupRecords> {
  const book = await readFieldBook(reader, projectId);
  return requireValue(
    book.findLast(({ setup }) => setup.id === setupId),
    `The setup with setupId "${setupId}"`,
  );
}
