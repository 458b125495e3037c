import { readDrawingRules } from '@/application/codes/readCodedDrawing';
import { readDependencies } from '@/application/dependencies/readDependencies';
import { sortByWorkOrder } from '@/application/dependencies/sortByWorkOrder';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { readPlanContents } from '@/application/geometry/readPlanContents';
import { listAcceptedFindings } from '@/application/jobCheck/findingAcceptances';
import { AS_STAKED_ID } from '@/application/stakeout/asStakedDerivation';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { type ByteSource, wrapBytes } from '@/core/byteSource';
import { type Job, type JobOptions, runJob } from '@/core/job';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { mapWithProgress } from '@/core/progress';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createCalculationPdf, createProjectPdf, type PdfRequest } from '@/features/pdf/pdfFiles';
import { loadPrj } from '@/formats/export/shapefile/writePrj';
import { writeExport } from '@/formats/export/writeExport';
import { buildFileName } from '@/formats/fileName';
import type { SurveyPoint } from '@/model/point';
import { type DxfOptions, overrideLayers } from '@/model/projectView';
import type { OutputFile } from '@/services/device';
import type { Store } from '@/storage/store';

import type { ExportFormat } from './exportFormats';
import type { ExportItem, ExportScope } from './exportItems';

export interface FileRequest extends Omit<PdfRequest, 'jobOptions'> {
  store: Store;
  scope: ExportScope;
  format: ExportFormat;
  /** The included items. */
  items: readonly ExportItem[];
  dxfOptions: DxfOptions;
  shouldNumberPoints: boolean;
}

const PART_LENGTH = 1_000_000;

function listIncludedPoints({ items, scope }: FileRequest): readonly SurveyPoint[] {
  return items.some(({ kind }) => kind === 'points') ? scope.points : [];
}

export async function buildReportPdf(
  request: FileRequest,
  jobOptions: JobOptions,
): Promise<OutputFile> {
  const { store, scope, items, project } = request;
  if (scope.calculation) return createCalculationPdf(scope.calculation, { ...request, jobOptions });
  const includedIds = new Set(items.map(({ id }) => id));
  const { getIndex } = await readDependencies(store, project.id);
  const loadedCalculations = new Map(
    scope.currentCalculations.map((calculation) => [calculation.id, calculation]),
  );
  const calculations = await Promise.all(
    sortByWorkOrder(scope.summaries, getIndex())
      .filter(({ id }) => includedIds.has(id))
      .map(async ({ id, status }) => ({
        ...requireValue(
          loadedCalculations.get(id) ?? (await store.getCalculation(id)),
          `Calculation ${id}`,
        ),
        status,
      })),
  );
  const notes = items.some(({ kind }) => kind === 'notes') ? await store.listNotes(project.id) : [];
  const points = listIncludedPoints(request);
  const calculationIds = new Set(scope.summaries.map(({ id }) => id));
  const figures = scope.geometry.figures.filter(({ id }) =>
    calculationIds.has(id) ? includedIds.has(id) : !scope.isSelection,
  );
  // Unlike a plan sheet, the report shows every figure that the map shows.
  const visibleIds = figures.flatMap(({ layers }) =>
    layers.flatMap(({ id, isVisible }) => (isVisible ? id : [])),
  );
  const plan = await readPlanContents(
    store,
    { ...scope.geometry, figures, points: { all: points } },
    {
      layerOverrides: overrideLayers([], visibleIds, { isVisible: true }),
      trimsContours: true,
      ...project.units,
    },
    jobOptions,
  );
  const asStakedReport = items.some(({ id }) => id === AS_STAKED_ID)
    ? (await readAsStakedReport(store, project.id, jobOptions)).report
    : undefined;
  const acceptedFindings = await listAcceptedFindings(store, project.id, jobOptions);
  return createProjectPdf(
    { calculations, points, notes, plan, asStakedReport, acceptedFindings },
    { ...request, jobOptions },
  );
}

function getFileType({ format, scope: { calculation } }: FileRequest): string {
  if (!calculation) return format.fileType;
  return format.contentKind === 'points'
    ? `${calculation.type}-${format.fileType}`
    : calculation.type;
}

/** A long text becomes parts of whole lines, because a device encodes and writes a string in one call. */
function* divideContent(content: string | Uint8Array): Job<OutputFile['content']> {
  if (typeof content !== 'string' || content.length <= PART_LENGTH) return content;
  const parts: ByteSource[] = [];
  for (let start = 0; start < content.length;) {
    yield start / content.length;
    const end = content.indexOf('\n', start + PART_LENGTH) + 1 || content.length;
    parts.push(wrapBytes(new TextEncoder().encode(content.slice(start, end))));
    start = end;
  }
  return parts;
}

/** The outcome's warnings say what the format could not hold. */
export async function buildExportFile(
  request: FileRequest,
  jobOptions: JobOptions,
): Promise<Outcome<OutputFile>> {
  const { scope, format, items, project, dxfOptions, shouldNumberPoints } = request;
  if (format.id === 'pdf') return createSuccess(await buildReportPdf(request, jobOptions));
  const { signal } = jobOptions;
  const [grid, figures] = await Promise.all([
    loadProjectGrid(project.georeference),
    mapWithProgress(
      items.flatMap(({ figure }) => figure ?? []),
      { signal },
      (figure) => scope.geometry.readFigure(figure),
    ),
  ]);
  const outputSource =
    scope.calculation && items.some(({ kind }) => kind === 'outputs')
      ? { id: scope.calculation.id, time: scope.calculation.updatedAt }
      : null;
  const reports = new Map(
    scope.currentCalculations.flatMap(({ id, result }) => (result ? [[id, result.report]] : [])),
  );
  const prj = format.id === 'shapefile' ? await loadPrj(project, grid) : undefined;
  const fieldBook = items.some(({ kind }) => kind === 'observations')
    ? { book: await readFieldBook(request.store, project.id), points: scope.geometry.points }
    : undefined;
  const coding = {
    rules: await readDrawingRules(request.store, project.id),
    points: scope.geometry.points,
  };
  const time = Date.now();
  const selection = {
    points: listIncludedPoints(request),
    projectPoints: scope.geometry.points,
    hasSights: format.id === 'dxf' && dxfOptions.hasSights,
    figures,
    outputSource,
    reports,
  };
  const outcome = await runJob(
    writeExport(format.id, selection, {
      project,
      grid,
      dxfOptions,
      shouldNumberPoints,
      prj,
      fieldBook,
      coding,
      time,
      getPointStyle: scope.geometry.getPointStyle,
    }),
    jobOptions,
  );
  if (!outcome.ok) return outcome;
  const { extension, mimeType } = format;
  const name = buildFileName({
    projectName: project.name,
    type: getFileType(request),
    time,
    extension,
  });
  const content = await runJob(divideContent(outcome.value), { signal });
  return createSuccess({ name, mimeType, content }, outcome.warnings);
}
