import memoizeOne from 'memoize-one';

import { msg } from '@/core/message';
import { createFailure, requireValue } from '@/core/outcome';
import type { DependencyEntry } from '@/model/dependency';
import { NETWORK_ID } from '@/model/network';
import { getFollowedId } from '@/model/point';

import type { Derivation } from '../dependencies/derivation';
import { hashNetworkSources, readAcceptedNetwork, readAcceptedSources } from './networkSources';
import { planScopedAdjustment } from './planScopedAdjustment';

const NO_ENTRIES: readonly DependencyEntry[] = [];

const listEditedEntry = memoizeOne((entry: DependencyEntry): DependencyEntry[] => [
  { ...entry, isEdited: true },
]);

/** The entry holds the control, and a hash stands for the observations, so no write has to adjust anything. */
export const networkDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const record = await readAcceptedNetwork(reader, projectId);
    if (!record) return NO_ENTRIES;
    const sourceHash = hashNetworkSources(await readAcceptedSources(reader, projectId, record));
    const points = await reader.getPoints(projectId);
    // Control that is retyped or imported again with its given coordinates has the same hash.
    const hasUnlinkedOutput = record.entry.outputs.some(({ key }) => {
      const point = points.findById(key);
      return point && getFollowedId(point.positionOrigin) !== NETWORK_ID;
    });
    return sourceHash === record.sourceHash && !hasUnlinkedOutput
      ? [record.entry]
      : listEditedEntry(record.entry);
  },

  describeEntry: async () => ({
    title: msg('Network adjustment'),
    path: 'network',
    locatesMarks: true,
  }),

  hasFailedCheck: async (reader, projectId) =>
    Boolean((await readAcceptedNetwork(reader, projectId))?.entry.failedCheckCount),
  async planRefresh(reader, projectId, _, options, readCurrentDependencies) {
    const record = requireValue(
      await readAcceptedNetwork(reader, projectId),
      'The accepted network',
    );
    const points = await reader.getPoints(projectId);
    const isControlMissing = record.entry.pointSources.some(({ pointIds }) =>
      pointIds.some((id) => !points.findById(id)),
    );
    return isControlMissing
      ? createFailure(
          'brokenLink',
          [],
          msg('A control point has been deleted. Restore it, or accept the adjustment without it.'),
        )
      : planScopedAdjustment(reader, projectId, record, await readCurrentDependencies(), options);
  },
};
