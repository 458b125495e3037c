import type { Job } from '@/core/job';
import { includeIf } from '@/core/lists';
import { msg, t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { getBoundsCentre } from '@/domain/geometry/bounds';
import { EMPTY_BOUNDS } from '@/domain/geometry/plane';
import { insetRectangle, type Rectangle } from '@/domain/labels/screenPlane';
import { SHEET_PAPERS, type SheetOptions } from '@/model/planSheet';
import { formatRichText } from '@/quantities/formatQuantity';
import { getDateLocale } from '@/quantities/formatText';

import type { DocumentContext } from '../document/documentContext';
import { type Drawing, mergeGraphics } from '../drawing/drawing';
import { traceRectangle } from '../drawing/pathData';
import { formatScale } from '../drawing/printScale';
import { describeOmissions, drawPlanView, type PlanView } from './drawPlanView';
import { frameSheets } from './frameSheets';
import {
  drawParagraph,
  PANEL_HEADING_HEIGHT,
  PANEL_PADDING,
  PANEL_RULE,
  PANEL_TEXT,
} from './panelText';
import { type PlanContents, UNITS_PER_MILLIMETRE } from './planContents';
import { drawPlanLegend } from './planLegend';
import {
  drawKeyPlan,
  drawOrientation,
  KEY_PLAN_HEIGHT,
  ORIENTATION_HEIGHT,
} from './planOrientation';
import { describeDimensions, drawNotes, drawTitleBlock, listDatumNotes } from './sheetTitle';

export type PlanSheet = Drawing & Pick<PlanView, 'omittedLevelCount' | 'omittedLabelCount'>;

export interface PlanSheets {
  title: string;
  sheetCount: number;
  scaleText: string;
  upBearing: number;
  drawSheet(sheetIndex: number): Job<PlanSheet>;
}

/** Where the view and each block of the panel go. `details` holds the north point, key plan and notes. */
type SheetAreas = Record<'view' | 'legend' | 'details' | 'title', Rectangle>;

const MARGIN = 10 * UNITS_PER_MILLIMETRE;
const PANEL_WIDTH_RANGE = { min: 64 * UNITS_PER_MILLIMETRE, max: 85 * UNITS_PER_MILLIMETRE };
const PANEL_WIDTH_SHARE = 0.18;
const MIN_LEGEND_HEIGHT = 18 * UNITS_PER_MILLIMETRE;
/** Of a portrait sheet. */
const MAX_PANEL_HEIGHT_SHARE = 0.5;
/** Reserves room for the longest notes that a view can add. */
const MOST_CROWDED_VIEW = {
  hasDimensions: true,
  omittedLevelCount: 99_999,
  omittedLabelCount: 99_999,
};

/** The panel is a column on the right of a landscape sheet, and three columns under a portrait one. */
function divideSheet(
  frame: Rectangle,
  width: number,
  titleHeight: number,
  detailsHeight: number,
): SheetAreas | null {
  const [x, bottom] = [frame.x + frame.width - width, frame.y + frame.height];
  const title = { x, y: bottom - titleHeight, width, height: titleHeight };
  if (frame.width > frame.height) {
    const details = { x, y: title.y - detailsHeight, width, height: detailsHeight };
    const legend = { x, y: frame.y, width, height: details.y - frame.y };
    return legend.height < MIN_LEGEND_HEIGHT
      ? null
      : { view: { ...frame, width: frame.width - width }, legend, details, title };
  }
  const height = Math.max(titleHeight, detailsHeight);
  const legend = { x: frame.x, y: bottom - height, width: frame.width - 2 * width, height };
  return height > MAX_PANEL_HEIGHT_SHARE * frame.height
    ? null
    : {
        view: { ...frame, height: frame.height - height },
        legend,
        details: { ...legend, x: x - width, width },
        title,
      };
}

/** Frames `contents` on as many sheets as its scale needs. `time` dates a plan that states no date. */
export function* layoutPlanSheets(
  contents: PlanContents,
  options: SheetOptions,
  context: DocumentContext,
  time: number,
): Job<Outcome<PlanSheets>> {
  const { project, grid, format } = context;
  const { titleFields } = options;
  const sides = SHEET_PAPERS[options.paper].sides.map((side) => side * UNITS_PER_MILLIMETRE);
  const [width, height] = options.orientation === 'landscape' ? sides : sides.reverse();
  const page = { x: 0, y: 0, width, height };
  const frame = insetRectangle(page, MARGIN);
  const panelWidth = clampValue(
    PANEL_WIDTH_SHARE * width,
    PANEL_WIDTH_RANGE.min,
    PANEL_WIDTH_RANGE.max,
  );
  const title = titleFields.title?.trim() || project.name;
  const fields = {
    ...titleFields,
    title,
    date: titleFields.date?.trim() || formatPlanDate(time),
    scale: '',
    sheet: '',
  };

  const site = contents.points.at(0)?.point ?? {
    ...getBoundsCentre(contents.parts.at(0)?.figure.bounds ?? EMPTY_BOUNDS),
    z: null,
  };
  const datumNotes = listDatumNotes(contents, titleFields.levelDatum, context);
  const listNotes = (view: typeof MOST_CROWDED_VIEW): string[] =>
    [
      ...datumNotes,
      ...includeIf(
        view.hasDimensions,
        describeDimensions(options.boundaryDistances, grid.getCombinedFactor(site)),
      ),
      ...contents.warnings.map((warning) => formatRichText(warning, format)),
      describeOmissions(view).join(' '),
      ...(titleFields.notes ?? '').split('\n'),
    ].filter((note) => note.trim() !== '');
  const measureNotes = (notes: string[]): number =>
    drawNotes(notes, { ...page, width: panelWidth - 2 * PANEL_PADDING }).height + 2 * PANEL_PADDING;
  const titleHeight = drawTitleBlock(fields, { ...page, width: panelWidth }).height;
  const findAreas = (notes: string[], keyHeight: number): SheetAreas | null =>
    divideSheet(
      frame,
      panelWidth,
      titleHeight,
      measureNotes(notes) + ORIENTATION_HEIGHT + keyHeight,
    );

  const reservedAreas = findAreas(
    listNotes(MOST_CROWDED_VIEW),
    options.scaleDenominator === null ? 0 : KEY_PLAN_HEIGHT,
  );
  if (!reservedAreas)
    return createFailure(
      'panelOverflow',
      [],
      msg('The title and notes do not fit. Shorten them, or choose larger paper.'),
    );
  const area = reservedAreas.view;
  const outcome = yield* frameSheets(contents, options, area, format.lengthUnit);
  if (!outcome.ok) return outcome;
  const framing = outcome.value;
  const sheetCount = framing.viewports.length;
  const scaleText = formatScale(framing.scaleDenominator, format.lengthUnit);
  const keyHeight = sheetCount > 1 ? KEY_PLAN_HEIGHT : 0;

  function* drawSheet(sheetIndex: number): Job<PlanSheet> {
    const view = yield* drawPlanView(
      contents,
      { viewport: framing.viewports[sheetIndex], area },
      // A figure with sight lines is on a sheet only by request.
      { ...options, hasSights: true },
      context,
    );
    const notes = listNotes(view);
    // On a landscape sheet, the legend takes the room that the notes do not need.
    const {
      legend,
      details,
      title: titleArea,
    } = requireValue(width > height ? findAreas(notes, keyHeight) : reservedAreas, 'areas');
    const notesArea = { ...details, y: details.y + ORIENTATION_HEIGHT + keyHeight };
    const keyArea = { ...details, y: details.y + ORIENTATION_HEIGHT, height: keyHeight };
    const legendArea = insetRectangle(legend, PANEL_PADDING);
    const sheet = t('{number} of {sheetCount}', { number: sheetIndex + 1, sheetCount });
    const graphics = mergeGraphics(
      view,
      {
        paths: [
          { ...PANEL_RULE, data: [area, details, keyArea].map(traceRectangle).join('') },
          { ...PANEL_RULE, strokeWidth: 2.5, data: traceRectangle(frame) },
        ],
      },
      view.legend.length > 0 ? drawParagraph(t('Legend'), PANEL_TEXT.value, legendArea) : {},
      drawPlanLegend(view.legend, {
        ...legendArea,
        y: legendArea.y + PANEL_HEADING_HEIGHT,
        height: legendArea.height - PANEL_HEADING_HEIGHT,
      }),
      drawOrientation(details, framing, options.paper, format),
      sheetCount > 1
        ? drawKeyPlan(framing, sheetIndex, area, insetRectangle(keyArea, PANEL_PADDING))
        : {},
      drawNotes(notes, insetRectangle(notesArea, PANEL_PADDING)),
      drawTitleBlock({ ...fields, scale: scaleText, sheet }, titleArea),
    );
    const { omittedLevelCount, omittedLabelCount } = view;
    return { ...page, ...graphics, omittedLevelCount, omittedLabelCount };
  }

  return createSuccess(
    { title, sheetCount, scaleText, upBearing: framing.upBearing, drawSheet },
    outcome.warnings,
  );
}

function formatPlanDate(time: number): string {
  return new Date(time).toLocaleDateString(getDateLocale(), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}
