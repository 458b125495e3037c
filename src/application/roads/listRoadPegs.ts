import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import type { DatasetSummary } from '@/model/dataset';
import { hasIndependentLevel, isPlotted, type PlottedPoint } from '@/model/point';

import { readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';

/**
 * The pegs of `road` for its cut sheet: those stored from its views, and those staked on it. The shot of
 * a staked peg stands for the peg, unless that has been levelled. Slope stakes have a text of their own.
 */
export async function listRoadPegs(
  reader: ProjectReader,
  { id: roadId, projectId }: DatasetSummary,
): Promise<PlottedPoint[]> {
  const { points, grid } = await readProjectInputs(reader, projectId);
  const hasDatumLevel = (point: PlottedPoint): boolean =>
    point.z !== null &&
    (!point.observation ||
      point.levelOrigin !== null ||
      grid.isHeightOnDatum(point.observation.heightReference));
  const entries = (await reader.listDependencies(projectId)).filter(({ datasetSources }) =>
    datasetSources.some(({ datasetId }) => datasetId === roadId),
  );
  const viewIds = (await reader.listCalculations(projectId))
    .filter(({ id, type }) => type === 'alignment-pegs' && entries.some((entry) => entry.id === id))
    .map(({ id }) => id);
  const storedPegs = new Map(
    points.all
      .filter(isPlotted)
      .filter(
        ({ positionOrigin }) => positionOrigin && viewIds.includes(positionOrigin.calculationId),
      )
      .map((point) => [point.id, point]),
  );
  const pegs = new Map(storedPegs);
  for (const { design, pointId, isSuperseded } of await reader.listRecords(
    projectId,
    'stakedPegs',
  )) {
    const shot = !isSuperseded && findPlottedPoint(points, pointId);
    if (!shot || !hasDatumLevel(shot)) continue;
    const storedPeg = design.kind === 'point' && storedPegs.get(design.pointId);
    if (storedPeg && !hasIndependentLevel(storedPeg)) pegs.set(storedPeg.id, shot);
    const isOnRoad =
      design.kind === 'line' &&
      design.line.kind === 'alignment' &&
      design.line.datasetId === roadId;
    if (isOnRoad && design.road?.part !== 'batter') pegs.set(pointId, shot);
  }
  return [...pegs.values()];
}
