import { openCalculation } from '@/calculators/openCalculation';
import type { JobOptions } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { buildFileName } from '@/formats/fileName';
import type { Calculation } from '@/model/calculation';
import type { Project } from '@/model/project';
import type { Report } from '@/model/report';
import type { Settings } from '@/model/settings';
import type { DocumentContext } from '@/reports/document/documentContext';
import type { ReportContents } from '@/reports/document/projectDocuments';
import type { ReportDocument } from '@/reports/document/reportDocument';
import type { FontName } from '@/reports/pdf/buildDocument';
import type { DeviceServices, OutputFile } from '@/services/device';

import { FONT_ASSETS } from './fontAssets';

export interface PdfRequest {
  project: Project;
  settings: Pick<Settings, 'decimals' | 'paperSize'>;
  readAsset: DeviceServices['readAsset'];
  jobOptions?: JobOptions;
}

type PdfModule = typeof import('@/reports/pdf');

async function createPdfFile(
  type: string,
  buildDocuments: (pdf: PdfModule, context: DocumentContext, time: number) => ReportDocument[],
  { project, settings, readAsset, jobOptions }: PdfRequest,
): Promise<OutputFile> {
  const [pdf, grid] = await Promise.all([
    import('@/reports/pdf'),
    loadProjectGrid(project.georeference),
  ]);
  const time = Date.now();
  const projectName = project.name;
  const format = { ...project.units, decimals: settings.decimals };
  const options = {
    projectName,
    format,
    paperSize: settings.paperSize,
    readFont: (name: FontName) => readAsset(FONT_ASSETS[name]),
  };
  return {
    name: buildFileName({ projectName, type, time, extension: 'pdf' }),
    mimeType: 'application/pdf',
    content: await pdf.renderPdf(
      buildDocuments(pdf, { project, grid, format }, time),
      options,
      jobOptions,
    ),
  };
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
    (pdf, context) => [pdf.buildCalculationDocument(openedCalculation, context)],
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
    (pdf, context, time) => pdf.buildProjectDocuments(contents, context, time),
    request,
  );
}

/** The sheet of a report that is computed from records and has no typed inputs. */
export function createReportPdf(
  { type, title, report }: { type: string; title: string; report: Report },
  request: PdfRequest,
): Promise<OutputFile> {
  return createPdfFile(
    type,
    (pdf, context, time) => [
      pdf.buildReportDocument({ subject: title, title, report, time }, context),
    ],
    request,
  );
}
