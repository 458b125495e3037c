import { drawDepthBands } from '@/calculators/core/drawGeometry';
import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import type { FigurePart } from '@/model/figure';
import type { ReliefContour } from '@/model/geometry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { formatRichText, getDisplayUnit } from '@/quantities/formatQuantity';

import { type DrawnPath, type PathStyle } from '../drawing/drawing';
import type { LabelRequest } from '../drawing/drawLabels';
import { type DrawingContext, drawShapes } from '../drawing/drawShapes';
import { getShadeStyle } from '../drawing/styles';
import { tracePolyline } from '../drawing/tracePolyline';
import { listContourLabels } from './planLabels';
import type { PlanLegendEntry } from './planLegend';

const MINOR_STYLE: PathStyle = { stroke: 'contour', strokeWidth: 0.4 };
const MAJOR_STYLE: PathStyle = { stroke: 'contour', strokeWidth: 1.1 };
const LEVEL_DECIMALS = 3;

interface DrawnRelief {
  paths: DrawnPath[];
  majorLabels: LabelRequest[];
  minorLabels: LabelRequest[];
  legend: PlanLegendEntry[];
}

/** Infinity for fewer than two levels. */
function findContourInterval(contours: readonly ReliefContour[]): number {
  const levels = sortByKey(
    [...new Set(contours.flatMap(({ level }) => level ?? []))],
    (level) => level,
  );
  return Math.min(...levels.slice(1).map((level, index) => level - levels[index]));
}

/** The contours and the cut and fill of every surface. Labels mask contours and do not avoid them. */
export function* drawPlanRelief(
  parts: readonly FigurePart[],
  context: DrawingContext,
): Job<DrawnRelief> {
  const { viewport, area, format } = context;
  const { size, symbol } = getDisplayUnit('length', format);
  const formatLevel = (level: number): string => formatTrimmed(level / size, LEVEL_DECIMALS);
  const result: DrawnRelief = { paths: [], majorLabels: [], minorLabels: [], legend: [] };
  for (const {
    figure,
    geometry: { relief },
  } of parts) {
    if (!relief) continue;
    const bands = drawDepthBands(relief.depthBands);
    const shades = drawShapes(bands.shapes, context).linePaths;
    const [minorPath, majorPath] = [MINOR_STYLE, MAJOR_STYLE].map((style) => ({
      ...style,
      data: '',
    }));
    for (const contour of relief.contours) {
      yield 0;
      const { level, isMajor } = contour;
      const traced = tracePolyline(contour, viewport, area);
      (isMajor ? majorPath : minorPath).data += traced.strokeData;
      if (level === null) continue;
      const labels = traced.parts.flatMap((points) =>
        listContourLabels(points, formatLevel(level), isMajor),
      );
      (isMajor ? result.majorLabels : result.minorLabels).push(...labels);
    }
    result.paths.push(...shades, minorPath, majorPath);
    const interval = findContourInterval(relief.contours);
    if (minorPath.data || majorPath.data) {
      const label =
        interval < Infinity
          ? t('Contours every {interval} {symbol}', {
              interval: formatLevel(interval),
              symbol,
            })
          : figure.name;
      result.legend.push({ label, sample: { line: MAJOR_STYLE } });
    }
    for (const { role, shade = 1, label } of shades.length > 0 ? bands.legend : [])
      result.legend.push({
        label: formatRichText(label, format),
        sample: { area: getShadeStyle(role, shade) },
      });
  }
  return result;
}
