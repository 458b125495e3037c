import { runJob } from '@/core/job';
import type { Label } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useSettings } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import { buildFileName } from '@/formats/fileName';
import type { Report } from '@/model/report';
import { renderReportCsvInSlices } from '@/reports/renderReportCsv';
import { useServices } from '@/services/services';

import { createReportPdf } from './pdfFiles';

type ExportReport = (
  extension: 'pdf' | 'csv',
  readReport: () => Report | Promise<Report>,
) => Promise<boolean>;

/** Exports a report that is computed from records. `type` is part of the file name. */
export function useReportExport(type: string, title: Label): ExportReport {
  const project = useCurrentProject();
  const settings = useSettings();
  const { readAsset } = useServices();
  const exportFile = useFileExport();
  return (extension, readReport) =>
    exportFile(async (jobOptions) => {
      const report = await readReport();
      if (extension === 'pdf')
        return createReportPdf(
          { type, title, report },
          { project, settings, readAsset, jobOptions },
        );
      const name = buildFileName({ projectName: project.name, type, time: Date.now(), extension });
      const content = await runJob(renderReportCsvInSlices(report, project.units), jobOptions);
      return { name, mimeType: CSV_MIME_TYPE, content };
    });
}
