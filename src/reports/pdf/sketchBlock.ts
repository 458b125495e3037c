import { formatLabel, type RichText, t } from '@/core/message';
import { SHEET_PAPERS } from '@/model/planSheet';
import type { Sketch } from '@/model/sketch';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import { describeOmittedLabels } from '../drawing/drawLabels';
import { layoutSketch, type SketchLayout } from '../drawing/layoutSketch';
import { traceRectangle } from '../drawing/pathData';
import { choosePrintScale } from '../drawing/printScale';
import { BLOCK_GAP, DOCUMENT_TEXT, getLineHeight, type PageFlow } from './pageFlow';

interface Panel {
  sketch: Sketch;
  drawing: SketchLayout;
  captionLines: string[];
  height: number;
}

/** Points in one drawing unit, which sets labels in about 8 pt type. */
const UNIT_SIZE = 0.7;
/** In points. A sketch shrinks as far as the minimum to use the rest of a page. */
const FIGURE_HEIGHT = { min: 190, max: 300 };
const TITLE_HEIGHT = 12;
const LEGEND_ALLOWANCE = 50;
const PADDING = 8;

function layoutPanel(flow: PageFlow, sketch: Sketch, width: number, format: DisplayFormat): Panel {
  // Missing characters are replaced first, so that labels are placed at their printed size.
  const formatLabel = (label: RichText): string =>
    flow.fonts.regular.replaceMissing(formatRichText(label, format));
  const shapes = sketch.shapes.map((shape) =>
    shape.label ? { ...shape, label: formatLabel(shape.label) } : shape,
  );
  const legend = sketch.legend?.map((entry) => ({ ...entry, label: formatLabel(entry.label) }));
  const freeHeight = flow.freeHeight - TITLE_HEIGHT - LEGEND_ALLOWANCE;
  const maxHeight =
    freeHeight < FIGURE_HEIGHT.min ? FIGURE_HEIGHT.max : Math.min(freeHeight, FIGURE_HEIGHT.max);
  const drawing = layoutSketch(
    { ...sketch, shapes, legend },
    {
      width: width / UNIT_SIZE,
      maxHeight: Math.min(maxHeight, width * 0.7) / UNIT_SIZE,
      format,
      chooseScale: (maxScale) =>
        choosePrintScale(maxScale * UNIT_SIZE, format.lengthUnit).pointsPerMetre / UNIT_SIZE,
    },
  );
  const captionLines = [
    ...(sketch.caption ? [formatLabel(sketch.caption)] : []),
    ...describeOmittedLabels(drawing.omittedLabelCount),
  ].flatMap((text) => flow.wrapText(text, DOCUMENT_TEXT.label, width - 2 * PADDING));
  const captionHeight = captionLines.length * getLineHeight(DOCUMENT_TEXT.label);
  const height =
    TITLE_HEIGHT + drawing.height * UNIT_SIZE + (captionHeight && captionHeight + PADDING);
  return { sketch, drawing, captionLines, height };
}

/** Draws framed sketches side by side, each at a scale that a scale rule can measure. */
export function writeSketches(flow: PageFlow, sketches: Sketch[], format: DisplayFormat): void {
  const width = (flow.width + BLOCK_GAP) / sketches.length - BLOCK_GAP;
  const panels = sketches.map((sketch) => layoutPanel(flow, sketch, width, format));
  const height = Math.max(...panels.map((panel) => panel.height));
  flow.reserveHeight(height);
  panels.forEach(({ sketch, drawing, captionLines }, index) => {
    const x = flow.left + index * (width + BLOCK_GAP);
    const { y, page } = flow;
    page.drawPath({
      data: traceRectangle({ x, y, width, height }),
      stroke: 'construction',
      strokeWidth: 0.5,
    });
    page.drawGraphics(drawing, { x, y: y + TITLE_HEIGHT }, UNIT_SIZE);
    flow.drawLines([formatLabel(sketch.title)], DOCUMENT_TEXT.strong, x + PADDING, y + 4);
    if (sketch.frame.type !== 'chart') {
      const { label } = choosePrintScale(drawing.viewport.scaleX * UNIT_SIZE, format.lengthUnit);
      const scaleText = t('Scale {label} on {paperName}', {
        label,
        paperName: SHEET_PAPERS[flow.paperSize].name,
      });
      flow.drawLines([scaleText], DOCUMENT_TEXT.label, x + width - PADDING, y + 5.5, 'right');
    }
    flow.drawLines(
      captionLines,
      DOCUMENT_TEXT.label,
      x + PADDING,
      y + TITLE_HEIGHT + drawing.height * UNIT_SIZE,
    );
  });
  flow.y += height + BLOCK_GAP;
}
