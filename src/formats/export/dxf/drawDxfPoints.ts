import type { Job } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { ORIGIN } from '@/domain/geometry/plane';
import { SYMBOL_OUTLINES } from '@/domain/geometry/symbolOutlines';
import { type LayerColor, type PointStyle, type PointSymbol } from '@/model/layer';
import { isPlotted, type PlottedPoint } from '@/model/point';
import { formatFixed } from '@/quantities/formatNumber';
import { formatRichText } from '@/quantities/formatQuantity';
import { METRES_PER_UNIT } from '@/quantities/units';

import { type ExportPoint, type ExportRequest } from '../exportRequest';
import type { DxfPointLabel } from './drawDxfLabels';
import { DxfDrawing } from './DxfDrawing';
import { encodeExtendedData } from './dxfText';

export interface DxfMark {
  point: PlottedPoint;
  style: PointStyle;
  /** The layer of its code in the library, or else its code's first word. */
  layer: string;
}

/** Each shows on both a black and a white background. */
export const COLOR_INDICES: Record<LayerColor, number> = {
  black: 7,
  grey: 8,
  red: 1,
  orange: 30,
  brown: 34,
  green: 92,
  cyan: 132,
  blue: 150,
  magenta: 6,
};
const LEVEL_DECIMALS = 3;
/** In text heights. */
const SYMBOL_RADII = { spotLevel: 0.35, mark: 0.7 };

/** The points of `request`, then the stations of its figures. */
export function listDxfMarks({ points, figures, getPointStyle }: ExportRequest): DxfMark[] {
  const convertPoints = (list: readonly ExportPoint[], defaultLayer: string): DxfMark[] =>
    list.filter(isPlotted).map((point) => {
      const style = getPointStyle(point);
      return { point, style, layer: style.layer ?? point.code?.match(/\S+/)?.[0] ?? defaultLayer };
    });
  return convertPoints(points, 'POINTS').concat(
    figures.flatMap(({ stations, name }) => convertPoints(stations, name)),
  );
}

/** A block of radius one drawing unit, which takes the layer and colour of each insert. */
function defineSymbol(drawing: DxfDrawing, symbol: PointSymbol, unitLength: number): string {
  const { hasCircle, lines } = SYMBOL_OUTLINES[symbol === 'dot' ? 'circle' : symbol];
  return drawing.defineBlock(`SURVEY-${symbol.replace(/[A-Z]/, '-$&').toUpperCase()}`, () => {
    if (hasCircle) drawing.addCircle('0', ORIGIN, unitLength * (symbol === 'dot' ? 0.4 : 1));
    for (const { vertices, isClosed } of lines) {
      drawing.addPlanPolyline(
        '0',
        {
          vertices: vertices.map(({ e, n }) => ({ e: e * unitLength, n: n * unitLength })),
          isClosed,
        },
        0,
      );
    }
  });
}

/** A POINT for each mark. Once any has a library code, all but the shots on lines also get a symbol. */
export function drawDxfPoints(
  drawing: DxfDrawing,
  marks: readonly DxfMark[],
  unitLength: number,
): Job<void> {
  const hasSymbols = marks.some(({ style }) => style.layer !== undefined);
  if (hasSymbols) drawing.pointMode = 'dot';
  const blockNames = new Map<PointSymbol, string>();
  return repeatInSlices(marks.length, (index) => {
    const { point, style, layer } = marks[index];
    const { name, code, e, n, z } = point;
    const layerName = drawing.getLayer(
      layer,
      '',
      style.layer ? { colorIndex: COLOR_INDICES[style.color] } : {},
    );
    drawing.addPoint(layerName, point, [
      ...encodeExtendedData('name', name),
      ...encodeExtendedData('code', code),
      ...encodeExtendedData('elevation', z === null ? 'none' : null),
    ]);
    const symbol = style.layer ? style.symbol : 'cross';
    if (!hasSymbols || style.isOnLine) return;
    const blockName = blockNames.get(symbol) ?? defineSymbol(drawing, symbol, unitLength);
    blockNames.set(symbol, blockName);
    const radius = style.symbolSize
      ? style.symbolSize / 2
      : drawing.textHeight * SYMBOL_RADII[symbol === 'plus' ? 'spotLevel' : 'mark'];
    const scale = Number((radius / unitLength).toFixed(6));
    drawing.addInsert(layerName, blockName, {
      e,
      n,
      z,
      ee: scale,
      en: 0,
      ne: 0,
      nn: scale,
      zz: scale,
    });
    drawing.markAnnotation();
  });
}

/** The most important first: names of marks, notes, then elevations. */
export function listDxfLabels(
  marks: readonly DxfMark[],
  { figures, project: { units } }: ExportRequest,
): DxfPointLabel[] {
  const unitLength = METRES_PER_UNIT[units.lengthUnit];
  const format = { ...units, decimals: LEVEL_DECIMALS };
  return [
    ...marks.map(({ point, style, layer }) => ({
      position: point,
      layer,
      suffix: '-NAME',
      text: point.name,
      isHidden: style.isDetail,
    })),
    ...figures.flatMap(({ name, codedFeatures }) =>
      (codedFeatures?.texts ?? []).map((note) => ({
        position: note,
        layer: note.layer ?? name,
        suffix: '-NOTE',
        text: formatRichText(note.text, format),
      })),
    ),
    ...marks.flatMap(({ point, layer }) =>
      point.z === null
        ? []
        : {
            position: point,
            layer,
            suffix: '-ELEV',
            text: formatFixed(point.z / unitLength, LEVEL_DECIMALS),
          },
    ),
  ];
}
