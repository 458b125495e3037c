import memoizeOne from 'memoize-one';

import { t } from '@/core/message';
import { computeGeometryBounds, intersectsBounds } from '@/domain/geometry/bounds';
import type { FigureSummary } from '@/model/figure';
import { EMPTY_GEOMETRY } from '@/model/geometry';
import { getLayerId, type Layer } from '@/model/layer';
import { type AcceptedNetwork, NETWORK_ID } from '@/model/network';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';

import type { Staleness } from '../dependencies/staleness';
import { readAcceptedNetwork } from '../network/networkSources';
import { type FigureSource, type GeometryReader } from './figureSource';

const listFigures = memoizeOne(
  (
    record: AcceptedNetwork | undefined,
    isStale: boolean,
    layerOverrides: readonly LayerOverride[],
  ): FigureSummary[] => {
    const bounds = record && computeGeometryBounds(record.geometry);
    if (!bounds) return [];
    const [id, name] = [getLayerId(NETWORK_ID), t('Network adjustment')];
    const layer: Layer = {
      id,
      name,
      bounds,
      color: 'grey',
      lineType: 'solid',
      isVisible: true,
      ...indexLayerOverrides(layerOverrides).get(id),
    };
    return [
      {
        id: NETWORK_ID,
        name,
        calculationType: null,
        dataset: null,
        bounds,
        layers: [layer],
        isStale,
        isWorking: true,
        time: record.createdAt,
      },
    ];
  },
);

/** The observed lines and error ellipses of the accepted adjustment, as one figure. */
export async function readNetworkFigures(
  reader: GeometryReader,
  projectId: string,
  { calculationIds }: Staleness,
  layerOverrides: readonly LayerOverride[],
): Promise<FigureSource> {
  const record = await readAcceptedNetwork(reader, projectId);
  const geometry = record?.geometry ?? EMPTY_GEOMETRY;
  const figures = listFigures(record, calculationIds.has(NETWORK_ID), layerOverrides);
  return {
    figures,
    readFigure: async (figure) => ({
      ...figure,
      geometry,
      linework: null,
      alignment: null,
      surface: null,
    }),
    listParts: (view) =>
      figures
        .filter(({ layers, bounds }) => layers[0].isVisible && intersectsBounds(bounds, view))
        .map((figure) => ({
          depth: 0,
          vertexCount: 2 * geometry.lines.length,
          readPart: async () => ({ figure, geometry, alignment: null, lineIndices: null }),
        })),
  };
}
