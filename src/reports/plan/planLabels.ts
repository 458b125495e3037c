import { joinParts, msg } from '@/core/message';
import { computeCourse, scaleCourse } from '@/domain/geometry/course';
import { listSegments, locateOnSegment } from '@/domain/geometry/segment';
import { measurePath } from '@/domain/labels/labelPositions';
import type { ScreenPoint } from '@/domain/labels/screenPlane';
import { type FigurePart, findVisibleLayer } from '@/model/figure';
import { type GeometryLine, type SpatialPoint } from '@/model/geometry';
import type { SheetOptions } from '@/model/planSheet';
import { formatRichText, formatValue } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import type { TextStyle } from '../drawing/drawing';
import { type LabelRequest, MAX_LABEL_WIDTH } from '../drawing/drawLabels';
import type { DrawingContext } from '../drawing/drawShapes';
import { measureLine } from '../drawing/text';
import { tracePolyline } from '../drawing/tracePolyline';
import type { StyledPoint } from '../site/drawStyledPoints';
import { type PlanPoint, UNITS_PER_MILLIMETRE } from './planContents';

export const LEVEL_STYLE: TextStyle = { fontSize: 10, color: 'mutedText' };
const NAME_STYLE: TextStyle = { fontSize: 11, color: 'text', isBold: true };
const DIMENSION_STYLE: TextStyle = { fontSize: 13, color: 'text' };
const CONTOUR_STYLE: TextStyle = { fontSize: 10, color: 'brown' };
const SEPARATOR = ' · ';
/** A dimension that would take more of its side than this is set on two lines. */
const MAX_SIDE_SHARE = 0.8;
const LEVEL_DECIMALS = 2;
/** A little more than one cell of the occupancy grid, so that a symbol never blocks its own label. */
const LABEL_GAP = 3.1;
/** A contour is labelled about this often along its length. */
const CONTOUR_LABEL_SPACING = 120 * UNITS_PER_MILLIMETRE;
const MIN_LABELLED_CONTOUR_LENGTH = 25 * UNITS_PER_MILLIMETRE;
/** Coded and imported lines on such a layer are boundaries. */
const BOUNDARY_LAYER_PATTERN = /boundar|parcel|ca[dt]ast|property|linder|l[ií]mite/i;

export interface PointLabels {
  nameLabels: LabelRequest[];
  /** Spot levels first. */
  levelLabels: LabelRequest[];
}

export function hasLevelLabel(
  { point, style }: PlanPoint,
  levels: SheetOptions['levels'],
): boolean {
  return (
    point.z !== null && (levels === 'all' || (levels === 'spot' && style.hasSpotLevel !== false))
  );
}

export function listPointLabels(
  points: readonly (PlanPoint & StyledPoint & { rotation?: number })[],
  { names, levels }: Pick<SheetOptions, 'names' | 'levels'>,
  format: DisplayFormat,
): PointLabels {
  const levelFormat = { ...format, decimals: LEVEL_DECIMALS };
  const [nameLabels, spotLabels, otherLabels]: LabelRequest[][] = [[], [], []];
  for (const { point, style, anchor, radius, rotation } of points) {
    const { name, code, z } = point;
    const target = { type: 'marker', anchor, clearance: radius + LABEL_GAP, rotation } as const;
    const hasLevel = z !== null && hasLevelLabel({ point, style }, levels);
    const level = hasLevel ? formatValue({ kind: 'length', value: z }, levelFormat) : '';
    const hasName = names === 'all' || (names === 'marks' && !style.isDetail);
    // The legend explains only the codes of the library.
    const heading = code !== null && style.layer === undefined ? `${name} ${code}` : name;
    const text = [hasName && heading, level].filter(Boolean).join('\n');
    if (hasName)
      nameLabels.push({ text, style: NAME_STYLE, target: { ...target, rotation: undefined } });
    else if (hasLevel)
      (style.hasSpotLevel ? spotLabels : otherLabels).push({ text, style: LEVEL_STYLE, target });
  }
  return { nameLabels, levelLabels: spotLabels.concat(otherLabels) };
}

function isBoundary({ kind, layer = '' }: GeometryLine): boolean {
  return kind === 'boundary' || kind === 'division' || BOUNDARY_LAYER_PATTERN.test(layer);
}

/** The bearing and length of each side in view. `getFactor` gives grid distance ÷ printed distance. */
export function listBoundaryLabels(
  parts: readonly FigurePart[],
  getFactor: (position: SpatialPoint) => number,
  { viewport, area, format }: DrawingContext,
): LabelRequest[] {
  // Neighbouring parcels share a side, which is labelled once.
  const labels = new Map<string, LabelRequest>();
  const segments = parts.flatMap(({ figure, geometry }) =>
    geometry.lines
      .filter((line) => isBoundary(line) && findVisibleLayer(figure, line))
      .flatMap(listSegments),
  );
  for (const segment of segments) {
    const { start, end } = segment;
    const { parts: visibleParts } = tracePolyline(
      { vertices: [start, end], isClosed: false },
      viewport,
      area,
    );
    if (visibleParts.length === 0) continue;
    const middle = locateOnSegment(segment, 0.5);
    const { bearing, length, curve } = scaleCourse(
      computeCourse(start, end),
      1 / getFactor(middle),
    );
    const lengthValue = { kind: 'length', value: length } as const;
    const text = curve
      ? joinParts(
          [
            msg('Arc {length}', { length: lengthValue }),
            msg('Radius {radius}', { radius: { kind: 'length', value: curve.radius } }),
          ],
          SEPARATOR,
        )
      : joinParts([{ kind: 'bearing', value: bearing }, lengthValue], SEPARATOR);
    const key = [middle.e, middle.n, length].map((value) => value.toFixed(2)).join();
    const line = formatRichText(text, format);
    const maxWidth = Math.min(
      MAX_SIDE_SHARE * measurePath(visibleParts[0]).length,
      MAX_LABEL_WIDTH,
    );
    labels.set(key, {
      text:
        measureLine(line, DIMENSION_STYLE.fontSize) > maxWidth
          ? line.replace(SEPARATOR, '\n')
          : line,
      style: DIMENSION_STYLE,
      target: { type: 'side', parts: visibleParts },
    });
  }
  return [...labels.values()];
}

/** One label for each stretch of a contour's visible `points`. */
export function listContourLabels(
  points: ScreenPoint[],
  text: string,
  isMajor: boolean,
): LabelRequest[] {
  const { length } = measurePath(points);
  if (length < MIN_LABELLED_CONTOUR_LENGTH) return [];
  const count = Math.min(
    Math.ceil(length / CONTOUR_LABEL_SPACING / (isMajor ? 1 : 2)),
    points.length - 1,
  );
  const getStartIndex = (index: number): number =>
    Math.round((index * (points.length - 1)) / count);
  return Array.from({ length: count }, (_, index) => ({
    text,
    style: { ...CONTOUR_STYLE, isBold: isMajor },
    target: {
      type: 'contour',
      parts: [points.slice(getStartIndex(index), getStartIndex(index + 1) + 1)],
    },
  }));
}
