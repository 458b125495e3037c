import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { includeIf } from '@/core/lists';
import { formatLabel, type Label, msg, type RichText, t } from '@/core/message';
import type { Calculation } from '@/model/calculation';
import type { FindingAcceptance } from '@/model/findingAcceptance';
import type { Note } from '@/model/note';
import { type SurveyPoint } from '@/model/point';
import type { Report, ReportTable } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatDateTime } from '@/quantities/formatText';
import type { DisplayFormat } from '@/quantities/units';

import type { PlanContents } from '../plan/planContents';
import { listHeightDatumNames } from '../plan/sheetTitle';
import {
  buildCalculationDocument,
  buildReportDocument,
  createTableBlock,
  formatReportValues,
} from './calculationDocument';
import { buildTitleBlock, type DocumentContext } from './documentContext';
import { type Block, createSection, createTextColumn, type ReportDocument } from './reportDocument';

export interface ReportContents {
  /** A draft or stale calculation is listed, but its result is not printed. */
  calculations: readonly Calculation[];
  points: readonly SurveyPoint[];
  notes: readonly Note[];
  plan?: PlanContents;
  asStakedReport?: Report;
  acceptedFindings?: readonly {
    title: RichText;
    details: RichText[];
    acceptance: FindingAcceptance;
  }[];
}

export const SOURCE_NAMES: Record<SurveyPoint['source'], Label> = {
  gnss: 'GPS',
  typed: msg('Typed'),
  imported: msg('Imported'),
  computed: msg('Computed'),
};

function getCurrentReport({ status, result }: Calculation): Report | null {
  return status === 'computed' && result ? result.report : null;
}

function summarizeChecks({ checks, warnings }: Report): string {
  const checkStatus = checks.every(({ isPassed }) => isPassed) ? t('Pass') : t('FAIL');
  return [
    ...(checks.length > 0 ? [checkStatus] : []),
    ...(warnings.length > 0
      ? [t('{count, plural, one {# warning} other {# warnings}}', { count: warnings.length })]
      : []),
  ].join(', ');
}

function summarizeCalculation(calculation: Calculation, format: DisplayFormat): string[] {
  const tool = findCalculator(calculation.type)?.label ?? calculation.type;
  const title = calculation.title.trim() || tool;
  const report = getCurrentReport(calculation);
  if (!report)
    return [
      formatLabel(title),
      formatLabel(tool),
      calculation.status === 'stale' ? t('Stale: not printed') : t('Draft: not printed'),
      '',
    ];
  const answers = formatReportValues(report.headline, format).map(
    ({ label, text }) => `${label} ${text}`,
  );
  return [formatLabel(title), formatLabel(tool), answers.join('\n'), summarizeChecks(report)];
}

function buildPointTable(
  points: readonly SurveyPoint[],
  grid: DocumentContext['grid'],
): ReportTable {
  return {
    key: 'points',
    title: '',
    columns: [
      { key: 'name', label: msg('Name'), kind: 'text' },
      { key: 'code', label: msg('Code'), kind: 'text' },
      { key: 'easting', label: msg('E'), kind: 'easting' },
      { key: 'northing', label: msg('N'), kind: 'northing' },
      { key: 'elevation', label: msg('Elevation'), kind: 'length' },
      { key: 'accuracy', label: msg('Accuracy'), kind: 'length' },
      { key: 'source', label: msg('Source'), kind: 'text' },
    ],
    rows: points.map(({ name, code, e, n, z, observation, source }) => [
      name,
      code,
      e,
      n,
      z,
      observation && grid.getAccuracy(observation).horizontal,
      SOURCE_NAMES[source],
    ]),
  };
}

function buildFindingBlocks(
  { acceptedFindings = [] }: ReportContents,
  format: DisplayFormat,
): Block[] {
  return acceptedFindings.map(({ title, details, acceptance: { reason, createdAt } }) => ({
    type: 'paragraph',
    title: formatRichText(title, format),
    text: [
      ...details.map((detail) => formatRichText(detail, format)),
      t('Accepted {dateTime}: {reason}', { dateTime: formatDateTime(createdAt), reason }),
    ].join('\n'),
  }));
}

/** A summary of the project, followed by the computation sheet of each computed calculation. */
export function buildProjectDocuments(
  contents: ReportContents,
  context: DocumentContext,
  time: number,
): ReportDocument[] {
  const { calculations, points, notes } = contents;
  const { project, grid, format } = context;
  const calculationTable: Block = {
    type: 'table',
    title: '',
    columns: [t('Title'), t('Tool'), t('Result'), t('Checks')].map(createTextColumn),
    rowCount: calculations.length,
    formatRow: (index) => summarizeCalculation(calculations[index], format),
  };
  const noteBlocks = notes.map(({ title, body, updatedAt }): Block => {
    return { type: 'paragraph', title: `${title} (${formatDateTime(updatedAt)})`, text: body };
  });
  const gnssDatums = listHeightDatumNames(points, grid);
  const summary: ReportDocument = {
    subject: t('Project report'),
    title: project.name,
    titleBlock: [
      ...buildTitleBlock(context, time),
      [
        ...includeIf(gnssDatums.length > 0, {
          label: t('Datum of GPS elevations'),
          text: gnssDatums.join(', '),
        }),
        { label: t('Closure tolerance'), text: `1:${project.tolerances.closureDenominator}` },
      ],
    ],
    blocks: [
      ...(contents.plan ? [{ type: 'plan', contents: contents.plan, context } as const] : []),
      ...createSection(t('Calculations'), calculations.length > 0 ? [calculationTable] : []),
      ...createSection(t('Accepted findings'), buildFindingBlocks(contents, format)),
      ...createSection(t('Field notes'), noteBlocks),
      ...createSection(
        t('Points'),
        points.length > 0 ? [createTableBlock(buildPointTable(points, grid), format)] : [],
      ),
    ],
  };
  const reportDocuments = calculations.flatMap((calculation) => {
    const openedCalculation = openCalculation(calculation);
    return openedCalculation && getCurrentReport(calculation)
      ? [buildCalculationDocument(openedCalculation, context)]
      : [];
  });
  const { asStakedReport: report } = contents;
  const title = t('As-staked report');
  if (report)
    reportDocuments.push(buildReportDocument({ subject: title, title, report, time }, context));
  return [summary, ...reportDocuments];
}
