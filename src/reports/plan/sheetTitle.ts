import { t } from '@/core/message';
import { computeMaximum } from '@/core/statistics';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { describeCoordinateSystem, LENGTH_UNIT_NAMES } from '@/formats/referenceNames';
import type { SheetOptions } from '@/model/planSheet';
import type { SurveyPoint } from '@/model/point';
import { formatFixed } from '@/quantities/formatNumber';

import type { DocumentContext } from '../document/documentContext';
import { mergeGraphics, type TextStyle } from '../drawing/drawing';
import { traceRectangle } from '../drawing/pathData';
import {
  drawParagraph,
  PANEL_HEADING_HEIGHT,
  PANEL_PADDING,
  PANEL_RULE,
  PANEL_TEXT,
  type PanelBlock,
  type PanelColumn,
  stackBlocks,
} from './panelText';
import type { PlanContents } from './planContents';

interface TitleCell {
  label: string;
  text: string | undefined;
  style?: TextStyle;
}

const CELL_PADDING = 6;
const LABEL_HEIGHT = 13;
const NOTE_INDENT = 16;

function drawTitleRow(cells: TitleCell[], row: PanelColumn): PanelBlock {
  const width = row.width / cells.length;
  const blocks = cells.map(({ label, text = '', style = PANEL_TEXT.value }, index) => {
    const column = {
      x: row.x + index * width + PANEL_PADDING,
      y: row.y + CELL_PADDING,
      width: width - 1.5 * PANEL_PADDING,
    };
    const value = drawParagraph(text.trim(), style, { ...column, y: column.y + LABEL_HEIGHT });
    return {
      ...value,
      texts: [...drawParagraph(label, PANEL_TEXT.label, column).texts, ...value.texts],
    };
  });
  const height = computeMaximum(blocks, (block) => block.height) + LABEL_HEIGHT + 2 * CELL_PADDING;
  const data = cells
    .map((_, index) => traceRectangle({ x: row.x + index * width, y: row.y, width, height }))
    .join('');
  return { ...mergeGraphics({ paths: [{ ...PANEL_RULE, data }] }, ...blocks), height };
}

export function drawTitleBlock(
  fields: SheetOptions['titleFields'] & { scale: string; sheet: string },
  column: PanelColumn,
): PanelBlock {
  const rows: TitleCell[][] = [
    [{ label: t('Prepared by'), text: fields.firm, style: PANEL_TEXT.firm }],
    [{ label: t('Title'), text: fields.title, style: PANEL_TEXT.title }],
    [{ label: t('Client'), text: fields.client }],
    [
      { label: t('Surveyor'), text: fields.surveyor },
      { label: t('Date'), text: fields.date },
    ],
    [
      { label: t('Scale'), text: fields.scale },
      { label: t('Sheet'), text: fields.sheet },
    ],
    [
      { label: t('Drawing number'), text: fields.number },
      { label: t('Revision'), text: fields.revision },
    ],
  ];
  return stackBlocks(rows, column, 0, drawTitleRow);
}

export function drawNotes(notes: readonly string[], column: PanelColumn): PanelBlock {
  const list = stackBlocks(
    notes,
    { ...column, y: column.y + PANEL_HEADING_HEIGHT },
    3,
    (note, row, index) => {
      const block = drawParagraph(note, PANEL_TEXT.body, {
        ...row,
        x: row.x + NOTE_INDENT,
        width: row.width - NOTE_INDENT,
      });
      return {
        ...block,
        texts: [...drawParagraph(`${index + 1}.`, PANEL_TEXT.body, row).texts, ...block.texts],
      };
    },
  );
  return {
    ...mergeGraphics(drawParagraph(t('Notes'), PANEL_TEXT.value, column), list),
    height: list.height + PANEL_HEADING_HEIGHT,
  };
}

/** The datums of the heights that were measured by GNSS. */
export function listHeightDatumNames(points: readonly SurveyPoint[], grid: ProjectGrid): string[] {
  const references = new Set(
    points.flatMap(
      ({ source, observation }) => (source === 'gnss' && observation?.heightReference) || [],
    ),
  );
  return [...new Set([...references].map(grid.getHeightDatumName))];
}

export function listDatumNotes(
  { points }: PlanContents,
  levelDatum: string | undefined,
  { grid, format }: DocumentContext,
): string[] {
  const gnssDatum = listHeightDatumNames(
    points.map(({ point }) => point),
    grid,
  ).join(', ');
  const defaultLevelNote = gnssDatum
    ? t('Datum of GPS levels: {datum}.', { datum: gnssDatum })
    : t('Levels are on the project datum.');
  return [
    t('Coordinate system: {name}.', { name: describeCoordinateSystem(grid) }),
    levelDatum?.trim() ? t('Level datum: {datum}', { datum: levelDatum.trim() }) : defaultLevelNote,
    t('Units: {unitName}. North is grid north.', {
      unitName: LENGTH_UNIT_NAMES[format.lengthUnit],
    }),
  ];
}

/** `factor` is the combined scale factor at the site, or null off the project's grid. */
export function describeDimensions(
  basis: SheetOptions['boundaryDistances'],
  factor: number | null,
): string {
  if (factor === null || factor === 1)
    return t('Bearings and distances are computed from coordinates.');
  return basis === 'ground'
    ? t('Bearings are grid. Distances are ground; multiply by {factor} for grid.', {
        factor: formatFixed(factor, 6),
      })
    : t('Bearings and distances are grid; divide by {factor} for ground.', {
        factor: formatFixed(factor, 6),
      });
}
