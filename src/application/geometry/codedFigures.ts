import memoizeOne from 'memoize-one';

import { t } from '@/core/message';
import { computeSum } from '@/core/statistics';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import {
  findPointStyle,
  listCodedLayers,
  listCodeWarnings,
} from '@/domain/fieldCodes/drawingQueries';
import { hasFieldCode } from '@/domain/fieldCodes/hasFieldCode';
import { intersectsBounds, mergeAllBounds } from '@/domain/geometry/bounds';
import type { FigureSummary } from '@/model/figure';
import { DEFAULT_POINT_STYLE, getLayerId, type Layer, type PointStyle } from '@/model/layer';
import type { Project } from '@/model/project';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';

import { readCodedDrawing } from '../codes/readCodedDrawing';
import { type FigureSource, type GeometryReader, getDepthOfRank } from './figureSource';
import type { ProjectGeometry } from './listProjectGeometry';

export const CODED_FIGURE_ID = 'codes';
/** The latest chunks in view have depth 0, so the line that is being measured is always drawn. */
const FIRST_DEPTH_CHUNK_COUNT = 4;

type CodedFigures = FigureSource & Pick<ProjectGeometry, 'getPointStyle'>;

function buildCodedFigures(
  drawing: CodedDrawing,
  updatedAt: number,
  layerOverrides: readonly LayerOverride[],
): CodedFigures {
  const styles = indexLayerOverrides(layerOverrides);
  const layers = listCodedLayers(drawing).map((layer): Layer => {
    const id = getLayerId(CODED_FIGURE_ID, layer.name);
    return { ...layer, id, isVisible: true, ...styles.get(id) };
  });
  const bounds = mergeAllBounds(layers.map((layer) => layer.bounds));
  const figures = [bounds ?? []].flat().map((figureBounds): FigureSummary => ({
    id: CODED_FIGURE_ID,
    name: t('Coded features'),
    calculationType: null,
    dataset: null,
    bounds: figureBounds,
    layers,
    isStale: false,
    time: updatedAt,
  }));
  const flaggedIds = new Set(listCodeWarnings(drawing).map(({ point }) => point.id));
  const pointStyles = new Map<string | null, PointStyle>();
  const buildPointStyle = (code: string | null): PointStyle => {
    const style = findPointStyle(drawing, code);
    return {
      ...DEFAULT_POINT_STYLE,
      ...style,
      ...(style && styles.get(getLayerId(CODED_FIGURE_ID, style.layer))),
    };
  };

  return {
    figures,
    getPointStyle(point) {
      const code = hasFieldCode(point) ? point.code : null;
      const style = pointStyles.get(code) ?? buildPointStyle(code);
      pointStyles.set(code, style);
      return flaggedIds.has(point.id) ? { ...style, hasCodeWarning: true } : style;
    },
    async readFigure(figure) {
      const chunks = drawing.chunks.map(({ geometry }) => geometry);
      const geometry = {
        lines: chunks.flatMap(({ lines }) => lines),
        stations: [],
        circles: chunks.flatMap(({ circles }) => circles),
        texts: chunks.flatMap(({ texts }) => texts),
      };
      return { ...figure, geometry, linework: null, alignment: null, surface: null };
    },
    listParts: (view) =>
      drawing.chunks
        .filter(
          ({ geometry: { lines, circles, texts } }) =>
            lines.length + circles.length + texts.length > 0,
        )
        .filter(({ layerBounds }) =>
          [...layerBounds.values()].some((part) => intersectsBounds(part, view)),
        )
        .reverse()
        .map(({ geometry }, rank) => ({
          depth: getDepthOfRank(rank, FIRST_DEPTH_CHUNK_COUNT),
          vertexCount:
            computeSum(geometry.lines, ({ vertices }) => vertices.length) +
            2 * geometry.circles.length,
          readPart: async () => ({
            figure: figures[0],
            geometry,
            alignment: null,
            lineIndices: null,
          }),
        })),
  };
}

/** A change of view then leaves `getPointStyle` as it is, and the map is not laid out again. */
const getCachedFigures = memoizeOne(buildCodedFigures);

/** The lines and symbols of a project's point codes, as one figure. */
export async function readCodedFigures(
  reader: GeometryReader,
  { id, updatedAt }: Project,
  layerOverrides: readonly LayerOverride[],
): Promise<CodedFigures> {
  return getCachedFigures(await readCodedDrawing(reader, id), updatedAt, layerOverrides);
}
