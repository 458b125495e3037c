import type { Job } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { listInstanceLines, listInstanceTexts } from '@/domain/geometry/blocks';
import { computePolarPoint } from '@/domain/geometry/plane';
import { type Block, type BlockInstance, type LineworkText } from '@/model/datasets/linework';

import { findColorIndex } from '../../dxf/colors';
import type { ExportFigure } from '../exportRequest';
import { drawLine } from './drawEntities';
import { DxfDrawing } from './DxfDrawing';

/** Between baselines, in text heights: the default of MTEXT. */
const LINE_SPACING = 5 / 3;

function drawText(drawing: DxfDrawing, text: LineworkText): void {
  const lines = text.text.split('\n');
  const anchorFraction = { top: 0, middle: 0.5, baseline: 1 }[text.verticalAlign ?? 'baseline'];
  lines.forEach((line, index) => {
    const offset = ((lines.length - 1) * anchorFraction - index) * LINE_SPACING * text.height;
    const position = computePolarPoint(text, -text.rotation, offset);
    if (line !== '') drawing.addText(drawing.getLayer(text.layer), position, line, text);
  });
}

function isSheared({ ee, en, ne, nn }: BlockInstance): boolean {
  return Math.abs(ee * en + ne * nn) > 1e-9 * Math.abs(ee * nn - en * ne);
}

/** Draws the text and symbols of `figure`, and gives its layers their colours. Precedes its lines. */
export function* drawImportedDrawing(drawing: DxfDrawing, figure: ExportFigure): Job<void> {
  const { layerColors = [], texts = [], blocks = [], instances = [] } = figure.drawing ?? {};
  for (const { layer, color } of layerColors)
    drawing.getLayer(layer, '', { colorIndex: findColorIndex(color) });
  const drawItems = (items: Omit<Block, 'name'>): void => {
    for (const line of items.lines) drawLine(drawing, line, line.layer);
    for (const text of items.texts) drawText(drawing, text);
  };
  const blockNames = blocks.map((block) => drawing.defineBlock(block.name, () => drawItems(block)));
  yield* repeatInSlices(texts.length + instances.length, (index) => {
    if (index < texts.length) return drawText(drawing, texts[index]);
    const instance = instances[index - texts.length];
    if (!isSheared(instance)) {
      return drawing.addInsert(
        drawing.getLayer(instance.layer),
        blockNames[instance.blockIndex],
        instance,
      );
    }
    drawItems({
      lines: listInstanceLines({ blocks }, instance),
      texts: listInstanceTexts({ blocks }, instance),
    });
  });
}
