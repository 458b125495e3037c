import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import { SketchView } from '@/features/sketch/SketchView';
import type { Report } from '@/model/report';
import type { Sketch } from '@/model/sketch';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Column, Section } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { ValueList } from '@/ui/Readout';
import { Text } from '@/ui/Text';
import { usePage } from '@/ui/usePage';
import { writeClipboard } from '@/ui/writeClipboard';

import { formatReportValues } from './formatReport';
import { ReportTableView } from './ReportTableView';
import { WorkingView } from './WorkingView';

const SKETCHES_PER_PAGE = 3;

function SketchPages({
  sketches,
  format,
}: {
  sketches: Sketch[];
  format: DisplayFormat;
}): ReactElement {
  const page = usePage(sketches, SKETCHES_PER_PAGE);
  return (
    <Column>
      {page.items.map((sketch, index) => (
        <SketchView key={index} sketch={sketch} format={format} />
      ))}
      <Pager label={t('sketches')} {...page.pagerProps} />
    </Column>
  );
}

function Passage({ title, text }: { title: string; text: string }): ReactElement {
  const { clipboard } = useServices();
  const copyText = (): Promise<void> => writeClipboard(clipboard, text);
  return (
    <Section
      title={title}
      accessory={
        <Button
          label={t('Copy')}
          accessibilityLabel={t('Copy {title}', { title })}
          icon={Copy}
          onPress={copyText}
        />
      }
    >
      <Text selectable>{text}</Text>
    </Section>
  );
}

interface ReportDetailsProps {
  report: Report;
  format: DisplayFormat;
}

const DetailSections = memo(function DetailSections({
  report,
  format,
}: ReportDetailsProps): ReactElement {
  const values = formatReportValues(report.values, format);
  const tables = report.tables.map((table) => (
    <ReportTableView key={table.key} table={table} format={format} />
  ));
  // When the headline only counts rows, the rows are the answer.
  const leadingTableCount = report.headline[0]?.kind === 'count' ? 1 : 0;
  return (
    <>
      {tables.slice(0, leadingTableCount)}
      {report.sketches.length > 0 && <SketchPages sketches={report.sketches} format={format} />}
      {values.length > 0 && <ValueList values={values} />}
      {report.passages.map(({ title, text }) => (
        <Passage
          key={formatLabel(title)}
          title={formatLabel(title)}
          text={formatRichText(text, format)}
        />
      ))}
      {tables.slice(leadingTableCount)}
      {report.working && <WorkingView working={report.working} format={format} />}
      <Section title={t('Method')}>
        <Text color="mutedText">{formatLabel(report.method)}</Text>
      </Section>
    </>
  );
});

/** Everything under the answer. It renders after the answer has been painted. */
export function ReportDetails({ report, format }: ReportDetailsProps): ReactElement {
  const { height } = useWindowDimensions();
  const shownReport = useDeferredValue<Report | null>(report, null);
  const isPending = shownReport !== report;
  // Outdated details are clipped, which is cheaper than unmounting or painting them. The margin lets
  // the answer scroll to the top meanwhile.
  return (
    <View style={isPending && { height: 0, overflow: 'hidden', marginBottom: height }}>
      <Column gap="xl">
        {shownReport && <DetailSections report={shownReport} format={format} />}
      </Column>
    </View>
  );
}
