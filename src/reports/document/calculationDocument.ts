import type { OpenedCalculation } from '@/calculators/openCalculation';
import { formatLabel, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { formatTextCell, type Report, type ReportTable, type ReportValue } from '@/model/report';
import type { Sketch } from '@/model/sketch';
import {
  formatQuantity,
  formatRichText,
  formatValue,
  getValueSymbol,
} from '@/quantities/formatQuantity';
import { type DisplayFormat, orderAxes } from '@/quantities/units';

import { orderColumns, orderTable } from '../axisOrder';
import { buildTitleBlock, type DocumentContext } from './documentContext';
import { buildInputBlocks } from './inputBlocks';
import {
  type Block,
  createSection,
  type LabelledText,
  type ReportDocument,
  type TableBlock,
} from './reportDocument';

export function formatReportValues(values: ReportValue[], format: DisplayFormat): LabelledText[] {
  return orderColumns(values, format.axisOrder).flatMap(({ label, kind, value }) => {
    if (value === null) return [];
    const isQuantity = typeof value === 'number' && kind !== 'text';
    const text = isQuantity ? formatQuantity({ kind, value }, format) : formatTextCell(value);
    return [{ label: formatLabel(label), text }];
  });
}

export function createTableBlock(table: ReportTable, format: DisplayFormat): TableBlock {
  const { title, columns, rows } = orderTable(table, format.axisOrder);
  const [firstAxis, secondAxis] = orderAxes(format.axisOrder, 'easting', 'northing');
  return {
    type: 'table',
    title: formatLabel(title),
    columns: columns.map(({ label, kind }, index) => ({
      label: formatLabel(label),
      unit: kind === 'text' ? '' : getValueSymbol(kind, format),
      isText: kind === 'text',
      isPaired: kind === secondAxis && columns[index - 1]?.kind === firstAxis,
    })),
    rowCount: rows.length,
    formatRow: (rowIndex) =>
      columns.map(({ kind }, columnIndex) => {
        const value = rows[rowIndex][columnIndex] ?? '';
        return typeof value === 'number' && kind !== 'text'
          ? formatValue({ kind, value }, format)
          : formatTextCell(value);
      }),
  };
}

function buildResultBlocks(report: Report, format: DisplayFormat): Block[] {
  return [
    { type: 'headline', values: formatReportValues(report.headline, format) },
    ...report.checks.map(({ label, isPassed, detail }): Block => {
      const text = formatRichText(detail, format);
      return {
        type: 'status',
        status: isPassed ? 'pass' : 'fail',
        label: formatLabel(label),
        text,
      };
    }),
    ...report.warnings.map(({ message }): Block => {
      return {
        type: 'status',
        status: 'warning',
        label: '',
        text: formatRichText(message, format),
      };
    }),
    { type: 'values', values: formatReportValues(report.values, format) },
  ];
}

/** A long series, such as cross-sections, is printed in two columns. */
function buildSketchBlocks(sketches: Sketch[]): Block[] {
  const columnCount = sketches.length > 1 ? 2 : 1;
  return Array.from({ length: Math.ceil(sketches.length / columnCount) }, (_, rowIndex) => ({
    type: 'sketches',
    sketches: sketches.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

interface ReportDocumentSource extends Pick<ReportDocument, 'subject' | 'title'> {
  report: Report;
  time: number;
  /** Printed before the computation. */
  inputBlocks?: Block[];
  /** Printed after it. */
  referenceBlocks?: Block[];
}

/** The answer and its checks come first, then everything needed to repeat the work by hand. */
export function buildReportDocument(
  { subject, title, report, time, inputBlocks = [], referenceBlocks = [] }: ReportDocumentSource,
  context: DocumentContext,
): ReportDocument {
  const { format } = context;
  const tables = report.tables.filter(({ rows }) => rows.length > 0);
  return {
    subject,
    title,
    titleBlock: [
      ...buildTitleBlock(context, time),
      [{ label: t('Method'), text: formatLabel(report.method) }],
    ],
    blocks: [
      ...createSection(t('Result'), buildResultBlocks(report, format)),
      ...buildSketchBlocks(report.sketches.slice(0, 1)),
      ...inputBlocks,
      ...createSection(t('Computation'), [
        ...tables.map((table) => createTableBlock(table, format)),
        ...buildSketchBlocks(report.sketches.slice(1)),
      ]),
      ...referenceBlocks,
      ...report.passages.flatMap(({ title, text }) =>
        createSection(formatLabel(title), [
          { type: 'paragraph', text: formatRichText(text, format) },
        ]),
      ),
    ],
  };
}

export function buildCalculationDocument(
  { calculation, definition }: OpenedCalculation,
  context: DocumentContext,
): ReportDocument {
  const blocks = createSection(
    t('Inputs as typed'),
    buildInputBlocks(definition.fields, calculation.draft, context.format.axisOrder),
  );
  // A list of picked points is for reference, and would push a cut sheet off the first page.
  const hasPointSet = Object.values(calculation.draft.values).some(
    (value) => typeof value === 'object' && value.type === 'pointSet' && value.points.length > 0,
  );
  const source = {
    subject: t('Computation sheet: {label}', { label: definition.label }),
    title: calculation.title.trim() || formatLabel(definition.label),
    report: requireValue(calculation.result, 'calculation.result').report,
    time: calculation.updatedAt,
    ...(hasPointSet ? { referenceBlocks: blocks } : { inputBlocks: blocks }),
  };
  return buildReportDocument(source, context);
}
