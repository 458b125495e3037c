import { type Job, scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { insetRectangle } from '@/domain/labels/screenPlane';
import { DEFAULT_SHEET_OPTIONS, type SheetOptions } from '@/model/planSheet';
import { formatRichText } from '@/quantities/formatQuantity';

import type { PlanBlock } from '../document/reportDocument';
import { mergeGraphics } from '../drawing/drawing';
import { traceRectangle } from '../drawing/pathData';
import { describeOmissions, drawPlanView, type PlanViewOptions } from '../plan/drawPlanView';
import { frameSheets } from '../plan/frameSheets';
import { PANEL_PADDING, PANEL_RULE } from '../plan/panelText';
import { POINTS_PER_UNIT } from '../plan/planContents';
import { drawPlanLegend } from '../plan/planLegend';
import { drawOrientation, ORIENTATION_HEIGHT } from '../plan/planOrientation';
import { DOCUMENT_TEXT, PageFlow } from './pageFlow';

/** In drawing units. */
const PANEL_HEIGHT = 150;
const ORIENTATION_WIDTH = 300;
/** In points, for the sentences that say what is not shown. */
const CAPTION_HEIGHT = 26;
const MIN_PLAN_HEIGHT = 400;
/** With more points than this, the names of detail shots would bury those of the marks. */
const MAX_NAMED_POINT_COUNT = 300;

/** Fills the rest of the page with the plan of the site, above its legend and scale. */
export function* writePlan(flow: PageFlow, { contents, context }: PlanBlock): Job<void> {
  const { format } = context;
  if (contents.points.length + contents.parts.length === 0) return;
  flow.reserveHeight(MIN_PLAN_HEIGHT);
  const frame = {
    x: 0,
    y: 0,
    width: flow.width / POINTS_PER_UNIT,
    height: (flow.freeHeight - CAPTION_HEIGHT) / POINTS_PER_UNIT,
  };
  const area = { ...frame, height: frame.height - PANEL_HEIGHT };
  const hasAllNames = contents.points.length <= MAX_NAMED_POINT_COUNT;
  const options: SheetOptions & PlanViewOptions = {
    ...DEFAULT_SHEET_OPTIONS,
    names: hasAllNames ? 'all' : 'marks',
    levels: 'none',
    hasSights: false,
    boundaryDistances: 'none',
  };
  const outcome = yield* scaleProgress(
    frameSheets(contents, options, area, format.lengthUnit),
    0,
    0,
  );
  if (!outcome.ok) return;
  const view = yield* drawPlanView(
    contents,
    { viewport: outcome.value.viewports[0], area },
    options,
    context,
  );
  const legend = {
    x: 0,
    y: area.height,
    width: frame.width - ORIENTATION_WIDTH,
    height: PANEL_HEIGHT,
  };
  const orientation = {
    x: legend.width,
    y: legend.y + (PANEL_HEIGHT - ORIENTATION_HEIGHT) / 2,
    width: ORIENTATION_WIDTH,
  };
  const graphics = mergeGraphics(
    view,
    { paths: [{ ...PANEL_RULE, data: [frame, area, legend].map(traceRectangle).join('') }] },
    drawPlanLegend(view.legend, insetRectangle(legend, PANEL_PADDING)),
    drawOrientation(orientation, outcome.value, flow.paperSize, format),
  );
  yield* flow.page.drawGraphicsInSlices(graphics, { x: flow.left, y: flow.y }, POINTS_PER_UNIT);
  flow.y += frame.height * POINTS_PER_UNIT + 3;
  const caption = [
    ...includeIf(
      !hasAllNames && contents.points.some(({ style }) => style.isDetail),
      t('Detail shots are not named.'),
    ),
    ...describeOmissions(view),
    ...outcome.warnings.map(({ message }) => formatRichText(message, format)),
  ];
  flow.writeText(caption.join(' '), DOCUMENT_TEXT.label);
}
