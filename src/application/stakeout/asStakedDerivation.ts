import { msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { isPlotted } from '@/model/point';
import { listDesignSources } from '@/model/stakedPeg';

import type { Derivation } from '../dependencies/derivation';
import { readProjectInputs } from '../dependencies/projectInputs';
import { createEntryBuilder, createPartialSources } from '../dependencies/recordEntries';

/** The id of the as-staked report in the dependency index. */
export const AS_STAKED_ID = 'asStaked';

const buildEntry = createEntryBuilder(AS_STAKED_ID);

/** The report stores nothing, so it is stale only while one of its sources is. */
export const asStakedDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const pegs = await reader.listRecords(projectId, 'stakedPegs');
    if (pegs.length === 0) return [];
    const { points, datasets } = await readProjectInputs(reader, projectId);
    const { pointIds, datasetIds } = listDesignSources(pegs.map(({ design }) => design));
    const plottedIds = pointIds.concat(pegs.map(({ pointId }) => pointId)).filter((id) => {
      const point = points.findById(id);
      return point && isPlotted(point);
    });
    const datasetSources = datasets
      .filter(({ id }) => datasetIds.includes(id))
      .map(({ id, revision }) => ({ datasetId: id, revision }));
    return [buildEntry([createPartialSources(plottedIds)], datasetSources)];
  },
  describeEntry: async () => ({
    title: msg('As-staked report'),
    path: 'as-staked',
    locatesMarks: false,
  }),
  planRefresh: async () => createSuccess({}),
};
