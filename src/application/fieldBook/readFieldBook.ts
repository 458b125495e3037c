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

/** Groups only the pointings of the setups that differ from `cache`. */
function updateGroups(pointings: readonly Pointing[]): FieldBookCache['groups'] {
  const { removed, added } = diffLists(cache.pointings, pointings);
  const { groups } = cache;
  if (removed.length === 0 && added[0] === pointings[cache.pointings.length]) {
    for (const [setupId, group] of groupBySetup(added))
      groups.set(setupId, (groups.get(setupId) ?? NO_POINTINGS).concat(group));
    return groups;
  }
  const changedIds = new Set(removed.concat(added).map(({ setupId }) => setupId));
  const changedGroups = groupBySetup(pointings.filter(({ setupId }) => changedIds.has(setupId)));
  for (const setupId of changedIds) {
    const group = changedGroups.get(setupId);
    if (group) groups.set(setupId, group);
    else groups.delete(setupId);
  }
  return groups;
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
  const groups = updateGroups(pointings);
  const book = moveOwnSetupLast(setups).map((setup) => {
    const group = groups.get(setup.id) ?? NO_POINTINGS;
    const cachedRecords = recordsBySetup.get(setup);
    if (cachedRecords?.pointings === group) return cachedRecords;
    const records = { setup, pointings: group };
    recordsBySetup.set(setup, records);
    return records;
  });
  cache = { setups, pointings, groups, book };
  return book;
}

export async function readSetupRecords(
  reader: ProjectReader,
  projectId: string,
  setupId: string,
): Promise<SetupRecords> {
  const book = await readFieldBook(reader, projectId);
  return requireValue(
    book.find(({ setup }) => setup.id === setupId),
    `The setup with setupId "${setupId}"`,
  );
}
