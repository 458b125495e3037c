import { openCalculation } from '@/calculators/openCalculation';
import { type JobOptions, runJob } from '@/core/job';
import { bindJobLanguage, getLanguage, type Language, runInLanguage } from '@/core/language';
import { formatLabel, type Label } from '@/core/message';
import { type Outcome, requireValue } from '@/core/outcome';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { buildFileName } from '@/formats/fileName';
import { loadLanguage } from '@/locales/languages';
import type { Calculation } from '@/model/calculation';
import type { SheetOptions } from '@/model/planSheet';
import type { SurveyPoint } from '@/model/point';
import type { Project } from '@/model/project';
import type { Report } from '@/model/report';
import type { Settings } from '@/model/settings';
import {
  buildCalculationDocument,
  buildReportDocument,
} from '@/reports/document/calculationDocument';
import type { DocumentContext } from '@/reports/document/documentContext';
import { buildProjectDocuments, type ReportContents } from '@/reports/document/projectDocuments';
import type { ReportDocument } from '@/reports/document/reportDocument';
import { buildStationDocument, type StationContents } from '@/reports/document/stationDocuments';
import type { FontName } from '@/reports/pdf/buildDocument';
import type { PdfOptions } from '@/reports/pdf/renderPdf';
import { layoutPlanSheets, type PlanSheets } from '@/reports/plan/layoutPlanSheets';
import type { PlanContents } from '@/reports/plan/planContents';
import type { DeviceServices, OutputFile } from '@/services/device';

import { FONT_ASSETS } from './fontAssets';

export interface PdfRequest {
  project: Project;
  settings: Pick<Settings, 'decimals' | 'paperSize' | 'reportLanguageCode'>;
  readAsset: DeviceServices['readAsset'];
  jobOptions?: JobOptions;
}

type PdfModule = typeof import('@/reports/pdf/renderPdf');

/** The one `import()` target for PDF output. Whatever else its chunk imported would load at start-up. */
export function loadPdfModule(): Promise<PdfModule> {
  return import('@/reports/pdf/renderPdf');
}

async function loadDocumentContext({
  project,
  settings,
}: Pick<PdfRequest, 'project' | 'settings'>): Promise<DocumentContext> {
  const grid = await loadProjectGrid(project.georeference);
  return { project, grid, format: { ...project.units, decimals: settings.decimals } };
}

async function loadReportLanguage({ settings }: Pick<PdfRequest, 'settings'>): Promise<Language> {
  return settings.reportLanguageCode ? loadLanguage(settings.reportLanguageCode) : getLanguage();
}

async function renderFile(
  type: string,
  renderContent: (
    pdf: PdfModule,
    context: DocumentContext,
    options: PdfOptions,
    time: number,
  ) => Promise<Uint8Array>,
  request: PdfRequest,
): Promise<OutputFile> {
  const [pdf, context, language] = await Promise.all([
    loadPdfModule(),
    loadDocumentContext(request),
    loadReportLanguage(request),
  ]);
  const time = Date.now();
  const projectName = request.project.name;
  const options = {
    projectName,
    language,
    format: context.format,
    paperSize: request.settings.paperSize,
    readFont: (name: FontName) => request.readAsset(FONT_ASSETS[name]),
  };
  return {
    name: buildFileName({ projectName, type, time, extension: 'pdf' }),
    mimeType: 'application/pdf',
    content: await runInLanguage(language, () => renderContent(pdf, context, options, time)),
  };
}

function createPdfFile(
  type: string,
  buildDocuments: (context: DocumentContext, time: number) => ReportDocument[],
  request: PdfRequest,
): Promise<OutputFile> {
  return renderFile(
    type,
    (pdf, context, options, time) =>
      pdf.renderPdf(buildDocuments(context, time), options, request.jobOptions),
    request,
  );
}

/** The sheets of a plan, for its preview and for `createPlanPdf`. */
export async function preparePlanSheets(
  contents: PlanContents,
  options: SheetOptions,
  request: Omit<PdfRequest, 'readAsset'>,
): Promise<Outcome<PlanSheets>> {
  const [context, language] = await Promise.all([
    loadDocumentContext(request),
    loadReportLanguage(request),
  ]);
  const layoutJob = layoutPlanSheets(contents, options, context, Date.now());
  const outcome = await runJob(bindJobLanguage(language, layoutJob), request.jobOptions);
  if (!outcome.ok) return outcome;
  const sheets = outcome.value;
  return {
    ...outcome,
    value: { ...sheets, drawSheet: (index) => bindJobLanguage(language, sheets.drawSheet(index)) },
  };
}

export function createPlanPdf(sheets: PlanSheets, request: PdfRequest): Promise<OutputFile> {
  return renderFile(
    'plan',
    (pdf, _context, options) => pdf.renderPlanPdf(sheets, options, request.jobOptions),
    request,
  );
}

/** The computation sheet of a calculation whose status is `computed`. */
export async function createCalculationPdf(
  calculation: Calculation,
  request: PdfRequest,
): Promise<OutputFile> {
  const { type, status } = calculation;
  if (status !== 'computed') throw new Error(`calculation.status is ${status}, not computed`);
  const openedCalculation = requireValue(openCalculation(calculation), `Calculator ${type}`);
  return createPdfFile(
    type,
    (context) => [buildCalculationDocument(openedCalculation, context)],
    request,
  );
}

/** The project's plan, calculation list, notes and points, then each computation sheet. */
export function createProjectPdf(
  contents: ReportContents,
  request: PdfRequest,
): Promise<OutputFile> {
  return createPdfFile(
    'report',
    (context, time) => buildProjectDocuments(contents, context, time),
    request,
  );
}

/** The sheet of a report that is computed from records and has no typed inputs. */
export function createReportPdf(
  { type, title, report }: { type: string; title: Label; report: Report },
  request: PdfRequest,
): Promise<OutputFile> {
  return createPdfFile(
    type,
    (context, time) => [
      buildReportDocument(
        { subject: formatLabel(title), title: formatLabel(title), report, time },
        context,
      ),
    ],
    request,
  );
}

/** One station description for each of `stations`. `points` are those of the whole project. */
export function createStationPdf(
  stations: readonly StationContents[],
  points: readonly SurveyPoint[],
  request: PdfRequest,
): Promise<OutputFile> {
  return createPdfFile(
    stations.length === 1 ? `station-${stations[0].point.name}` : 'stations',
    (context, time) =>
      stations.map((station) => buildStationDocument(station, points, context, time)),
    request,
  );
}
